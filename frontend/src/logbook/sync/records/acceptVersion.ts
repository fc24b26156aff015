import {
  type Entity,
  isTombstone,
  type Tombstone,
  tripIdOf,
} from '@camper/domain/records';
import { isSameSave } from '@camper/domain/sync';

import { applyChanges } from '../../store/applyChanges';
import { liveRecord, recordBucket, type Row } from '../../store/buckets';
import {
  dependentRemovals,
  dropOtherVersions,
  dropTripContent,
} from '../../store/cascade';
import type { Transaction } from '../../store/transaction';
import { discardPhotoFiles } from '../../store/unusedPhotos';
import type { SyncParts } from '../parts';
import { keepUnsentWork } from '../rescue/keepUnsentWork';
import { photoDownloads, shares } from '../state';
import { type Incoming, isRestoredAs } from './versions';

async function tripFields(
  tx: Transaction,
  before: Row<'trip'> | undefined,
  after: Row<'trip'>
) {
  const share = (await tx.open(shares)).get(after.record.id)?.record;
  const membership =
    before?.membership ??
    (share && { shareId: share.shareId, role: share.role, ended: share.ended });
  const wasLocked = liveRecord(before)?.isProtected || before?.remainsLocked;
  const remainsLocked = wasLocked && liveRecord(after)?.isProtected === false;
  return {
    ...(membership && { membership }),
    ...(remainsLocked && { remainsLocked }),
  };
}

/** Makes the server's version the stored one. */
export async function acceptVersion(
  tx: Transaction,
  { entity, version }: Incoming
): Promise<void> {
  const { id } = version;
  const tripId = tripIdOf(entity, version);
  const bucket = await tx.open(recordBucket(entity, tripId));
  const before = bucket.get(id);
  const row: Row = { record: version };
  if (before?.isOwnEdit && isSameSave(before.record, version))
    row.isOwnEdit = true;
  else if (before)
    await dropOtherVersions(tx, (other) =>
      isRestoredAs(other.version, version)
    );
  if (entity === 'trip')
    Object.assign(
      row,
      await tripFields(tx, before as Row<'trip'>, row as Row<'trip'>)
    );
  bucket.put(row);
  if (entity === 'photo' && tripId && 'remotePath' in version)
    (await tx.open(photoDownloads)).put({ record: { id, tripId } });
}

/** Applies another device's deletion, after setting aside the unsent work that it removes. */
export async function acceptTombstone(
  parts: SyncParts,
  tx: Transaction,
  entity: Entity,
  tombstone: Tombstone
): Promise<void> {
  const { id } = tombstone;
  const bucket = await tx.open(
    recordBucket(entity, tripIdOf(entity, tombstone))
  );
  const before = bucket.get(id);
  const record = liveRecord(before);
  if (record) await keepUnsentWork(parts, tx, { entity, record });
  await acceptVersion(tx, { entity, version: tombstone });
  if (before && isTombstone(before.record)) return;

  if (entity === 'trip') return dropTripContent(tx, id);
  if (!record) return;
  if (entity === 'photo') await discardPhotoFiles(tx, [id]);
  await dropOtherVersions(tx, ({ version }) => version.id === id);
  // The device that deleted may not have known all of the record's photos.
  await applyChanges(
    tx,
    await dependentRemovals(tx, entity, tombstone),
    parts.logbook
  );
}
