import fc from 'fast-check';

import { deletedWithTrip, isSameSave, supersedes } from './merge.ts';

const monday = '2026-05-04T10:00:00.000Z';
const friday = '2026-05-08T10:00:00.000Z';

test('the later version wins, whatever its rev', () => {
  const later = { updatedAt: friday, rev: 'a' };
  const earlier = { updatedAt: monday, rev: 'z' };
  expect(supersedes(later, earlier)).toBe(true);
  expect(supersedes(earlier, later)).toBe(false);
});

test('times are compared as instants, not as text', () => {
  expect(
    supersedes(
      { updatedAt: '2026-05-04T11:00:00+02:00' },
      { updatedAt: monday }
    )
  ).toBe(false);
});

test('a tombstone beats a later edit and is never replaced', () => {
  const tombstone = { updatedAt: monday, deletedAt: monday };
  expect(supersedes(tombstone, { updatedAt: friday })).toBe(true);
  expect(supersedes({ updatedAt: friday }, tombstone)).toBe(false);
  expect(supersedes({ updatedAt: friday, deletedAt: friday }, tombstone)).toBe(
    false
  );
});

test('of two different live versions exactly one wins', () => {
  const version = fc.record({
    updatedAt: fc.constantFrom(monday, friday),
    rev: fc.constantFrom('a', 'b', undefined),
  });
  fc.assert(
    fc.property(version, version, (a, b) => {
      const outcomes = [supersedes(a, b), supersedes(b, a), isSameSave(a, b)];
      expect(outcomes.filter(Boolean)).toHaveLength(1);
    }),
    { seed: 1 }
  );
});

test('a record deleted with its trip keeps only ids and times', () => {
  const times = { updatedAt: friday, deletedAt: friday, rev: 'r' };
  expect(deletedWithTrip('p', { id: 't', ...times })).toEqual({
    id: 'p',
    tripId: 't',
    ...times,
  });
});
