import { yearOf } from '../days/index.ts';
import { fromHundredths, toHundredths, type Totals } from '../money/index.ts';
import type { Accommodation, AccommodationKind } from '../records/index.ts';
import { billOf, divideHundredths } from './bill.ts';
import { countNights, nightsByMonth, sleptIn } from './nights.ts';

export interface AccommodationStatistics {
  /** Those with at least one night in the period. */
  accommodations: number;
  nights: number;
  /** January to December; for all time, the years are added up. */
  nightsByMonth: number[];
  /** Most nights first, as is `nightsByCountry`. */
  nightsByKind: { kind: AccommodationKind; nights: number }[];
  nightsByCountry: { country?: string; nights: number }[];
  freeNights: number;
  /** From 0 to 1. */
  freeShare: number;
  averagePerNight: Totals;
}

/** Free nights lower the average; nights without a price are left out of it. */
export function averagePerNight(
  accommodations: readonly Accommodation[],
  year?: number
): Totals {
  const sums = new Map<string, { hundredths: number; nights: number }>();
  for (const accommodation of accommodations) {
    const { checkIn, checkOut, bookingStatus } = accommodation;
    if (bookingStatus === 'cancelled') continue;
    const nights = countNights([[checkIn, checkOut]], year);
    if (nights === 0) continue;
    const bill = billOf(accommodation);
    if (bill.total === undefined) continue;
    const sum = sums.get(bill.currency) ?? { hundredths: 0, nights: 0 };
    sum.hundredths += (toHundredths(bill.total) * nights) / bill.nights;
    sum.nights += nights;
    sums.set(bill.currency, sum);
  }
  const averages: Totals = {};
  for (const [currency, { hundredths, nights }] of sums) {
    averages[currency] = fromHundredths(
      divideHundredths(hundredths, nights, currency)
    );
  }
  return averages;
}

function monthsOfTheYear(
  accommodations: readonly Accommodation[],
  year?: number
): number[] {
  const months = new Array<number>(12).fill(0);
  for (const [month, nights] of Object.entries(nightsByMonth(accommodations))) {
    if (year === undefined || yearOf(month) === year) {
      months[Number(month.slice(5)) - 1] += nights;
    }
  }
  return months;
}

function add<Key>(counts: Map<Key, number>, key: Key, nights: number) {
  counts.set(key, (counts.get(key) ?? 0) + nights);
}

function mostFirst<Key>(counts: Map<Key, number>): [Key, number][] {
  return [...counts].sort((a, b) => b[1] - a[1]);
}

/** A night booked twice goes to the earlier arrival, so each breakdown adds up to `nights`. */
export function accommodationStatistics(
  accommodations: readonly Accommodation[],
  year?: number
): AccommodationStatistics {
  const inPeriod = sleptIn(accommodations).filter(
    ({ checkIn, checkOut }) => countNights([[checkIn, checkOut]], year) > 0
  );
  const kinds = new Map<AccommodationKind, number>();
  const countries = new Map<string | undefined, number>();
  let nights = 0;
  let freeNights = 0;
  let countedUntil = '';
  for (const accommodation of inPeriod) {
    const { checkIn, checkOut } = accommodation;
    const from = checkIn > countedUntil ? checkIn : countedUntil;
    const own = countNights([[from, checkOut]], year);
    if (own === 0) continue;
    countedUntil = checkOut;
    nights += own;
    add(kinds, accommodation.kind, own);
    add(countries, accommodation.country, own);
    if (accommodation.isFree && billOf(accommodation).isFree) freeNights += own;
  }
  return {
    accommodations: inPeriod.length,
    nights,
    nightsByMonth: monthsOfTheYear(inPeriod, year),
    nightsByKind: mostFirst(kinds).map(([kind, nights]) => ({ kind, nights })),
    nightsByCountry: mostFirst(countries).map(([country, nights]) => ({
      country,
      nights,
    })),
    freeNights,
    freeShare: nights ? freeNights / nights : 0,
    averagePerNight: averagePerNight(inPeriod, year),
  };
}
