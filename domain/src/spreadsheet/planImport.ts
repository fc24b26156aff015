import { byCheckIn, closingPayment } from '../accommodations/index.ts';
import type { Day } from '../days/index.ts';
import type { Accommodation, Expense } from '../records/index.ts';
import type { Work } from '../slices/index.ts';
import { foldForSearch } from '../text/index.ts';
import {
  carryTitlesDown,
  tripFinder,
  type NewTrip,
  type TripSources,
} from './assignTrips.ts';
import { eachOf } from './eachOf.ts';
import type { AccommodationFields, Entry } from './readEntry.ts';

type Unsaved<T> = Omit<T, 'updatedAt'>;

export interface PlanOptions extends TripSources {
  /** Those of `trips`. */
  accommodations: readonly AccommodationFields[];
  today: Day;
  /** Applies where the sheet says nothing about payment. */
  pastIsPaid: boolean;
}

export interface PlannedAccommodation {
  row: number;
  tripTitle: string;
  isNewTrip: boolean;
  keptInNotes: Entry['keptInNotes'];
  accommodation: Unsaved<Accommodation>;
  expenses: Unsaved<Expense>[];
}

export interface ImportPlan {
  newTrips: NewTrip[];
  /** In the order of arrival. */
  planned: PlannedAccommodation[];
  duplicates: Entry[];
  /** How many accommodations `pastIsPaid` decides. */
  pastCount: number;
}

const identityOf = ({ name, checkIn, checkOut }: AccommodationFields) =>
  `${checkIn}${checkOut}${foldForSearch(name).replace(/\s+/g, ' ')}`;

/** Two rooms in one hotel, or a booking cancelled and made again. */
function areSeparateBookings(a: AccommodationFields, b: AccommodationFields) {
  const differ = (first?: string, second?: string) =>
    Boolean(first && second && first !== second);
  const state = ({ bookingStatus }: AccommodationFields) =>
    bookingStatus === 'none'
      ? undefined
      : String(bookingStatus === 'cancelled');
  return (
    differ(a.bookingRef, b.bookingRef) ||
    differ(a.pitchNumber, b.pitchNumber) ||
    differ(state(a), state(b))
  );
}

/** What an import would add. It changes no existing record. */
export function* planImport(
  entries: readonly Entry[],
  options: PlanOptions
): Work<ImportPlan> {
  const { today, newId, pastIsPaid } = options;
  const { tripFor, created } = tripFinder(options);
  const plan: ImportPlan = {
    newTrips: created,
    planned: [],
    duplicates: [],
    pastCount: 0,
  };

  const knownIds = new Set(options.trips.map(({ id }) => id));
  const seen = new Map<string, AccommodationFields[]>();
  const twinsOf = (fields: AccommodationFields) => {
    const identity = identityOf(fields);
    const twins = seen.get(identity) ?? [];
    seen.set(identity, twins);
    return twins;
  };
  yield* eachOf(
    options.accommodations,
    (each) => twinsOf(each).push(each),
    [0, 0]
  );

  function add(entry: Entry) {
    const { row, fields, payments, isMarkedPaid } = entry;
    const twins = twinsOf(fields);
    if (!twins.every((twin) => areSeparateBookings(twin, fields))) {
      plan.duplicates.push(entry);
      return;
    }
    twins.push(fields);

    const { id: tripId, title: tripTitle } = tripFor(entry);
    const accommodation = { ...fields, id: newId(), tripId };
    const date = fields.checkIn < today ? fields.checkIn : today;
    const made = payments.map((each) => ({
      ...each,
      tripId,
      accommodationId: accommodation.id,
      date,
      category: 'lodging' as const,
      note: '',
    }));
    const closing = closingPayment(accommodation, made, date);
    const isPast = isMarkedPaid === undefined && fields.checkOut <= today;
    if (isPast && closing) plan.pastCount++;
    const isPaid = isMarkedPaid ?? (isPast && pastIsPaid);
    const expenses = (closing && isPaid ? [...made, closing] : made).map(
      (expense) => ({ ...expense, id: newId() })
    );
    plan.planned.push({
      row,
      tripTitle,
      isNewTrip: !knownIds.has(tripId),
      keptInNotes: entry.keptInNotes,
      accommodation,
      expenses,
    });
  }

  const inOrder = carryTitlesDown(entries).sort((a, b) =>
    byCheckIn(a.fields, b.fields)
  );
  yield* eachOf(inOrder, add);
  plan.duplicates.sort((a, b) => a.row - b.row);
  return plan;
}
