import { currencyNamedIn } from './cells/currency.ts';
import { isDate } from './cells/date.ts';
import { cleanCell } from './cells/text.ts';
import type { SkippedRow } from './findings.ts';
import type { SheetRow } from './readSheet.ts';
import { countHeadings } from './recogniseColumns.ts';
import type { Cells } from './row.ts';
import { dictionary } from './words/index.ts';

const sumWord = dictionary(({ sum }) => ({ sum }));

/** `Summe`, `Total 2021` or `Ostsee gesamt`. */
function namesASum(cell: string): boolean {
  const words = cell.split(/[\s:]+/).filter(Boolean);
  return [cell, words[0], words[words.length - 1]].some(
    (text) => text && sumWord(text)
  );
}

/** Why a row is no accommodation at all, as opposed to a faulty one. */
export function reasonToSkip(
  raw: SheetRow,
  cells: Cells
): SkippedRow['cause'] | undefined {
  if (isDate(cells.checkIn ?? '') || isDate(cells.checkOut ?? ''))
    return undefined;
  const filled = raw.cells.map(cleanCell).filter(Boolean);
  const hasNumbers = filled.some((cell) => /\d/.test(cell));
  const labels = [
    filled[0],
    cells.name,
    cells.trip,
    cells.checkIn,
    cells.checkOut,
  ];
  if (!hasNumbers && countHeadings(filled) > 1) return 'heading';
  if (labels.some((cell) => cell && namesASum(cell))) return 'sum';

  if (filled.length === 1) {
    // A name on its own may be an accommodation that lacks its dates.
    const isYearOrComment = /^(\d{4}$|#|```)/.test(filled[0]);
    if (!cells.name || isYearOrComment)
      return (cells.total ?? cells.nights) ? 'sum' : 'heading';
  }
  if (cells.name ?? cells.checkIn ?? cells.checkOut) return undefined;
  return hasNumbers ? 'sum' : 'heading';
}

/** The currencies in a row of units under the headings, by position. */
export function unitsIn({ cells }: SheetRow) {
  return cells.some((cell) => /\d/.test(cell))
    ? []
    : cells.map((cell) => currencyNamedIn(cell).sign);
}

/** More cells than headings: an unquoted separator has shifted the row. */
export function isShifted({ cells }: SheetRow, headings: string[]): boolean {
  if (cells.length <= headings.length) return false;
  let named = headings.length;
  while (named > 0 && !headings[named - 1]) named--;
  return named > 0 && cells.slice(named).some((cell) => cell.trim());
}
