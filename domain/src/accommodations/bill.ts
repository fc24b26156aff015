import {
  currencyDecimals,
  fromHundredths,
  toHundredths,
} from '../money/index.ts';
import type {
  Accommodation,
  Extra,
  ExtraBasis,
  ExtraKind,
} from '../records/index.ts';
import { nightsOf } from './nights.ts';

export type Priced = Pick<
  Accommodation,
  | 'checkIn'
  | 'checkOut'
  | 'people'
  | 'price'
  | 'isFree'
  | 'currency'
  | 'priceBasis'
  | 'extras'
>;

export interface BillLine {
  /** `price` is the accommodation's own price. */
  kind: 'price' | ExtraKind;
  label?: string;
  basis: ExtraBasis;
  rate: number;
  people: number;
  units: number;
  /** Negative for a discount. */
  amount: number;
}

/** A refundable deposit is no part of it. */
export interface Bill {
  currency: string;
  nights: number;
  lines: BillLine[];
  /** Absent when no price is known; never below zero. */
  total?: number;
  /** Marked as free, with nothing charged on top. */
  isFree: boolean;
}

type Charge = Omit<Extra, 'kind'> & Pick<BillLine, 'kind'>;

const UNIT_PARTS = 1000;

/** Divides hundredths and rounds half up to what the currency can express. */
export function divideHundredths(
  hundredths: number,
  divisor: number,
  currency: string
): number {
  const step = currencyDecimals(currency) === 0 ? 100 : 1;
  return Math.floor(hundredths / (divisor * step) + 0.5) * step;
}

/** The units typed, or those between two meter readings; none until both are read. */
export function unitsUsed({
  quantity,
  meterStart,
  meterEnd,
}: Pick<Extra, 'quantity' | 'meterStart' | 'meterEnd'>): number {
  if (quantity !== undefined) return quantity;
  if (meterStart === undefined || meterEnd === undefined) return 0;
  const parts = Math.round((meterEnd - meterStart) * UNIT_PARTS);
  return Math.max(0, parts) / UNIT_PARTS;
}

function timesCharged(
  basis: ExtraBasis,
  nights: number,
  people: number,
  units: number
): number {
  if (basis === 'once') return 1;
  if (basis === 'per_unit') return units;
  return basis === 'per_night' ? nights : nights * people;
}

function lineOf(charge: Charge, priced: Priced, nights: number): BillLine {
  const { kind, label, basis, amount: rate } = charge;
  const people = charge.people ?? priced.people ?? 1;
  const units = unitsUsed(charge);
  const times = timesCharged(basis, nights, people, units);
  // Whole numbers throughout: as decimals, 12.5 × 0.65 could land below 8.125.
  const hundredths = divideHundredths(
    toHundredths(rate) * Math.round(times * UNIT_PARTS),
    UNIT_PARTS,
    priced.currency
  );
  const signed = kind === 'discount' ? 0 - hundredths : hundredths;
  const amount = fromHundredths(signed);
  return { kind, label, basis, rate, people, units, amount };
}

export function billOf(priced: Priced): Bill {
  const { price, isFree = false, currency, priceBasis, extras } = priced;
  const nights = nightsOf(priced);
  const lines: BillLine[] = [];
  if (price !== undefined && !isFree) {
    const basis = priceBasis === 'total' ? 'once' : 'per_night';
    lines.push(lineOf({ kind: 'price', basis, amount: price }, priced, nights));
  }
  for (const extra of extras ?? []) lines.push(lineOf(extra, priced, nights));

  let isKnown = isFree;
  let sum = 0;
  for (const line of lines) {
    isKnown ||= line.kind !== 'discount';
    sum += toHundredths(line.amount);
  }
  const total = isKnown ? fromHundredths(Math.max(0, sum)) : undefined;
  return { currency, nights, lines, total, isFree: isFree && total === 0 };
}

/** A price per night with no night comes to nothing; a total price was probably meant. */
export function needsTotalPrice(priced: Priced): boolean {
  return (
    priced.price !== undefined &&
    !priced.isFree &&
    priced.priceBasis === 'per_night' &&
    priced.checkIn === priced.checkOut
  );
}
