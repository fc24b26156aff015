import { addDays, daysBetween, type Day } from '../days/index.ts';
import { readCount } from './cells/choices.ts';
import { readDate, type DateOrder } from './cells/date.ts';
import type { Column } from './columns.ts';
import { dateOrders, provenDateOrder, type Habits } from './habits.ts';
import { reject, type Ask, type Cells } from './row.ts';

const MAX_NIGHTS = 3660;

export type DayReader = (cell: string) => Day | undefined;

export function dayReader(habits: Habits, ask: Ask): DayReader {
  const proven = provenDateOrder(habits);
  return (cell) => {
    const date = readDate(cell);
    const { dayFirst, monthFirst } = date;
    if (!dayFirst || !monthFirst || dayFirst === monthFirst)
      return dayFirst ?? monthFirst;
    const order =
      proven ?? ask({ kind: 'dateOrder', example: cell, options: dateOrders });
    return date[order as DateOrder];
  };
}

interface DateSources {
  readDay: DayReader;
  ask: Ask;
  habits: Habits;
  /** The next row's cell, for a sheet that notes only arrivals. */
  nextCheckIn?: string;
}

export function readDates(
  cells: Cells,
  { readDay, ask, habits, nextCheckIn }: DateSources
): { checkIn: Day; checkOut: Day } {
  const dayIn = (column: Column) => {
    const cell = cells[column] ?? reject(cells, column, 'required');
    return readDay(cell) ?? reject(cells, column, 'notADay');
  };
  const checkIn = dayIn('checkIn');
  const nights = cells.nights ? readCount(cells.nights) : undefined;

  if (cells.checkOut) {
    const checkOut = dayIn('checkOut');
    if (checkOut < checkIn) reject(cells, 'checkOut', 'checkOutBeforeCheckIn');
    if (nights !== undefined && nights !== daysBetween(checkIn, checkOut))
      reject(cells, 'nights', 'nightsDisagree');
    return { checkIn, checkOut };
  }
  if (cells.nights) {
    if (nights === undefined || nights > MAX_NIGHTS)
      reject(cells, 'nights', 'invalid');
    return { checkIn, checkOut: addDays(checkIn, nights) };
  }
  if (habits.hasCheckOuts) reject(cells, 'checkOut', 'required');

  const answer = ask({
    kind: 'nights',
    example: cells.checkIn ?? '',
    options: ['oneNight', 'untilNextRow'],
  });
  const next =
    answer === 'untilNextRow' && nextCheckIn ? readDay(nextCheckIn) : undefined;
  return {
    checkIn,
    checkOut: next && next >= checkIn ? next : addDays(checkIn, 1),
  };
}
