import { settle } from '@testing/memoryStorage';
import { openLogbook } from '@testing/openLogbook';
import {
  anAccommodation,
  anExpense,
  aPhoto,
  aStage,
  aTrip,
} from '@testing/records';

import { recordBucket } from './store/buckets';
import { put, remove } from './store/changes';
import { NewerFormatError } from './store/format';

const rowsOf = async (logbook, entity) =>
  (await logbook.store.load([recordBucket(entity, 'trip')]))[0].flat();
const inTrip = (id) => ({ id, tripId: 'trip' });

test('what is committed is there after a restart, with its summary', async () => {
  const first = await openLogbook();
  await first.commit([
    aTrip(),
    anAccommodation(),
    anExpense(),
    aStage({ distanceKm: 120.5 }),
  ]);

  const { read } = await openLogbook(first.storage);
  expect(read.trips()).toMatchObject([
    {
      title: 'Norway 2025',
      summary: {
        distanceKm: 120.5,
        accommodationCount: 1,
        spendByYear: { 2025: { EUR: 60 } },
      },
    },
  ]);
  expect(await read.tripRecords('accommodation', 'trip')).toMatchObject([
    { name: 'Fjord Camp' },
  ]);
});

test('one invalid record keeps the whole commit out', async () => {
  const logbook = await openLogbook();
  await expect(
    logbook.commit([aTrip(), anExpense({ amount: -5 })])
  ).rejects.toMatchObject({ reason: 'invalid' });
  expect(logbook.read.trips()).toEqual([]);
  expect((await openLogbook(logbook.storage)).read.trips()).toEqual([]);
});

test('a save is stamped later than the last one, on a clock that runs backwards', async () => {
  let now = Date.parse('2030-01-01T00:00:00Z');
  const logbook = await openLogbook(undefined, { now: () => now });
  await logbook.commit([aTrip()]);
  now = Date.parse('2020-01-01T00:00:00Z');
  await logbook.commit([aTrip({ title: 'Later' })]);
  expect(logbook.read.trip('trip').trip.updatedAt).toBe(
    '2030-01-01T00:00:00.001Z'
  );
});

test('saving a record unchanged makes no new version', async () => {
  const logbook = await openLogbook();
  await logbook.commit([aTrip()]);
  const { trip } = logbook.read.trip('trip');
  await logbook.commit([put('trip', { ...trip, vehicleId: undefined })]);
  expect(logbook.read.trip('trip').trip).toBe(trip);
});

test('an edit keeps fields of a later version, and clears the ones it leaves out', async () => {
  const logbook = await openLogbook();
  await logbook.commit([aTrip({ mood: 'sunny', startDate: '2025-06-01' })]);
  await logbook.commit([aTrip({ title: 'Renamed' })]);
  const { trip } = logbook.read.trip('trip');
  expect(trip).toMatchObject({ title: 'Renamed', mood: 'sunny' });
  expect(trip.startDate).toBeUndefined();
});

test('a deletion leaves a tombstone without content, takes its photos, and is final', async () => {
  const logbook = await openLogbook();
  await logbook.commit([aTrip(), anAccommodation(), aPhoto()]);
  await logbook.commit([remove('accommodation', inTrip('accommodation'))]);
  await settle();

  const [{ record }] = await rowsOf(logbook, 'accommodation');
  expect(Object.keys(record).sort()).toEqual([
    'deletedAt',
    'id',
    'rev',
    'tripId',
    'updatedAt',
  ]);
  expect(await logbook.read.tripRecords('photo', 'trip')).toEqual([]);
  expect(logbook.removedPhotoFiles).toEqual(['photo']);
  await expect(logbook.commit([anAccommodation()])).rejects.toMatchObject({
    reason: 'deleted',
  });
});

test('deleting a trip leaves nothing of it on disk but its tombstone', async () => {
  const logbook = await openLogbook();
  await logbook.commit([aTrip(), anAccommodation(), aPhoto(), anExpense()]);
  await logbook.commit([remove('trip', { id: 'trip' })]);
  await settle();

  expect([...logbook.storage.values.keys()].sort()).toEqual([
    'logbook/format',
    'logbook/index/0',
    'trip/trip/trip/0',
  ]);
  expect([...logbook.storage.values.values()].join()).not.toMatch(
    /Norway|Fjord/
  );
  expect(logbook.removedPhotoFiles).toEqual(['photo']);
  await expect(
    logbook.commit([anExpense({ id: 'late' })])
  ).rejects.toMatchObject({ reason: 'deleted' });
});

test('a logbook of a later release is left untouched', async () => {
  const { storage } = await openLogbook();
  storage.values.set('logbook/format', '2');
  await expect(openLogbook(storage)).rejects.toBeInstanceOf(NewerFormatError);
  expect([...storage.values]).toEqual([['logbook/format', '2']]);
});

describe('a large logbook', () => {
  const many = (count, make) =>
    Array.from({ length: count }, (_, index) => make(index));
  let storage;
  beforeAll(async () => {
    const logbook = await openLogbook();
    await logbook.commit([
      ...many(200, (n) => aTrip({ id: `t${n}` })),
      ...many(3000, (n) =>
        anAccommodation({
          id: `a${n}`,
          tripId: `t${n % 2}`,
          notes: 'я'.repeat(500),
        })
      ),
    ]);
    await settle();
    storage = logbook.storage;
  });

  test('starts without reading inside any trip', async () => {
    storage.keysRead.length = 0;
    const { read } = await openLogbook(storage);
    expect(read.trips()).toHaveLength(200);
    expect(storage.keysRead.filter((key) => key.startsWith('trip/'))).toEqual(
      []
    );
  });

  test('rewrites only the pages that a save changes, and no value nears 1 MB', async () => {
    const logbook = await openLogbook(storage);
    const before = new Map(storage.values);
    await logbook.commit([
      anAccommodation({ id: 'a700', tripId: 't0', name: 'Renamed' }),
    ]);
    await settle();
    const changed = [...storage.values].filter(
      ([key, value]) => before.get(key) !== value
    );
    expect(changed.length).toBeLessThanOrEqual(2);
    expect(
      Math.max(
        ...[...storage.values.values()].map((value) => Buffer.byteLength(value))
      )
    ).toBeLessThan(100_000);
    expect(
      await (await openLogbook(storage)).read.allRecords('accommodation')
    ).toHaveLength(3000);
  });
});
