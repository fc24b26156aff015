import { afterTap, firstOfMonth, overlapping, weeksOf } from './calendar';

test('a week starts on the first weekday of the region', () => {
  expect(weeksOf('2026-03-15', 1)[0][0]).toBe('2026-02-23');
  expect(weeksOf('2026-03-15', 0)[0][0]).toBe('2026-03-01');
  expect(weeksOf('2026-03-15', 1)[5][1]).toBe('2026-03-31');
});

test('months step over New Year', () => {
  expect(firstOfMonth('2026-01-31', -1)).toBe('2025-12-01');
  expect(firstOfMonth('2026-12-31', 1)).toBe('2027-01-01');
});

test('a check-out before the check-in starts the range afresh', () => {
  const range = { checkIn: '2026-05-10', checkOut: '2026-05-11' };
  expect(afterTap(range, 'checkOut', '2026-05-03')).toEqual({
    range: { checkIn: '2026-05-03', checkOut: '2026-05-04' },
    choosing: 'checkOut',
  });
});

test.each([
  ['2026-05-03', 'confirmed', 0],
  ['2026-05-04', 'confirmed', 1],
  ['2026-05-04', 'cancelled', 0],
])(
  '3–5 May against a stay until %s, %s, overlaps %d',
  (checkOut, bookingStatus, count) => {
    const other = { checkIn: '2026-05-01', checkOut, bookingStatus };
    expect(
      overlapping({ checkIn: '2026-05-03', checkOut: '2026-05-05' }, [other])
    ).toHaveLength(count);
  }
);
