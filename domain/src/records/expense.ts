import { z } from 'zod';

import { amount, currency, day, id, note, tripStamps } from './fields.ts';

export const expenseCategories = [
  'fuel',
  'lodging',
  'food',
  'tolls',
  'repairs',
  'other',
] as const;
export type ExpenseCategory = (typeof expenseCategories)[number];

export const expenseSchema = z.object({
  ...tripStamps,
  accommodationId: id.optional(),
  date: day,
  category: z.enum(expenseCategories),
  amount,
  currency,
  note: note.default(''),
  /** A payment in another currency that closes its accommodation's bill. */
  settlesBill: z.boolean().optional(),
});
export type Expense = z.output<typeof expenseSchema>;
