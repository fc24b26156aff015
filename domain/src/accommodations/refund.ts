import { fromHundredths, toHundredths, type Totals } from '../money/index.ts';
import type { Expense } from '../records/index.ts';
import { byDate } from './payments.ts';

export interface RefundEffect {
  reduced: Expense[];
  /** Refunded in full: an expense of zero cannot exist. */
  removed: Expense[];
}

/**
 * Takes what came back, per currency, off an accommodation's payments, newest
 * first. More than was paid removes them all, and never turns into income.
 */
export function applyRefund(
  payments: readonly Expense[],
  refunded: Totals
): RefundEffect {
  const effect: RefundEffect = { reduced: [], removed: [] };
  const left = { ...refunded };
  for (const payment of [...payments].sort(byDate).reverse()) {
    const refund = toHundredths(left[payment.currency] ?? 0);
    if (refund <= 0) continue;
    const kept = toHundredths(payment.amount) - refund;
    if (kept > 0) {
      effect.reduced.push({ ...payment, amount: fromHundredths(kept) });
    } else {
      effect.removed.push(payment);
    }
    left[payment.currency] = fromHundredths(-kept);
  }
  return effect;
}
