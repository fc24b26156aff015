import { realServer } from '@testing/sync/realServer';
import {
  anAccommodation,
  anExpense,
  aPhoto,
  aStage,
  aTrip,
} from '@testing/records';
import {
  jpeg,
  link,
  linkedPair,
  syncAll,
  testDevice,
} from '@testing/sync/testDevice';

import { put, remove } from '../store/changes';

const server = realServer();
const DAY = 24 * 60 * 60_000;
const accommodation = anAccommodation({ price: 20 });
const pair = () => linkedPair(server.url, aTrip(), accommodation);
const pushesOf = (device) =>
  device.calls.filter(({ name }) => name === 'pushChanges');

test('an edit made offline on Monday and sent on Thursday reaches a device that synced on Tuesday', async () => {
  const [a, b] = await pair();
  await a.edit('accommodation', { notes: 'Monday' });
  b.clockLead = DAY;
  await b.commit(aStage());
  await syncAll(b);
  a.clockLead = 3 * DAY;
  await syncAll(a, b);
  expect(await b.records('accommodation')).toMatchObject([{ notes: 'Monday' }]);
});

test.each(['earlier', 'later'])(
  'of two offline edits the later wins and the other can be restored, the %s syncing first',
  async (first) => {
    const [a, b] = await pair();
    await a.edit('accommodation', { price: 35 });
    b.clockLead = 1000;
    await b.edit('accommodation', { notes: 'Quiet' });
    await (first === 'earlier' ? syncAll(a, b, a) : syncAll(b, a, b));

    for (const device of [a, b])
      expect(await device.records('accommodation')).toMatchObject([
        { price: 20, notes: 'Quiet' },
      ]);
    const { versions } = await a.sync.readReviews();
    expect(versions).toMatchObject([
      { version: { price: 35 }, current: { notes: 'Quiet' }, canRestore: true },
    ]);

    await a.sync.restoreVersion(versions[0].id);
    await syncAll(a, b);
    expect(await b.records('accommodation')).toMatchObject([{ price: 35 }]);
    expect([a.sync.reviewCount(), b.sync.reviewCount()]).toEqual([0, 0]);
  }
);

test.each(['deleter', 'editor'])(
  'a deletion beats a later edit, which can be saved as new, the %s syncing first',
  async (first) => {
    const [a, b] = await pair();
    await a.commit(remove('accommodation', accommodation.record));
    b.clockLead = DAY;
    await b.edit('accommodation', { notes: 'Too late' });
    await (first === 'deleter' ? syncAll(a, b, a) : syncAll(b, a, b));
    for (const device of [a, b])
      expect(await device.records('accommodation')).toEqual([]);

    const keeper = first === 'deleter' ? b : a;
    const [work] = (await keeper.sync.readReviews()).removedWork;
    await keeper.sync.saveAgain(work.id);
    await syncAll(a, b, a);
    const [saved] = await a.records('accommodation');
    expect(saved.notes).toBe('Too late');
    expect(saved.id).not.toBe(accommodation.record.id);
  }
);

test('deleting a trip sends one tombstone, and unsent work in it can be saved in a new trip with its photo', async () => {
  const [a, b] = await linkedPair(server.url, aTrip(), accommodation, aStage());
  b.files.set('photo', jpeg(1));
  await b.commit(aPhoto(), anExpense({ accommodationId: 'accommodation' }));
  await a.commit(remove('trip', { id: 'trip' }));
  await syncAll(a, b);
  expect(pushesOf(a).at(-1).args[0].changes).toMatchObject([
    { entity: 'trip' },
  ]);
  expect(b.titles()).toEqual([]);

  await b.restart();
  await b.sync.saveAgain((await b.sync.readReviews()).removedWork[0].id);
  await syncAll(b, a);
  const [{ id: tripId, title }] = a.logbook.read.trips();
  expect([title, tripId === 'trip']).toEqual(['Norway 2025', false]);
  const [{ id: ownerId }] = await a.records('accommodation', tripId);
  const [photo] = await a.records('photo', tripId);
  expect(photo.ownerId).toBe(ownerId);
  expect([...a.files.get(photo.id)]).toEqual([...jpeg(1)]);
  expect(await a.records('expense', tripId)).toMatchObject([
    { accommodationId: ownerId },
  ]);
  expect(await a.records('stage', tripId)).toEqual([]);
  expect([...b.files.keys()]).toEqual([photo.id]);
});

