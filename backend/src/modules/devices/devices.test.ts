import { formatLinkCode } from '@camper/domain/sync';

import {
  created,
  deleted,
  edited,
  jpeg,
  many,
} from '../../../testing/changes.ts';
import {
  clientOf,
  invite,
  link,
  newDevice,
  secondDeviceOf,
  type TestDevice,
} from '../../../testing/client.ts';
import {
  mediaFilesOf,
  onEachDatabase,
  refusedWith,
} from '../../../testing/suite.ts';

const notValid = refusedWith(403, 'codeNotValid');
const shutOut = refusedWith(401, 'unauthorized');

onEachDatabase((server) => {
  let a: TestDevice;
  let b: TestDevice;
  beforeEach(async () => {
    [a, b] = [await newDevice(server.url), await newDevice(server.url)];
  });
  afterEach(() => jest.restoreAllMocks());

  test('registering takes an empty body of any type, or the platform', async () => {
    const headers = { 'content-type': 'application/json' };
    expect(
      (await fetch(`${server.url}/devices`, { method: 'POST', headers })).status
    ).toBe(200);
    const { token, deviceId } = await clientOf(server.url).ok(
      'POST',
      '/devices',
      { platform: 'ios' }
    );
    expect(await clientOf(server.url, token).ok('GET', '/devices')).toEqual([
      {
        deviceId,
        platform: 'ios',
        isCurrent: true,
        createdAt: expect.any(String),
      },
    ]);
  });

  test('linking merges trips, photos and devices, and resets the moved cursors', async () => {
    const tablet = await secondDeviceOf(b);
    const photo = created('photo', 't');
    await a.push(created('trip'));
    await b.push(...many(700, () => created('trip')), photo);
    await b.ok('PUT', `/media/${photo.record.id}`, jpeg());
    const [ofA, ofTablet] = [await a.pull(), await tablet.pull()];

    expect(await link(b, a)).toEqual({
      userId: a.userId,
      deviceId: b.deviceId,
      token: b.token,
    });
    expect(await a.pull(ofA.next)).toMatchObject({
      wasReset: false,
      ids: ofTablet.ids,
    });
    expect(await tablet.pull(ofTablet.next)).toMatchObject({
      wasReset: true,
      ids: [...ofA.ids, ...ofTablet.ids],
    });
    expect((await a.call('GET', `/media/${photo.record.id}`)).bytes).toEqual(
      jpeg()
    );
    expect(await a.ok('GET', '/devices')).toHaveLength(3);
  });

  test('records that both logbooks hold follow the merge rule, and keep one file', async () => {
    const [trip, vehicle, photo] = [
      created('trip'),
      created('vehicle'),
      created('photo', 't'),
    ];
    const [place, renamed] = [
      created('place', trip.record.id),
      edited(vehicle, { name: 'New' }),
    ];
    await a.push(deleted(trip), vehicle, photo);
    await b.push(place, trip, renamed, photo);
    const filesBefore = mediaFilesOf(server.store).length;
    for (const device of [a, b])
      await device.ok('PUT', `/media/${photo.record.id}`, jpeg());

    await link(b, a);
    const { records } = await b.pull();
    expect(records.filter(({ deletedAt }) => !deletedAt)).toEqual([
      renamed.record,
      { ...photo.record, remotePath: `/media/${photo.record.id}` },
    ]);
    expect(records).toHaveLength(4);
    expect(mediaFilesOf(server.store)).toHaveLength(filesBefore + 1);
  });

  test('linking moves shares and memberships, and their tokens go on working', async () => {
    const [own, foreign] = [created('trip'), created('trip')];
    const friend = await newDevice(server.url);
    await friend.push(foreign);
    const joined = await invite(friend, foreign.record.id);
    await joined.device.push(own);
    const { member } = await invite(joined.device, own.record.id);

    await link(joined.device, a);
    expect(await a.ok('GET', '/shares')).toMatchObject([
      { tripId: foreign.record.id, role: 'member' },
      { tripId: own.record.id, role: 'owner' },
    ]);
    expect((await member.pull()).changes).toEqual([own]);
    expect((await joined.member.pull()).changes).toEqual([foreign]);
  });

  test.each(['member to owner', 'owner to member'])(
    'linking %s ends the membership',
    async (direction) => {
      const { device, member } = await invite(a, 't');
      await (direction === 'member to owner'
        ? link(device, a)
        : link(a, device));
      expect(await device.ok('GET', '/shares')).toMatchObject([
        { role: 'owner', members: [{ role: 'owner' }] },
      ]);
      expect(await member.call('GET', '/sync')).toMatchObject(shutOut);
    }
  );

  test('a link code serves one device, which may repeat it after a lost reply', async () => {
    const { code } = await a.ok('POST', '/devices/link-code');
    expect(await a.call('POST', '/devices/link', { code })).toMatchObject(
      notValid
    );
    const first = await b.ok('POST', '/devices/link', {
      code: formatLinkCode(code),
    });
    expect(await b.ok('POST', '/devices/link', { code })).toEqual(first);
    const third = await newDevice(server.url);
    expect(await third.call('POST', '/devices/link', { code })).toMatchObject(
      notValid
    );
  });

  test('a link code ends after 15 minutes, or with the next one', async () => {
    const replaced = await a.ok('POST', '/devices/link-code');
    const { code, expiresAt } = await a.ok('POST', '/devices/link-code');
    expect((Date.parse(expiresAt) - Date.now()) / 60_000).toBeCloseTo(15, 0);
    expect(await b.call('POST', '/devices/link', replaced)).toMatchObject(
      notValid
    );
    jest.spyOn(Date, 'now').mockReturnValue(Date.parse(expiresAt));
    expect(await b.call('POST', '/devices/link', { code })).toMatchObject(
      notValid
    );
  });

  test("unlinking ends the device's token, member tokens and link code", async () => {
    const { device, member } = await invite(a, 't');
    const other = await secondDeviceOf(device);
    const { code } = await device.ok('POST', '/devices/link-code');
    await other.ok('DELETE', `/devices/${device.deviceId}`);
    expect(await device.call('GET', '/sync')).toMatchObject(shutOut);
    expect(await member.call('GET', '/sync')).toMatchObject(shutOut);
    expect(await b.call('POST', '/devices/link', { code })).toMatchObject(
      notValid
    );
    expect(await other.ok('GET', '/shares')).toHaveLength(1);
  });

  test('the last device takes the logbook, its files and its shares with it', async () => {
    const filesBefore = mediaFilesOf(server.store);
    const photo = created('photo', 't');
    await a.push(photo);
    await a.ok('PUT', `/media/${photo.record.id}`, jpeg());
    const { member } = await invite(a, 't');
    await a.ok('DELETE', `/devices/${a.deviceId}`);
    expect(mediaFilesOf(server.store)).toEqual(filesBefore);
    expect(await member.call('GET', '/sync')).toMatchObject(shutOut);
  });
});
