import { randomUUID } from 'node:crypto';

import type { Context } from '../../context.ts';
import { withLogbook } from '../../database/logbookLock.ts';
import { claimFile } from '../../database/mediaFolder.ts';
import { mayRead, type Caller } from '../../http/access.ts';
import { ApiError, storageFull } from '../../http/errors.ts';
import { findRow, RecordBatch, withFile, type Row } from '../sync/index.ts';
import { imageExtension } from './imageTypes.ts';

/** Somebody else's photo reads exactly like one that does not exist. */
function livePhoto(caller: Caller, row: Row | undefined): Row {
  if (row?.entity !== 'photo' || row.deleted || !mayRead(caller, row)) {
    throw new ApiError('notFound', 'There is no such photo record.');
  }
  return row;
}

export async function photoFile(
  { db, media }: Context,
  caller: Caller,
  photoId: string
) {
  const row = await findRow(db, caller.logbookId, photoId);
  const { file, fileSize } = livePhoto(caller, row);
  // A file is missing where the database's backup is newer than the folder's.
  return {
    file,
    fileSize,
    isPresent: file !== null && (await media.has(file)),
  };
}

/** A photo's bytes are written once: a repeated upload succeeds and changes nothing. */
export async function storePhoto(
  context: Context,
  caller: Caller,
  photoId: string,
  bytes: Buffer
): Promise<void> {
  const { db, media, settings } = context;
  const before = await photoFile(context, caller, photoId);
  const extension = imageExtension(bytes);
  if (!extension) {
    throw new ApiError('notAnImage', 'A photo must be JPEG, PNG or WebP.');
  }
  if (before.isPresent) return;

  const file = `${randomUUID()}.${extension}`;
  let isKept = false;
  try {
    await media.write(file, bytes);
    isKept = await withLogbook(db, caller.logbookId, async (tx, logbook) => {
      const batch = await new RecordBatch(tx, logbook).load([{ id: photoId }]);
      const photo = livePhoto(caller, batch.get(photoId));
      if (photo.file !== before.file) return false;
      const row = withFile(photo, { file, fileSize: bytes.length });
      if (!batch.fits(row, settings.storageLimitBytes))
        throw storageFull(settings);
      batch.put(row);
      await batch.save();
      await claimFile(tx, file);
      return true;
    });
  } finally {
    if (!isKept) await media.abandon(file);
  }
}
