import { isBreakDue, type Work } from '../slices/index.ts';
import { decodePoints, encodePoints } from './codec.ts';
import { splitSegments, type Segment, type TrackPoint } from './point.ts';

export const MAX_OUTLINE_POINTS = 1000;

const MAX_OUTLINE_SEGMENTS = 250;
const MAX_CANDIDATES = 8000;
/** About 3 m: a smaller bend is noise. */
const TOLERANCE_DEGREES = 0.00003;

/** A straight piece of the outline, with the point that lies furthest from it. */
interface Span {
  from: number;
  to: number;
  furthest: number;
  squaredError: number;
}

function measureSpan(points: TrackPoint[], from: number, to: number): Span {
  const { lat, lon } = points[from];
  const lonScale = Math.cos((lat * Math.PI) / 180);
  const dx = (points[to].lon - lon) * lonScale;
  const dy = points[to].lat - lat;
  const squaredLength = dx * dx + dy * dy || 1;
  const span = { from, to, furthest: from, squaredError: 0 };
  for (let index = from + 1; index < to; index++) {
    const x = (points[index].lon - lon) * lonScale;
    const y = points[index].lat - lat;
    const along = Math.max(0, Math.min(1, (x * dx + y * dy) / squaredLength));
    const squaredError = (x - along * dx) ** 2 + (y - along * dy) ** 2;
    if (squaredError > span.squaredError) {
      span.furthest = index;
      span.squaredError = squaredError;
    }
  }
  return span;
}

/** Where segments start. Of too many gaps, the outline shows only the widest. */
function* findBreaks(points: readonly TrackPoint[]): Work<Set<number>> {
  let gaps: { index: number; width: number }[] = [];
  const keepWidest = () => {
    gaps = gaps
      .sort((a, b) => b.width - a.width)
      .slice(0, MAX_OUTLINE_SEGMENTS - 1);
  };
  for (let index = 1; index < points.length; index++) {
    if (isBreakDue(index)) {
      keepWidest();
      yield;
    }
    const { lat, lon, startsSegment } = points[index];
    if (!startsSegment) continue;
    const before = points[index - 1];
    gaps.push({ index, width: Math.hypot(lat - before.lat, lon - before.lon) });
  }
  keepWidest();
  return new Set([0, ...gaps.map((gap) => gap.index)]);
}

/** Douglas-Peucker, worst bend first, until the outline is exact or full. */
export function* encodeOutline(points: readonly TrackPoint[]): Work<string> {
  if (points.length === 0) return '';
  const starts = [...(yield* findBreaks(points))].sort((a, b) => a - b);
  const stride = Math.ceil(points.length / MAX_CANDIDATES);

  const candidates: TrackPoint[] = [];
  const spans: Span[] = [];
  const chosen = new Set<number>();
  for (const [order, start] of starts.entries()) {
    const end = (starts[order + 1] ?? points.length) - 1;
    const from = candidates.length;
    for (let index = start; index < end + stride; index += stride) {
      const { lat, lon } = points[Math.min(index, end)];
      candidates.push({ lat, lon, startsSegment: index === start });
    }
    spans.push(measureSpan(candidates, from, candidates.length - 1));
    chosen.add(from).add(candidates.length - 1);
    yield;
  }

  while (chosen.size < MAX_OUTLINE_POINTS) {
    let worst = 0;
    for (let index = 1; index < spans.length; index++) {
      if (spans[index].squaredError > spans[worst].squaredError) worst = index;
    }
    const { from, to, furthest, squaredError } = spans[worst];
    if (squaredError < TOLERANCE_DEGREES ** 2) break;
    chosen.add(furthest);
    spans[worst] = measureSpan(candidates, from, furthest);
    spans.push(measureSpan(candidates, furthest, to));
    yield;
  }
  return encodePoints(candidates.filter((_, index) => chosen.has(index)));
}

/** The lines to draw for `track.outline`. */
export function decodeOutline(outline: string | undefined): Segment[] {
  return splitSegments(decodePoints(outline ?? ''));
}
