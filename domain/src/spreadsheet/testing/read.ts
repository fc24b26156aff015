import { billOf } from '../../accommodations/index.ts';
import { runAtOnce } from '../../slices/index.ts';
import { readRows, readSheet, type RowOptions } from '../index.ts';

export const bytesOf = (file: string | Uint8Array) =>
  typeof file === 'string' ? new TextEncoder().encode(file) : file;

export function sheetOf(file: string | Uint8Array) {
  const outcome = runAtOnce(readSheet(bytesOf(file)));
  if (!outcome.ok) throw new Error(outcome.refusal);
  return outcome.sheet;
}

/** The reading, with each entry's fields, nights and total side by side in `found`. */
export function read(file: string | Uint8Array, options?: RowOptions) {
  const reading = runAtOnce(readRows(sheetOf(file), options));
  const found = reading.entries.map(({ fields }) => {
    const { nights, total } = billOf(fields);
    return { ...fields, nights, total };
  });
  return { ...reading, found };
}

/** A sheet of one valid row, with these cells added, replaced or (`null`) left out. */
export function oneRow(cells: Record<string, string | null>): string {
  const entries = Object.entries({
    Name: 'Fjord Camp',
    'Check-in': '2025-06-14',
    Nights: '2',
    ...cells,
  }).filter(([, cell]) => cell !== null);
  const line = (side: 0 | 1) =>
    entries.map((entry) => `"${entry[side]?.replace(/"/g, '""')}"`).join(';');
  return `${line(0)}\n${line(1)}\n`;
}
