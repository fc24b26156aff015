import type { Accommodation, Expense, Stage } from '../records/index.ts';
import { summariseTrip } from '../trips/index.ts';
import { yearTotals } from './index.ts';

const tripOf = (checkIn: string, checkOut: string, amounts: object) =>
  summariseTrip({
    tracks: [],
    stages: [checkIn, checkOut].map(
      (date) => ({ date, distanceKm: 100 }) as Stage
    ),
    accommodations: [
      { checkIn, checkOut, bookingStatus: 'none' } as Accommodation,
    ],
    expenses: Object.entries(amounts).map(
      ([currency, amount]) => ({ date: checkOut, currency, amount }) as Expense
    ),
  });

test('a year takes its share of each trip, and keeps currencies apart', () => {
  const trips = [
    tripOf('2025-12-30', '2026-01-02', { EUR: 0.1, CHF: 5 }),
    tripOf('2026-05-01', '2026-05-04', { EUR: 0.2 }),
  ];
  expect(yearTotals(trips, 2025)).toEqual({ km: 100, nights: 2, spend: {} });
  expect(yearTotals(trips, 2026)).toEqual({
    km: 300,
    nights: 4,
    spend: { EUR: 0.3, CHF: 5 },
  });
});
