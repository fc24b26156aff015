import { isTombstone, tripIdOf } from '@camper/domain/records';
import { isSameSave, type PushResult, supersedes } from '@camper/domain/sync';

import { recordBucket, type Row } from '../../store/buckets';
import { keepOtherVersion } from '../../store/otherVersions';
import type { Transaction } from '../../store/transaction';
import type { SyncParts } from '../parts';
import { keepRemovedWork } from '../rescue/keepUnsentWork';
import { acceptVersion } from './acceptVersion';
import { type Incoming, isLostEdit, readIncoming } from './versions';

/** Keeps the edit that this device's row replaced on the server without having seen it. */
async function keepReplaced(
  parts: SyncParts,
  tx: Transaction,
  row: Row,
  { entity, version }: Incoming
) {
  if (entity === 'trackchunk' || !isLostEdit(version, row)) return;
  if (!isTombstone(row.record)) return keepOtherVersion(tx, entity, version);
  // A resent tombstone has no lineage, and what it meets was deleted long ago.
  if (row.pending?.stage) return;
  const edited = { entity, record: version };
  await keepRemovedWork(parts, tx, edited, [edited]);
}

/** The row may have been edited since `sent` went out; that edit stays pending. */
export async function applyPushResult(
  parts: SyncParts,
  tx: Transaction,
  sent: Incoming,
  result: PushResult
): Promise<void> {
  const { entity, version } = sent;
  const tripId = tripIdOf(entity, version);
  const bucket = await tx.open(recordBucket(entity, tripId));
  const row = bucket.get(version.id);
  if (!row?.pending) return;
  const isUnchanged = isSameSave(row.record, version);

  if (result.status === 'refused') {
    if (isUnchanged)
      bucket.put({
        ...row,
        pending: { ...row.pending, refused: result.cause ?? 'invalid' },
      });
    return;
  }

  const read = result.other && readIncoming({ entity, record: result.other });
  const other =
    read?.version.id === version.id && tripIdOf(entity, read.version) === tripId
      ? read
      : undefined;

  if (result.status === 'stored') {
    if (other) await keepReplaced(parts, tx, row, other);
    const stage = isUnchanged ? 'sent' : row.pending.stage;
    bucket.put({
      ...row,
      pending: { ...row.pending, baseRev: version.rev, stage },
    });
    return;
  }

  // The next pull brings a tombstone, together with its trip's if that went too.
  if (!other || isTombstone(other.version)) return;
  if (!isUnchanged || !supersedes(other.version, row.record)) return;
  if (isLostEdit(row.record, { record: other.version }))
    await keepOtherVersion(tx, entity, row.record);
  await acceptVersion(tx, other);
}
