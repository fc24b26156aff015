import { describeImage, fakeImage, pickNext } from '@testing/images';
import { moveDocumentFolder } from '@testing/files';
import { File } from 'expo-file-system';

import { jpegStore } from './files/jpegStore';
import { photoFiles } from './files/photoFiles';
import { pickFromGallery } from './import/gallery';
import { importImage } from './import/importImage';
import { readExifTime } from './import/pickedImage';

async function importFile(file: object) {
  pickNext([file]);
  const [picked] = await pickFromGallery(1);
  const result = await importImage(picked);
  return { picked, result, id: result.ok ? result.photo.id : '' };
}

test('a large, turned, geotagged photo is stored upright, smaller and bare', async () => {
  const { picked, result, id } = await importFile({
    name: 'IMG_1.HEIC',
    bytes: fakeImage({ width: 4032, height: 3024, orientation: 6, gps: 62.4 }),
    exif: {
      DateTimeOriginal: '2026:05:03 18:30:00',
      OffsetTimeOriginal: '+02:00',
    },
  });
  const upright = { width: 1732, height: 2309 };
  expect(result).toEqual({
    ok: true,
    photo: { id, ...upright, takenAt: '2026-05-03T16:30:00.000Z' },
  });
  expect(describeImage(await photoFiles.readBytes(id))).toEqual(upright);
  expect(describeImage(await jpegStore.read(id, 'thumbnail'))).toEqual({
    width: 512,
    height: 683,
  });
  expect(new File(picked.uri).exists).toBe(false);
});

test('a tall screenshot keeps its full size', async () => {
  const size = { width: 1080, height: 3600 };
  const { id } = await importFile({ name: 'a.png', bytes: fakeImage(size) });
  expect(describeImage(await photoFiles.readBytes(id))).toEqual(size);
});

test('a full disk is told apart from a bad file, and leaves nothing behind', async () => {
  const before = await photoFiles.ids();
  const write = jpegStore.write;
  jest
    .spyOn(jpegStore, 'write')
    .mockImplementationOnce(write)
    .mockRejectedValueOnce(new Error('No space left'));
  const { result } = await importFile({ name: 'a.jpg' });
  expect(result).toEqual({ ok: false, cause: 'notStored' });
  expect(await photoFiles.ids()).toEqual(before);
});

test('photos still load after the document folder moves', async () => {
  const { id } = await importFile({ name: 'a.jpg' });
  const before = await jpegStore.open(id, 'full');
  moveDocumentFolder();
  const after = await jpegStore.open(id, 'full');
  expect(after?.uri).not.toBe(before?.uri);
  expect(new File(after!.uri).exists).toBe(true);
});

test('a synced photo is kept byte for byte, announced, copied and removed', async () => {
  const arrived = jest.fn();
  const unsubscribe = photoFiles.subscribe(arrived);
  const bytes = fakeImage({ width: 2000, height: 1000 });
  await photoFiles.writeBytes('synced', bytes);
  expect(arrived).toHaveBeenCalledWith('synced');
  expect(await photoFiles.copy('synced', 'copy')).toBe(true);
  await photoFiles.remove(['synced', 'never-there']);
  expect(await photoFiles.has('synced')).toBe(false);
  expect(await photoFiles.has('copy')).toBe(true);
  expect(await photoFiles.readBytes('copy')).toEqual(bytes);
  expect(await photoFiles.copy('synced', 'other')).toBe(false);
  unsubscribe();
});

test('synced bytes that are no image are refused and not kept', async () => {
  await expect(
    photoFiles.writeBytes('broken', Uint8Array.of(1, 2, 3))
  ).rejects.toThrow();
  expect(await photoFiles.readBytes('broken')).toBeUndefined();
});

test.each([undefined, '', '0000:00:00 00:00:00', 'yesterday'])(
  'the EXIF time %p reads as none',
  (time) => expect(readExifTime(time)).toBeUndefined()
);
