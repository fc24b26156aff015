import { type RecordOf, tripIdOf } from '@camper/domain/records';

import { photoFiles } from '@/shared/photos/files/photoFiles';

import type { Logbook } from '../createLogbook';
import { liveRecord, recordBucket } from '../store/buckets';
import type { Change } from '../store/changes';
import { discardDraft, type Draft } from '../store/drafts';
import { keepOtherVersion } from '../store/otherVersions';
import type { Transaction } from '../store/transaction';
import { replaceDeletedTrip } from './replaceDeletedTrip';
import {
  type EditableEntity,
  photosIn,
  type Subject,
  versionOf,
} from './subject';
import { withPhotos } from './withPhotos';

export interface SaveTarget<E extends EditableEntity> {
  /** The id to save under: the record's own, or a new one if it is new or was deleted meanwhile. */
  id: string;
  /** The record as it is stored now. */
  stored?: RecordOf<E>;
}

async function storedRecord<E extends EditableEntity>(
  tx: Transaction,
  { entity, record }: Subject<E>
) {
  if (!record) return undefined;
  const bucket = await tx.open(recordBucket(entity, tripIdOf(entity, record)));
  return liveRecord(bucket.get(record.id));
}

/** A change that arrived while the form was open waits until now, and is then reported. */
async function reportIncoming<E extends EditableEntity>(
  tx: Transaction,
  entity: E,
  stored: RecordOf<E> | undefined,
  draft: Draft
) {
  if (stored && versionOf(stored) !== draft.baseVersion)
    await keepOtherVersion(tx, entity, stored);
}

/** Stores the record, its photos and whatever else it changes, and ends the draft, in one step. */
export async function saveDraft<E extends EditableEntity>(
  logbook: Logbook,
  subject: Subject<E>,
  draft: Draft,
  toChanges: (target: SaveTarget<E>) => Change[]
): Promise<Change['record']> {
  const copiedIds: string[] = [];
  async function copyFile(photoId: string) {
    if (!(await photoFiles.has(photoId))) return undefined;
    const copyId = logbook.newId();
    copiedIds.push(copyId);
    await photoFiles.copy(photoId, copyId);
    return copyId;
  }

  try {
    return await logbook.store.transact(async (tx) => {
      const stored = await storedRecord(tx, subject);
      const changes = await replaceDeletedTrip(
        tx,
        subject.trip,
        toChanges({ id: stored?.id ?? logbook.newId(), stored }),
        logbook.newId
      );
      const own = changes.find(
        ({ entity, action }) => entity === subject.entity && action === 'put'
      );
      if (!own) throw new Error(`An editor must put its ${subject.entity}.`);

      const photos = photosIn(draft.values);
      const ownChanges =
        'photos' in draft.values
          ? await withPhotos(tx, own, {
              before: photosIn(draft.initialValues),
              after: photos,
              ownerIsCopy: own.record.id !== subject.record?.id,
              copyFile,
            })
          : [own];
      await reportIncoming(tx, subject.entity, stored, draft);
      await logbook.change(tx, [
        ...ownChanges,
        ...changes.filter((change) => change !== own),
      ]);

      const stagedPhotoIds = draft.stagedPhotoIds.filter(
        (id) => !photos.some((photo) => photo.id === id)
      );
      await discardDraft(tx, { ...draft, stagedPhotoIds });
      return own.record;
    });
  } catch (error) {
    await photoFiles.remove(copiedIds);
    throw error;
  }
}

/** Ends a draft unsaved, together with any changes that leaving makes, such as a deletion. */
export function abandonDraft<E extends EditableEntity>(
  logbook: Logbook,
  subject: Subject<E>,
  draft: Draft,
  changes: readonly Change[] = []
): Promise<void> {
  return logbook.store.transact(async (tx) => {
    await reportIncoming(
      tx,
      subject.entity,
      await storedRecord(tx, subject),
      draft
    );
    await logbook.change(tx, changes);
    await discardDraft(tx, draft);
  });
}
