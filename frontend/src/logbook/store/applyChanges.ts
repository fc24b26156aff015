import {
  isTombstone,
  isTripEntity,
  parseVersion,
  tripIdOf,
  unknownFields,
  type Version,
} from '@camper/domain/records';
import { dequal } from 'dequal';

import { liveRecord, recordBucket, type Row } from './buckets';
import { dependentRemovals, dropOtherVersions, forgetTrip } from './cascade';
import { type Change, CommitRefusal } from './changes';
import { lineageAfter, lineageOf } from './lineage';
import type { Transaction } from './transaction';
import { discardPhotoFiles } from './unusedPhotos';

export interface Stamper {
  now(): number;
  newId(): string;
}

const bucketOf = ({ entity, record }: Change) =>
  recordBucket(entity, tripIdOf(entity, record));

/** Later than the version it replaces, even on a clock that runs behind. */
function stampsAfter(before: Row | undefined, { now, newId }: Stamper) {
  const earliest = before ? Date.parse(before.record.updatedAt) + 1 : 0;
  return {
    updatedAt: new Date(Math.max(now(), earliest)).toISOString(),
    rev: newId(),
  };
}

function validated({ entity }: Change, fields: object): Version {
  const parsed = parseVersion(entity, fields);
  if (parsed.ok) return parsed.version;
  throw new CommitRefusal(
    'invalid',
    `${entity}.${parsed.field}: ${parsed.problem}`
  );
}

function pendingRow(before: Row | undefined, record: Version): Row {
  const baseRev = before?.pending ? before.pending.baseRev : before?.record.rev;
  const pending = {
    ...(baseRev && { baseRev }),
    ...(before && isTombstone(record) && { lineage: lineageOf(before.record) }),
  };
  return { ...before, record, pending, isOwnEdit: true };
}

const withoutStamps = (version: Version) => ({
  ...version,
  updatedAt: 0,
  rev: 0,
  lineage: 0,
});

async function applyPut(tx: Transaction, change: Change, stamper: Stamper) {
  const { entity, record } = change;
  const bucket = await tx.open(bucketOf(change));
  const before = bucket.get(record.id);
  if (before && isTombstone(before.record)) throw new CommitRefusal('deleted');
  if (isTripEntity(entity)) {
    const trips = await tx.open(recordBucket('trip', record.tripId));
    if (!liveRecord(trips.get(record.tripId ?? '')))
      throw new CommitRefusal('deleted');
  }
  const stamps = stampsAfter(before, stamper);
  const version = validated(change, {
    ...(before && unknownFields(entity, before.record)),
    ...record,
    ...stamps,
    lineage: before && lineageAfter(before.record, stamps),
  });
  if (before && dequal(withoutStamps(before.record), withoutStamps(version)))
    return;
  bucket.put(pendingRow(before, version));
}

async function applyRemoval(tx: Transaction, change: Change, stamper: Stamper) {
  const { entity, record } = change;
  const bucket = await tx.open(bucketOf(change));
  const before = bucket.get(record.id);
  if (!liveRecord(before)) return;
  const stamps = stampsAfter(before, stamper);
  const { id, tripId } = record;
  bucket.put(
    pendingRow(
      before,
      validated(change, { id, tripId, ...stamps, deletedAt: stamps.updatedAt })
    )
  );

  if (entity === 'trip') return forgetTrip(tx, id);
  if (entity === 'photo') await discardPhotoFiles(tx, [id]);
  await dropOtherVersions(tx, ({ version }) => version.id === id);
  await applyChanges(tx, await dependentRemovals(tx, entity, record), stamper);
}

/** Validates and stamps this device's own changes. It checks no lock; `logbook.commit` does. */
export async function applyChanges(
  tx: Transaction,
  changes: readonly Change[],
  stamper: Stamper
): Promise<void> {
  await tx.prepare(changes.map(bucketOf));
  // A new trip comes first, as the others may lie in it.
  const isTripPut = ({ entity, action }: Change) =>
    entity === 'trip' && action === 'put';
  for (const change of changes.filter(isTripPut)) {
    await applyPut(tx, change, stamper);
    await tx.pace(1);
  }
  for (const change of changes) {
    if (change.action === 'remove') await applyRemoval(tx, change, stamper);
    else if (!isTripPut(change)) await applyPut(tx, change, stamper);
    await tx.pace(1);
  }
}
