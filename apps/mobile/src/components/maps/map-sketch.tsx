import { type Position } from '@cpr-alert/core';
import { type ReactNode, useState } from 'react';
import { type LayoutRectangle, View } from 'react-native';
import Svg, { Circle, G, Polyline, Text } from 'react-native-svg';

import { usePalette } from '@/lib/theme';

import { HALO, type MapCanvasProps, pinColors } from './map-drawing';
import { type Cluster, clusterAeds, fitProjection } from './sketch-layout';

const LETTERING = { fontFamily: 'Inter_600SemiBold', fontSize: 13, textAnchor: 'middle' } as const;
const TOUCH_RADIUS = 22;

/** The same points as the map, with no streets under them. */
export function MapSketch({ content, onPressAed }: MapCanvasProps): ReactNode {
  const palette = usePalette();
  const [size, setSize] = useState<LayoutRectangle>();
  const [closeUp, setCloseUp] = useState<readonly Position[]>();
  const project = size && fitProjection(closeUp ?? content.frame, size.width, size.height);
  const ring = { stroke: palette.white, strokeWidth: 2 };

  const open = ({ members }: Cluster): void => {
    const canComeApart = members.length > 1 && members.length !== closeUp?.length;
    if (canComeApart) setCloseUp(members);
    else onPressAed?.(members[0].id);
  };

  return (
    <View testID="map-sketch" className="flex-1" onLayout={({ nativeEvent }) => setSize(nativeEvent.layout)}>
      {project ? (
        <Svg width={size.width} height={size.height}>
          <Polyline
            points={content.route.map(project).flatMap(({ x, y }) => [x, y])}
            fill="none"
            stroke={palette.route}
            strokeWidth={5}
            strokeLinecap="round"
            strokeLinejoin="round"
          />
          {content.pins.map((pin) => (
            <G key={pin.kind} transform={`translate(${project(pin).x} ${project(pin).y})`}>
              <Circle r={HALO.radius} opacity={HALO.opacity} fill={pinColors(palette)[pin.kind]} />
              <Circle r={9} fill={pinColors(palette)[pin.kind]} {...ring} />
              <Text x={16} y={-14} fill={palette.ink} {...LETTERING} textAnchor="start">
                {pin.label}
              </Text>
            </G>
          ))}
          {clusterAeds(content.aeds, project).map((cluster) => (
            <G
              key={cluster.members[0].id}
              transform={`translate(${cluster.x} ${cluster.y})`}
              onPress={() => open(cluster)}
            >
              <Circle r={TOUCH_RADIUS} fill="transparent" />
              <Circle r={cluster.members.length > 1 ? 16 : 10} fill={palette.go} {...ring} />
              {cluster.members.length > 1 ? (
                <Text y={5} fill={palette.white} {...LETTERING}>
                  {cluster.members.length}
                </Text>
              ) : null}
            </G>
          ))}
        </Svg>
      ) : null}
    </View>
  );
}
