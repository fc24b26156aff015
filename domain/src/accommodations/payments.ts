import type { Day } from '../days/index.ts';
import {
  fromHundredths,
  toHundredths,
  type Totals,
  totalsByCurrency,
} from '../money/index.ts';
import type { Accommodation, Expense } from '../records/index.ts';
import { billOf, type Priced } from './bill.ts';
import { compareDays, isCancelled } from './nights.ts';

export type Payable = Priced & Pick<Accommodation, 'bookingStatus'>;
export type Payment = Pick<Expense, 'amount' | 'currency' | 'settlesBill'>;

export interface Balance {
  /** `nothing_due`: free, cancelled, or without a known price. */
  state: 'nothing_due' | 'unpaid' | 'part_paid' | 'paid';
  /** In the bill's currency, as are `stillToPay` and `overpaid`. */
  paid: number;
  stillToPay: number;
  overpaid: number;
  /** A payment in another currency closed the bill. */
  isSettledOtherwise: boolean;
}

/** Each accommodation's payments, oldest first. Build it once for a whole list. */
export function paymentsByAccommodation(
  expenses: readonly Expense[]
): Map<string, Expense[]> {
  const payments = new Map<string, Expense[]>();
  for (const expense of expenses) {
    if (!expense.accommodationId) continue;
    const earlier = payments.get(expense.accommodationId);
    if (earlier) earlier.push(expense);
    else payments.set(expense.accommodationId, [expense]);
  }
  for (const own of payments.values()) if (own.length > 1) own.sort(byDate);
  return payments;
}

export function paymentsOf(
  accommodationId: string,
  expenses: readonly Expense[]
): Expense[] {
  return expenses
    .filter((expense) => expense.accommodationId === accommodationId)
    .sort(byDate);
}

export function byDate(a: Expense, b: Expense): number {
  return compareDays(a.date, b.date) || compareDays(a.updatedAt, b.updatedAt);
}

/** `payments` are the accommodation's own linked expenses. */
export function balanceOf(
  accommodation: Payable,
  payments: readonly Payment[] = []
): Balance {
  let paid = 0;
  let isSettledOtherwise = false;
  for (const { amount, currency, settlesBill } of payments) {
    if (currency === accommodation.currency) paid += toHundredths(amount);
    else if (settlesBill) isSettledOtherwise = true;
  }

  const total = isCancelled(accommodation)
    ? undefined
    : billOf(accommodation).total;
  const open = total === undefined ? 0 : toHundredths(total) - paid;
  const stillToPay = isSettledOtherwise ? 0 : Math.max(0, open);

  let state: Balance['state'] = payments.length ? 'part_paid' : 'unpaid';
  if (stillToPay === 0) state = total ? 'paid' : 'nothing_due';
  return {
    state,
    paid: fromHundredths(paid),
    stillToPay: fromHundredths(stillToPay),
    overpaid: fromHundredths(Math.max(0, 0 - open)),
    isSettledOtherwise,
  };
}

/** What is open on all of these, per currency. */
export function totalStillToPay(
  accommodations: readonly Accommodation[],
  expenses: readonly Expense[]
): Totals {
  const payments = paymentsByAccommodation(expenses);
  return totalsByCurrency(
    accommodations
      .map((each) => ({
        amount: balanceOf(each, payments.get(each.id)).stillToPay,
        currency: each.currency,
      }))
      .filter(({ amount }) => amount > 0)
  );
}

/** The expense that would close the bill, or nothing when none of it is open. */
export function closingPayment(
  accommodation: Payable & Pick<Accommodation, 'id' | 'tripId'>,
  payments: readonly Payment[],
  date: Day
): Omit<Expense, 'id' | 'updatedAt'> | undefined {
  const amount = balanceOf(accommodation, payments).stillToPay;
  if (amount === 0) return undefined;
  const { id: accommodationId, tripId, currency } = accommodation;
  const category = 'lodging';
  return {
    tripId,
    accommodationId,
    date,
    category,
    amount,
    currency,
    note: '',
  };
}
