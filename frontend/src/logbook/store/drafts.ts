import type { Trip } from '@camper/domain/records';

import { deviceBucket, liveRecord, tripIndex } from './buckets';
import type { Transaction } from './transaction';
import { discardPhotoFiles } from './unusedPhotos';

/** An editor's unsaved input, kept in case the app is killed. */
export interface Draft {
  id: string;
  route: { name: string; params?: object };
  /** What the user calls the record, if they have named it yet. */
  title: string;
  /** The trips that the input belongs to; it is withheld while one is locked. */
  tripIds: string[];
  /** An unprotected trip as the form knew it, so that the input outlasts its deletion on another device. */
  trip?: Trip;
  values: object;
  /** The values that the form began with. */
  initialValues: object;
  /** The version of the record that the form began with. */
  baseVersion?: string;
  /** Photos added in the form, whose files no record owns yet. */
  stagedPhotoIds: string[];
}

export const drafts = deviceBucket<Draft>('drafts');

export async function discardDraft(
  tx: Transaction,
  draft: Draft
): Promise<void> {
  (await tx.open(drafts)).drop(draft.id);
  await discardPhotoFiles(tx, draft.stagedPhotoIds);
}

/** A protected trip that is deleted can never be unlocked again, so its drafts go too. */
export async function discardUnreachableDrafts(tx: Transaction): Promise<void> {
  const index = await tx.open(tripIndex);
  for (const { record } of (await tx.open(drafts)).rows()) {
    const isLost = (id: string) =>
      id !== record.trip?.id && !liveRecord(index.get(id));
    if (record.tripIds.some(isLost)) await discardDraft(tx, record);
  }
}
