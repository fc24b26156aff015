import { totalsByCurrency } from '../money/index.ts';
import {
  type Expense,
  expenseCategories,
  type ExpenseCategory,
} from '../records/index.ts';

export interface CurrencySpend {
  currency: string;
  total: number;
  /** The largest first. */
  categories: { category: ExpenseCategory; amount: number }[];
}

/** Spend is the sum of expenses and nothing else, so a price and its payment count once. */
export function spendByCurrency(expenses: readonly Expense[]): CurrencySpend[] {
  const byCategory = expenseCategories.map((category) => ({
    category,
    totals: totalsByCurrency(
      expenses.filter((expense) => expense.category === category)
    ),
  }));
  return Object.entries(totalsByCurrency(expenses))
    .sort(([a], [b]) => (a < b ? -1 : 1))
    .map(([currency, total]) => ({
      currency,
      total,
      categories: byCategory
        .filter(({ totals }) => currency in totals)
        .map(({ category, totals }) => ({ category, amount: totals[currency] }))
        .sort((a, b) => b.amount - a.amount),
    }));
}
