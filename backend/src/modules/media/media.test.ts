import { rmSync } from 'node:fs';

import { MAX_PHOTO_BYTES } from '@camper/domain/sync';

import { created, deleted, edited, jpeg } from '../../../testing/changes.ts';
import {
  newDevice,
  type Change,
  type TestDevice,
} from '../../../testing/client.ts';
import {
  mediaFilesOf,
  onEachDatabase,
  refusedWith,
} from '../../../testing/suite.ts';

const missing = refusedWith(404, 'notFound');

onEachDatabase((server) => {
  let device: TestDevice;
  let trip: Change;
  let photo: Change;
  let path: string;
  const files = () => mediaFilesOf(server.store);
  beforeEach(async () => {
    files().forEach((file) => rmSync(file));
    device = await newDevice(server.url);
    trip = created('trip');
    photo = created('photo', trip.record.id);
    path = `/media/${photo.record.id}`;
    await device.push(trip, photo);
  });

  test('an upload sets remotePath without a new version, and other devices hear of it', async () => {
    const { next } = await device.pull();
    expect(await device.call('GET', path)).toMatchObject(missing);
    expect(await device.ok('PUT', path, jpeg())).toEqual({ remotePath: path });
    expect((await device.pull(next)).records).toEqual([
      { ...photo.record, remotePath: path },
    ]);
    const { bytes, headers } = await device.call('GET', path);
    expect(bytes).toEqual(jpeg());
    expect(headers.get('content-type')).toBe('image/jpeg');
  });

  test('a device can neither set nor clear remotePath', async () => {
    const claimed = edited(photo, {
      remotePath: '/elsewhere',
      localUri: 'file:///a.jpg',
    });
    await device.push(claimed);
    expect((await device.pull()).records[1]).toEqual({
      ...claimed.record,
      remotePath: undefined,
      localUri: undefined,
    });
    await device.ok('PUT', path, jpeg());
    await device.push(
      edited(claimed, {
        remotePath: null,
        caption: 'Fjord',
        updatedAt: '2026-06-01T00:00:00Z',
      })
    );
    expect((await device.pull()).records[1]).toMatchObject({
      caption: 'Fjord',
      remotePath: path,
    });
  });

  test('bytes are written once, also when uploads race', async () => {
    await Promise.all(
      [1, 2, 3].map((filling) => device.ok('PUT', path, jpeg(64, filling)))
    );
    const { bytes } = await device.call('GET', path);
    await device.ok('PUT', path, jpeg(99));
    expect((await device.call('GET', path)).bytes).toEqual(bytes);
    expect(files()).toHaveLength(1);
  });

  test('a file that the folder lost can be uploaded again', async () => {
    await device.ok('PUT', path, jpeg());
    rmSync(files()[0]);
    expect(await device.call('GET', path)).toMatchObject(missing);
    await device.ok('PUT', path, jpeg(99));
    expect((await device.call('GET', path)).bytes).toEqual(jpeg(99));
  });

  test.each(['photo', 'trip'])(
    'deleting the %s deletes the file for good',
    async (what) => {
      await device.ok('PUT', path, jpeg());
      await device.push(deleted(what === 'trip' ? trip : photo));
      expect(await device.call('GET', path)).toMatchObject(missing);
      expect(await device.call('PUT', path, jpeg())).toMatchObject(missing);
      expect(files()).toEqual([]);
    }
  );

  test('only an image of at most 10 MB, for a photo record, is taken', async () => {
    for (const text of ['<svg xmlns="http://www.w3.org/2000/svg"/>', '']) {
      expect(await device.call('PUT', path, Buffer.from(text))).toMatchObject(
        refusedWith(415, 'notAnImage')
      );
    }
    expect(
      await device.call('PUT', path, jpeg(MAX_PHOTO_BYTES + 1))
    ).toMatchObject(refusedWith(413, 'tooLarge'));
    expect(
      await device.call('PUT', `/media/${trip.record.id}`, jpeg())
    ).toMatchObject(missing);
    expect(await device.call('PUT', '/media/..%2Fa', jpeg())).toMatchObject(
      refusedWith(400, 'badRequest')
    );
    expect(files()).toEqual([]);
    expect((await device.call('PUT', path, jpeg(MAX_PHOTO_BYTES))).status).toBe(
      200
    );
  });
});
