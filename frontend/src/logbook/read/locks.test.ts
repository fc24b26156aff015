import { openLogbook } from '@testing/openLogbook';
import { anAccommodation, aTrip } from '@testing/records';

import { recordBucket } from '../store/buckets';
import { remove } from '../store/changes';

async function lockedLogbook() {
  const logbook = await openLogbook();
  await logbook.commit([
    aTrip({ isProtected: true, notes: 'secret' }),
    anAccommodation(),
  ]);
  logbook.lockAll();
  return logbook;
}

const editTripRow = (logbook, edit) =>
  logbook.store.transact(async (tx) => {
    const trips = await tx.open(recordBucket('trip', 'trip'));
    trips.put(edit(trips.get('trip')));
  });

test('a locked trip gives its title and nothing else, until it is unlocked', async () => {
  const { read, unlock } = await lockedLogbook();
  expect(read.trips()).toEqual([
    { locked: true, id: 'trip', title: 'Norway 2025' },
  ]);
  expect(read.loadedRecords('accommodation', 'trip')).toEqual([]);
  expect(await read.allRecords('accommodation')).toEqual([]);

  await unlock('trip');
  expect(await read.allRecords('accommodation')).toHaveLength(1);
});

test('a protected trip starts locked, and a read in flight ends with the lock', async () => {
  const { read, unlock, lockAll } = await openLogbook(
    (await lockedLogbook()).storage
  );
  expect(read.trip('trip').locked).toBe(true);
  await unlock('trip');
  const reading = read.tripRecords('accommodation', 'trip');
  lockAll();
  expect(await reading).toEqual([]);
});

test.each([
  ['removing protection', aTrip({ isProtected: false })],
  ['deleting', remove('trip', { id: 'trip' })],
  ['editing inside', anAccommodation({ name: 'Other' })],
])('%s needs unlocking', async (_, change) => {
  const { commit } = await lockedLogbook();
  await expect(commit([change])).rejects.toMatchObject({ reason: 'locked' });
});

test('protection removed on another device holds until one unlock here', async () => {
  const logbook = await lockedLogbook();
  await editTripRow(logbook, (row) => ({
    record: { ...row.record, isProtected: false },
    remainsLocked: true,
  }));
  expect(logbook.read.trip('trip').locked).toBe(true);
  await logbook.unlock('trip');
  logbook.lockAll();
  expect(logbook.read.trip('trip').locked).toBe(false);
});

test('a member edits inside a trip but not the trip, and nothing after leaving', async () => {
  const logbook = await openLogbook();
  await logbook.commit([aTrip()]);
  const membership = { shareId: 'share', role: 'member' };
  await editTripRow(logbook, (row) => ({ ...row, membership }));
  await logbook.commit([anAccommodation()]);
  await expect(
    logbook.commit([aTrip({ title: 'Mine' })])
  ).rejects.toMatchObject({ reason: 'readOnly' });

  await editTripRow(logbook, (row) => ({
    ...row,
    membership: { ...membership, ended: true },
  }));
  await expect(
    logbook.commit([anAccommodation({ name: 'Other' })])
  ).rejects.toMatchObject({ reason: 'readOnly' });
});
