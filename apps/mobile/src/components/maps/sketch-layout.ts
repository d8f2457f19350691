import { type Position, RADIANS_PER_DEGREE } from '@cpr-alert/core';

import { boundsOf, CLUSTER_RADIUS, FRAME_PADDING, type MapAed } from './map-drawing';

export interface Spot {
  readonly x: number;
  readonly y: number;
}

export type Projection = (position: Position) => Spot;

/** North up and true to scale, with the frame's points inside the padding. Flat is exact enough for a town. */
export function fitProjection(frame: readonly Position[], width: number, height: number): Projection {
  const { sw, ne } = boundsOf(frame);
  const centre = { lng: (sw[0] + ne[0]) / 2, lat: (sw[1] + ne[1]) / 2 };
  const narrowing = Math.cos(centre.lat * RADIANS_PER_DEGREE);
  const scale = Math.min(
    (width - 2 * FRAME_PADDING) / ((ne[0] - sw[0]) * narrowing),
    (height - 2 * FRAME_PADDING) / (ne[1] - sw[1])
  );
  return ({ lat, lng }) => ({
    x: width / 2 + (lng - centre.lng) * narrowing * scale,
    y: height / 2 - (lat - centre.lat) * scale,
  });
}

export interface Cluster extends Spot {
  readonly members: [MapAed, ...MapAed[]];
}

/** Each AED joins the first cluster within reach, or starts one. */
export function clusterAeds(aeds: readonly MapAed[], project: Projection): Cluster[] {
  const clusters: Cluster[] = [];
  for (const aed of aeds) {
    const spot = project(aed);
    const near = clusters.find(({ x, y }) => Math.hypot(x - spot.x, y - spot.y) < CLUSTER_RADIUS);
    if (near) near.members.push(aed);
    else clusters.push({ ...spot, members: [aed] });
  }
  return clusters;
}
