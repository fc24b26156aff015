import Papa from 'papaparse';

import { balanceOf, billOf } from '../accommodations/index.ts';
import { currencyDecimals } from '../money/index.ts';
import { facilities, type Accommodation } from '../records/index.ts';
import type { Work } from '../slices/index.ts';
import { writeExtras } from './cells/extras.ts';
import { guardText } from './cells/text.ts';
import type { Column } from './columns.ts';
import { eachOf } from './eachOf.ts';
import { textColumns } from './readDetails.ts';
import { SETTLES_MARK, type Payment } from './readMoney.ts';
import type { Cells } from './row.ts';
import { firstOf, vocabularies, type SheetLanguage } from './words/index.ts';
import type { Vocabulary } from './words/vocabulary.ts';

export interface ExportedAccommodation {
  accommodation: Accommodation;
  tripTitle: string;
  /** Its linked expenses. */
  payments: readonly Payment[];
}

/** Without it, Excel reads the file in the computer's old code page. */
const BYTE_ORDER_MARK = '\ufeff';

const exportedColumns: Column[] = [
  'trip',
  'name',
  'kind',
  'checkIn',
  'checkOut',
  'nights',
  'price',
  'priceBasis',
  'extras',
  'total',
  'currency',
  'amountPaid',
  'otherPayments',
  'deposit',
  'depositReturned',
  'bookingStatus',
  'bookingRef',
  'bookedThrough',
  'bookingLink',
  'freeCancellationUntil',
  'balanceDueOn',
  'checkInTime',
  'checkOutTime',
  'people',
  'pitchNumber',
  'arrivalNotes',
  'country',
  'address',
  'lat',
  'lon',
  'osmId',
  'phone',
  'email',
  'website',
  'rating',
  'wouldReturn',
  ...facilities,
  'notes',
];

function cellsOf(
  { accommodation, tripTitle, payments }: ExportedAccommodation,
  words: Vocabulary
): Cells {
  const { currency, lat, lon } = accommodation;
  const decimal = (text?: string) => text?.replace('.', words.decimalMark);
  const money = (amount?: number, code = currency) =>
    decimal(
      amount?.toFixed(Number.isInteger(amount) ? currencyDecimals(code) : 2)
    );
  const degrees = (angle?: number) =>
    decimal(angle?.toFixed(7).replace(/\.?0+$/, ''));
  const yesNo = (answer?: boolean) =>
    answer === undefined ? '' : firstOf(words.answers[answer ? 'yes' : 'no']);
  const { nights, total } = billOf(accommodation);

  const cells: Cells = {
    trip: guardText(tripTitle),
    name: guardText(accommodation.name),
    notes: guardText(accommodation.notes),
    kind: firstOf(words.kinds[accommodation.kind]),
    // Every Excel reads ISO dates as dates, and nobody can mistake their order.
    checkIn: accommodation.checkIn,
    checkOut: accommodation.checkOut,
    freeCancellationUntil: accommodation.freeCancellationUntil,
    balanceDueOn: accommodation.balanceDueOn,
    checkInTime: accommodation.checkInTime,
    checkOutTime: accommodation.checkOutTime,
    nights: String(nights),
    price: accommodation.isFree
      ? firstOf(words.free)
      : money(accommodation.price),
    priceBasis: firstOf(words.bases[accommodation.priceBasis]),
    extras: writeExtras(accommodation.extras ?? [], words),
    total: money(total),
    currency,
    amountPaid: money(balanceOf(accommodation, payments).paid),
    otherPayments: payments
      .filter((payment) => payment.currency !== currency)
      .map(
        ({ amount, currency: code, settlesBill }) =>
          `${code} ${money(amount, code)}${settlesBill ? ` ${SETTLES_MARK}` : ''}`
      )
      .join('\n'),
    deposit: money(accommodation.deposit),
    depositReturned: yesNo(accommodation.depositReturned),
    bookingStatus: firstOf(words.statuses[accommodation.bookingStatus]),
    people: accommodation.people?.toString(),
    country: accommodation.country,
    lat: degrees(lat),
    lon: degrees(lon),
    rating: accommodation.rating?.toString(),
    wouldReturn: yesNo(accommodation.wouldReturn),
  };
  for (const column of textColumns)
    cells[column] = guardText(accommodation[column] ?? '');
  for (const facility of facilities)
    cells[facility] = yesNo(accommodation.facilities?.[facility]);
  return cells;
}

export function columnLabel(column: Column, language: SheetLanguage): string {
  return firstOf(vocabularies[language].columns[column]);
}

/** A CSV file as that language's Excel expects it, which `readSheet` reads back. */
export function* writeSheet(
  exported: readonly ExportedAccommodation[],
  language: SheetLanguage
): Work<string> {
  const words = vocabularies[language];
  // Any separator is quoted, or an Excel of another language could start a formula after it.
  const quotes = (cell: string) => /[;,\t]\s*[=+\-@]/.test(cell);
  const line = (cells: string[]) =>
    `${Papa.unparse([cells], { delimiter: words.separator, quotes })}\r\n`;
  const lines = [
    line(exportedColumns.map((column) => columnLabel(column, language))),
  ];
  yield* eachOf(exported, (each) => {
    const cells = cellsOf(each, words);
    lines.push(line(exportedColumns.map((column) => cells[column] ?? '')));
  });
  return BYTE_ORDER_MARK + lines.join('');
}
