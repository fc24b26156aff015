import { distanceKm } from '../geo/index.ts';
import type { Track, TrackChunk } from '../records/index.ts';
import { isBreakDue, type Work } from '../slices/index.ts';
import { decodePoints, encodePoints } from './codec.ts';
import { encodeOutline } from './outline.ts';
import type { TrackPoint } from './point.ts';

/** Even with the longest possible values, this many fit in a chunk's `data`. */
export const POINTS_PER_CHUNK = 4000;

/** An earlier time comes from a clock that was never set. */
const GPS_EPOCH = Date.UTC(1980, 0, 6);

/** A track in its stored form, before it belongs to a trip. */
export interface PackedTrack {
  distanceKm: number;
  pointCount: number;
  startedAt?: string;
  endedAt?: string;
  outline: string;
  chunks: string[];
}

type Unstamped<T> = Omit<T, 'updatedAt' | 'rev'>;

/** A point alone in its segment, such as a stale first fix, would only stretch the map. */
function* withoutStrays(points: readonly TrackPoint[]): Work<TrackPoint[]> {
  const joined: TrackPoint[] = [];
  for (let index = 0; index < points.length; index++) {
    if (isBreakDue(index)) yield;
    const next = points[index + 1];
    const isAlone =
      points[index].startsSegment && (!next || next.startsSegment);
    if (!isAlone) joined.push(points[index]);
  }
  return joined.length > 0 ? joined : points.slice(-1);
}

/** Takes the points that the filter kept. */
export function* packTrack(kept: readonly TrackPoint[]): Work<PackedTrack> {
  const points = yield* withoutStrays(kept);
  let km = 0;
  let start = Infinity;
  let end = -Infinity;
  for (let index = 0; index < points.length; index++) {
    if (isBreakDue(index)) yield;
    const { time = 0, startsSegment } = points[index];
    if (index > 0 && !startsSegment) {
      km += distanceKm(points[index - 1], points[index]);
    }
    if (time < GPS_EPOCH) continue;
    if (time < start) start = time;
    if (time > end) end = time;
  }

  const chunks: string[] = [];
  for (let from = 0; from < points.length; from += POINTS_PER_CHUNK) {
    chunks.push(encodePoints(points.slice(from, from + POINTS_PER_CHUNK)));
    yield;
  }
  return {
    distanceKm: Math.round(km * 1000) / 1000,
    pointCount: points.length,
    ...(start <= end && {
      startedAt: new Date(start).toISOString(),
      endedAt: new Date(end).toISOString(),
    }),
    outline: yield* encodeOutline(points),
    chunks,
  };
}

/** The records of a saved track; the store adds `updatedAt` and `rev`. */
export function trackRecords(
  { chunks, ...figures }: PackedTrack,
  identity: Pick<Track, 'id' | 'tripId' | 'source' | 'name'>
): { track: Unstamped<Track>; chunks: Unstamped<TrackChunk>[] } {
  const { id: trackId, tripId } = identity;
  return {
    track: {
      ...identity,
      ...figures,
      state: 'saved',
      chunkCount: chunks.length,
    },
    chunks: chunks.map((data, index) => ({
      id: `${trackId}-${index}`,
      tripId,
      trackId,
      index,
      data,
    })),
  };
}

/** A track's encoded points in order, or nothing while some of its chunks have yet to arrive. */
export function chunksOfTrack(
  track: Pick<Track, 'id' | 'chunkCount'>,
  chunks: readonly Pick<TrackChunk, 'trackId' | 'index' | 'data'>[]
): string[] | undefined {
  const own = chunks.filter((chunk) => chunk.trackId === track.id);
  if (own.length < (track.chunkCount ?? 0)) return undefined;
  return own.sort((a, b) => a.index - b.index).map((chunk) => chunk.data);
}

export function* unpackPoints(chunks: readonly string[]): Work<TrackPoint[]> {
  const points: TrackPoint[] = [];
  for (const data of chunks) {
    for (const point of decodePoints(data)) points.push(point);
    yield;
  }
  return points;
}