test('saving a record unchanged pushes nothing', async () => {
  const [, b] = await pair();
  await b.edit('accommodation', {});
  await syncAll(b);
  expect(pushesOf(b)).toEqual([]);
});

test('an edit wins over the version it was made from, though that clock was a year fast', async () => {
  const [a, b] = await pair();
  a.clockLead = 365 * DAY;
  await a.edit('accommodation', { notes: 'From the future' });
  await syncAll(a, b);
  await b.edit('accommodation', { notes: 'From today' });
  await syncAll(b, a);
  expect(await a.records('accommodation')).toMatchObject([
    { notes: 'From today' },
  ]);
  expect([a.sync.reviewCount(), b.sync.reviewCount()]).toEqual([0, 0]);
});

test('a push whose reply was lost is repeated unchanged, with no duplicate and no notice', async () => {
  const [a, b] = await pair();
  await a.commit(aStage());
  a.loseNextReply('pushChanges');
  await syncAll(a);
  const lost = pushesOf(a).length - 1;
  await a.edit('stage', { notes: 'Edited meanwhile' });
  await a.restart();
  await syncAll(a, b);

  expect(pushesOf(a)[lost + 1].args[0]).toEqual(pushesOf(a)[lost].args[0]);
  expect(await b.records('stage')).toMatchObject([
    { notes: 'Edited meanwhile' },
  ]);
  expect([a.sync.reviewCount(), b.sync.reviewCount()]).toEqual([0, 0]);
});

test('devices refill a server restored from a backup, without notices, and nothing deleted returns', async () => {
  const [a, b] = await linkedPair(server.url, aTrip(), accommodation, aStage());
  await server.backUp();
  a.files.set('photo', jpeg(2));
  await a.commit(aPhoto(), remove('stage', { id: 'stage', tripId: 'trip' }));
  await a.edit('accommodation', { notes: 'This week' });
  await syncAll(a, b);
  await server.restore();
  await syncAll(b, a);

  const newPhone = await testDevice(server.url);
  await link(newPhone, a);
  expect(await newPhone.records('accommodation')).toMatchObject([
    { notes: 'This week' },
  ]);
  expect(await newPhone.records('stage')).toEqual([]);
  expect(newPhone.files.has('photo')).toBe(true);
  expect([a.sync.reviewCount(), b.sync.reviewCount()]).toEqual([0, 0]);
});

test('a record that the server acknowledged and then lost is sent again', async () => {
  const [a, b] = await pair();
  await server.backUp();
  await a.commit(aStage());
  a.network = (name, send) => {
    if (name === 'pushChanges') a.goOffline();
    return send();
  };
  await syncAll(a);
  a.goOnline();
  await server.restore();
  await syncAll(a, b);
  expect(await b.records('stage')).toHaveLength(1);
});

test('a refused record blocks no other, stays flagged, and is offered again by Sync now', async () => {
  const [a, b] = await pair();
  a.clockLead = 200 * 365 * DAY;
  await a.commit(aStage());
  a.clockLead = 0;
  await a.commit(anExpense());
  await syncAll(a, b);
  expect(await b.records('expense')).toHaveLength(1);
  expect(await a.sync.readRefused()).toMatchObject([
    { entity: 'stage', cause: 'invalid' },
  ]);
  expect(a.sync.status()).toMatchObject({
    waitingRecords: 0,
    refusedRecords: 1,
    problem: undefined,
  });

  const pushes = pushesOf(a).length;
  await a.sync.syncIfDue();
  expect(pushesOf(a)).toHaveLength(pushes);
  await a.sync.syncNow();
  expect(pushesOf(a)).toHaveLength(pushes + 1);
});

test('invalid and unknown incoming records are not stored, and unknown fields survive an edit', async () => {
  const [a, b] = await pair();
  await a.commit(
    put('stage', { ...aStage().record, weather: 'rain' }),
    anExpense()
  );
  await syncAll(a);
  b.network = async (name, send) => {
    const reply = await send();
    for (const { entity, record } of reply.changes ?? [])
      if (entity === 'expense') record.amount = -5;
    reply.changes?.unshift({ entity: 'ferry', record: { id: 'ferry' } });
    return reply;
  };
  await syncAll(b);
  expect(await b.records('expense')).toEqual([]);

  await b.commit(aStage({ notes: 'Wet' }));
  await syncAll(b, a);
  expect(await a.records('stage')).toMatchObject([
    { notes: 'Wet', weather: 'rain' },
  ]);
});
