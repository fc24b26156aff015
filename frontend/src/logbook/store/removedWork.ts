import type { Entity, RecordOf, Trip } from '@camper/domain/records';

import { type Bucket, deviceBucket } from './buckets';
import type { Transaction } from './transaction';
import { discardPhotoFiles } from './unusedPhotos';

/** Unsent work that a deletion met, kept until the user saves it again or lets it go. */
export interface RemovedWork {
  id: string;
  /** What was deleted: one record, or the whole trip. */
  entity: Entity;
  /** Absent where it was the whole trip. */
  subject?: RecordOf<Entity>;
  /** The trip as it was then, protected if it was locked in any way. */
  trip?: Trip;
  recordCount: number;
}

export interface Copy {
  entity: Entity;
  record: RecordOf<Entity>;
}

export const removedWork = deviceBucket<RemovedWork>('removedWork');

/** The records, already under new ids. They may hold a whole track, so they load on demand. */
export const removedRecords = (workId: string): Bucket<Copy> => ({
  key: `device/removedRecords/${workId}`,
});

/** Ends the entry and returns its records, whose photo files remain. */
export async function takeRemovedWork(
  tx: Transaction,
  workId: string
): Promise<Copy[]> {
  (await tx.open(removedWork)).drop(workId);
  const kept = await tx.open(removedRecords(workId));
  const copies = kept.rows();
  for (const { record } of copies) kept.drop(record.id);
  return copies;
}

export async function discardRemovedWork(
  tx: Transaction,
  workId: string
): Promise<void> {
  const copies = await takeRemovedWork(tx, workId);
  const photos = copies.filter(({ entity }) => entity === 'photo');
  await discardPhotoFiles(
    tx,
    photos.map(({ record }) => record.id)
  );
}
