import 'maplibre-gl/dist/maplibre-gl.css';

import { type GeoJSONSource, Map as MapLibre, type MapLayerMouseEvent } from 'maplibre-gl';
import { type ReactNode, useEffect, useEffectEvent, useRef } from 'react';

import { usePalette } from '@/lib/theme';

import { boundsOf, FRAME_PADDING, type MapCanvasProps } from './map-drawing';
import { MapSketch } from './map-sketch';
import { AED_TOUCH_LAYER, webStyleOf } from './web-style';

const canDrawMap = document.createElement('canvas').getContext('webgl2') !== null;

/** MapLibre throws without WebGL, which must not take an alarm screen down with it. */
export function MapCanvas(props: MapCanvasProps): ReactNode {
  return canDrawMap ? <MapLibreCanvas {...props} /> : <MapSketch {...props} />;
}

function MapLibreCanvas({ content, onPressAed }: MapCanvasProps): ReactNode {
  const palette = usePalette();
  const container = useRef<HTMLDivElement>(null);

  const open = useEffectEvent(async ({ target: map, features, lngLat }: MapLayerMouseEvent) => {
    const properties = features?.[0]?.properties;
    if (!properties?.cluster) return onPressAed?.(properties?.aedId);
    const zoom = await map.getSource<GeoJSONSource>('aeds')?.getClusterExpansionZoom(properties.cluster_id);
    map.easeTo({ center: lngLat, zoom });
  });

  useEffect(() => {
    if (!container.current) return;
    const { sw, ne } = boundsOf(content.frame);
    const map = new MapLibre({
      container: container.current,
      style: webStyleOf(content, palette),
      bounds: [sw, ne],
      fitBoundsOptions: { padding: FRAME_PADDING },
      attributionControl: false,
      dragRotate: false,
      touchPitch: false,
    });
    map.touchZoomRotate.disableRotation();
    map.on('click', AED_TOUCH_LAYER, (event) => void open(event));
    return () => map.remove();
  }, [content, palette]);

  return <div ref={container} style={{ position: 'absolute', inset: 0 }} />;
}
