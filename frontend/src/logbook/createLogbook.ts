import { isTombstone, tripIdOf } from '@camper/domain/records';
import { createStore } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/shared/storage/keyValueStorage';

import { accessTo, isLocked, mayChange } from './read/access';
import { createReader, type Locks } from './read/reader';
import { applyChanges, type Stamper } from './store/applyChanges';
import { recordBucket, rowsById, tripIndex } from './store/buckets';
import { type Change, CommitRefusal } from './store/changes';
import { damageReports } from './store/damage';
import { discardUnreachableDrafts, drafts } from './store/drafts';
import { otherVersions } from './store/otherVersions';
import { createLogbookStore } from './store/store';
import type { Transaction } from './store/transaction';
import { removeUnusedPhotoFiles, unusedPhotos } from './store/unusedPhotos';

export interface LogbookParts extends Stamper {
  storage: KeyValueStorage;
  removePhotoFiles(photoIds: string[]): Promise<void>;
}

const READ_AT_START = [
  recordBucket('vehicle'),
  drafts,
  otherVersions,
  damageReports,
  unusedPhotos,
];

/** A whole logbook without React, as the app, the background task and tests need it. */
export function createLogbook(parts: LogbookParts) {
  const store = createLogbookStore(parts.storage, parts.now);
  const locks: Locks = createStore(() => ({ unlocked: new Set() }));

  function markUnlocked(tripId: string) {
    locks.setState(({ unlocked }) => ({
      unlocked: new Set([...unlocked, tripId]),
    }));
  }

  /** Applies the user's changes, refusing those to a locked or read-only trip. */
  async function change(tx: Transaction, changes: readonly Change[]) {
    const index = await tx.open(tripIndex);
    for (const { entity, record } of changes) {
      const row = index.get(tripIdOf(entity, record) ?? '');
      if (!row || isTombstone(row.record)) continue;
      if (isLocked(row, locks.getState().unlocked))
        throw new CommitRefusal('locked');
      if (!mayChange(accessTo(row), entity))
        throw new CommitRefusal('readOnly');
    }
    await applyChanges(tx, changes, parts);
    // Protecting a trip does not shut out the person who is doing it.
    for (const { entity, action, record } of changes) {
      const protects =
        entity === 'trip' &&
        action === 'put' &&
        'isProtected' in record &&
        record.isProtected;
      if (protects) markUnlocked(record.id);
    }
  }

  store.state.subscribe(({ loaded }, before) => {
    const unused = loaded.get(unusedPhotos.key);
    if (unused?.length && unused !== before.loaded.get(unusedPhotos.key)) {
      // The list is durable, so a failure is made up for at the next start.
      removeUnusedPhotoFiles(store, parts.removePhotoFiles).catch(() => {});
    }
  });

  return {
    ...parts,
    store,
    locks,
    change,
    read: createReader(store, locks, parts.now),
    async open() {
      await store.open(READ_AT_START);
      // On a full disk, the logbook must still open.
      await store.transact(discardUnreachableDrafts).catch(() => {});
    },

    /** All or nothing, and on disk once it resolves. */
    commit: (changes: readonly Change[]) =>
      store.transact((tx) => change(tx, changes)),

    /** Call only once the device has confirmed who the user is. */
    async unlock(tripId: string) {
      markUnlocked(tripId);
      if (!rowsById(store.peek(tripIndex) ?? []).get(tripId)?.remainsLocked)
        return;
      await store.transact(async (tx) => {
        const trips = await tx.open(recordBucket('trip', tripId));
        const row = trips.get(tripId);
        if (row) trips.put({ ...row, remainsLocked: undefined });
      });
    },

    lockAll() {
      if (locks.getState().unlocked.size > 0)
        locks.setState({ unlocked: new Set() });
    },
  };
}

export type Logbook = ReturnType<typeof createLogbook>;
