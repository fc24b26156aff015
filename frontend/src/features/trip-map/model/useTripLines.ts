import type { Position } from '@camper/domain/geo';
import type { Track } from '@camper/domain/records';
import { runInSlices } from '@camper/domain/slices';
import { tripLines } from '@camper/domain/stages';
import { useEffect, useState } from 'react';

/** Empty at first: outlines are decoded between frames. */
export function useTripLines(tracks: readonly Track[]): Position[][] {
  const [lines, setLines] = useState<Position[][]>([]);
  useEffect(() => {
    const decoding = new AbortController();
    void runInSlices(tripLines(tracks), { signal: decoding.signal }).then(
      (decoded) => decoded && setLines(decoded)
    );
    return () => decoding.abort();
  }, [tracks]);
  return lines;
}
