import { isCancelled, mailLink, webLink } from '@camper/domain/accommodations';
import { type Totals, totalsByCurrency } from '@camper/domain/money';
import { problem, type ProblemCode } from '@camper/domain/problems';
import {
  type Accommodation,
  accommodationSchema,
  checkOutNotBeforeCheckIn,
  type Expense,
  fields,
  tripSchema,
} from '@camper/domain/records';
import { z } from 'zod';

import type { Editor } from '@/logbook';
import { blankOr, typed } from '@/shared/form';
import { currentFormat } from '@/shared/i18n';
import { typedPosition } from '@/shared/map';
import type { PhotoDraft } from '@/shared/photos';

import {
  depending,
  hidden,
  typedAmount,
  typedExtra,
  typedPeople,
} from './priceSchema';
import { type AccommodationValues, NEW_TRIP } from './values';

/** The stored accommodation and its linked expenses; a new one has neither. */
export interface Stored {
  record?: Accommodation;
  payments: readonly Expense[];
}

/** What was paid, per currency, if this Save is the one that cancels the booking. */
export function refundable(
  { record, payments }: Stored,
  values: Pick<AccommodationValues, 'bookingStatus'>
): Totals {
  const cancelsNow = record && !isCancelled(record) && isCancelled(values);
  return cancelsNow ? totalsByCurrency(payments) : {};
}

const typedRefund = (currency: string, paid: number) =>
  z
    .string()
    .prefault('')
    .pipe(
      typed(
        (text) =>
          currentFormat().readAmount(text, currency, { allowZero: true }),
        fields.between(0, paid)
      )
    );

const rules = accommodationSchema.shape;
const optional = (rule: z.ZodOptional<z.ZodType<string, string>>) =>
  blankOr(rule.unwrap());
const isEmail = (text: string) => !/\s/.test(text) && mailLink(text);

function fieldsSchema(values: AccommodationValues, stored: Stored) {
  const { currency } = values;
  // What an import or another device stored must not block an unrelated edit.
  const address = (
    name: 'email' | 'website' | 'bookingLink',
    isSound: (text: string) => unknown,
    code: ProblemCode
  ) =>
    optional(rules[name]).refine(
      (text) => !text || text === stored.record?.[name] || isSound(text),
      problem(code)
    );
  const refunds = Object.entries(refundable(stored, values)).map(
    ([paidIn, paid]) => [paidIn, typedRefund(paidIn, paid)] as const
  );

  return z
    .object({
      photos: z.custom<PhotoDraft[]>(),
      tripId: z.string().min(1, problem('required')),
      newTripTitle:
        values.tripId === NEW_TRIP ? tripSchema.shape.title : hidden,
      kind: rules.kind,
      name: rules.name,
      notes: fields.note,

      checkIn: rules.checkIn,
      checkOut: rules.checkOut,
      checkInTime: optional(rules.checkInTime),
      checkOutTime: optional(rules.checkOutTime),
      people: typedPeople,
      pitchNumber: optional(rules.pitchNumber),
      arrivalNotes: optional(rules.arrivalNotes),

      position: typedPosition,
      osmId: optional(rules.osmId),
      country: optional(rules.country),
      address: optional(rules.address),
      phone: optional(rules.phone),
      email: address('email', isEmail, 'notAnEmail'),
      website: address('website', webLink, 'notAWebAddress'),

      rating: rules.rating.nullable(),
      wouldReturn: rules.wouldReturn.nullable(),
      facilities: rules.facilities.unwrap(),

      bookingStatus: rules.bookingStatus,
      bookingRef: optional(rules.bookingRef),
      bookedThrough: optional(rules.bookedThrough),
      bookingLink: address('bookingLink', webLink, 'notAWebAddress'),
      freeCancellationUntil: optional(rules.freeCancellationUntil),
      balanceDueOn: optional(rules.balanceDueOn),

      priceMode: rules.priceBasis.unwrap().or(z.literal('free')),
      price:
        values.priceMode === 'free' ? hidden : blankOr(typedAmount(currency)),
      currency: rules.currency,
      extras: z.array(typedExtra(currency)),
      deposit: blankOr(typedAmount(currency)),
      depositReturned: z.boolean(),
      markPaid: z.boolean(),
      refunds: z.object(Object.fromEntries(refunds)),
    })
    .check(checkOutNotBeforeCheckIn);
}

export const accommodationFormSchema = (stored: Stored) =>
  depending((values: AccommodationValues) => fieldsSchema(values, stored));

export type AccommodationOutput = z.output<ReturnType<typeof fieldsSchema>>;
export type AccommodationForm = Editor<
  AccommodationValues,
  AccommodationOutput
>;
export type Form = AccommodationForm['form'];
