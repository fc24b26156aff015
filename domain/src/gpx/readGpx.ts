import {
  filterSegment,
  packTrack,
  type PackedTrack,
  type Segment,
  type TrackPoint,
} from '../gps/index.ts';
import type { Work } from '../slices/index.ts';
import { cutIntoPieces, type GpxText } from './cutIntoPieces.ts';
import { createCollector, type GpxContents } from './gpxContents.ts';
import { MAX_GPX_BYTES, MAX_GPX_POINTS, type GpxRefusal } from './limits.ts';

const MAX_NAME_LENGTH = 120;
/** The share of the time that has passed when the last piece is parsed. */
const PARSED = 0.7;

export interface GpxTrack {
  name?: string;
  pointsRead: number;
  waypoints: number;
  packed: PackedTrack;
}

export type GpxReading =
  { ok: true; value: GpxTrack } | { ok: false; refusal: GpxRefusal };

const refuse = (refusal: GpxRefusal): GpxReading => ({ ok: false, refusal });

const countPoints = (segments: Segment[]) =>
  segments.reduce((sum, segment) => sum + segment.length, 0);

function countIn(text: string, tag: string): number {
  let count = 0;
  for (let at = text.indexOf(tag); at >= 0; at = text.indexOf(tag, at + 1)) {
    count++;
  }
  return count;
}

/** Far quicker than parsing, and so are its refusals. */
function* survey({ prefix, pieces }: GpxText): Work<GpxRefusal | undefined> {
  let trackPoints = 0;
  let routePoints = 0;
  let lastPiece = '';
  for (const { piece } of pieces()) {
    trackPoints += countIn(piece, `<${prefix}trkpt`);
    if (trackPoints === 0) routePoints += countIn(piece, `<${prefix}rtept`);
    lastPiece = piece;
    yield;
  }
  if ((trackPoints || routePoints) > MAX_GPX_POINTS) return 'tooManyPoints';
  // The parser forgives tags left open, so a file that was cut off would pass for a shorter track.
  return lastPiece.includes(`</${prefix}gpx`) ? undefined : 'damaged';
}

function* parse({ prefix, pieces }: GpxText): Work<GpxContents | undefined> {
  const collector = createCollector(prefix);
  for (const { piece, progress } of pieces()) {
    try {
      collector.add(piece);
    } catch {
      return undefined;
    }
    yield PARSED * progress;
  }
  return collector.contents;
}

/** Reads a file's tracks, or else its routes, as one filtered track. */
export function* readGpx(bytes: Uint8Array): Work<GpxReading> {
  if (bytes.length > MAX_GPX_BYTES) return refuse('tooLarge');
  const text = cutIntoPieces(bytes);
  if (!text) return refuse('notGpx');
  const refusal = yield* survey(text);
  if (refusal) return refuse(refusal);

  const contents = yield* parse(text);
  if (!contents) return refuse('damaged');
  if (!contents.hasRoot) return refuse('notGpx');
  const kind = countPoints(contents.trackSegments) > 0 ? 'track' : 'route';
  const segments = kind === 'track' ? contents.trackSegments : contents.routes;
  const name = kind === 'track' ? contents.trackName : contents.routeName;
  const pointsRead = countPoints(segments);
  if (pointsRead > MAX_GPX_POINTS) return refuse('tooManyPoints');

  const kept: TrackPoint[] = [];
  for (const segment of segments) {
    yield* filterSegment(segment, kind, kept);
    yield;
  }
  if (kept.length === 0) return refuse('noTrack');
  yield (1 + PARSED) / 2;

  return {
    ok: true,
    value: {
      name: name?.slice(0, MAX_NAME_LENGTH),
      pointsRead,
      waypoints: contents.waypoints,
      packed: yield* packTrack(kept),
    },
  };
}
