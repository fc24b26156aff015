import { globSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { created, deleted, jpeg } from '../testing/changes.ts';
import { invite, newDevice } from '../testing/client.ts';
import { startServer } from '../testing/inProcessServer.ts';
import { startServerProcess } from '../testing/testServer.ts';
import { logFailure } from './http/log.ts';

test('logs hold no tokens, codes, coordinates, ids, addresses or content', async () => {
  const server = await startServerProcess({ env: { LOG_REQUESTS: 'true' } });
  const secrets = ['Sunset', '60.391263', '5.322054', '127.0.0.1'];
  try {
    const owner = await newDevice(server.url);
    const photo = created('photo', 't');
    const { code, member } = await invite(owner, 't');
    const linkCode = (await owner.ok('POST', '/devices/link-code')).code;
    secrets.push(owner.token!, member.token!, code, linkCode, photo.record.id);
    await member.push(created('place', 't'), photo);
    await owner.pull();
    await owner.call('GET', '/places/nearby?lat=60.391263&lon=5.322054');
    await owner.call('GET', `/unknown/${code}`);
    await owner.call('POST', '/devices/link', { code: linkCode });
    await owner.call('POST', '/sync', Buffer.from('{"title": Sunset}'));
    // A file where the media folder belongs makes the upload fail.
    writeFileSync(join(server.store.env.DATA_DIR, 'media'), '');
    const failed = await owner.call('PUT', `/media/${photo.record.id}`, jpeg());
    expect(failed.json.error).toEqual({
      code: 'serverError',
      message: 'The server failed. Try again later.',
    });
    await owner.ok('GET', '/health');
  } finally {
    await server.stop();
  }
  expect(server.output()).toContain('"route":"/places/nearby"');
  expect(server.output()).toContain('"during":"PUT /media/:photoId"');
  for (const secret of secrets) expect(server.output()).not.toContain(secret);
});

test("a failure's message, which a database fills with values, is not logged", () => {
  const write = jest.spyOn(process.stderr, 'write').mockReturnValue(true);
  logFailure('a query', new RangeError('bad value\n    at Fjord Camp'));
  const [[line]] = write.mock.calls;
  write.mockRestore();
  expect(line).toContain('RangeError');
  expect(line).not.toContain('Fjord Camp');
});

test('the files on disk hold no token, no code and nothing deleted', async () => {
  const server = await startServer();
  try {
    const owner = await newDevice(server.url);
    const { code, member } = await invite(owner, 't');
    const linkCode = (await owner.ok('POST', '/devices/link-code')).code;
    const place = created('place', 't');
    await owner.push(place, created('vehicle'));
    await owner.push(deleted(place));
    await server.restart();
    const onDisk = globSync(join(server.store.env.DATA_DIR, '*.sqlite*'))
      .map((file) => readFileSync(file, 'latin1'))
      .join();
    const candidates = [
      'Bulli',
      'Sunset',
      owner.token!,
      member.token!,
      code,
      linkCode,
    ];
    expect(candidates.filter((text) => onDisk.includes(text))).toEqual([
      'Bulli',
    ]);
  } finally {
    await server.stop();
  }
});
