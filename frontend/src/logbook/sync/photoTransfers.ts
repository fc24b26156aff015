import { liveRecord, recordBucket } from '../store/buckets';
import { awaitsUpload } from '../store/pendingRows';
import { tripsOf } from './channels';
import { hasCode, problemOf, type SyncProblem } from './errors';
import type { SyncParts } from './parts';
import type { Session } from './records/session';
import { photoDownloads, valuesIn } from './state';

// So many failures in a row mean a lost connection, and not one bad photo.
const MAX_FAILURES_IN_A_ROW = 3;

interface Transfer {
  id: string;
  tripId: string;
}

async function upload({ parts, options }: Session, { id, tripId }: Transfer) {
  const bytes = await parts.photos.readBytes(id);
  // Another device took it, and uploads it when it can.
  if (!bytes) return;
  const { remotePath } = await parts.api.uploadPhoto(id, bytes, options());
  await parts.logbook.store.transact(async (tx) => {
    const photos = await tx.open(recordBucket('photo', tripId));
    const row = photos.get(id);
    const photo = liveRecord(row);
    if (!photo || photo.remotePath) return;
    // Like a pushed record, an image is safe only once a pull has reported it.
    const pending = row?.pending ?? { baseRev: photo.rev, stage: 'sent' };
    photos.put({ ...row, record: { ...photo, remotePath }, pending });
  });
}

async function isWanted({ logbook }: SyncParts, { id, tripId }: Transfer) {
  const [pages] = await logbook.store.load([recordBucket('photo', tripId)]);
  return pages.some((rows) =>
    rows.some((row) => row.record.id === id && liveRecord(row))
  );
}

function endDownloads({ logbook }: SyncParts, ended: readonly Transfer[]) {
  return logbook.store.transact(async (tx) => {
    const downloads = await tx.open(photoDownloads);
    for (const { id } of ended) downloads.drop(id);
  });
}

async function download({ parts, options }: Session, photo: Transfer) {
  await parts.photos.writeBytes(
    photo.id,
    await parts.api.downloadPhoto(photo.id, options())
  );
  if (!(await isWanted(parts, photo))) await parts.photos.remove([photo.id]);
  await endDownloads(parts, [photo]);
}

async function transfersOf(session: Session) {
  const { parts, channel } = session;
  const { store } = parts.logbook;
  const trips = tripsOf(store, channel);
  const transfers: [Transfer, typeof upload][] = [];
  for (const {
    record: { id: tripId },
    uploadCount,
  } of trips) {
    if (!uploadCount) continue;
    const [pages] = await store.load([recordBucket('photo', tripId)]);
    for (const { record } of pages.flat().filter(awaitsUpload))
      transfers.push([{ id: record.id, tripId }, upload]);
  }

  const tripIds = new Set(trips.map(({ record }) => record.id));
  const needless: Transfer[] = [];
  await store.load([photoDownloads]);
  for (const photo of valuesIn(store, photoDownloads)) {
    if (!tripIds.has(photo.tripId)) continue;
    if ((await isWanted(parts, photo)) && !(await parts.photos.has(photo.id)))
      transfers.push([photo, download]);
    else needless.push(photo);
  }
  if (needless.length > 0) await endDownloads(parts, needless);
  return transfers;
}

/**
 * Moves images one by one; one that fails holds up no other. `hopeless` collects
 * those that the next sync would only send in vain. Returns the last problem.
 */
export async function transferPhotos(
  session: Session,
  hopeless: Map<string, SyncProblem>
): Promise<SyncProblem | undefined> {
  let problem: SyncProblem | undefined;
  let failuresInARow = 0;
  for (const [photo, transfer] of await transfersOf(session)) {
    if (hopeless.has(photo.id)) {
      problem = hopeless.get(photo.id);
      continue;
    }
    try {
      await transfer(session, photo);
      failuresInARow = 0;
    } catch (error) {
      if (problemOf(error) === 'aborted') break;
      // Deleted meanwhile, or its image has yet to be uploaded again.
      if (hasCode(error, 'notFound')) continue;
      problem = problemOf(error);
      if (
        ['tooLarge', 'notAnImage', 'storageFull', 'storage'].includes(problem)
      )
        hopeless.set(photo.id, problem);
      const isThisPhotosFault =
        problem === 'tooLarge' ||
        problem === 'notAnImage' ||
        problem === 'storage';
      if (!isThisPhotosFault && ++failuresInARow === MAX_FAILURES_IN_A_ROW)
        break;
    }
  }
  return problem;
}
