import { balanceOf, byDate, paymentsOf } from '@camper/domain/accommodations';
import type { Day } from '@camper/domain/days';
import {
  type Accommodation,
  type Expense,
  expenseSchema,
  fields,
} from '@camper/domain/records';
import { z } from 'zod';

import { lastCurrency } from '@/entities/currency';
import type { Editor } from '@/logbook';
import { blankOr, typed } from '@/shared/form';
import { currentFormat } from '@/shared/i18n';

/** What the form knows of the trip around the expense. */
export interface ExpenseContext {
  tripId: string;
  lastDay?: Day;
  accommodations: readonly Accommodation[];
  /** All but the one being edited. */
  otherExpenses: readonly Expense[];
  today: Day;
}

const amountIn = (currency: string) =>
  typed((text) => currentFormat().readAmount(text, currency), fields.amount);

export const expenseFormSchema = z
  .object({
    amount: z.string(),
    currency: fields.currency,
    category: expenseSchema.shape.category,
    date: fields.day,
    note: fields.note,
    accommodationId: blankOr(fields.id),
    settlesBill: z.boolean(),
  })
  // How many decimals an amount may have depends on its currency.
  .transform((values, context) => {
    const amount = amountIn(values.currency).safeParse(values.amount);
    if (amount.success) return { ...values, amount: amount.data };
    context.addIssue({
      code: 'custom',
      path: ['amount'],
      message: amount.error.issues[0].message,
    });
    return z.NEVER;
  });

export type ExpenseValues = z.input<typeof expenseFormSchema>;
type ExpenseOutput = z.output<typeof expenseFormSchema>;
export type ExpenseForm = Editor<ExpenseValues, ExpenseOutput>;

/** A link to a deleted accommodation reads as no link. */
export function linkedAccommodation(
  { accommodations }: ExpenseContext,
  id: string | undefined
) {
  return accommodations.find((accommodation) => accommodation.id === id);
}

export function openBalance(
  { otherExpenses }: ExpenseContext,
  accommodation: Accommodation
): number {
  return balanceOf(accommodation, paymentsOf(accommodation.id, otherExpenses))
    .stillToPay;
}

export function proposedPayment(
  context: ExpenseContext,
  accommodation: Accommodation
) {
  const { currency } = accommodation;
  const open = openBalance(context, accommodation);
  const amount = open ? currentFormat().amountText(open, currency) : '';
  return { amount, currency, category: 'lodging' } as const;
}

function likelyCurrency({
  otherExpenses,
  accommodations,
}: ExpenseContext): string {
  const latest = [...otherExpenses].sort(byDate).pop() ?? accommodations[0];
  return latest?.currency ?? lastCurrency();
}

export function toExpenseValues(
  context: ExpenseContext,
  record: Expense | undefined,
  accommodationId?: string
): ExpenseValues {
  const format = currentFormat();
  const linked = linkedAccommodation(
    context,
    record ? record.accommodationId : accommodationId
  );
  // What is entered afterwards belongs in the days that it was spent in.
  const lastDay = linked?.checkOut ?? context.lastDay ?? context.today;
  return {
    amount: record ? format.amountText(record.amount, record.currency) : '',
    currency: record?.currency ?? likelyCurrency(context),
    category: record?.category ?? 'fuel',
    date: record?.date ?? (lastDay < context.today ? lastDay : context.today),
    note: record?.note ?? '',
    accommodationId: linked?.id ?? '',
    settlesBill: record?.settlesBill ?? false,
    ...(!record && linked && proposedPayment(context, linked)),
  };
}

export function toExpenseFields(
  context: ExpenseContext,
  output: ExpenseOutput
) {
  const linked = linkedAccommodation(context, output.accommodationId);
  const settles =
    linked && output.settlesBill && linked.currency !== output.currency;
  return {
    ...output,
    tripId: context.tripId,
    accommodationId: linked?.id,
    settlesBill: settles || undefined,
  };
}
