import Papa from 'papaparse';

import type { Work } from '../slices/index.ts';

const WINDOW = 32_768;

/**
 * Two things that people type derail a CSV parser: a space before an opening
 * quote, and a cell that merely begins with one, as in `"Bella" Camping`.
 */
function mendQuotes(text: string, separator: string): string {
  const end = `[${separator}\\n]`;
  const cell = new RegExp(
    `(^|${end}) *(?:("[^"]*(?:""[^"]*)*") *(?=${end}|$)|("[^${separator}\\n]*))`,
    'g'
  );
  return text.replace(
    cell,
    (_, before: string, quoted: string | undefined, literal: string) =>
      before + (quoted ?? `"${literal.replace(/"/g, '""')}"`)
  );
}

function parse(text: string, delimiter: string, isCutOff: boolean) {
  const parser = new Papa.Parser({ delimiter, newline: '\n', fastMode: false });
  return parser.parse(text, 0, isCutOff) as Papa.ParseResult<string[]>;
}

/** Enough of the beginning to hold the headings. */
export function firstRecords(text: string, separator: string): string[][] {
  return parse(mendQuotes(text.slice(0, WINDOW), separator), separator, false)
    .data;
}

/** Hands over each record in turn, until `take` returns false. */
export function* splitRecords(
  text: string,
  separator: string,
  take: (cells: string[]) => boolean
): Work<void> {
  const mended = mendQuotes(text, separator);
  let start = 0;
  let size = WINDOW;
  for (;;) {
    const isCutOff = start + size < mended.length;
    const window = mended.slice(start, start + size);
    const { data, meta } = parse(window, separator, isCutOff);
    start += meta.cursor;
    size = data.length === 0 ? size * 2 : WINDOW;
    if (!data.every(take) || !isCutOff) return;
    yield start / mended.length;
  }
}
