import { between } from './testing/examples.ts';
import { leavingToday, tonightsAccommodation } from './tonight.ts';

const first = between('2026-05-01', '2026-05-03');
const second = between('2026-05-03', '2026-05-05');

test('on the day of moving on, tonight is the new place', () => {
  expect(tonightsAccommodation([first, second], '2026-05-03')).toBe(second);
  expect(leavingToday([first, second], '2026-05-03')).toBe(first);
  expect(tonightsAccommodation([first, second], '2026-05-05')).toBeUndefined();
});

test('of two for one night, a request gives way and a cancelled one never counts', () => {
  const other = between('2026-05-04', '2026-05-05');
  const tonight = (bookingStatus: typeof other.bookingStatus) =>
    tonightsAccommodation([second, { ...other, bookingStatus }], '2026-05-04')
      ?.id;
  expect(tonight('confirmed')).toBe(other.id);
  expect(tonight('requested')).toBe(second.id);
  expect(tonight('cancelled')).toBe(second.id);
});
