import fc from 'fast-check';

import { totalsByCurrency } from '../money/index.ts';
import { balanceOf, closingPayment, totalStillToPay } from './payments.ts';
import { applyRefund } from './refund.ts';
import { anAccommodation, anyAmount, aPayment } from './testing/examples.ts';

const sixtyEuros = anAccommodation({ price: 20 });

test.each([
  [[], { state: 'unpaid', paid: 0, stillToPay: 60 }],
  [[20], { state: 'part_paid', paid: 20, stillToPay: 40 }],
  [[60], { state: 'paid', paid: 60, stillToPay: 0, overpaid: 0 }],
  [[59.7, 0.1, 0.2], { state: 'paid', paid: 60 }],
  [[65], { state: 'paid', stillToPay: 0, overpaid: 5 }],
])('payments of %j on a bill of 60', (amounts, balance) => {
  const payments = amounts.map((amount) => aPayment(amount));
  expect(balanceOf(sixtyEuros, payments)).toMatchObject(balance);
});

test('a payment in another currency counts only once it is marked as settling', () => {
  const inFrancs = { ...sixtyEuros, currency: 'CHF' };
  expect(balanceOf(inFrancs, [aPayment(64)])).toMatchObject({
    paid: 0,
    stillToPay: 60,
  });
  expect(
    balanceOf(inFrancs, [aPayment(64, { settlesBill: true })])
  ).toMatchObject({
    state: 'paid',
    stillToPay: 0,
    isSettledOtherwise: true,
  });
});

test("the settling mark means nothing in the bill's own currency", () => {
  expect(
    balanceOf(sixtyEuros, [aPayment(10, { settlesBill: true })]).stillToPay
  ).toBe(50);
});

test('a cancelled booking with a fee paid leaves nothing to pay', () => {
  const cancelled = { ...sixtyEuros, bookingStatus: 'cancelled' as const };
  expect(balanceOf(cancelled, [aPayment(25)])).toMatchObject({
    state: 'nothing_due',
    paid: 25,
    stillToPay: 0,
    overpaid: 0,
  });
});

test('what is open on a trip stays apart by currency', () => {
  const accommodations = [
    sixtyEuros,
    anAccommodation({ id: 'swiss', price: 30, currency: 'CHF' }),
    anAccommodation({ id: 'unpriced', currency: 'NOK' }),
  ];
  const expenses = [aPayment(20), aPayment(70, { accommodationId: undefined })];
  expect(totalStillToPay(accommodations, expenses)).toEqual({
    EUR: 40,
    CHF: 90,
  });
});

test('the closing payment closes any bill, and none follows it', () => {
  fc.assert(
    fc.property(
      anyAmount,
      fc.array(anyAmount, { maxLength: 3 }),
      (price, amounts) => {
        const accommodation = anAccommodation({ price });
        const payments = amounts.map((amount) => aPayment(amount));
        const closing = closingPayment(accommodation, payments, '2026-05-04');
        const all = closing ? [...payments, closing] : payments;
        expect(balanceOf(accommodation, all).state).toBe('paid');
        if (closing) expect(balanceOf(accommodation, all).overpaid).toBe(0);
        expect(
          closingPayment(accommodation, all, '2026-05-04')
        ).toBeUndefined();
      }
    ),
    { seed: 1 }
  );
});

describe('a refund', () => {
  test('of 75 on 100 prepaid leaves 25 spent', () => {
    expect(applyRefund([aPayment(100)], { EUR: 75 })).toEqual({
      reduced: [{ ...aPayment(100), amount: 25 }],
      removed: [],
    });
  });

  test('comes off the newest payment first, in its own currency', () => {
    const first = aPayment(30, { date: '2026-01-01' });
    const second = aPayment(70, { date: '2026-02-01' });
    const francs = aPayment(9, { date: '2026-03-01', currency: 'CHF' });
    expect(applyRefund([second, francs, first], { EUR: 75 })).toEqual({
      reduced: [{ ...first, amount: 25 }],
      removed: [second],
    });
  });

  test('lowers the spend by exactly its amount, down to nothing', () => {
    fc.assert(
      fc.property(fc.array(anyAmount), anyAmount, (amounts, refund) => {
        const payments = amounts.map((amount, index) =>
          aPayment(amount, { id: `p${index}` })
        );
        const { reduced, removed } = applyRefund(payments, { EUR: refund });
        const after = payments
          .filter((payment) => !removed.includes(payment))
          .map(
            (payment) => reduced.find(({ id }) => id === payment.id) ?? payment
          );
        const before = totalsByCurrency(payments).EUR ?? 0;
        expect(totalsByCurrency(after).EUR ?? 0).toBeCloseTo(
          Math.max(0, before - refund),
          6
        );
        expect(after.every(({ amount }) => amount > 0)).toBe(true);
      }),
      { seed: 1 }
    );
  });
});
