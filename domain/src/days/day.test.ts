import fc from 'fast-check';

import { addDays, daysBetween, isDay, localDay } from './day.ts';

test('days are counted without clocks, so a clock change costs no night', () => {
  expect(daysBetween('2026-03-28', '2026-03-30')).toBe(2);
  expect(daysBetween('2025-01-01', '2026-01-05')).toBe(369);
});

test('adding days and counting them back agree', () => {
  fc.assert(
    fc.property(fc.integer({ min: -20_000, max: 20_000 }), (count) => {
      expect(daysBetween('2026-01-31', addDays('2026-01-31', count))).toBe(
        count
      );
    }),
    { seed: 1 }
  );
});

test.each(['2025-02-29', '2025-13-01', '2025-02-00', '25-01-01', ''])(
  '"%s" is not a day',
  (text) => expect(isDay(text)).toBe(false)
);

test('the local day follows the wall clock, late in the evening too', () => {
  expect(localDay(new Date(2026, 11, 3, 23, 59))).toBe('2026-12-03');
});
