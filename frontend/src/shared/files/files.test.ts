import {
  eraseFiles,
  lastSharedFile,
  moveDocumentFolder,
  willPickFile,
} from '@testing/files';
import { File, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';

import { pickFile, shareFile } from '.';

beforeEach(eraseFiles);

test('a picked file tells its size, gives its bytes and leaves no copy behind', async () => {
  willPickFile('nights.csv', new Uint8Array([1, 2, 255]));
  const picked = await pickFile();
  expect(picked).toMatchObject({ name: 'nights.csv', size: 3 });
  expect([...(await picked!.readBytes())]).toEqual([1, 2, 255]);
  picked!.discard();
  expect(Paths.cache.list()).toEqual([]);
});

test('closing the picker gives nothing', async () => {
  expect(await pickFile()).toBeUndefined();
});

test.each([
  ['Осень в Тоскане', 'Осень в Тоскане.gpx'],
  ['../../a/b: 100%?', 'a b 100.gpx'],
  ['???', 'gpx.gpx'],
])('the title %s is shared as %s', async (title, name) => {
  await shareFile({ title, format: 'gpx', text: '<gpx/>' });
  expect(lastSharedFile()).toMatchObject({
    name,
    mimeType: 'application/gpx+xml',
    text: '<gpx/>',
  });
});

test('a double tap opens one share sheet', async () => {
  const file = { title: 'a', format: 'csv', text: 'b' } as const;
  await Promise.all([shareFile(file), shareFile(file)]);
  expect(shareAsync).toHaveBeenCalledTimes(1);
});

test('a name relative to the document folder survives its move', () => {
  const before = new File(Paths.document, 'a.txt');
  before.write('kept');
  moveDocumentFolder();
  expect(before.exists).toBe(false);
  expect(new File(Paths.document, 'a.txt').textSync()).toBe('kept');
});
