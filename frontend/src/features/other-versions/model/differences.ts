import type { Version } from '@camper/domain/records';
import { dequal } from 'dequal';

import { contentOf } from '@/logbook/sync';

/** Each field that is shown, in order, with the way that its value is written. */
export const fieldKinds = {
  title: 'text',
  name: 'text',
  kind: 'choice',
  type: 'choice',
  category: 'choice',
  status: 'choice',
  date: 'day',
  time: 'instant',
  startDate: 'day',
  endDate: 'day',
  checkIn: 'day',
  checkOut: 'day',
  checkInTime: 'time',
  checkOutTime: 'time',
  fromName: 'text',
  toName: 'text',
  distanceKm: 'distance',
  amount: 'money',
  price: 'money',
  currency: 'text',
  priceBasis: 'choice',
  isFree: 'flag',
  extras: 'extras',
  deposit: 'money',
  depositReturned: 'flag',
  settlesBill: 'flag',
  bookingStatus: 'choice',
  bookingRef: 'text',
  bookedThrough: 'text',
  bookingLink: 'text',
  freeCancellationUntil: 'day',
  balanceDueOn: 'day',
  people: 'number',
  pitchNumber: 'text',
  arrivalNotes: 'text',
  lat: 'number',
  lon: 'number',
  address: 'text',
  country: 'country',
  phone: 'text',
  email: 'text',
  website: 'text',
  facilities: 'facilities',
  rating: 'number',
  wouldReturn: 'flag',
  plate: 'text',
  lengthM: 'length',
  fuel: 'choice',
  isProtected: 'flag',
  caption: 'text',
  note: 'text',
  notes: 'text',
} as const;
export type Field = keyof typeof fieldKinds;

const fields = Object.keys(fieldKinds) as Field[];

/** The fields that differ, and whether something else does too, such as a link or the cover. */
export function differencesOf(
  a: Version,
  b: Version
): { fields: Field[]; hasMore: boolean } {
  const [left, right] = [contentOf(a), contentOf(b)];
  const differing = Object.keys({ ...left, ...right }).filter(
    (name) => !dequal(left[name], right[name])
  );
  const shown = fields.filter((field) => differing.includes(field));
  return { fields: shown, hasMore: shown.length < differing.length };
}

/** The fields that say something about a version shown by itself. */
export function filledFieldsOf(version: Version): Field[] {
  const content = contentOf(version);
  return fields.filter(
    (field) =>
      content[field] &&
      content[field] !== 'none' &&
      field !== 'currency' &&
      field !== 'status'
  );
}
