import { runInSlices, type Work } from '@camper/domain/slices';
import { useEffect, useState } from 'react';

type Start<Result> = () => Work<Result>;

/** Runs long work in slices whenever `start` changes. The last result stays until the next is there. */
export function useWork<Result>(start: Start<Result> | undefined) {
  const [done, setDone] = useState<{ start: Start<Result>; result?: Result }>();
  const [percent, setPercent] = useState(0);

  useEffect(() => {
    if (!start) return;
    const controller = new AbortController();
    const { signal } = controller;
    const onProgress = (fraction: number) =>
      setPercent(Math.round(fraction * 20) * 5);
    runInSlices(start(), { signal, onProgress }).then(
      (result) => {
        if (signal.aborted) return;
        setDone({ start, result });
        setPercent(0);
      },
      // Thrown while rendering, a fault reaches the screen's error boundary.
      (error) =>
        setDone(() => {
          throw error;
        })
    );
    return () => controller.abort();
  }, [start]);

  return {
    result: done?.result,
    isCurrent: start !== undefined && done?.start === start,
    progress: percent / 100,
  };
}
