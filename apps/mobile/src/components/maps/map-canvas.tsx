import { type ReactNode } from 'react';

import { buildSettings } from '@/lib/env';

import { type MapCanvasProps } from './map-drawing';
import { MapSketch } from './map-sketch';
import { MapboxCanvas } from './mapbox-canvas';

/** Mapbox's Android view throws when it is created without a token, so then the points are drawn plainly. */
export function MapCanvas(props: MapCanvasProps): ReactNode {
  return buildSettings.mapboxToken ? (
    <MapboxCanvas token={buildSettings.mapboxToken} {...props} />
  ) : (
    <MapSketch {...props} />
  );
}
