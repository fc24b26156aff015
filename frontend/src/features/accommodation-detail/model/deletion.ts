import type { Accommodation, Expense } from '@camper/domain/records';

import { type Change, remove } from '@/logbook';

/** Payments that are kept need no change: a link to a deleted accommodation reads as none. */
export function deletionOf(
  accommodation: Accommodation,
  paymentsToDelete: readonly Expense[]
): Change[] {
  return [
    remove('accommodation', accommodation),
    ...paymentsToDelete.map((payment) => remove('expense', payment)),
  ];
}
