export interface Position {
  readonly lat: number;
  readonly lng: number;
}

export const EARTH_RADIUS_M = 6_371_008.8;
export const RADIANS_PER_DEGREE = Math.PI / 180;
export const METRES_PER_DEGREE_NORTH = EARTH_RADIUS_M * RADIANS_PER_DEGREE;

/** Haversine distance, unrounded. */
export function distanceM(from: Position, to: Position): number {
  const halfLat = Math.sin(((to.lat - from.lat) * RADIANS_PER_DEGREE) / 2);
  const halfLng = Math.sin(((to.lng - from.lng) * RADIANS_PER_DEGREE) / 2);
  const narrowing = Math.cos(from.lat * RADIANS_PER_DEGREE) * Math.cos(to.lat * RADIANS_PER_DEGREE);
  const haversine = halfLat * halfLat + narrowing * halfLng * halfLng;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(Math.min(1, haversine)));
}

/** Metres from the earth's centre, where a distance needs no trigonometry and the 180th meridian is no edge. */
export function inSpace({ lat, lng }: Position): { x: number; y: number; z: number } {
  const [north, east] = [lat * RADIANS_PER_DEGREE, lng * RADIANS_PER_DEGREE];
  const ring = EARTH_RADIUS_M * Math.cos(north);
  return { x: ring * Math.cos(east), y: ring * Math.sin(east), z: EARTH_RADIUS_M * Math.sin(north) };
}

/** The point reached along a great circle. A bearing of 0 is north, 90 is east. */
export function travel(from: Position, metres: number, bearingDegrees: number): Position {
  const arc = metres / EARTH_RADIUS_M;
  const bearing = bearingDegrees * RADIANS_PER_DEGREE;
  const fromLat = from.lat * RADIANS_PER_DEGREE;
  const up = Math.sin(fromLat) * Math.cos(arc) + Math.cos(fromLat) * Math.sin(arc) * Math.cos(bearing);
  const outward = Math.cos(fromLat) * Math.cos(arc) - Math.sin(fromLat) * Math.sin(arc) * Math.cos(bearing);
  const east = Math.sin(arc) * Math.sin(bearing);
  return {
    lat: Math.atan2(up, Math.hypot(outward, east)) / RADIANS_PER_DEGREE,
    lng: ((from.lng + Math.atan2(east, outward) / RADIANS_PER_DEGREE + 540) % 360) - 180,
  };
}

/** A link that the phone's own maps app opens as a walking route from wherever the phone is. */
export function walkingRouteUrl(destination: Position, via?: Position | null): string {
  const waypoint = via ? `&waypoints=${via.lat},${via.lng}` : '';
  const target = `${destination.lat},${destination.lng}`;
  return `https://www.google.com/maps/dir/?api=1&travelmode=walking&destination=${target}${waypoint}`;
}
