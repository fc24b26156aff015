import { facilities } from '../records/index.ts';

/** What a column can hold. When two want the same heading, the earlier gets it. */
export const columns = [
  'name',
  'trip',
  'kind',
  'checkIn',
  'checkOut',
  'nights',
  'period',
  'pricePerNight',
  'total',
  'price',
  'priceBasis',
  'currency',
  'paid',
  'amountPaid',
  'prepayment',
  'notes',
  'bookingStatus',
  'bookingRef',
  'address',
  'country',
  'rating',
  'wouldReturn',
  'checkInTime',
  'checkOutTime',
  'people',
  'pitchNumber',
  'arrivalNotes',
  'extras',
  'otherPayments',
  'deposit',
  'depositReturned',
  'bookedThrough',
  'bookingLink',
  'freeCancellationUntil',
  'balanceDueOn',
  'coordinates',
  'lat',
  'lon',
  'osmId',
  'phone',
  'email',
  'website',
  ...facilities,
] as const;
export type Column = (typeof columns)[number];

/** What each of a sheet's columns holds, by position; one that is absent is not imported. */
export type Mapping = (Column | undefined)[];

/** Several of a sheet's columns can be joined into one of these. */
export const joiners: Partial<Record<Column, string>> = {
  notes: '\n',
  address: ', ',
};

export const priceColumns: Column[] = ['pricePerNight', 'total', 'price'];

export const amountColumns: Column[] = [
  ...priceColumns,
  'amountPaid',
  'prepayment',
  'deposit',
];

/** Gives a position a new meaning, taking it from any other that had it. */
export function remap(
  mapping: Mapping,
  position: number,
  column: Column | undefined
): Mapping {
  return mapping.map((current, index) => {
    if (index === position) return column;
    return column && current === column && !joiners[column]
      ? undefined
      : current;
  });
}

export function missingColumns(mapping: Mapping): ('name' | 'checkIn')[] {
  const missing: ('name' | 'checkIn')[] = [];
  if (!mapping.includes('name')) missing.push('name');
  if (!mapping.includes('checkIn') && !mapping.includes('period'))
    missing.push('checkIn');
  return missing;
}
