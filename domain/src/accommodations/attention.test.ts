import type { Accommodation, Expense } from '../records/index.ts';
import { needingAttention } from './attention.ts';
import {
  mayHoldTonight,
  mayNeedAttention,
  summariseAccommodations,
  summarisedNights,
} from './summary.ts';
import { anAccommodation, aPayment, between } from './testing/examples.ts';

function kindsOn(
  today: string,
  fields: Partial<Accommodation>,
  expenses: Expense[] = []
) {
  const accommodations = [anAccommodation({ price: 20, ...fields })];
  const matters = needingAttention(accommodations, expenses, today);
  if (matters.length) {
    const summary = summariseAccommodations(accommodations, expenses);
    expect(mayNeedAttention(summary, today)).toBe(true);
  }
  return matters.map(({ kind }) => kind);
}

test.each([
  ['2026-04-05', []],
  ['2026-04-06', ['free_cancellation']],
  ['2026-04-20', ['free_cancellation']],
  ['2026-04-21', []],
])('free cancellation until 20 April, seen on %s', (today, kinds) => {
  expect(kindsOn(today, { freeCancellationUntil: '2026-04-20' })).toEqual(
    kinds
  );
});

test('a balance is listed until it is paid or the day of leaving has passed', () => {
  const due = { balanceDueOn: '2026-04-20' };
  expect(kindsOn('2026-04-10', due, [aPayment(20)])).toEqual(['balance_due']);
  expect(kindsOn('2026-04-10', due, [aPayment(60)])).toEqual([]);
  expect(kindsOn('2026-05-04', due)).toEqual(['balance_due']);
  expect(kindsOn('2026-05-05', due)).toEqual([]);
});

test('without a price, a balance is listed up to its day', () => {
  const due = { balanceDueOn: '2026-04-20', price: undefined };
  expect(kindsOn('2026-04-20', due)).toEqual(['balance_due']);
  expect(kindsOn('2026-04-21', due)).toEqual([]);
});

test('a request is listed however far ahead, until check-in has passed', () => {
  expect(kindsOn('2025-10-01', { bookingStatus: 'requested' })).toEqual([
    'unconfirmed',
  ]);
  expect(kindsOn('2026-05-02', { bookingStatus: 'requested' })).toEqual([]);
});

test('a cancelled booking needs no attention', () => {
  const deadlines = {
    balanceDueOn: '2026-04-20',
    freeCancellationUntil: '2026-04-20',
  };
  expect(
    kindsOn('2026-04-19', { ...deadlines, bookingStatus: 'cancelled' })
  ).toEqual([]);
});

describe("a trip's summary", () => {
  const summary = summariseAccommodations(
    [between('2025-12-28', '2025-12-30'), between('2025-12-30', '2026-01-02')],
    []
  );

  test('holds one span for an unbroken trip, and nothing of its places', () => {
    expect(summary).toStrictEqual({ away: [['2025-12-28', '2026-01-02']] });
    expect(mayNeedAttention(summary, '2025-12-01')).toBe(false);
  });

  test('gives nights per year, counting once a night that two trips share', () => {
    const other = summariseAccommodations(
      [between('2026-01-01', '2026-01-04')],
      []
    );
    expect(summarisedNights([summary, other], 2025)).toBe(4);
    expect(summarisedNights([summary, other], 2026)).toBe(3);
  });

  test('tells on which days the trip is worth loading for tonight', () => {
    const days = ['2025-12-27', '2025-12-28', '2026-01-02', '2026-01-03'];
    expect(days.map((day) => mayHoldTonight(summary, day))).toEqual([
      false,
      true,
      true,
      false,
    ]);
  });
});
