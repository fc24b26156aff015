import { splitPeriod } from './cells/date.ts';
import { cleanCell, isPlaceholder, readText } from './cells/text.ts';
import { joiners, type Column, type Mapping } from './columns.ts';
import { BadCell, type Question, type RowCause } from './findings.ts';
import type { SheetRow } from './readSheet.ts';

/** A row's filled cells by their meaning. */
export type Cells = Partial<Record<Column, string>>;

export interface Row {
  number: number;
  cells: Cells;
}

/** Gives the user's answer, or a stand-in for it while the row waits for one. */
export type Ask = (
  question: Pick<Question, 'kind' | 'example' | 'options'> & { id?: string }
) => string;

export function toRow({ number, cells: raw }: SheetRow, mapping: Mapping): Row {
  const cells: Cells = {};
  mapping.forEach((column, position) => {
    if (!column || !raw[position]) return;
    const cell = cleanCell(raw[position]);
    if (isPlaceholder(cell) && (column !== 'name' || cell === '')) return;
    const earlier = cells[column];
    cells[column] = earlier
      ? earlier + (joiners[column] ?? ' ') + readText(cell)
      : cell;
  });

  // A single date column often holds both days.
  const period = cells.period ?? (cells.checkOut ? undefined : cells.checkIn);
  if (period) {
    const [checkIn, checkOut] = splitPeriod(period) ?? [period];
    if (!cells.period || !cells.checkIn) cells.checkIn = checkIn;
    if (checkOut) cells.checkOut ??= checkOut;
  }
  return { number, cells };
}

export function reject(cells: Cells, column: Column, cause: RowCause): never {
  throw new BadCell({ cause, column, value: cells[column] });
}
