import { addDays, dayFromParts, type Day } from '../../days/index.ts';
import { foldForSearch } from '../../text/index.ts';
import { keysOf, remembered, vocabularies } from '../words/index.ts';
import { plainForm } from './text.ts';

export type DateOrder = 'dayFirst' | 'monthFirst';

/** The day under each order; both are the same where the spelling leaves no doubt. */
export interface DateCell extends Partial<Record<DateOrder, Day>> {
  time?: string;
}

const EXCEL_EPOCH = '1899-12-30';
/** 1954 to 2119: a smaller number is a year or a count, not a spreadsheet's date. */
const SERIALS = { min: 20_000, max: 80_000 };
const LAST_SHORT_YEAR = 69;

const pad = (part: number) => String(part).padStart(2, '0');

function dayOf(year: string, month: number, date: number): Day | undefined {
  if (!/^(19|2[01])?\d\d$/.test(year)) return undefined;
  let full = Number(year);
  if (year.length === 2) full += full > LAST_SHORT_YEAR ? 1900 : 2000;
  const length = new Date(Date.UTC(full, month, 0)).getUTCDate();
  return month >= 1 && month <= 12 && date >= 1 && date <= length
    ? dayFromParts(full, month, date)
    : undefined;
}

const monthNamed = remembered((word) => {
  if (word.length < 3) return undefined;
  const months = new Set(
    Object.values(vocabularies).flatMap(({ months: names }) =>
      names.flatMap((words, index) =>
        words
          .split('|')
          .flatMap(keysOf)
          .some((name) => name.startsWith(word))
          ? [index + 1]
          : []
      )
    )
  );
  return months.size === 1 ? [...months][0] : undefined;
});

const TIME =
  /(\d\d?) ?(?:[:h] ?(\d\d)(?::\d\d(?:[.,]\d+)?)?|(?=[ap]\.?m|h\b|uhr)) ?(?:([ap])\.?m\.?|h\b|uhr)?(?: ?(?:z|utc|[+-]\d\d:?\d\d)$)?/;

function timeOf([, hours, minutes = '0', half]: RegExpExecArray) {
  const hour = half
    ? (Number(hours) % 12) + (half === 'p' ? 12 : 0)
    : Number(hours);
  return hour < 24 && Number(minutes) < 60
    ? `${pad(hour)}:${pad(Number(minutes))}`
    : undefined;
}

function timeOfFraction(digits: string): string {
  const minutes = Math.min(1439, Math.round(Number(`0.${digits}`) * 1440));
  return `${pad(Math.floor(minutes / 60))}:${pad(minutes % 60)}`;
}

/** Reads `15:00`, `3 pm`, `15h30`, `15.30`, `15 Uhr` or a bare hour as `HH:mm`. */
export function readTime(cell: string): string | undefined {
  const text = plainForm(cell)
    .toLowerCase()
    .replace(/^(\d\d?)\.(\d\d)\b/, '$1:$2')
    .replace(/^\d\d?$/, '$&:00');
  const found = TIME.exec(text);
  return found?.[0] === text ? timeOf(found) : undefined;
}

const certain = (day?: Day): DateCell => ({ dayFirst: day, monthFirst: day });

const NUMERIC_DATE = /\d( ?[./-] ?\d+ ?[./-] ?| \d+ )\d/;

/** Weekdays, ordinal endings and `г.` say nothing that the numbers do not. */
function readWritten(text: string): DateCell {
  const numbers = text.match(/\d+/g) ?? [];
  const [a = '', b = '', c = ''] = numbers;
  if (numbers.length === 2) {
    // The last word that fits, as the French `mar.` can be Tuesday.
    const month = (text.match(/[a-zа-я]+/g) ?? [])
      .map(monthNamed)
      .filter(Boolean)
      .pop();
    const [year, date] = a.length === 4 ? [a, b] : [b, a];
    return certain(month ? dayOf(year, month, Number(date)) : undefined);
  }
  if (numbers.length !== 3 || !NUMERIC_DATE.test(text)) return {};
  if (a.length === 4) return certain(dayOf(a, Number(b), Number(c)));
  const dayFirst = dayOf(c, Number(b), Number(a));
  const monthFirst = dayOf(c, Number(a), Number(b));
  // With points the day comes first, unless it cannot.
  return dayFirst && /\d\. ?\d+\./.test(text)
    ? certain(dayFirst)
    : { dayFirst, monthFirst };
}

function readSerial(whole: number, fraction?: string): DateCell {
  if (whole < SERIALS.min || whole > SERIALS.max) return {};
  const time = fraction && timeOfFraction(fraction);
  return { ...certain(addDays(EXCEL_EPOCH, whole)), time };
}

function readSpelling(text: string): DateCell {
  const serial = /^(\d{5})(?:[.,](\d+))?$/.exec(text);
  if (serial) return readSerial(Number(serial[1]), serial[2]);
  const compact = /^((?:19|20)\d\d)(\d\d)(\d\d)$/.exec(text);
  if (compact) return readWritten(compact.slice(1).join('-'));
  const time = TIME.exec(text);
  if (!time) return readWritten(text);
  return { ...readWritten(text.replace(time[0], ' ')), time: timeOf(time) };
}

const MAX_DATE_LENGTH = 60;

/** Gives no day under either order for a cell that is no date. */
export const readDate = remembered((cell): DateCell => {
  if (cell.length > MAX_DATE_LENGTH) return {};
  const date = readSpelling(foldForSearch(plainForm(cell)));
  // Spreadsheets attach midnight to a date that has no time.
  return date.time === '00:00' ? { ...date, time: undefined } : date;
});

export function isDate(cell: string): boolean {
  const { dayFirst, monthFirst } = readDate(cell);
  return Boolean(dayFirst ?? monthFirst);
}

const RANGE_MARK = / ?[–—→] ?| - | (?:to|bis|au|по) /i;

/** Parts `03.–05.05.2021` or `du 3 au 5 mai 2021` into two whole dates. */
export function splitPeriod(cell: string): [string, string] | undefined {
  if (cell.length > 2 * MAX_DATE_LENGTH || isDate(cell)) return undefined;
  const text = plainForm(cell);
  const [from, end, ...more] = text.split(
    RANGE_MARK.test(text) ? RANGE_MARK : '-'
  );
  if (!end || more.length > 0) return undefined;
  // In `May 3–5, 2021` the second date borrows the month.
  const to = isDate(end) ? end : from.replace(/\d.*/, '') + end;
  if (!isDate(to)) return undefined;
  if (isDate(from)) return [from, to];

  // The first date borrows what it lacks from the end of the second.
  const start = from.replace(/^(du|vom|from|с) |[ .]+$/gi, '');
  const parts = to.match(/[ ./,]*[^ ./,]+/g) ?? [];
  const given = start.match(/[^ ./,]+/g)?.length ?? 0;
  const whole = start + parts.slice(given).join('');
  if (!isDate(whole)) return undefined;
  const [first, last] = [readDate(whole), readDate(to)];
  const crossesNewYear =
    given > 1 &&
    (['dayFirst', 'monthFirst'] as const).every(
      (order) => !first[order] || !last[order] || first[order] > last[order]
    );
  return crossesNewYear
    ? [whole.replace(/\d+(?=\D*$)/, (year) => pad(Number(year) - 1)), to]
    : [whole, to];
}
