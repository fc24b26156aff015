import fc from 'fast-check';

import { addDays } from '../../days/index.ts';
import {
  type Accommodation,
  accommodationKinds,
  bookingStatuses,
  type Expense,
} from '../../records/index.ts';

const stamps = { tripId: 'trip', updatedAt: '2026-01-01T00:00:00.000Z' };

export function anAccommodation(
  fields: Partial<Accommodation> = {}
): Accommodation {
  return {
    ...stamps,
    id: 'querceto',
    kind: 'campsite',
    name: 'Camping Il Querceto',
    notes: '',
    checkIn: '2026-05-01',
    checkOut: '2026-05-04',
    bookingStatus: 'none',
    currency: 'EUR',
    priceBasis: 'per_night',
    ...fields,
  };
}

export function between(
  checkIn: string,
  checkOut: string,
  fields: Partial<Accommodation> = {}
): Accommodation {
  return anAccommodation({ id: checkIn, checkIn, checkOut, ...fields });
}

export function aPayment(
  amount: number,
  fields: Partial<Expense> = {}
): Expense {
  return {
    ...stamps,
    id: `payment-${Math.round(amount * 100)}`,
    accommodationId: 'querceto',
    date: '2026-04-01',
    category: 'lodging',
    amount,
    currency: 'EUR',
    note: '',
    ...fields,
  };
}

export const anyAmount = fc
  .integer({ min: 1, max: 50_000 })
  .map((hundredths) => hundredths / 100);

/** Crowded around a new year, so that overlaps and both calendar edges are common. */
export const anyAccommodations = fc
  .array(
    fc.record({
      start: fc.nat(90),
      nights: fc.nat(40),
      bookingStatus: fc.constantFrom(...bookingStatuses),
      kind: fc.constantFrom(...accommodationKinds),
    }),
    { maxLength: 8 }
  )
  .map((drawn) =>
    drawn.map(({ start, nights, ...fields }, index) =>
      between(
        addDays('2027-11-20', start),
        addDays('2027-11-20', start + nights),
        { id: `a${index}`, ...fields }
      )
    )
  );

/** The slow, obvious way: each night listed, once for every booking of it. */
export function listNights(accommodations: Accommodation[]): string[] {
  const nights: string[] = [];
  for (const { checkIn, checkOut, bookingStatus } of accommodations) {
    if (bookingStatus === 'cancelled') continue;
    for (let day = checkIn; day < checkOut; day = addDays(day, 1)) {
      nights.push(day);
    }
  }
  return nights;
}
