import { distanceKm } from '../geo/index.ts';
import { isBreakDue, type Work } from '../slices/index.ts';
import {
  filterPoint,
  isUsable,
  MAX_SPEED_KMH,
  speedKmh,
  type FilterState,
} from './filter.ts';
import type { Segment, TrackPoint } from './point.ts';

const MAX_FLIGHT_KMH = 1300;
const MIN_FLIGHT_MS = 20 * 60_000;
const MIN_DRIVE_KM = 10;

/**
 * Planners and converters invent times, which shows in most steps being too
 * fast. A flight between drives is too fast as well, however densely it was
 * logged, so its steps have no say.
 */
function* hasRealTimes(segment: Segment): Work<boolean> {
  let steps = 0;
  let tooFast = 0;
  let drivenKm = 0;
  let flown = 0;
  let airborneSteps = 0;
  let airborneMs = 0;
  const land = () => {
    if (airborneMs >= MIN_FLIGHT_MS) flown += airborneSteps;
    airborneSteps = airborneMs = 0;
  };

  let previous: TrackPoint | undefined;
  for (let index = 0; index < segment.length; index++) {
    if (isBreakDue(index)) yield;
    const point = segment[index];
    if (!isUsable(point)) continue;
    if (previous) {
      const km = distanceKm(previous, point);
      const speed = speedKmh(previous, point, km) ?? 0;
      steps++;
      if (speed > MAX_SPEED_KMH) tooFast++;
      else if (speed > 0) drivenKm += km;
      if (speed > MAX_SPEED_KMH && speed <= MAX_FLIGHT_KMH) {
        airborneSteps++;
        airborneMs += point.time! - previous.time!;
      } else if (airborneSteps > 0) land();
    }
    previous = point;
  }
  land();

  const excused = drivenKm >= MIN_DRIVE_KM ? flown : 0;
  return (tooFast - excused) * 2 <= steps - excused;
}

/**
 * Appends what the filter keeps of an imported segment or route to `kept`.
 * Invented times stay only on its first and last point, where they date the
 * track; on the others they would make a later import drop good points.
 */
export function* filterSegment(
  segment: Segment,
  kind: 'track' | 'route',
  kept: TrackPoint[]
): Work<void> {
  const isTrack = kind === 'track';
  const limitsSpeed = isTrack && (yield* hasRealTimes(segment));
  const rules = { limitsSpeed, limitsStep: isTrack };
  const state: FilterState = { distanceKm: 0 };
  const first = kept.length;
  for (let index = 0; index < segment.length; index++) {
    if (isBreakDue(index)) yield;
    filterPoint(state, segment[index], kept, rules);
  }
  if (limitsSpeed) return;
  for (let index = first + 1; index < kept.length - 1; index++) {
    kept[index].time = undefined;
  }
}
