import type { Sync } from './createSync';

export const SYNC_INTERVAL_MS = 30_000;
// Long enough for an editor to close, and for a burst of saves to travel together.
export const AFTER_SAVE_MS = 500;

/** Syncs at once, after each save, and periodically while the app is on screen. */
export function scheduleSync(sync: Sync) {
  let periodic: ReturnType<typeof setInterval> | undefined;
  let afterSave: ReturnType<typeof setTimeout> | undefined;
  let waiting = sync.status().waitingRecords;

  const unsubscribe = sync.subscribe(() => {
    const before = waiting;
    waiting = sync.status().waitingRecords;
    if (waiting <= before) return;
    clearTimeout(afterSave);
    afterSave = setTimeout(() => {
      if (waiting > 0) void sync.syncIfDue();
    }, AFTER_SAVE_MS);
  });

  /** Android's timers stop in the background, so coming back always checks what is due. */
  function setForeground(isForeground: boolean) {
    clearInterval(periodic);
    if (!isForeground) return;
    periodic = setInterval(sync.syncIfDue, SYNC_INTERVAL_MS);
    void sync.syncIfDue();
  }

  return {
    setForeground,
    stop() {
      unsubscribe();
      clearInterval(periodic);
      clearTimeout(afterSave);
    },
  };
}
