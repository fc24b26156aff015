import { compareTrips, tripStatus } from './index.ts';

const june = {
  status: 'planned',
  startDate: '2026-06-10',
  endDate: '2026-06-20',
};

test.each([
  ['2026-06-09', 'planned'],
  ['2026-06-10', 'active'],
  ['2026-06-20', 'active'],
  ['2026-06-21', 'finished'],
])('on %s a trip of 10–20 June is %s', (today, status) => {
  expect(tripStatus(june, today)).toBe(status);
});

test('a trip without dates is planned, and one without an end goes on', () => {
  expect(tripStatus({ status: 'active' }, '2026-06-15')).toBe('planned');
  expect(tripStatus({ ...june, endDate: undefined }, '2030-01-01')).toBe(
    'active'
  );
});

test('finishing by hand overrides the dates, and a recording overrides both', () => {
  const finished = { ...june, status: 'finished' };
  expect(tripStatus(finished, '2026-06-15')).toBe('finished');
  expect(tripStatus(finished, '2027-01-01', true)).toBe('active');
});

test('trips are listed running, then next first, then latest first', () => {
  const listed = [
    ['old', 'finished', '2020-01-01'],
    ['someday', 'planned', undefined],
    ['far', 'planned', '2028-01-01'],
    ['recent', 'finished', '2025-01-01'],
    ['next', 'planned', '2027-01-01'],
    ['running', 'active', '2026-06-01'],
  ]
    .map(([id, status, startDate]) => ({ status, trip: { id, startDate } }))
    .sort(compareTrips);
  expect(listed.map(({ trip }) => trip.id)).toEqual([
    'running',
    'next',
    'far',
    'someday',
    'recent',
    'old',
  ]);
});
