import fc from 'fast-check';

import { nightsAway } from './nights.ts';
import { accommodationStatistics, averagePerNight } from './statistics.ts';
import { anyAccommodations, between } from './testing/examples.ts';

const paid = between('2026-05-01', '2026-05-04', { price: 20, country: 'IT' });
const free = between('2026-05-04', '2026-05-05', {
  isFree: true,
  kind: 'parking',
});

test('a free night lowers the average; one without a price is left out', () => {
  const unpriced = between('2026-05-05', '2026-05-09');
  expect(averagePerNight([paid, unpriced])).toEqual({ EUR: 20 });
  expect(averagePerNight([paid, free, unpriced])).toEqual({ EUR: 15 });
});

test('each currency has its own average, in units that it can express', () => {
  const inYen = {
    ...paid,
    currency: 'JPY',
    price: 3500,
    priceBasis: 'total' as const,
  };
  expect(averagePerNight([paid, inYen])).toEqual({ EUR: 20, JPY: 1167 });
});

test('a year takes its share of an accommodation over new year', () => {
  const newYear = between('2025-12-30', '2026-01-02', {
    price: 120,
    priceBasis: 'total',
    country: 'AT',
  });
  const cancelled = between('2026-07-01', '2026-07-09', {
    price: 99,
    bookingStatus: 'cancelled',
  });
  expect(
    accommodationStatistics([paid, free, newYear, cancelled], 2026)
  ).toEqual({
    accommodations: 3,
    nights: 5,
    nightsByMonth: [1, 0, 0, 0, 4, 0, 0, 0, 0, 0, 0, 0],
    nightsByKind: [
      { kind: 'campsite', nights: 4 },
      { kind: 'parking', nights: 1 },
    ],
    nightsByCountry: [
      { country: 'IT', nights: 3 },
      { country: 'AT', nights: 1 },
      { country: undefined, nights: 1 },
    ],
    freeNights: 1,
    freeShare: 0.2,
    averagePerNight: { EUR: 20 },
  });
});

test('every breakdown adds up to the nights away', () => {
  const sum = (counts: number[]) => counts.reduce((a, b) => a + b, 0);
  fc.assert(
    fc.property(
      anyAccommodations,
      fc.constantFrom(2027, 2028, undefined),
      (accommodations, year) => {
        const statistics = accommodationStatistics(accommodations, year);
        const away = nightsAway(accommodations, year);
        expect(statistics.nights).toBe(away);
        expect(sum(statistics.nightsByMonth)).toBe(away);
        expect(sum(statistics.nightsByKind.map(({ nights }) => nights))).toBe(
          away
        );
      }
    ),
    { seed: 1 }
  );
});
