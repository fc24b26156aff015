import { formatSyncCode, MAX_MEMBERS } from '@camper/domain/sync';

import { created, deleted } from '../../../testing/changes.ts';
import {
  clientOf,
  invite,
  newDevice,
  secondDeviceOf,
  type Change,
  type Client,
  type TestDevice,
} from '../../../testing/client.ts';
import { onEachDatabase, refusedWith } from '../../../testing/suite.ts';

const notValid = refusedWith(403, 'codeNotValid');
const shutOut = refusedWith(401, 'unauthorized');
const join = (device: Client, body: object) =>
  device.call('POST', '/shares/join', body);

onEachDatabase((server) => {
  let owner: TestDevice;
  let trip: Change;
  let tripId: string;
  beforeEach(async () => {
    owner = await newDevice(server.url);
    trip = created('trip');
    tripId = trip.record.id;
    await owner.push(trip);
  });

  test('a place that a member adds reaches the owner', async () => {
    const { member, code } = await invite(owner, tripId);
    expect(code).toMatch(/^[0-9A-Z]{16}$/);
    expect((await member.pull()).changes).toEqual([trip]);
    const place = created('place', tripId);
    await member.push(place);
    expect((await owner.pull()).changes).toEqual([trip, place]);
  });

  test('a code is accepted in lower case with dashes, and nothing else is', async () => {
    const { code, shareId } = await owner.ok('POST', '/shares', { tripId });
    const guest = await newDevice(server.url);
    for (const wrong of ['', 'abc', 'A'.repeat(16), 42, null, undefined]) {
      expect(await join(guest, { code: wrong })).toMatchObject(notValid);
    }
    expect(await join(guest, { code: 'abc', shareId })).toMatchObject(notValid);
    const typed = ` ${formatSyncCode(code).toLowerCase()} `;
    expect((await join(guest, { code: typed })).json).toEqual({
      shareId,
      tripId,
      userId: guest.userId,
      memberToken: expect.any(String),
    });
  });

  test('sharing again voids the old code and keeps the members', async () => {
    const first = await invite(owner, tripId);
    const second = await invite(owner, tripId);
    expect(second.shareId).toBe(first.shareId);
    expect(
      await join(await newDevice(server.url), { code: first.code })
    ).toMatchObject(notValid);
    const members = [
      { userId: owner.userId, role: 'owner' },
      { userId: first.device.userId, role: 'member' },
      { userId: second.device.userId, role: 'member' },
    ];
    expect(await owner.ok('GET', '/shares')).toMatchObject([
      { tripId, role: 'owner', userId: owner.userId, hasCode: true, members },
    ]);
    expect(await first.device.ok('GET', '/shares')).toMatchObject([
      { role: 'member', userId: first.device.userId, members },
    ]);
  });

  test("revoking shuts out all the member's devices and voids the code, for good", async () => {
    const staying = await invite(owner, tripId);
    const { device, member, code, shareId, path } = await invite(owner, tripId);
    const tablet = await secondDeviceOf(device);
    const onTablet = clientOf(
      server.url,
      (await join(tablet, { shareId })).json.memberToken
    );
    expect((await onTablet.pull()).changes).toEqual([trip]);

    await owner.ok('DELETE', path);
    expect(await join(device, { code })).toMatchObject(notValid);
    expect(await join(tablet, { shareId })).toMatchObject(notValid);
    expect(await device.ok('GET', '/shares')).toEqual([]);
    expect(await staying.member.ok('GET', '/shares')).toMatchObject([
      { hasCode: false },
    ]);

    await join(device, await owner.ok('POST', '/shares', { tripId }));
    expect(await device.ok('GET', '/shares')).toHaveLength(1);
    expect(await onTablet.call('GET', '/sync')).toMatchObject(shutOut);
    expect(await member.call('GET', '/sync')).toMatchObject(shutOut);
  });

  test('leaving keeps the trip, what the member added, and the code', async () => {
    const { device, member, code, path } = await invite(owner, tripId);
    const place = created('place', tripId);
    await member.push(place);
    await device.ok('DELETE', path);
    expect(await member.call('GET', '/sync')).toMatchObject(shutOut);
    expect((await owner.pull()).changes).toEqual([trip, place]);
    expect((await join(device, { code })).status).toBe(200);
  });

  test("the owner's own id ends the share", async () => {
    const { device, member, code, shareId } = await invite(owner, tripId);
    await owner.ok('DELETE', `/shares/${shareId}/members/${owner.userId}`);
    expect(await member.call('GET', '/sync')).toMatchObject(shutOut);
    expect(await join(device, { code })).toMatchObject(notValid);
    expect(await owner.ok('GET', '/shares')).toEqual([]);
  });

  test('members learn that the trip was deleted, and nobody new joins it', async () => {
    const { member, code } = await invite(owner, tripId);
    const tombstone = deleted(trip);
    await owner.push(tombstone);
    expect((await member.pull()).records).toEqual([tombstone.record]);
    expect(await join(await newDevice(server.url), { code })).toMatchObject(
      notValid
    );
    expect(await owner.call('POST', '/shares', { tripId })).toMatchObject(
      refusedWith(404, 'notFound')
    );
  });

  test('a share has a limited number of members', async () => {
    const { code } = await owner.ok('POST', '/shares', { tripId });
    const replies = await Promise.all(
      Array.from({ length: MAX_MEMBERS + 1 }, async () =>
        join(await newDevice(server.url), { code })
      )
    );
    expect(replies.filter(({ status }) => status !== 200)).toMatchObject([
      refusedWith(409, 'limitReached'),
    ]);
  });
});
