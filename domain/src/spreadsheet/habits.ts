import { daysBetween } from '../days/index.ts';
import type { DecimalMark } from '../money/index.ts';
import { provenMark, splitAmount } from './cells/amount.ts';
import { readCount } from './cells/choices.ts';
import { readCurrency } from './cells/currency.ts';
import { readDate, type DateOrder } from './cells/date.ts';
import { amountColumns, type Column } from './columns.ts';
import type { Cells } from './row.ts';

export const dateOrders: DateOrder[] = ['dayFirst', 'monthFirst'];

const dateColumns: Column[] = [
  'checkIn',
  'checkOut',
  'freeCancellationUntil',
  'balanceDueOn',
];

/** A longer span may well be a typing error that the other order happens to allow. */
const LONGEST_TELLING_SPAN = 27;

/** What the rows that leave no doubt show of how a sheet is written. */
export interface Habits {
  ordersOfDates: Set<DateOrder>;
  ordersOfSpans: Set<DateOrder>;
  decimalMarks: Set<DecimalMark>;
  currencies: Set<string>;
  /** Without any, a `1` under Paid means yes. */
  paidHoldsAmounts: boolean;
  hasCheckOuts: boolean;
}

export const noHabits = (): Habits => ({
  ordersOfDates: new Set(),
  ordersOfSpans: new Set(),
  decimalMarks: new Set(),
  currencies: new Set(),
  paidHoldsAmounts: false,
  hasCheckOuts: false,
});

export function onlyOf<T>(values: Set<T>): T | undefined {
  return values.size === 1 ? [...values][0] : undefined;
}

/** The one order under which a row's dates agree with each other and its nights. */
function orderOfSpan({ checkIn, checkOut, nights }: Cells) {
  if (!checkIn || !checkOut) return undefined;
  const [from, to] = [readDate(checkIn), readDate(checkOut)];
  if (from.dayFirst === from.monthFirst && to.dayFirst === to.monthFirst)
    return undefined;
  const count = nights ? readCount(nights) : undefined;
  const fitting = dateOrders.flatMap((order) => {
    if (!from[order] || !to[order]) return [];
    const span = daysBetween(from[order], to[order]);
    return (count === undefined ? span >= 0 : span === count)
      ? [{ order, span }]
      : [];
  });
  return fitting.length === 1 &&
    (count !== undefined || fitting[0].span <= LONGEST_TELLING_SPAN)
    ? fitting[0].order
    : undefined;
}

export function learnFrom(cells: Cells, habits: Habits): void {
  for (const column of dateColumns) {
    if (!cells[column]) continue;
    const { dayFirst, monthFirst } = readDate(cells[column]);
    if (!dayFirst !== !monthFirst)
      habits.ordersOfDates.add(dayFirst ? 'dayFirst' : 'monthFirst');
  }
  const order = orderOfSpan(cells);
  if (order) habits.ordersOfSpans.add(order);

  const named = [cells.currency ? readCurrency(cells.currency) : undefined];
  for (const column of amountColumns) {
    if (!cells[column]) continue;
    const { number, sign } = splitAmount(cells[column]);
    const mark = provenMark(number);
    if (mark) habits.decimalMarks.add(mark);
    named.push(sign);
  }
  for (const sign of named)
    if (sign?.codes.length === 1) habits.currencies.add(sign.codes[0]);

  habits.paidHoldsAmounts ||= /^(?![01]$)[\d.,]+$/.test(cells.paid ?? '');
  habits.hasCheckOuts ||= Boolean(cells.checkOut ?? cells.nights);
}

export function provenDateOrder(habits: Habits): DateOrder | undefined {
  return onlyOf(
    habits.ordersOfDates.size > 0 ? habits.ordersOfDates : habits.ordersOfSpans
  );
}
