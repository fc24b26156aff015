import type { Position } from '../geo/index.ts';
import { decodeOutline } from '../gps/index.ts';
import type { Track } from '../records/index.ts';
import type { Work } from '../slices/index.ts';

/** A map takes about this many points in one step without stalling the screen. */
export const MAX_TRIP_LINE_POINTS = 10_000;

/** The lines of a trip's tracks. Many outlines together are thinned again, keeping their ends. */
export function* tripLines(
  tracks: readonly Pick<Track, 'outline'>[]
): Work<Position[][]> {
  const lines: Position[][] = [];
  for (const { outline } of tracks) {
    lines.push(...decodeOutline(outline));
    yield;
  }
  const count = lines.reduce((sum, line) => sum + line.length, 0);
  const stride = Math.ceil(count / MAX_TRIP_LINE_POINTS);
  return lines.map((line) =>
    line
      .filter((_, index) => index % stride === 0 || index === line.length - 1)
      .map(({ lat, lon }) => ({ lat, lon }))
  );
}
