import {
  type Entity,
  photoOwnerTypes,
  tripEntities,
} from '@camper/domain/records';

import { liveRecords, recordBucket } from './buckets';
import { type Change, remove } from './changes';
import { discardDraft, drafts } from './drafts';
import { type OtherVersion, otherVersions } from './otherVersions';
import { discardRemovedWork, removedWork } from './removedWork';
import type { Transaction } from './transaction';
import { discardPhotoFiles } from './unusedPhotos';

/** Drops all that is in a trip, without tombstones: the trip's own stands for them. */
export async function dropTripContent(
  tx: Transaction,
  tripId: string
): Promise<void> {
  const buckets = tripEntities.map((entity) => recordBucket(entity, tripId));
  await tx.prepare([...buckets, otherVersions]);
  for (const bucket of buckets) {
    const open = await tx.open(bucket);
    const ids = open.rows().map(({ record }) => record.id);
    if (bucket.entity === 'photo') await discardPhotoFiles(tx, ids);
    ids.forEach(open.drop);
  }
  await dropOtherVersions(tx, (other) => other.tripId === tripId);
}

/** A removal by this device's user also takes along their unsaved work in the trip. */
export async function forgetTrip(
  tx: Transaction,
  tripId: string
): Promise<void> {
  await tx.prepare([drafts, removedWork]);
  await dropTripContent(tx, tripId);
  for (const { record } of (await tx.open(drafts)).rows()) {
    if (record.tripIds.includes(tripId)) await discardDraft(tx, record);
  }
  for (const { record } of (await tx.open(removedWork)).rows()) {
    if (record.trip?.id === tripId) await discardRemovedWork(tx, record.id);
  }
}

export async function dropOtherVersions(
  tx: Transaction,
  matches: (other: OtherVersion) => boolean
): Promise<void> {
  const kept = await tx.open(otherVersions);
  for (const { record } of kept.rows())
    if (matches(record)) kept.drop(record.id);
}

/** The removals that follow from removing a record inside a trip. */
export async function dependentRemovals(
  tx: Transaction,
  entity: Entity,
  { id, tripId }: Change['record']
): Promise<Change[]> {
  if (entity === 'track') {
    const chunks = await tx.open(recordBucket('trackchunk', tripId));
    return liveRecords(chunks.rows())
      .filter(({ trackId }) => trackId === id)
      .map((chunk) => remove('trackchunk', chunk));
  }
  if (!photoOwnerTypes.some((owner) => owner === entity)) return [];
  const photos = await tx.open(recordBucket('photo', tripId));
  return liveRecords(photos.rows())
    .filter(({ ownerId }) => ownerId === id)
    .map((photo) => remove('photo', photo));
}
