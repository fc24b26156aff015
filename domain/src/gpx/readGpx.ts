import {
  filterSegment,
  packTrack,
  type PackedTrack,
  type Segment,
  type TrackPoint,
} from '../gps/index.ts';
import type { Work } from '../slices/index.ts';
import { cutIntoPieces, type Pieces } from './cutIntoPieces.ts';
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

function* countTags({ prefix, pieces }: Pieces, name: string): Work<number> {
  const tag = `<${prefix}${name}`;
  let count = 0;
  for (const piece of pieces) {
    for (
      let at = piece.indexOf(tag);
      at >= 0;
      at = piece.indexOf(tag, at + 1)
    ) {
      count++;
    }
    yield;
  }
  return count;
}

/** The parser forgives tags left open, so a file that was cut off would pass for a shorter track. */
function isComplete({ prefix, pieces }: Pieces): boolean {
  return pieces[pieces.length - 1].includes(`</${prefix}gpx`);
}

function* parse({ prefix, pieces }: Pieces): Work<GpxContents | undefined> {
  const collector = createCollector(prefix);
  for (let index = 0; index < pieces.length; index++) {
    try {
      collector.add(pieces[index]);
    } catch {
      return undefined;
    }
    pieces[index] = '';
    yield (PARSED * index) / pieces.length;
  }
  return collector.contents;
}

/** Reads a file's tracks, or else its routes, as one filtered track. */
export function* readGpx(bytes: Uint8Array): Work<GpxReading> {
  if (bytes.length > MAX_GPX_BYTES) return refuse('tooLarge');
  const text = yield* cutIntoPieces(bytes);
  if (!text) return refuse('notGpx');
  if (!isComplete(text)) return refuse('damaged');
  // Counting is far quicker than parsing, and so is the refusal.
  const pointTags =
    (yield* countTags(text, 'trkpt')) || (yield* countTags(text, 'rtept'));
  if (pointTags > MAX_GPX_POINTS) return refuse('tooManyPoints');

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
