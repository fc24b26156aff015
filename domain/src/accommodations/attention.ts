import { addDays, type Day } from '../days/index.ts';
import type { Accommodation, Expense } from '../records/index.ts';
import { billOf } from './bill.ts';
import { compareDays, isCancelled } from './nights.ts';
import { balanceOf, paymentsByAccommodation } from './payments.ts';

export const ATTENTION_DAYS = 14;

export interface OpenMatter {
  kind: 'free_cancellation' | 'balance_due' | 'unconfirmed';
  accommodation: Accommodation;
  /** The deadline; for an unconfirmed request, the day of check-in. */
  day: Day;
  /** The last day on which it is worth mentioning. */
  until: Day;
  /** For a balance whose bill is known. */
  stillToPay?: number;
}

function balanceMatter(
  accommodation: Accommodation,
  day: Day,
  payments?: Expense[]
): OpenMatter | undefined {
  const matter = { kind: 'balance_due', accommodation, day } as const;
  const { stillToPay, isSettledOtherwise } = balanceOf(accommodation, payments);
  if (stillToPay > 0) {
    // An overdue balance is still worth paying, up to the day of leaving.
    const until = day > accommodation.checkOut ? day : accommodation.checkOut;
    return { ...matter, until, stillToPay };
  }
  const isUnknown = billOf(accommodation).total === undefined;
  return isUnknown && !isSettledOtherwise
    ? { ...matter, until: day }
    : undefined;
}

/** Every deadline and unconfirmed request, past ones too, soonest first. */
export function openMatters(
  accommodations: readonly Accommodation[],
  expenses: readonly Expense[]
): OpenMatter[] {
  const payments = paymentsByAccommodation(expenses);
  const matters: OpenMatter[] = [];
  for (const accommodation of accommodations) {
    if (isCancelled(accommodation)) continue;
    const { id, checkIn, freeCancellationUntil, balanceDueOn } = accommodation;
    if (freeCancellationUntil) {
      const day = freeCancellationUntil;
      matters.push({
        kind: 'free_cancellation',
        accommodation,
        day,
        until: day,
      });
    }
    const balance =
      balanceDueOn &&
      balanceMatter(accommodation, balanceDueOn, payments.get(id));
    if (balance) matters.push(balance);
    if (accommodation.bookingStatus === 'requested') {
      matters.push({
        kind: 'unconfirmed',
        accommodation,
        day: checkIn,
        until: checkIn,
      });
    }
  }
  return matters.sort((a, b) => compareDays(a.day, b.day));
}

/** Deadlines within two weeks, overdue balances, and requests for days still to come. */
export function needingAttention(
  accommodations: readonly Accommodation[],
  expenses: readonly Expense[],
  today: Day
): OpenMatter[] {
  const horizon = addDays(today, ATTENTION_DAYS);
  return openMatters(accommodations, expenses).filter(
    ({ kind, day, until }) =>
      until >= today && (kind === 'unconfirmed' || day <= horizon)
  );
}
