import {
  asStored,
  filterPoint,
  type FilterState,
  type TrackPoint,
} from '@camper/domain/gps';

import type { Fix } from '@/shared/location/fixSourceTypes';

const MAX_LINE_POINTS = 600;
/** For this long after a start, a phone may hand out a position that it had cached. */
const CACHED_FIX_MS = 30_000;
const CLOCK_JUMP_MS = 3_600_000;

/** A recording, less the points that are already stored in parts. Its size has a bound. */
export interface Recording {
  id: string;
  tripId: string;
  trackId: string;
  /** Absent while paused. */
  runningSince?: number;
  /** The app was closed while it ran. */
  wasInterrupted?: boolean;
  /** The time recorded before `runningSince`. */
  earlierMs: number;
  /** The newest fix, kept or not: its own time, and when it arrived. */
  newestFix?: { time: number; receivedAt: number; accuracyM?: number };
  filter: FilterState;
  pointCount: number;
  partCount: number;
  tail: TrackPoint[];
  /** Every `lineStride`-th point, for the live map. */
  line: TrackPoint[];
  lineStride: number;
}

export function newRecording(id: string, tripId: string): Recording {
  return {
    id,
    tripId,
    trackId: id,
    earlierMs: 0,
    filter: { distanceKm: 0 },
    pointCount: 0,
    partCount: 0,
    tail: [],
    line: [],
    lineStride: 1,
  };
}

export function elapsedMs(
  { earlierMs, runningSince }: Pick<Recording, 'earlierMs' | 'runningSince'>,
  now: number
): number {
  return earlierMs + Math.max(0, now - (runningSince ?? now));
}

export function paused(recording: Recording, at: number): Recording {
  const earlierMs = elapsedMs(recording, at);
  return { ...recording, earlierMs, runningSince: undefined };
}

/** The next point starts a segment, so nothing is counted across the pause. */
export function resumed(recording: Recording, at: number): Recording {
  return {
    ...recording,
    runningSince: at,
    wasInterrupted: undefined,
    newestFix: undefined,
    filter: { distanceKm: recording.filter.distanceKm },
  };
}

function everySecondPoint(line: TrackPoint[]): TrackPoint[] {
  return line.flatMap((point, index) => {
    if (index % 2) return [];
    const startsSegment = point.startsSegment || line[index - 1]?.startsSegment;
    return { ...point, startsSegment };
  });
}

/** Fixes up to this time are repeats, late, or from before the start. */
function handledUntil({ newestFix, runningSince = 0 }: Recording, now: number) {
  if (!newestFix) {
    // Later on, an early time means only that the phone's clock is ahead of GPS.
    return now - runningSince < CACHED_FIX_MS ? runningSince - 1 : 0;
  }
  // A fix from the future must not shut out all that follow.
  return newestFix.time > now + CLOCK_JUMP_MS ? 0 : newestFix.time;
}

export function withFixes(
  recording: Recording,
  fixes: readonly Fix[],
  now: number
): Recording {
  let { newestFix, pointCount, lineStride } = recording;
  let line = [...recording.line];
  let until = handledUntil(recording, now);
  const filter = { ...recording.filter };
  const kept: TrackPoint[] = [];

  for (const fix of [...fixes].sort((a, b) => a.time - b.time)) {
    if (fix.time <= until) continue;
    until = fix.time;
    newestFix = { time: fix.time, receivedAt: now, accuracyM: fix.accuracyM };
    filterPoint(filter, asStored(fix), kept);
  }
  for (const { lat, lon, startsSegment } of kept) {
    if (pointCount++ % lineStride && !startsSegment) continue;
    line.push({ lat, lon, startsSegment });
    if (line.length <= MAX_LINE_POINTS) continue;
    line = everySecondPoint(line);
    lineStride *= 2;
  }
  const tail = recording.tail.concat(kept);
  return {
    ...recording,
    newestFix,
    filter,
    pointCount,
    tail,
    line,
    lineStride,
  };
}
