import {
  entities,
  type Entity,
  photoOwnerTypes,
  type RecordOf,
  type Trip,
  tripIdOf,
} from '@camper/domain/records';

import { otherVersions } from '../../store/otherVersions';
import { isUnsent } from '../../store/pendingRows';
import {
  type Copy,
  removedRecords,
  removedWork,
} from '../../store/removedWork';
import type { Transaction } from '../../store/transaction';
import type { SyncParts } from '../parts';
import { underNewIds } from './copies';
import { type LiveRow, liveRowsIn, tripToCopy } from './tripContent';

/** A photo goes with its owner, and a chunk with its track. */
function wholeOf({ entity, record }: Copy): string {
  if (entity === 'photo') return (record as RecordOf<'photo'>).ownerId;
  return entity === 'trackchunk'
    ? (record as RecordOf<'trackchunk'>).trackId
    : record.id;
}

async function existsOnlyHere({ photos }: SyncParts, row: LiveRow) {
  if (isUnsent(row)) return true;
  return (
    row.entity === 'photo' &&
    !('remotePath' in row.record) &&
    photos.has(row.record.id)
  );
}

/** The rows that are deleted together with a record, itself included. */
async function rowsGoingWith(
  tx: Transaction,
  entity: Entity,
  record: RecordOf<Entity>
) {
  const tripId = tripIdOf(entity, record);
  if (entity === 'trip')
    return liveRowsIn(
      tx,
      tripId,
      entities.filter((one) => one !== 'vehicle')
    );
  const wanted = [entity];
  if (entity === 'track') wanted.push('trackchunk');
  if (photoOwnerTypes.some((owner) => owner === entity)) wanted.push('photo');
  const rows = await liveRowsIn(tx, tripId, wanted);
  return rows.filter(
    (row) => row.record.id === record.id || wholeOf(row) === record.id
  );
}

/** Keeps `originals`, which a deletion of `subject` removes, to be saved again. */
export async function keepRemovedWork(
  parts: SyncParts,
  tx: Transaction,
  { entity, record }: Copy,
  originals: readonly Copy[]
): Promise<void> {
  const copies = await underNewIds(parts, originals);
  const tripId = tripIdOf(entity, record);
  const trip = tripId
    ? ((await tripToCopy(tx, tripId)) ??
      (entity === 'trip' ? (record as Trip) : undefined))
    : undefined;
  if (copies.length === 0 || (tripId && !trip)) return;

  const id = parts.logbook.newId();
  const subject = entity === 'trip' ? undefined : record;
  const recordCount = copies.filter(
    (copy) => copy.entity !== 'trackchunk'
  ).length;
  (await tx.open(removedWork)).put({
    record: { id, entity, subject, trip, recordCount },
  });
  copies.forEach((await tx.open(removedRecords(id))).put);
}

/** An edit that lost a conflict, and that the user has yet to look at, outlives the record too. */
async function keepUnreviewed(
  parts: SyncParts,
  tx: Transaction,
  { record: { id } }: Copy
) {
  for (const { record: other } of (await tx.open(otherVersions)).rows()) {
    const lost = { entity: other.entity, record: other.version };
    if (
      other.entity !== 'photo' &&
      [other.version.id, other.tripId].includes(id)
    )
      await keepRemovedWork(parts, tx, lost, [lost]);
  }
}

/** Call before another device's deletion of the record is applied. */
export async function keepUnsentWork(
  parts: SyncParts,
  tx: Transaction,
  deleted: Copy
): Promise<void> {
  if (deleted.entity === 'trackchunk') return;
  await keepUnreviewed(parts, tx, deleted);
  const rows = await rowsGoingWith(tx, deleted.entity, deleted.record);
  const wanted = new Set<string>();
  for (const row of rows) {
    if (await existsOnlyHere(parts, row)) wanted.add(wholeOf(row));
  }
  for (const row of rows) {
    const trackId =
      row.entity === 'stage' && (row.record as RecordOf<'stage'>).trackId;
    if (trackId && wanted.has(row.record.id)) wanted.add(trackId);
  }
  if (wanted.size === 0) return;
  await keepRemovedWork(
    parts,
    tx,
    deleted,
    rows.filter((row) => wanted.has(wholeOf(row)))
  );
}
