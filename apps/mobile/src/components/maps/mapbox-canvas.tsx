import {
  Camera,
  CircleLayer,
  LineLayer,
  MapView,
  setAccessToken,
  setTelemetryEnabled,
  ShapeSource,
  StyleURL,
  SymbolLayer,
} from '@rnmapbox/maps';
import type { Feature } from 'geojson';
import { type ComponentRef, type ReactNode, useEffect, useMemo, useRef, useState } from 'react';

import { usePalette } from '@/lib/theme';
import { useIsDark } from '@/lib/theme-scheme';

import { boundsOf, CLUSTER_RADIUS, FRAME_PADDING, HALO, type MapCanvasProps, sourcesOf } from './map-drawing';

const PADDING = {
  paddingTop: FRAME_PADDING,
  paddingRight: FRAME_PADDING,
  paddingBottom: FRAME_PADDING,
  paddingLeft: FRAME_PADDING,
};

/** True once a map view may be created. */
function useMapbox(token: string): boolean {
  const [isReady, setIsReady] = useState(false);
  useEffect(() => {
    // In this order: on Android, switching telemetry off creates a map view of its own, which needs the token.
    void setAccessToken(token).then(() => {
      setTelemetryEnabled(false);
      setIsReady(true);
    });
  }, [token]);
  return isReady;
}

export function MapboxCanvas({ token, content, onPressAed }: MapCanvasProps & { token: string }): ReactNode {
  const isReady = useMapbox(token);
  const isDark = useIsDark();
  const palette = usePalette();
  const camera = useRef<ComponentRef<typeof Camera>>(null);
  const aedSource = useRef<ShapeSource>(null);
  const sources = useMemo(() => sourcesOf(content, palette), [content, palette]);
  const bounds = useMemo(() => boundsOf(content.frame), [content]);
  if (!isReady) return null;

  const open = async (feature: Feature | undefined): Promise<void> => {
    if (feature?.geometry.type !== 'Point') return;
    if (!feature.properties?.cluster) return onPressAed?.(feature.properties?.aedId);
    const zoomLevel = await aedSource.current?.getClusterExpansionZoom(feature);
    camera.current?.setCamera({ centerCoordinate: feature.geometry.coordinates, zoomLevel, animationDuration: 300 });
  };
  const ring = { circleStrokeColor: palette.white, circleStrokeWidth: 2 };

  return (
    <MapView
      style={{ flex: 1 }}
      styleURL={isDark ? StyleURL.Dark : StyleURL.Street}
      rotateEnabled={false}
      pitchEnabled={false}
      scaleBarEnabled={false}
    >
      <Camera
        ref={camera}
        defaultSettings={{ bounds, padding: PADDING }}
        bounds={bounds}
        padding={PADDING}
        animationMode="none"
      />
      <ShapeSource id="route" shape={sources.route}>
        <LineLayer
          id="route-line"
          style={{ lineColor: palette.route, lineWidth: 5, lineCap: 'round', lineJoin: 'round' }}
        />
      </ShapeSource>
      <ShapeSource id="pins" shape={sources.pins}>
        <CircleLayer
          id="pin-halos"
          style={{ circleColor: ['get', 'color'], circleOpacity: HALO.opacity, circleRadius: HALO.radius }}
        />
        <CircleLayer id="pin-dots" style={{ ...ring, circleColor: ['get', 'color'], circleRadius: 9 }} />
        <SymbolLayer
          id="pin-labels"
          style={{
            textField: ['get', 'label'],
            textColor: palette.ink,
            textHaloColor: palette.card,
            textHaloWidth: 2,
            textSize: 13,
            textOffset: [0, 1.6],
          }}
        />
      </ShapeSource>
      <ShapeSource
        id="aeds"
        ref={aedSource}
        shape={sources.aeds}
        cluster
        clusterRadius={CLUSTER_RADIUS}
        onPress={({ features }) => void open(features[0])}
      >
        <CircleLayer
          id="aed-dots"
          style={{ ...ring, circleColor: palette.go, circleRadius: ['case', ['has', 'point_count'], 16, 10] }}
        />
        <SymbolLayer
          id="aed-counts"
          filter={['has', 'point_count']}
          style={{
            textField: ['get', 'point_count_abbreviated'],
            textColor: palette.white,
            textSize: 13,
            textAllowOverlap: true,
          }}
        />
      </ShapeSource>
    </MapView>
  );
}
