/** What Excel would run as a formula, or turn into a number, a date or a truth value. */
const EXCEL_WOULD_CHANGE =
  /^'*(?:[=+\-@＝＋－＠]|[-–—?/]+$|[(.,$€£]?\d[\d\s.,:/()%€eE+-]*$|(?:\d+[ ./-]?(?:jan|f[eé][bv]|m[aä]r|a[pv]r|ma[yi]|ju|a[uo]|sep|o[ck]t|nov|d[eé][cz])[a-zé.]*|(?:jan|feb|mar|apr|may|jun|jul|aug|sep|oct|nov|dec)[ -]?\d+|true|false)$)/i;
const SHORT_WHOLE_NUMBER = /^[1-9]\d{0,9}$/;

const needsGuard = (text: string) =>
  EXCEL_WOULD_CHANGE.test(text) && !SHORT_WHOLE_NUMBER.test(text);

/** A leading apostrophe keeps a user's text as text in every spreadsheet program. */
export function guardText(text: string): string {
  const clean = cleanCell(text);
  return needsGuard(clean) ? `'${clean}` : clean;
}

export function cleanCell(cell: string): string {
  if (!/[^ -~]/.test(cell)) return cell.trim();
  return cell
    .replace(/[\0-\x08\x0b-\x1f\x7f\u200b\ufeff]/g, '')
    .normalize('NFC')
    .trim();
}

/** A dash or a question mark is how people leave a cell empty. */
export const isPlaceholder = (cell: string) => /^[-–—?/]*$/.test(cell);

/** Undoes `guardText`, and Excel's own `="007"`. The apostrophe of `'t Zand` stays. */
export function readText(cell: string): string {
  if (cell[0] === "'" && EXCEL_WOULD_CHANGE.test(cell)) return cell.slice(1);
  return /^="([^"]*)"$/.exec(cell)?.[1] ?? cell;
}

/** Full-width digits and no-break spaces as their plain forms. */
export function plainForm(cell: string): string {
  const text = readText(cell);
  return /[^ -~]/.test(text) ? text.normalize('NFKC') : text;
}
