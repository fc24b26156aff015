import { decodeImage } from './decodeImage';
import { jpegStore } from './jpegStore';
import { encode } from './renditions';
import { photoSizes } from './types';

const listeners = new Set<(id: string) => void>();

function announce(id: string) {
  for (const listener of listeners) listener(id);
}

async function makeThumbnail(id: string) {
  const full = await jpegStore.open(id, 'full');
  if (!full) throw new Error('The photo was removed while it was written');
  const image = await decodeImage(full.uri).finally(full.release);
  const thumbnail = await encode(image, 'thumbnail').finally(image.release);
  await jpegStore.write(id, 'thumbnail', thumbnail);
}

/** The files of photos, found by the photo's id. */
export const photoFiles = {
  /** The thumbnail is always written last, so it stands for both files. */
  has: (id: string) => jpegStore.has(id, 'thumbnail'),

  /** The full JPEG, or `undefined` where it has not reached this device. */
  readBytes: (id: string) => jpegStore.read(id, 'full'),

  /** Keeps a synced photo as it is. Rejects, keeping nothing, if it is not an image. */
  async writeBytes(id: string, bytes: Uint8Array): Promise<void> {
    try {
      await jpegStore.write(id, 'full', bytes);
      await makeThumbnail(id);
    } catch (error) {
      await jpegStore.remove([id]);
      throw error;
    }
    announce(id);
  },

  /** Resolves to false where the source has not reached this device. */
  async copy(fromId: string, toId: string): Promise<boolean> {
    for (const size of photoSizes) {
      const bytes = await jpegStore.read(fromId, size);
      if (!bytes) return false;
      await jpegStore.write(toId, size, bytes);
    }
    announce(toId);
    return true;
  },

  async remove(ids: readonly string[]): Promise<void> {
    await jpegStore.remove(ids);
    ids.forEach(announce);
  },

  /** Every photo that has a file here. */
  ids: () => jpegStore.ids(),

  /** Calls back with the id of each photo whose files arrive or go. */
  subscribe(listener: (id: string) => void): () => void {
    listeners.add(listener);
    return () => listeners.delete(listener);
  },
};
