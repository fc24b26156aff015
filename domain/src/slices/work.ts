/** Long work that can be interrupted at each `yield`, where it may report its progress from 0 to 1. */
export type Work<Result> = Generator<number | undefined, Result, void>;

export interface SliceOptions {
  signal?: AbortSignal;
  onProgress?: (fraction: number) => void;
}

const SLICE_MS = 12;

export function runAtOnce<Result>(work: Work<Result>): Result {
  for (;;) {
    const step = work.next();
    if (step.done) return step.value;
  }
}

/** Lets the screen draw between slices. Cancelled work gives `undefined`. */
export async function runInSlices<Result>(
  work: Work<Result>,
  { signal, onProgress }: SliceOptions = {}
): Promise<Result | undefined> {
  let progress = 0;
  while (!signal?.aborted) {
    const sliceEnd = performance.now() + SLICE_MS;
    do {
      const step = work.next();
      if (step.done) return step.value;
      progress = step.value ?? progress;
    } while (performance.now() < sliceEnd);
    onProgress?.(progress);
    await new Promise((resolve) => setTimeout(resolve));
  }
  return undefined;
}

/** Tells a loop over cheap items when to yield. */
export function isBreakDue(index: number): boolean {
  return index % 1024 === 1023;
}
