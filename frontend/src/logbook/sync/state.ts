import type { PushRequest } from '@camper/domain/sync';

import {
  type Bucket,
  deviceBucket,
  type Membership,
  rowsById,
} from '../store/buckets';
import type { Store } from '../store/store';
import type { Transaction } from '../store/transaction';

// What sync keeps on the device. It holds no token and no code.

export interface SyncSettings {
  id: 'settings';
  deviceSync: boolean;
  /** The address that the user entered. */
  serverUrl?: string;
  /** The identity that the cursors and pending marks refer to. */
  deviceId?: string;
  /** The server no longer knows this device, and the user has yet to decide what follows. */
  needsRejoin?: boolean;
  /** The identity may have shares that this device has not heard of. */
  sharesUnchecked?: boolean;
  lastSyncAt?: string;
  syncFailures: number;
  lastFailureAt?: number;
}

/** This device's identity on one server, whose address is its `id`. */
export interface Account {
  id: string;
  userId: string;
  deviceId: string;
}

/** A shared trip, by the trip's id. It is known before the trip arrives. */
export interface ShareState extends Membership {
  id: string;
  /** The user left, and the server has yet to be told. */
  leaving?: boolean;
}

/** Where records live on the server: the own logbook, or a joined share. It has one token. */
export interface HomeState {
  id: string;
  /** By trip; under `ALL_TRIPS` for the whole logbook. */
  cursors: Record<string, string>;
  /** A reset began, and not all rows are marked for resending yet. */
  isResetting?: boolean;
}

/** A home's unanswered push. */
export interface StoredPush extends PushRequest {
  id: string;
  /** The one trip that it is about, unless it was made for the whole logbook. */
  tripId?: string;
}

export const OWN_HOME = 'own';
export const ALL_TRIPS = '*';

export const syncSettings = deviceBucket<SyncSettings>('sync/settings');
export const accounts = deviceBucket<Account>('sync/accounts');
export const shares = deviceBucket<ShareState>('sync/shares');
export const homes = deviceBucket<HomeState>('sync/homes');
export const storedPushes = deviceBucket<StoredPush>('sync/pushes');
export const photoDownloads = deviceBucket<{ id: string; tripId: string }>(
  'sync/downloads'
);

type Values<T extends { id: string }> = Bucket<{ record: T }>;

const DEFAULTS: SyncSettings = {
  id: 'settings',
  deviceSync: false,
  syncFailures: 0,
};

/** For a bucket that is loaded. */
export function valueIn<T extends { id: string }>(
  store: Store,
  bucket: Values<T>,
  id: string
): T | undefined {
  return rowsById(store.peek(bucket) ?? []).get(id)?.record;
}

export function valuesIn<T extends { id: string }>(
  store: Store,
  bucket: Values<T>
): T[] {
  return (store.peek(bucket) ?? []).flat().map(({ record }) => record);
}

export function settingsOf(store: Store): SyncSettings {
  return valueIn(store, syncSettings, DEFAULTS.id) ?? DEFAULTS;
}

export async function changeSettings(
  tx: Transaction,
  change: Partial<SyncSettings>
): Promise<void> {
  const settings = await tx.open(syncSettings);
  settings.put({
    record: { ...DEFAULTS, ...settings.get(DEFAULTS.id)?.record, ...change },
  });
}
