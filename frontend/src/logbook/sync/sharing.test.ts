import { realServer } from '@testing/sync/realServer';
import { formatSyncCode } from '@camper/domain/sync';
import {
  anAccommodation,
  aPhoto,
  aPlace,
  aStage,
  aTrip,
  aVehicle,
} from '@testing/records';
import {
  invite,
  jpeg,
  link,
  sharingPair,
  syncAll,
  testDevice,
} from '@testing/sync/testDevice';

import { ApiError } from '@/shared/api/apiError';

import { remove } from '../store/changes';
import { problemOf } from './errors';

const server = realServer();
const pair = () => sharingPair(server.url, aTrip(), aStage());
const accessOf = (device) => device.logbook.read.trip('trip')?.access;
const failureOf = (attempt) => attempt.then(() => 'none', problemOf);

async function revoke(owner) {
  const { members } = await owner.sync.readShare('trip');
  await owner.sync.revokeMember('trip', members[1].userId);
}

test('with device sync off, the shared trip syncs both ways and nothing else leaves either device', async () => {
  const [owner, member, code] = await sharingPair(
    server.url,
    aVehicle({ name: 'Private van' }),
    aTrip({ vehicleId: 'vehicle' }),
    aTrip({ id: 'other', title: 'Private trip' })
  );
  await member.commit(aPlace(), aTrip({ id: 'mine', title: 'Private too' }));
  await syncAll(member, owner);

  expect(await owner.records('place')).toMatchObject([{ title: 'Viewpoint' }]);
  expect(member.titles()).toEqual(['Norway 2025', 'Private too']);
  expect(JSON.stringify([owner.calls, member.calls])).not.toContain('Private');
  for (const device of [owner, member]) {
    const stored = [...device.storage.values.values()].join();
    for (const secret of [code, ...device.secrets.values()])
      expect(stored).not.toContain(secret);
  }
});

test('an unanswered push of the whole logbook is not repeated once device sync is off', async () => {
  const [owner] = await pair();
  await owner.sync.setDeviceSync(true);
  await syncAll(owner);
  await owner.commit(aTrip({ id: 'other', title: 'Private trip' }));
  owner.loseNextReply('pushChanges');
  await syncAll(owner);
  owner.calls.length = 0;
  await owner.sync.setDeviceSync(false);
  await syncAll(owner);
  expect(JSON.stringify(owner.calls)).not.toContain('Private');
});

test('a code is accepted in lower case with spaces or dashes, and a malformed or replaced one is not', async () => {
  const [owner, , oldCode] = await pair();
  const code = formatSyncCode(await owner.sync.createSyncCode('trip'));
  const guest = await testDevice(server.url);
  for (const typed of ['', 'nonsense', oldCode])
    expect(await failureOf(guest.sync.joinTrip(typed))).toBe('codeNotValid');
  expect(
    await guest.sync.joinTrip(` ${code.toLowerCase().replace('-', ' ')} `)
  ).toBe('trip');
  expect(await failureOf(owner.sync.joinTrip(code))).toBe('ownTrip');
});

test('a revoked member is left a read-only copy, is refused the old code, and can copy the trip as their own', async () => {
  const [owner, member, code] = await pair();
  member.files.set('photo', jpeg(1));
  await member.commit(anAccommodation({ coverPhotoId: 'photo' }), aPhoto());
  await revoke(owner);
  await syncAll(member, owner);

  expect(accessOf(member)).toBe('readOnly');
  expect(member.sync.status()).toMatchObject({
    needsRejoin: false,
    problem: undefined,
  });
  expect(await owner.records('accommodation')).toEqual([]);
  await expect(member.commit(aPlace())).rejects.toThrow('readOnly');
  expect(await failureOf(member.sync.joinTrip(code))).toBe('codeNotValid');

  const copyId = await member.sync.copyAsOwn('trip');
  expect(member.logbook.read.trip(copyId).access).toBe('owner');
  expect(await member.records('stage', copyId)).toHaveLength(1);
  const [{ coverPhotoId }] = await member.records('accommodation', copyId);
  await member.sync.removeCopy('trip');
  await syncAll(member);
  expect([...member.files.keys()]).toEqual([coverPhotoId]);
});

