const SLICE_MS = 16;
const ROWS_BETWEEN_LOOKS = 200;

/** Reports rows worked on, and pauses when the screen is due to draw. */
export type Pace = (rows: number) => Promise<void> | undefined;

/** A commit of a few rows never pauses, however slow the device or its storage. */
export function createPacer(): Pace {
  let sliceStart = performance.now();
  let rowsSinceLook = 0;

  async function pause() {
    await new Promise((resolve) => setTimeout(resolve));
    sliceStart = performance.now();
  }

  return (rows) => {
    rowsSinceLook += rows;
    if (rowsSinceLook < ROWS_BETWEEN_LOOKS) return undefined;
    rowsSinceLook = 0;
    return performance.now() - sliceStart > SLICE_MS ? pause() : undefined;
  };
}
