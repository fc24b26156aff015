import { createStore, delMany, get, keys, set } from 'idb-keyval';

import { photoSizes, type JpegStore, type PhotoSize } from './types';

const blobs = createStore('camper-logbook-photos', 'blobs');
const keyOf = (id: string, size: PhotoSize) => `${size}/${id}`;
const blobOf = (id: string, size: PhotoSize) =>
  get<Blob>(keyOf(id, size), blobs);

export const jpegStore: JpegStore = {
  has: async (id, size) => (await blobOf(id, size)) !== undefined,

  async read(id, size) {
    const blob = await blobOf(id, size);
    return blob && new Uint8Array(await blob.arrayBuffer());
  },

  write: (id, size, bytes) =>
    set(
      keyOf(id, size),
      new Blob([bytes as Uint8Array<ArrayBuffer>], { type: 'image/jpeg' }),
      blobs
    ),

  async open(id, size) {
    const blob = await blobOf(id, size);
    if (!blob) return undefined;
    const uri = URL.createObjectURL(blob);
    return { uri, release: () => URL.revokeObjectURL(uri) };
  },

  remove: (ids) =>
    delMany(
      ids.flatMap((id) => photoSizes.map((size) => keyOf(id, size))),
      blobs
    ),

  async ids() {
    const prefix = keyOf('', 'full');
    return (await keys<string>(blobs))
      .filter((key) => key.startsWith(prefix))
      .map((key) => key.slice(prefix.length));
  },
};
