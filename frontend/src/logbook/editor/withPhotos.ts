import { type PhotoOwnerType, tripIdOf } from '@camper/domain/records';

import type { PhotoDraft } from '@/shared/photos/photoDraft';

import { liveRecord, recordBucket } from '../store/buckets';
import { type Change, put, remove } from '../store/changes';
import type { Transaction } from '../store/transaction';

export interface PhotoEdit {
  before: readonly PhotoDraft[];
  after: readonly PhotoDraft[];
  /** The record is saved under a new id, so its stored photos are too. */
  ownerIsCopy: boolean;
  /** Returns the copy's id, or nothing if this device lacks the file. */
  copyFile(photoId: string): Promise<string | undefined>;
}

/** The owner's change with its cover set, and the changes to its photo records. */
export async function withPhotos(
  tx: Transaction,
  owner: Change,
  { before, after, ownerIsCopy, copyFile }: PhotoEdit
): Promise<Change[]> {
  const tripId = tripIdOf(owner.entity, owner.record) ?? '';
  const stored = await tx.open(recordBucket('photo', tripId));
  const wasStored = new Set(before.map(({ id }) => id));

  const kept: PhotoDraft[] = [];
  for (const photo of after) {
    if (!wasStored.has(photo.id)) kept.push(photo);
    else if (ownerIsCopy) {
      const id = await copyFile(photo.id);
      if (id) kept.push({ ...photo, id });
    }
    // One that another device deleted meanwhile stays deleted.
    else if (liveRecord(stored.get(photo.id))) kept.push(photo);
  }

  const record = { ...owner.record, coverPhotoId: kept[0]?.id };
  const ownership = {
    tripId,
    ownerType: owner.entity as PhotoOwnerType,
    ownerId: record.id,
  };
  const removed = before.filter(
    ({ id }) => !kept.some((photo) => photo.id === id)
  );
  return [
    { ...owner, record },
    ...kept.map((photo, order) =>
      put('photo', {
        ...liveRecord(stored.get(photo.id)),
        ...photo,
        ...ownership,
        caption: photo.caption || undefined,
        order,
      })
    ),
    ...removed.map(({ id }) => remove('photo', { id, tripId })),
  ];
}
