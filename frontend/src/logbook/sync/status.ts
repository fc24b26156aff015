import { isTombstone } from '@camper/domain/records';

import { type EntityCounts, recordBucket } from '../store/buckets';
import { isDue, isRefused } from '../store/pendingRows';
import type { Store } from '../store/store';
import { serverUrlOf } from './account';
import { channelsOf, indexOf, tripsOf } from './channels';
import type { SyncParts } from './parts';
import type { Activity } from './runner';
import { wantsServer } from './runSync';
import { photoDownloads, settingsOf, type SyncSettings } from './state';

export const FAILURES_BEFORE_OFFLINE = 3;
export const OFFLINE_RETRY_MS = 30 * 60_000;

export interface SyncStatus extends Activity {
  deviceSync: boolean;
  /** Device sync is on, or a trip is shared. */
  isInUse: boolean;
  serverUrl?: string;
  lastSyncAt?: string;
  syncFailures: number;
  isWorkingOffline: boolean;
  needsRejoin: boolean;
  waitingRecords: number;
  waitingPhotos: number;
  refusedRecords: number;
}

/** To the user, a track and its chunks are one thing. */
const total = ({ trackchunk: _chunks, ...counts }: EntityCounts = {}) =>
  Object.values(counts).reduce((sum, count) => sum + count, 0);

/** Counted from the index, for the channels that are open. */
export function backlogOf(store: Store) {
  const backlog = { waitingRecords: 0, waitingPhotos: 0, refusedRecords: 0 };
  const channels = channelsOf(store);
  for (const trip of channels.flatMap((channel) => tripsOf(store, channel))) {
    backlog.waitingRecords += total(trip.pendingCounts);
    backlog.refusedRecords +=
      total(trip.refusedCounts) || (trip.refusedCounts?.trackchunk ? 1 : 0);
    backlog.waitingPhotos += trip.uploadCount ?? 0;
  }
  if (settingsOf(store).deviceSync) {
    const vehicles = (store.peek(recordBucket('vehicle')) ?? []).flat();
    backlog.waitingRecords += vehicles.filter(isDue).length;
    backlog.refusedRecords += vehicles.filter(isRefused).length;
  }
  const index = indexOf(store);
  for (const { record } of (channels.length > 0 &&
    store.peek(photoDownloads)?.flat()) ||
    []) {
    const trip = index.get(record.tripId);
    if (trip && !trip.membership?.ended && !isTombstone(trip.record))
      backlog.waitingPhotos++;
  }
  return backlog;
}

/** A clock that was set back must not put the retry off for good. */
export function isBackingOff(
  { syncFailures, lastFailureAt = 0 }: SyncSettings,
  now: number
): boolean {
  return (
    syncFailures >= FAILURES_BEFORE_OFFLINE &&
    Math.abs(now - lastFailureAt) < OFFLINE_RETRY_MS
  );
}

export function statusOf(parts: SyncParts, activity: Activity): SyncStatus {
  const { store } = parts.logbook;
  const { deviceSync, lastSyncAt, syncFailures, needsRejoin } =
    settingsOf(store);
  const isInUse = wantsServer(store);
  return {
    ...activity,
    ...backlogOf(store),
    deviceSync,
    isInUse,
    serverUrl: serverUrlOf(parts),
    lastSyncAt,
    syncFailures,
    isWorkingOffline:
      !activity.isOnline ||
      (isInUse && syncFailures >= FAILURES_BEFORE_OFFLINE),
    needsRejoin: isInUse && !!needsRejoin,
  };
}