test('a member who leaves offline and removes the trip leaves the owner’s untouched', async () => {
  const [owner, member] = await pair();
  member.goOffline();
  await member.sync.leaveTrip('trip');
  await member.sync.removeCopy('trip');
  await member.restart();
  member.goOnline();
  await member.sync.setDeviceSync(true);
  await syncAll(member, member, owner);

  expect(member.titles()).toEqual([]);
  expect(await owner.records('stage')).toHaveLength(1);
  expect((await owner.sync.readShare('trip')).members).toHaveLength(1);
});

test('leaving sends what is unsent first, and joining again brings the trip up to date', async () => {
  const [owner, member] = await pair();
  await member.commit(aPlace());
  await member.sync.leaveTrip('trip');
  await owner.edit('stage', { notes: 'After leaving' });
  await syncAll(member, owner, member);
  expect(await owner.records('place')).toHaveLength(1);
  expect(await member.records('stage')).toMatchObject([{ notes: '' }]);

  await invite(owner, member);
  expect(accessOf(member)).toBe('member');
  expect(await member.records('stage')).toMatchObject([
    { notes: 'After leaving' },
  ]);
});

test('the owner’s deletion reaches a member, and the end of sharing leaves a copy', async () => {
  const [owner, member] = await pair();
  await owner.commit(remove('trip', { id: 'trip' }));
  await syncAll(owner, member, member);
  expect(member.titles()).toEqual([]);

  const [other, guest] = await pair();
  await other.sync.stopSharing('trip');
  await syncAll(guest);
  expect(accessOf(guest)).toBe('readOnly');
  expect(other.sync.status().isInUse).toBe(false);
});

test('a member’s linked device gets the trip from the share, and their own logbook never holds it', async () => {
  const [owner, member] = await pair();
  const tablet = await testDevice(server.url);
  await link(tablet, member);
  await tablet.commit(aPlace());
  await syncAll(tablet, owner);
  expect(accessOf(tablet)).toBe('member');
  expect(await owner.records('place')).toHaveLength(1);

  const deviceToken = [...tablet.secrets].find(([key]) =>
    key.startsWith('device.')
  )[1];
  expect(
    tablet.calls.filter(
      ({ name, args }) =>
        name === 'pushChanges' && args[1].token === deviceToken
    )
  ).toEqual([]);
});

test.each(['member', 'revoked'])(
  'linking with the owner makes a %s’s copy their own trip',
  async (part) => {
    const [owner, member] = await pair();
    if (part === 'revoked') await revoke(owner);
    await member.commit(aPlace());
    await link(member, owner);
    expect(accessOf(member)).toBe('owner');
    expect(await owner.records('place')).toHaveLength(1);
  }
);

test('a member token’s 401 gets a new token and asks nothing of the user', async () => {
  const [owner, member] = await pair();
  await member.commit(aPlace());
  member.network = (name, send) => {
    if (name !== 'pullChanges') return send();
    member.goOnline();
    throw new ApiError('unauthorized', 401);
  };
  await syncAll(member, owner);
  expect(member.sync.status().needsRejoin).toBe(false);
  expect(await owner.records('place')).toHaveLength(1);
});

test('a code for a trip with the id of an own trip hands nothing over', async () => {
  const [owner, , code] = await pair();
  const victim = await testDevice(server.url);
  await victim.commit(aTrip({ title: 'Mine' }), aPlace());
  expect(await failureOf(victim.sync.joinTrip(code))).toBe('ownTrip');
  await victim.sync.setDeviceSync(true);
  await syncAll(victim, owner);
  expect(victim.titles()).toEqual(['Mine']);
  expect(await owner.records('place')).toEqual([]);
});

test('a locked trip can be neither shared nor asked for its members', async () => {
  const [owner] = await sharingPair(server.url, aTrip({ isProtected: true }));
  owner.logbook.lockAll();
  for (const attempt of [
    owner.sync.createSyncCode,
    owner.sync.readShare,
    owner.sync.stopSharing,
  ])
    expect(await failureOf(attempt('trip'))).toBe('notAllowed');
});
