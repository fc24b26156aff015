import type { Accommodation, Expense } from '@camper/domain/records';

import { type Change, put, remove } from '@/logbook';

export type PaymentsFate = 'keep' | 'delete';

/** A kept payment loses its link, so an empty note takes over saying what it was for. */
export function deletionOf(
  accommodation: Accommodation,
  payments: readonly Expense[],
  fate: PaymentsFate
): Change[] {
  return [
    remove('accommodation', accommodation),
    ...payments.map((payment) =>
      fate === 'delete'
        ? remove('expense', payment)
        : put('expense', {
            ...payment,
            accommodationId: undefined,
            settlesBill: undefined,
            note: payment.note.trim() ? payment.note : accommodation.name,
          })
    ),
  ];
}
