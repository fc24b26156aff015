import fc from 'fast-check';

import { nightsAway, nightsByMonth, nightsOf } from './nights.ts';
import { anyAccommodations, between, listNights } from './testing/examples.ts';

test.each([
  ['2026-03-28', '2026-03-30', 2],
  ['2026-05-01', '2026-05-01', 0],
  ['2025-01-01', '2026-01-05', 369],
  ['2028-02-28', '2028-03-01', 2],
])('%s to %s is %i nights', (checkIn, checkOut, nights) => {
  expect(nightsOf({ checkIn, checkOut })).toBe(nights);
});

test('a night belongs to the year and month of its evening', () => {
  const newYear = [between('2025-12-30', '2026-01-02')];
  expect(nightsAway(newYear, 2026)).toBe(1);
  expect(nightsByMonth(newYear)).toEqual({ '2025-12': 2, '2026-01': 1 });
  expect(nightsAway(newYear, 2025)).toBe(2);
  expect(nightsByMonth([between('2025-12-30', '2026-01-01')])).toEqual({
    '2025-12': 2,
  });
});

test('a night booked twice is one night away', () => {
  const second = between('2026-05-03', '2026-05-05');
  expect(nightsAway([between('2026-05-01', '2026-05-03'), second])).toBe(4);
  expect(nightsAway([between('2026-05-01', '2026-05-04'), second])).toBe(4);
});

test('a cancelled booking shows its nights but adds none', () => {
  const cancelled = between('2026-05-01', '2026-05-04', {
    bookingStatus: 'cancelled',
  });
  expect(nightsOf(cancelled)).toBe(3);
  expect(nightsAway([cancelled])).toBe(0);
});

test('the last days of the calendar are counted like any others', () => {
  expect(nightsByMonth([between('9999-11-30', '9999-12-31')])).toEqual({
    '9999-11': 1,
    '9999-12': 30,
  });
});

test('totals, years and months agree with listing every night', () => {
  fc.assert(
    fc.property(anyAccommodations, (accommodations) => {
      const nights = [...new Set(listNights(accommodations))];
      const within = (period: string) =>
        nights.filter((night) => night.startsWith(period)).length;
      const months = nights.map((night) => night.slice(0, 7));

      expect(nightsAway(accommodations)).toBe(nights.length);
      expect(nightsAway(accommodations, 2028)).toBe(within('2028'));
      expect(nightsAway(accommodations, 2027)).toBe(within('2027'));
      expect(nightsByMonth(accommodations)).toEqual(
        Object.fromEntries(months.map((month) => [month, within(month)]))
      );
    }),
    { seed: 1 }
  );
});
