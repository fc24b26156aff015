import { Directory, File, Paths } from 'expo-file-system';

import { photoSizes, type JpegStore, type PhotoSize } from './types';

// iOS moves the document folder with each update, so no address is ever kept.
const folder = (size: PhotoSize) =>
  new Directory(Paths.document, 'photos', size);
const fileOf = (id: string, size: PhotoSize) =>
  new File(folder(size), `${id}.jpg`);

export const jpegStore: JpegStore = {
  has: async (id, size) => fileOf(id, size).exists,

  async read(id, size) {
    const file = fileOf(id, size);
    return file.exists ? file.bytes() : undefined;
  },

  async write(id, size, bytes) {
    folder(size).create({ intermediates: true, idempotent: true });
    // Written aside and then moved, so that a crash leaves no half photo.
    const partial = new File(Paths.cache, `${id}-${size}.partial`);
    partial.create({ overwrite: true });
    partial.write(bytes);
    await partial.move(fileOf(id, size), { overwrite: true });
  },

  async open(id, size) {
    const file = fileOf(id, size);
    return file.exists ? { uri: file.uri, release() {} } : undefined;
  },

  async remove(ids) {
    for (const id of ids) {
      for (const size of photoSizes) {
        const file = fileOf(id, size);
        if (file.exists) file.delete();
      }
    }
  },

  async ids() {
    const photos = folder('full');
    return photos.exists
      ? photos.list().map(({ name }) => name.replace(/\.jpg$/, ''))
      : [];
  },
};
