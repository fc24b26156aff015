import { billOf } from '@camper/domain/accommodations';
import { localDay } from '@camper/domain/days';
import { runAtOnce } from '@camper/domain/slices';
import {
  MAX_SHEET_COLUMNS,
  MAX_SHEET_MEGABYTES,
  MAX_SHEET_ROWS,
  planImport,
  readRows,
  readSheet,
  type Answers,
  type SheetRefusal,
} from '@camper/domain/spreadsheet';

import cldr from '../frontend/src/shared/i18n/generated/cldr.json' with { type: 'json' };

const causes: Record<SheetRefusal, string> = {
  tooLarge: `The file is over the limit of ${MAX_SHEET_MEGABYTES} MB`,
  tooManyRows: `The file is over the limit of ${MAX_SHEET_ROWS.toLocaleString('en')} rows`,
  tooManyColumns: `The file is over the limit of ${MAX_SHEET_COLUMNS} columns`,
  workbook: 'This is a workbook: save it as CSV with File > Save As',
  notATable: 'The file is not a CSV table',
  empty: 'The file has no rows',
};

const countryNames = Object.values(cldr.names).flatMap(({ countries }) =>
  Object.entries(countries)
);

/** What importing a file into an empty logbook would give. A refusal throws with its cause. */
export function inspectAccommodations(bytes: Uint8Array, answers: Answers) {
  const outcome = runAtOnce(readSheet(bytes));
  if (!outcome.ok) throw new Error(causes[outcome.refusal]);
  const { headings, mapping } = outcome.sheet;
  const reading = runAtOnce(readRows(outcome.sheet, { answers, countryNames }));
  if (reading.missingColumns.length > 0) {
    throw new Error(
      `No column was recognised as ${reading.missingColumns.join(' or ')} among the headings ${JSON.stringify(headings)}`
    );
  }

  const { planned, duplicates } = runAtOnce(
    planImport(reading.entries, {
      trips: [],
      accommodations: [],
      today: localDay(new Date()),
      pastIsPaid: true,
      newId: () => '',
      titleForYear: String,
    })
  );
  return {
    accommodations: planned
      .sort((a, b) => a.row - b.row)
      .map(({ tripTitle, accommodation, expenses }) => {
        const { id, tripId, name, kind, checkIn, checkOut, ...rest } =
          accommodation;
        const { nights, total = null } = billOf(accommodation);
        return {
          ...{ name, kind, checkIn, checkOut, nights, total, ...rest },
          trip: tripTitle,
          payments: expenses.map(({ amount, currency }) => ({
            amount,
            currency,
          })),
        };
      }),
    problems: reading.problems,
    questions: reading.questions.filter(({ answer }) => !answer),
    skipped: [
      ...reading.skipped,
      ...duplicates.map(({ row }) => ({ row, cause: 'duplicate' })),
    ].sort((a, b) => a.row - b.row),
    ignoredColumns: headings.filter((text, index) => text && !mapping[index]),
  };
}
