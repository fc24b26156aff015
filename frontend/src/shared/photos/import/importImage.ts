import { newId } from '@/shared/device/newId';

import { decodeImage } from '../files/decodeImage';
import { jpegStore } from '../files/jpegStore';
import { dimensionsFor, encode } from '../files/renditions';
import { photoSizes, type DecodedImage } from '../files/types';
import type { PhotoDraft } from '../photoDraft';
import type { PickedImage } from './pickedImage';

export type ImportFailure = 'unreadable' | 'heic' | 'notStored';

export type ImportResult =
  { ok: true; photo: PhotoDraft } | { ok: false; cause: ImportFailure };

async function store(
  image: DecodedImage,
  takenAt?: string
): Promise<ImportResult> {
  const id = newId();
  try {
    for (const size of photoSizes) {
      await jpegStore.write(id, size, await encode(image, size));
    }
  } catch {
    await jpegStore.remove([id]).catch(() => {});
    return { ok: false, cause: 'notStored' };
  }
  const photo = { id, ...dimensionsFor(image, 'full') };
  return { ok: true, photo: takenAt ? { ...photo, takenAt } : photo };
}

/** Stores an image as an upright JPEG with a thumbnail. Only its pixels are kept. */
export async function importImage(picked: PickedImage): Promise<ImportResult> {
  let image: DecodedImage | undefined;
  try {
    image = await decodeImage(picked.uri);
    return await store(image, picked.takenAt);
  } catch {
    const isHeic = /\.hei[cf]$/i.test(picked.name);
    return { ok: false, cause: isHeic ? 'heic' : 'unreadable' };
  } finally {
    image?.release();
    picked.release();
  }
}
