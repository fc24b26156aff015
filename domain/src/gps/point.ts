export interface TrackPoint {
  lat: number;
  lon: number;
  /** Metres above sea level. */
  ele?: number;
  /** Milliseconds since 1970. */
  time?: number;
  accuracyM?: number;
  /** No line is drawn, and no distance counted, from the point before. */
  startsSegment?: boolean;
}

export type Segment = TrackPoint[];

/** About 11 cm. */
export const STEPS_PER_DEGREE = 1e6;
export const STEPS_PER_METRE = 10;

const MAX_ELEVATION_M = 100_000;

const roundTo = (value: number, steps: number) =>
  Math.round(value * steps) / steps;

/**
 * A copy with the precision that is stored. The filter judges this copy, so
 * that a track gives the same distance when it is exported and read again.
 */
export function asStored(point: TrackPoint): TrackPoint {
  const { ele, time, accuracyM } = point;
  return {
    lat: roundTo(point.lat, STEPS_PER_DEGREE),
    lon: roundTo(point.lon, STEPS_PER_DEGREE),
    ele:
      ele !== undefined && Math.abs(ele) < MAX_ELEVATION_M
        ? roundTo(ele, STEPS_PER_METRE)
        : undefined,
    time: time === undefined ? undefined : Math.round(time),
    accuracyM: accuracyM === undefined ? undefined : Math.ceil(accuracyM),
    startsSegment: false,
  };
}

export function splitSegments(points: readonly TrackPoint[]): Segment[] {
  const segments: Segment[] = [];
  for (const point of points) {
    if (point.startsSegment || segments.length === 0) segments.push([]);
    segments[segments.length - 1].push(point);
  }
  return segments;
}
