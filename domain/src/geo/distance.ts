import type { Position } from './position.ts';

const EARTH_DIAMETER_KM = 2 * 6371.0088;
const RADIANS_PER_DEGREE = Math.PI / 180;
const { asin, cos, sin, sqrt } = Math;

/** The great-circle distance, by the haversine formula. It runs once per track point. */
export function distanceKm(a: Position, b: Position): number {
  const latA = a.lat * RADIANS_PER_DEGREE;
  const latB = b.lat * RADIANS_PER_DEGREE;
  const north = sin((latB - latA) / 2);
  const east = sin(((b.lon - a.lon) * RADIANS_PER_DEGREE) / 2);
  const haversine = north * north + cos(latA) * cos(latB) * east * east;
  return EARTH_DIAMETER_KM * asin(haversine < 1 ? sqrt(haversine) : 1);
}
