import { type Position, travel } from '@cpr-alert/core';
import type { StyleSpecification, SymbolLayerSpecification } from 'maplibre-gl';

import { formatMetres } from '@/lib/format';
import { type Palette } from '@/lib/theme';

import { CLUSTER_RADIUS, HALO, lineFeature, type MapDrawing, pointFeatures, sourcesOf } from './map-drawing';

export const AED_TOUCH_LAYER = 'aed-touch';
const RING_RADII_M = [250, 500, 1000, 2000];

const ringAround = (centre: Position, metres: number): Position[] =>
  Array.from({ length: 73 }, (_, step) => travel(centre, metres, step * 5));

/** With no `glyphs` address in the style, MapLibre letters with the page's own fonts. */
const lettering = (property: string, size: number): SymbolLayerSpecification['layout'] => ({
  'text-field': ['get', property],
  'text-font': ['Inter_600SemiBold'],
  'text-size': size,
});

/** The whole map, with nothing to fetch. There are no streets, so rings around the volunteer give the scale. */
export function webStyleOf(content: MapDrawing, palette: Palette): StyleSpecification {
  const { aeds, pins, route } = sourcesOf(content, palette);
  const self = content.pins.find(({ kind }) => kind === 'self');
  const rings = self ? RING_RADII_M.map((metres) => lineFeature(ringAround(self, metres))) : [];
  const ringTops = self ? RING_RADII_M.map((metres) => ({ ...travel(self, metres, 0), metres })) : [];
  const edged = { 'circle-stroke-color': palette.white, 'circle-stroke-width': 2 };
  const halo = { 'text-halo-color': palette.inset, 'text-halo-width': 2 };
  return {
    version: 8,
    sources: {
      rings: { type: 'geojson', data: { type: 'FeatureCollection', features: rings } },
      ringTops: { type: 'geojson', data: pointFeatures(ringTops, ({ metres }) => ({ label: formatMetres(metres) })) },
      route: { type: 'geojson', data: route },
      aeds: { type: 'geojson', data: aeds, cluster: true, clusterRadius: CLUSTER_RADIUS },
      pins: { type: 'geojson', data: pins },
    },
    layers: [
      { id: 'rings', type: 'line', source: 'rings', paint: { 'line-color': palette.edge, 'line-opacity': 0.4 } },
      {
        id: 'ring-labels',
        type: 'symbol',
        source: 'ringTops',
        layout: lettering('label', 11),
        paint: { ...halo, 'text-color': palette.muted },
      },
      {
        id: 'route-line',
        type: 'line',
        source: 'route',
        layout: { 'line-cap': 'round', 'line-join': 'round' },
        paint: { 'line-color': palette.route, 'line-width': 5 },
      },
      {
        id: 'pin-halos',
        type: 'circle',
        source: 'pins',
        paint: { 'circle-color': ['get', 'color'], 'circle-opacity': HALO.opacity, 'circle-radius': HALO.radius },
      },
      {
        id: 'pin-dots',
        type: 'circle',
        source: 'pins',
        paint: { ...edged, 'circle-color': ['get', 'color'], 'circle-radius': 9 },
      },
      { id: AED_TOUCH_LAYER, type: 'circle', source: 'aeds', paint: { 'circle-radius': 22, 'circle-opacity': 0 } },
      {
        id: 'aed-dots',
        type: 'circle',
        source: 'aeds',
        paint: { ...edged, 'circle-color': palette.go, 'circle-radius': ['case', ['has', 'point_count'], 16, 10] },
      },
      {
        id: 'aed-counts',
        type: 'symbol',
        source: 'aeds',
        layout: { ...lettering('point_count_abbreviated', 13), 'text-allow-overlap': true },
        paint: { 'text-color': palette.white },
      },
      {
        id: 'pin-labels',
        type: 'symbol',
        source: 'pins',
        layout: {
          ...lettering('label', 13),
          'text-variable-anchor': ['top-left', 'bottom-left', 'top-right', 'bottom-right'],
          'text-radial-offset': 1.2,
        },
        paint: { ...halo, 'text-color': palette.ink },
      },
    ],
  };
}
