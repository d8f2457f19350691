import { type Position } from '@cpr-alert/core';
import type { Feature, FeatureCollection, Point } from 'geojson';

import { type Palette } from '@/lib/theme';

export type PinKind = 'self' | 'aed' | 'victim';

export interface Pin extends Position {
  readonly kind: PinKind;
  readonly label: string;
}

export interface MapAed extends Position {
  readonly id: string;
}

/** What both of the app's maps can show. Keep its identity stable: new content moves the camera. */
export interface MapDrawing {
  /** The points that are in view at first. */
  readonly frame: readonly Position[];
  /** Clustered where they crowd. */
  readonly aeds: readonly MapAed[];
  readonly pins: readonly Pin[];
  readonly route: readonly Position[];
}

export interface MapCanvasProps {
  content: MapDrawing;
  onPressAed?: (id: string) => void;
}

export const CLUSTER_RADIUS = 40;
export const FRAME_PADDING = 44;
/** Pins lie under the AEDs, which can be tapped. Their halo shows around one that covers them. */
export const HALO = { radius: 22, opacity: 0.18 };
/** Half the height of the smallest frame, about 100 m, so that a lone point does not zoom in without end. */
const LEAST_HALF_SPAN_DEGREES = 0.001;

type LngLat = [lng: number, lat: number];

const toLngLat = ({ lat, lng }: Position): LngLat => [lng, lat];

export function boundsOf(points: readonly Position[]): { sw: LngLat; ne: LngLat } {
  const spanOf = (values: number[]): [number, number] => {
    const [low, high] = [Math.min(...values), Math.max(...values)];
    const growth = Math.max(0, LEAST_HALF_SPAN_DEGREES - (high - low) / 2);
    return [low - growth, high + growth];
  };
  const [west, east] = spanOf(points.map(({ lng }) => lng));
  const [south, north] = spanOf(points.map(({ lat }) => lat));
  return { sw: [west, south], ne: [east, north] };
}

export function pinColors(palette: Palette): Record<PinKind, string> {
  return { self: palette.route, aed: palette.go, victim: palette.alarm };
}

export function pointFeatures<Place extends Position>(
  places: readonly Place[],
  propertiesOf: (place: Place) => Record<string, string>
): FeatureCollection<Point> {
  return {
    type: 'FeatureCollection',
    features: places.map((place) => ({
      type: 'Feature',
      geometry: { type: 'Point', coordinates: toLngLat(place) },
      properties: propertiesOf(place),
    })),
  };
}

export function lineFeature(points: readonly Position[], properties: Record<string, string> = {}): Feature {
  return { type: 'Feature', geometry: { type: 'LineString', coordinates: points.map(toLngLat) }, properties };
}

/** The content as the three GeoJSON sources that Mapbox and MapLibre both draw. */
export function sourcesOf(content: MapDrawing, palette: Palette): Record<'aeds' | 'pins' | 'route', FeatureCollection> {
  return {
    aeds: pointFeatures(content.aeds, ({ id }) => ({ aedId: id })),
    pins: pointFeatures(content.pins, ({ kind, label }) => ({ label, color: pinColors(palette)[kind] })),
    route: { type: 'FeatureCollection', features: content.route.length > 1 ? [lineFeature(content.route)] : [] },
  };
}
