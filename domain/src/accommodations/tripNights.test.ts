import fc from 'fast-check';

import { anyAccommodations, between, listNights } from './testing/examples.ts';
import { isOutsideTrip, tripNights } from './tripNights.ts';

const trip = { startDate: '2026-05-01', endDate: '2026-05-08' };
const second = between('2026-05-03', '2026-05-05');

test('leaving one place and reaching the next on the same day is no overlap', () => {
  expect(
    tripNights({}, [between('2026-05-01', '2026-05-03'), second])
  ).toMatchObject({
    total: 4,
    covered: 4,
    gaps: [],
    doubleBookings: [],
  });
});

test('a night booked twice is flagged, and counts once', () => {
  const nights = tripNights({}, [second, between('2026-05-01', '2026-05-04')]);
  expect(nights.covered).toBe(4);
  expect(nights.doubleBookings).toEqual([
    {
      from: '2026-05-03',
      to: '2026-05-04',
      nights: 1,
      accommodationIds: ['2026-05-01', '2026-05-03'],
    },
  ]);
});

test('gaps lie before, between and after, and where a booking was cancelled', () => {
  const cancelled = between('2026-05-05', '2026-05-07', {
    bookingStatus: 'cancelled',
  });
  expect(tripNights(trip, [second, cancelled])).toMatchObject({
    total: 7,
    covered: 2,
    gaps: [
      { from: '2026-05-01', to: '2026-05-03' },
      { from: '2026-05-05', to: '2026-05-08' },
    ],
  });
});

test('a trip without dates or accommodations has no nights', () => {
  expect(tripNights({}, []).runs).toEqual([]);
  expect(tripNights({ startDate: '2026-05-01' }, []).runs).toEqual([]);
});

test('when a trip shrinks, an accommodation beyond its dates is flagged', () => {
  expect(isOutsideTrip(second, trip)).toBe(false);
  expect(isOutsideTrip(second, { endDate: '2026-05-05' })).toBe(false);
  expect(isOutsideTrip(second, { ...trip, endDate: '2026-05-04' })).toBe(true);
  expect(isOutsideTrip(second, { ...trip, startDate: '2026-05-04' })).toBe(
    true
  );
});

test('covered and double-booked nights agree with listing every night', () => {
  const dates = { startDate: '2027-12-01', endDate: '2028-01-30' };
  fc.assert(
    fc.property(anyAccommodations, (accommodations) => {
      const listed = listNights(accommodations);
      const inside = listed.filter(
        (night) => night >= dates.startDate && night < dates.endDate
      );
      const twice = listed.filter(
        (night, index) => listed.indexOf(night) < index
      );
      const { total, covered, doubleBookings } = tripNights(
        dates,
        accommodations
      );

      expect(total).toBe(60);
      expect(covered).toBe(new Set(inside).size);
      expect(doubleBookings.reduce((sum, run) => sum + run.nights, 0)).toBe(
        new Set(twice).size
      );
    }),
    { seed: 1 }
  );
});
