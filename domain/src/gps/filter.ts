import { distanceKm } from '../geo/index.ts';
import type { TrackPoint } from './point.ts';

export const MAX_ACCURACY_M = 50;
export const MIN_STEP_KM = 0.003;
export const MAX_SPEED_KMH = 200;
export const MAX_STEP_KM = 500;

const MS_PER_HOUR = 3_600_000;

export interface FilterRules {
  limitsSpeed: boolean;
  limitsStep: boolean;
}

export const TRACK_RULES: FilterRules = { limitsSpeed: true, limitsStep: true };

/** Plain data, so that a recording can store it. Without `last`, the next point starts a segment. */
export interface FilterState {
  distanceKm: number;
  last?: TrackPoint;
  /** The point before, if it was dropped for its speed. */
  suspect?: TrackPoint;
}

export function isUsable({ lat, lon, accuracyM = 0 }: TrackPoint): boolean {
  return (
    Math.abs(lat) <= 90 &&
    Math.abs(lon) <= 180 &&
    (lat !== 0 || lon !== 0) &&
    accuracyM <= MAX_ACCURACY_M
  );
}

/** A speed needs two times that increase. */
export function speedKmh(
  from: TrackPoint,
  to: TrackPoint,
  km: number
): number | undefined {
  if (from.time === undefined || to.time === undefined) return undefined;
  if (to.time <= from.time) return undefined;
  return (km * MS_PER_HOUR) / (to.time - from.time);
}

function agree(first: TrackPoint, second: TrackPoint): boolean {
  const speed = speedKmh(first, second, distanceKm(first, second));
  return speed !== undefined && speed <= MAX_SPEED_KMH;
}

function keep(state: FilterState, point: TrackPoint, kept: TrackPoint[]) {
  kept.push(point);
  state.last = point;
}

/**
 * The one filter for recording and import. It advances `state` and appends to
 * `kept`: nothing, this point, or also the one before when the two together
 * prove that a jump was real. It takes `point`, a copy made by `asStored`, as
 * its own.
 */
export function filterPoint(
  state: FilterState,
  point: TrackPoint,
  kept: TrackPoint[],
  rules: FilterRules = TRACK_RULES
): void {
  if (!isUsable(point)) return;

  const { last, suspect } = state;
  state.suspect = undefined;
  if (!last) {
    point.startsSegment = true;
    return keep(state, point, kept);
  }

  const km = distanceKm(last, point);
  if (km < MIN_STEP_KM) return;

  if (rules.limitsSpeed && (speedKmh(last, point, km) ?? 0) > MAX_SPEED_KMH) {
    if (suspect && agree(suspect, point)) {
      keep(state, { ...suspect, startsSegment: true }, kept);
      return filterPoint(state, point, kept, rules);
    }
    state.suspect = point;
    return;
  }

  if (rules.limitsStep && km > MAX_STEP_KM) point.startsSegment = true;
  else state.distanceKm += km;
  keep(state, point, kept);
}
