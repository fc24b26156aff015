import type {
  Accommodation,
  AccommodationKind,
  BookingStatus,
  Extra,
  ExtraBasis,
  ExtraKind,
  PriceBasis,
} from '@camper/domain/records';

import { currentFormat } from '@/shared/i18n';
import { positionText } from '@/shared/map';
import type { PhotoDraft } from '@/shared/photos';

/** The trip choice that makes Save create one. No record's id has a space. */
export const NEW_TRIP = 'new trip';

export type PriceMode = PriceBasis | 'free';

export interface ExtraValues {
  kind: ExtraKind;
  label: string;
  basis: ExtraBasis;
  amount: string;
  people: string;
  usesMeter: boolean;
  quantity: string;
  meterStart: string;
  meterEnd: string;
}

const plainTexts = [
  'name',
  'notes',
  'checkIn',
  'checkOut',
  'checkInTime',
  'checkOutTime',
  'pitchNumber',
  'arrivalNotes',
  'osmId',
  'country',
  'address',
  'phone',
  'email',
  'website',
  'bookingRef',
  'bookedThrough',
  'bookingLink',
  'freeCancellationUntil',
  'balanceDueOn',
  'currency',
] as const;
type PlainTexts = Record<(typeof plainTexts)[number], string>;

/** The form holds text as it was typed, so that a mistake is shown and never lost. */
export interface AccommodationValues extends PlainTexts {
  photos: PhotoDraft[];
  tripId: string;
  newTripTitle: string;
  kind: AccommodationKind;
  people: string;
  position: string;
  rating: number | null;
  wouldReturn: boolean | null;
  facilities: Record<string, boolean>;
  bookingStatus: BookingStatus;
  priceMode: PriceMode;
  price: string;
  extras: ExtraValues[];
  deposit: string;
  depositReturned: boolean;
  /** Records what is still to pay as an expense, on Save. */
  markPaid: boolean;
  /** By currency: what came back when a paid booking is cancelled. */
  refunds: Record<string, string>;
}

/** A stored record, or what a new one starts with. */
export type Start = Partial<Accommodation> &
  Pick<Accommodation, 'tripId' | 'kind' | 'checkIn' | 'checkOut' | 'currency'>;

const amountText = (amount: number | undefined, currency: string) =>
  amount === undefined ? '' : currentFormat().amountText(amount, currency);

const numberText = (value: number | undefined) =>
  value === undefined ? '' : currentFormat().decimalText(value);

export function toExtraValues(
  extra: Partial<Extra> & Pick<Extra, 'kind' | 'basis'>,
  currency: string
): ExtraValues {
  const hasReading = (extra.meterStart ?? extra.meterEnd) !== undefined;
  return {
    kind: extra.kind,
    label: extra.label ?? '',
    basis: extra.basis,
    amount: amountText(extra.amount, currency),
    people: numberText(extra.people),
    usesMeter: hasReading && extra.quantity === undefined,
    quantity: numberText(extra.quantity),
    meterStart: numberText(extra.meterStart),
    meterEnd: numberText(extra.meterEnd),
  };
}

export function toAccommodationValues(
  start: Start,
  photos: PhotoDraft[] = []
): AccommodationValues {
  const { tripId, kind, currency } = start;
  return {
    ...(Object.fromEntries(
      plainTexts.map((name) => [name, start[name] ?? ''])
    ) as PlainTexts),
    photos,
    tripId,
    newTripTitle: currentFormat().month(start.checkIn),
    kind,
    people: numberText(start.people),
    position: positionText(start),
    rating: start.rating ?? null,
    wouldReturn: start.wouldReturn ?? null,
    facilities: start.facilities ?? {},
    bookingStatus: start.bookingStatus ?? 'none',
    priceMode: start.isFree ? 'free' : (start.priceBasis ?? 'per_night'),
    price: amountText(start.price, currency),
    extras: (start.extras ?? []).map((extra) => toExtraValues(extra, currency)),
    deposit: amountText(start.deposit, currency),
    depositReturned: start.depositReturned ?? false,
    markPaid: false,
    refunds: {},
  };
}
