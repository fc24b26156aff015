import { useEffect, useState, useSyncExternalStore } from 'react';

import { deviceLogbook } from '../instance';
import type { RefusedRecord } from './commands/refused';
import type { Reviews } from './commands/versions';
import { sync } from './instance';
import type { SyncStatus } from './status';

/** Renders again only when the selected value changes. */
export function useSyncValue<T extends string | number | boolean | undefined>(
  select: (status: SyncStatus) => T
): T {
  return useSyncExternalStore(sync.subscribe, () => select(sync.status()));
}

export function useSyncStatus(): SyncStatus {
  return useSyncExternalStore(sync.subscribe, sync.status);
}

/** How many other versions and pieces of removed work wait for the user. */
export function useReviewCount(): number {
  return useSyncExternalStore(sync.subscribe, sync.reviewCount);
}

/** Reads again after each change to the logbook, and withholds at once what was read before a trip locked. */
function useLoaded<T>(read: () => Promise<T>): T | 'failed' | undefined {
  const { store, locks } = deviceLogbook;
  const state = useSyncExternalStore(
    store.state.subscribe,
    store.state.getState
  );
  const lockState = useSyncExternalStore(locks.subscribe, locks.getState);
  const [result, setResult] = useState<{
    lockState: unknown;
    value: T | 'failed';
  }>();

  useEffect(() => {
    let isLatest = true;
    const show = (value: T | 'failed') =>
      isLatest && setResult({ lockState, value });
    read().then(show, () => show('failed'));
    return () => void (isLatest = false);
  }, [read, state, lockState]);

  return result?.lockState === lockState ? result.value : undefined;
}

export const useReviews = (): Reviews | 'failed' | undefined =>
  useLoaded(sync.readReviews);

export const useRefusedRecords = (): RefusedRecord[] | 'failed' | undefined =>
  useLoaded(sync.readRefused);
