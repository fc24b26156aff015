import { daysBetween } from '../days/index.ts';
import { readProblem } from '../problems/index.ts';
import {
  accommodationSchema,
  expenseSchema,
  tripSchema,
  type Accommodation,
} from '../records/index.ts';
import { readText } from './cells/text.ts';
import type { Column } from './columns.ts';
import { BadCell } from './findings.ts';
import { readDates } from './readDates.ts';
import { readDetails, type DetailSources } from './readDetails.ts';
import { readMoney, type MoneySources, type Payment } from './readMoney.ts';
import type { Cells, Row } from './row.ts';

export type AccommodationFields = Omit<
  Accommodation,
  'id' | 'tripId' | 'updatedAt' | 'rev'
>;

/** A row that is a valid accommodation. */
export interface Entry {
  row: number;
  tripTitle?: string;
  fields: AccommodationFields;
  payments: Payment[];
  /** Whether the rest of the bill is paid too. Absent where no column tells. */
  isMarkedPaid?: boolean;
  /** Cells that could not be read, and were added to the notes instead. */
  keptInNotes: Column[];
}

export interface EntrySources extends MoneySources, DetailSources {
  headingOf: (column: Column) => string;
  tellsPayment: boolean;
}

const STAND_IN = { id: '0', tripId: '0', updatedAt: '2000-01-01T00:00:00Z' };

const readTitle = (cell = '') => readText(cell).replace(/\s+/g, ' ');

function checked<T>(
  parsed:
    | { success: true; data: T }
    | {
        success: false;
        error: { issues: { path: PropertyKey[]; message: string }[] };
      },
  cells: Cells,
  given?: Column
): T {
  if (parsed.success) return parsed.data;
  const [{ path, message }] = parsed.error.issues;
  const column = given ?? (path[0] as Column);
  const { code: cause, limit } = readProblem(message);
  throw new BadCell({ cause, limit, column, value: cells[column] });
}

/** Throws a `BadCell` at the row's first fault. */
export function readEntry(
  { number, cells }: Row,
  sources: EntrySources,
  nextCheckIn?: string
): Entry {
  const { readDay, ask, habits } = sources;
  const dates = readDates(cells, { readDay, ask, habits, nextCheckIn });
  const nights = daysBetween(dates.checkIn, dates.checkOut);
  const money = readMoney(cells, nights, sources);
  const details = readDetails(cells, sources);
  const notes = [
    readText(cells.notes ?? ''),
    ...details.unread.map(
      (column) => `${sources.headingOf(column)}: ${cells[column]}`
    ),
  ];

  const { id, tripId, updatedAt, ...fields } = checked(
    accommodationSchema.safeParse({
      ...STAND_IN,
      kind: 'other',
      name: readTitle(cells.name),
      notes: notes.filter(Boolean).join('\n'),
      ...dates,
      ...money.fields,
      ...details.fields,
    }),
    cells
  );
  const tripTitle = cells.trip
    ? checked(
        tripSchema.shape.title.safeParse(readTitle(cells.trip)),
        cells,
        'trip'
      )
    : undefined;
  const { payments, isMarkedPaid } = money;
  for (const { amount } of payments)
    checked(expenseSchema.shape.amount.safeParse(amount), cells, 'amountPaid');

  return {
    row: number,
    tripTitle,
    fields,
    payments,
    isMarkedPaid: sources.tellsPayment ? isMarkedPaid : undefined,
    keptInNotes: details.unread,
  };
}
