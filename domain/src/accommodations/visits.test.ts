import type { Accommodation } from '../records/index.ts';
import { between } from './testing/examples.ts';
import { earlierVisits } from './visits.ts';

const here = { name: 'Camping Müritz', lat: 48, lon: 11, osmId: 'node/1' };
const now = between('2026-05-01', '2026-05-04', here);

test.each<[string, Partial<Accommodation>, boolean]>([
  [
    'the same OSM id, wherever its pin',
    { osmId: 'node/1', lat: 49, lon: 11 },
    true,
  ],
  ['145 m away', { lat: 48.0013, lon: 11 }, true],
  ['156 m away', { lat: 48.0014, lon: 11 }, false],
  ['the same name without a position', { name: 'camping MÜRITZ' }, true],
  [
    'the same name somewhere else',
    { name: here.name, lat: 49, lon: 11 },
    false,
  ],
  ['another name without a position', {}, false],
  ['a cancelled booking', { ...here, bookingStatus: 'cancelled' }, false],
])('%s', (_, fields, isVisit) => {
  const other = between('2024-05-01', '2024-05-02', fields);
  expect(earlierVisits(now, [other])).toEqual(isVisit ? [other] : []);
});

test('only earlier visits are listed, the latest first', () => {
  const [older, newer, later] = [2022, 2024, 2027].map((year) =>
    between(`${year}-06-01`, `${year}-06-02`, here)
  );
  expect(earlierVisits(now, [older, later, now, newer])).toEqual([
    newer,
    older,
  ]);
});
