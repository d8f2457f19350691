import { type ReactNode } from 'react';

import { Env } from '@/lib/env';

import { type MapCanvasProps } from './map-content';
import { MapSketch } from './map-sketch';
import { MapboxCanvas } from './mapbox-canvas';

/** Mapbox's Android view throws when it is created without a token, so then the points are drawn plainly. */
export function MapCanvas(props: MapCanvasProps): ReactNode {
  return Env.mapboxToken ? <MapboxCanvas token={Env.mapboxToken} {...props} /> : <MapSketch {...props} />;
}
