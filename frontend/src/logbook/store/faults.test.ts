import { memoryStorage, settle } from '@testing/memoryStorage';
import { openLogbook } from '@testing/openLogbook';
import {
  anAccommodation,
  anExpense,
  aPhoto,
  aTrip,
  aVehicle,
} from '@testing/records';

import { remove } from './changes';
import { damageReports } from './damage';

async function contentOf({ read }) {
  const names = async (entity) =>
    (await read.allRecords(entity))
      .map(({ id, name = '' }) => `${id}${name}`)
      .sort();
  return {
    trips: read
      .trips()
      .map(({ id, summary }) => `${id}: ${summary.accommodationCount}`),
    vehicles: read.vehicles().map(({ id }) => id),
    accommodations: await names('accommodation'),
    expenses: await names('expense'),
    photos: await names('photo'),
  };
}

let stored;
let before;
beforeAll(async () => {
  const logbook = await openLogbook();
  await logbook.commit([
    aTrip(),
    aVehicle(),
    anAccommodation(),
    aPhoto(),
    anExpense(),
  ]);
  await settle();
  stored = [...logbook.storage.values];
  before = await contentOf(logbook);
});

const commits = {
  'a Save with photos and a payment': [
    anAccommodation({ name: 'Renamed' }),
    aPhoto({ id: 'added' }),
    remove('photo', { id: 'photo', tripId: 'trip' }),
    anExpense({ id: 'payment', accommodationId: 'accommodation' }),
  ],
  'an import larger than one journal value': [
    aTrip({ id: 'imported' }),
    ...Array.from({ length: 60 }, (_, n) =>
      anAccommodation({
        id: `a${n}`,
        tripId: 'imported',
        notes: 'x'.repeat(9000),
      })
    ),
  ],
  'deleting a trip': [remove('trip', { id: 'trip' })],
};

const faults = {
  'a crash': () => true,
  'a full disk': (value) => value !== null,
};

describe.each(Object.entries(commits))('%s', (_, changes) => {
  test.each(Object.entries(faults))(
    'is whole or absent after %s at any write',
    async (_, fails) => {
      let writes = 0;
      const whole = await openLogbook(memoryStorage(stored, () => writes++));
      await whole.commit(changes);
      await settle();
      const after = await contentOf(whole);
      expect(after).not.toEqual(before);

      for (let allowed = 0; allowed <= writes; allowed++) {
        let left = allowed;
        const storage = memoryStorage(stored, (key, value) => {
          if (left-- <= 0 && fails(value)) throw new Error('No write');
        });
        const logbook = await openLogbook(storage);
        const expected = await logbook.commit(changes).then(
          () => after,
          () => before
        );
        await settle();

        expect(await contentOf(logbook)).toEqual(expected);
        expect(await contentOf(await openLogbook(storage))).toEqual(expected);
        expect(
          await contentOf(await openLogbook(memoryStorage(storage.values)))
        ).toEqual(expected);
      }
    }
  );
});

test('saving works again once the disk has room, and keeps the earlier save', async () => {
  let isFull = false;
  const storage = memoryStorage(stored, (key, value) => {
    if (isFull && value !== null) throw new Error('Disk full');
    isFull ||=
      value?.includes('"writes"') &&
      value.includes('first') &&
      !value.includes('second');
  });
  const logbook = await openLogbook(storage);
  await logbook.commit([anExpense({ id: 'first' })]);
  await expect(logbook.commit([anExpense({ id: 'second' })])).rejects.toThrow(
    'Disk full'
  );
  isFull = false;
  await logbook.commit([anExpense({ id: 'second' })]);
  expect((await contentOf(await openLogbook(storage))).expenses).toEqual([
    'expense',
    'first',
    'second',
  ]);
});

describe.each(['[{"record":{"id":"cut', '{"rows":1}', '[null]'])(
  'the damaged value %s',
  (damage) => {
    test.each([
      ['logbook/index/0', {}],
      ['trip/trip/trip/0', {}],
      ['journal/0', {}],
      ['logbook/vehicle/0', { vehicles: [] }],
      ['trip/trip/expense/0', { expenses: [] }],
      ['trip/trip/accommodation/0', { accommodations: [], trips: ['trip: 0'] }],
    ])(
      'at %s costs only itself, and is set aside and reported once',
      async (key, lost) => {
        const storage = memoryStorage([...stored, [key, damage]]);
        const logbook = await openLogbook(storage);
        await contentOf(logbook);
        await logbook.commit([aTrip({ notes: 'Still writable' })]);
        await settle();

        const restarted = await openLogbook(storage);
        expect(await contentOf(restarted)).toEqual({ ...before, ...lost });
        const reports = restarted.read.deviceValues(damageReports, () => []);
        expect(reports.map(({ id }) => storage.values.get(id))).toEqual([
          damage,
        ]);
      }
    );
  }
);
