import type { Work } from '../slices/index.ts';
import { cleanCell } from './cells/text.ts';
import type { Mapping } from './columns.ts';
import { decode } from './decode.ts';
import {
  countHeadings,
  languageOf,
  recogniseColumns,
} from './recogniseColumns.ts';
import { firstRecords, splitRecords } from './splitRecords.ts';
import type { SheetLanguage } from './words/index.ts';

export const MAX_SHEET_MEGABYTES = 10;
export const MAX_SHEET_BYTES = MAX_SHEET_MEGABYTES * 1024 * 1024;
export const MAX_SHEET_ROWS = 20_000;
export const MAX_SHEET_COLUMNS = 200;

export interface SheetRow {
  /** Counted from 1, as the spreadsheet shows it. */
  number: number;
  cells: string[];
}

export interface Sheet {
  /** One for each column; empty where the file names none. */
  headings: string[];
  language?: SheetLanguage;
  /** What the headings were recognised as. */
  mapping: Mapping;
  /** Those under the headings that are not empty. */
  rows: SheetRow[];
}

export type SheetRefusal =
  | 'tooLarge'
  | 'tooManyRows'
  | 'tooManyColumns'
  | 'workbook'
  | 'notATable'
  | 'empty';

export type SheetOutcome =
  { ok: true; sheet: Sheet } | { ok: false; refusal: SheetRefusal };

const SEPARATORS = [';', '\t', ',', '|'];
const ROWS_TO_SEARCH = 40;
/** ZIP (xlsx, ods, Numbers), the older xls, and the markup that is also saved as xls. */
const WORKBOOK =
  /^(PK\x03\x04|\xd0\xcf\x11\xe0)|schemas-microsoft-com:office|<office:document/;
const NOT_A_TABLE = /^\s*(%PDF|<[?!a-z]|\{|\[\s*\{)|[\x01-\x08]/i;

const refuse = (refusal: SheetRefusal) => ({ ok: false, refusal }) as const;
const countFilled = (cells: string[]) =>
  cells.filter((cell) => cell.trim()).length;

/** The separator and row that give the most known headings, or else the most cells. */
function findHeadings(text: string, separators: string[]) {
  let best = { separator: separators[0], index: 0, known: 0, filled: 0 };
  for (const separator of separators) {
    const records = firstRecords(text, separator).slice(0, ROWS_TO_SEARCH);
    records.forEach((record, index) => {
      const cells = record.slice(0, MAX_SHEET_COLUMNS);
      const count = countHeadings(cells);
      // One known word can be a value, such as `Hotel`; so can several beside a date.
      const hasDate = cells.some((cell) => /\d[./-]\d+[./-]\d/.test(cell));
      const known = count > 1 && !hasDate ? count : 0;
      const filled = countFilled(cells);
      if (known > best.known || (best.known === 0 && filled > best.filled))
        best = { separator, index, known, filled };
    });
  }
  if (best.known > 0) return { ...best, hasHeadings: true };
  const records = firstRecords(text, best.separator);
  const index = records.findIndex(
    (cells) => countFilled(cells) > Math.max(1, best.filled / 2)
  );
  const hasHeadings = !records[index]?.some((cell) => /\d.*\d.*\d/.test(cell));
  return { ...best, index, hasHeadings };
}

/** Finds the table in a CSV file. Nothing in its rows is interpreted yet. */
export function* readSheet(bytes: Uint8Array): Work<SheetOutcome> {
  if (bytes.length > MAX_SHEET_BYTES) return refuse('tooLarge');
  if (WORKBOOK.test(String.fromCharCode(...bytes.subarray(0, 600))))
    return refuse('workbook');

  const whole = decode(bytes).replace(/\r\n?/g, '\n');
  yield;
  if (NOT_A_TABLE.test(whole.slice(0, 600))) return refuse('notATable');
  // Excel obeys this line and does not show it, so it is not counted as a row.
  const hint = /^"?sep=([;,|\t])"?[;,\t]*\n/i.exec(whole);
  const text = hint ? whole.slice(hint[0].length) : whole;
  if (!/[^\s;,|"]/.test(text)) return refuse('empty');

  const found = findHeadings(text, hint ? [hint[1]] : SEPARATORS);
  if (found.filled < 2) return refuse('notATable');

  let headings: string[] = [];
  const rows: SheetRow[] = [];
  let number = 0;
  const take = (cells: string[]) => {
    const index = number++;
    if (index === found.index)
      headings = cells.map((cell) =>
        found.hasHeadings ? cleanCell(cell).replace(/\s+/g, ' ') : ''
      );
    const isBelow = index >= found.index + Number(found.hasHeadings);
    if (isBelow && cells.join('').trim()) rows.push({ number, cells });
    return rows.length <= MAX_SHEET_ROWS;
  };
  yield* splitRecords(text, found.separator, take);

  if (rows.length > MAX_SHEET_ROWS) return refuse('tooManyRows');
  if (rows.length === 0) return refuse('empty');
  if (countFilled(headings.slice(MAX_SHEET_COLUMNS)) > 0)
    return refuse('tooManyColumns');
  headings = headings.slice(0, MAX_SHEET_COLUMNS);
  const mapping = recogniseColumns(headings);
  const language = languageOf(headings);
  return { ok: true, sheet: { headings, language, mapping, rows } };
}
