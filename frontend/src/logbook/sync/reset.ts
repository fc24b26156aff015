import { entities, type Entity, isTombstone } from '@camper/domain/records';

import { type Bucket, recordBucket, type Row } from '../store/buckets';
import { damageReports } from '../store/damage';
import { isUnsavedTrack, isUnsent } from '../store/pendingRows';
import type { Store } from '../store/store';
import type { Transaction } from '../store/transaction';
import { homeOf, sharesOf, tripsOf } from './channels';
import { homes, OWN_HOME, storedPushes, valueIn, valuesIn } from './state';

/** Zeroes a home's cursors; `finishReset` then marks all its rows to be sent again. */
export async function beginReset(tx: Transaction, home: string): Promise<void> {
  (await tx.open(homes)).put({
    record: { id: home, cursors: {}, isResetting: true },
  });
}

const allHomes = (store: Store) =>
  new Set([OWN_HOME, ...[...sharesOf(store).values()].map(homeOf)]);

/** For a new identity or server. The rows of a dropped push are still pending. */
export async function beginResetOfAll(
  tx: Transaction,
  store: Store
): Promise<void> {
  const pushes = await tx.open(storedPushes);
  for (const home of allHomes(store)) {
    pushes.drop(home);
    await beginReset(tx, home);
  }
}

/** What was set aside as unreadable comes back from the server. */
export async function refetchAfterDamage(store: Store): Promise<void> {
  if (valuesIn(store, damageReports).every(({ refetched }) => refetched))
    return;
  await store.transact(async (tx) => {
    const reports = await tx.open(damageReports);
    for (const { record } of reports.rows())
      reports.put({ record: { ...record, refetched: true } });
    for (const home of allHomes(store)) await beginReset(tx, home);
  });
}

export function toResend(row: Row): Row {
  return {
    ...row,
    pending: { ...row.pending, baseRev: row.record.rev, stage: 'resend' },
  };
}

async function markForResending(tx: Transaction, buckets: Bucket<Row>[]) {
  await tx.prepare(buckets);
  for (const bucket of buckets) {
    const open = await tx.open(bucket);
    for (const row of open.rows())
      if (!isUnsent(row) && !isUnsavedTrack(row)) open.put(toResend(row));
  }
}

/** One trip at a time, so that years of track points are never in memory together. */
export async function finishReset(store: Store, home: string): Promise<void> {
  if (!valueIn(store, homes, home)?.isResetting) return;
  const isOwn = home === OWN_HOME;
  const isSent = (entity: Entity) =>
    entity !== 'vehicle' && (isOwn || entity !== 'trip');
  for (const { record } of tripsOf(store, { home })) {
    const held: Entity[] = isTombstone(record) ? ['trip'] : entities;
    const buckets = held
      .filter(isSent)
      .map((entity) => recordBucket(entity, record.id));
    await store.transact((tx) => markForResending(tx, buckets));
  }
  await store.transact(async (tx) => {
    if (isOwn) await markForResending(tx, [recordBucket('vehicle')]);
    (await tx.open(homes)).put({ record: { id: home, cursors: {} } });
  });
}
