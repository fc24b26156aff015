import { z } from 'zod';

import { problem } from '../problems/index.ts';
import {
  amount,
  between,
  currency,
  day,
  id,
  latitude,
  longitude,
  note,
  requiredText,
  text,
  timeOfDay,
  tripStamps,
  wholeBetween,
} from './fields.ts';

export const accommodationKinds = [
  'pitch',
  'campsite',
  'hotel',
  'holiday_rental',
  'parking',
  'other',
] as const;
export type AccommodationKind = (typeof accommodationKinds)[number];

export const bookingStatuses = [
  'none',
  'requested',
  'confirmed',
  'cancelled',
] as const;
export type BookingStatus = (typeof bookingStatuses)[number];

export const priceBases = ['per_night', 'total'] as const;
export type PriceBasis = (typeof priceBases)[number];

export const facilities = [
  'electricity',
  'freshWater',
  'greyWater',
  'toiletEmptying',
  'toilets',
  'showers',
  'wifi',
  'laundry',
  'dogs',
  'levelGround',
  'mobileSignal',
] as const;
export type Facility = (typeof facilities)[number];

export const extraKinds = [
  'tourist_tax',
  'electricity',
  'people',
  'dog',
  'cleaning',
  'booking_fee',
  'season_surcharge',
  'discount',
  'other',
] as const;
export type ExtraKind = (typeof extraKinds)[number];

export const extraBases = [
  'once',
  'per_night',
  'per_person_night',
  'per_unit',
] as const;
export type ExtraBasis = (typeof extraBases)[number];

export const MAX_EXTRAS = 30;

const headcount = wholeBetween(1, 99);
const meterValue = between(0, 9_999_999);

/** One line of the bill. A discount's amount is positive too, and is subtracted. */
export const extraSchema = z
  .object({
    kind: z.enum(extraKinds),
    label: text(60).optional(),
    basis: z.enum(extraBases),
    amount,
    people: headcount.optional(),
    /** Units used; where it is absent, the two meter readings give it. */
    quantity: meterValue.optional(),
    meterStart: meterValue.optional(),
    meterEnd: meterValue.optional(),
  })
  .refine(({ meterStart = 0, meterEnd = Infinity }) => meterStart <= meterEnd, {
    path: ['meterEnd'],
    error: problem('meterRunsBackwards'),
  });
export type Extra = z.output<typeof extraSchema>;

export const checkOutNotBeforeCheckIn = z.refine<{
  checkIn: string;
  checkOut: string;
}>(({ checkIn, checkOut }) => checkIn <= checkOut, {
  path: ['checkOut'],
  error: problem('checkOutBeforeCheckIn'),
});

export const accommodationSchema = z
  .object({
    ...tripStamps,
    kind: z.enum(accommodationKinds),
    name: requiredText(120),
    notes: note.default(''),
    coverPhotoId: id.optional(),

    checkIn: day,
    checkOut: day,
    checkInTime: timeOfDay.optional(),
    checkOutTime: timeOfDay.optional(),
    people: headcount.optional(),
    pitchNumber: text(30).optional(),
    arrivalNotes: text(2000).optional(),

    lat: latitude.optional(),
    lon: longitude.optional(),
    osmId: text(40).optional(),
    country: z
      .string()
      .regex(/^[A-Z]{2}$/)
      .optional(),
    address: text(300).optional(),
    phone: text(40).optional(),
    email: text(254).optional(),
    website: text(2000).optional(),

    rating: wholeBetween(1, 5).optional(),
    wouldReturn: z.boolean().optional(),
    /** By `Facility`; one that is absent is unknown. */
    facilities: z.record(text(40), z.boolean()).optional(),

    bookingStatus: z.enum(bookingStatuses).default('none'),
    bookingRef: text(80).optional(),
    bookedThrough: text(80).optional(),
    bookingLink: text(2000).optional(),
    freeCancellationUntil: day.optional(),
    balanceDueOn: day.optional(),

    price: amount.optional(),
    /** Differs from having no price: a free night counts in averages. */
    isFree: z.boolean().optional(),
    currency,
    priceBasis: z.enum(priceBases).default('per_night'),
    extras: z
      .array(extraSchema)
      .max(MAX_EXTRAS, problem('tooLarge', MAX_EXTRAS))
      .optional(),
    deposit: amount.optional(),
    depositReturned: z.boolean().optional(),
  })
  .check(checkOutNotBeforeCheckIn);
export type Accommodation = z.output<typeof accommodationSchema>;
