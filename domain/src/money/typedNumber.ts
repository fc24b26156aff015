import type { ProblemCode, Reading } from '../problems/index.ts';
import { currencyDecimals } from './currencies.ts';

export type DecimalMark = '.' | ',';

export interface DecimalRules {
  maxDecimals?: number;
  /** False where thousands cannot occur, so that `48.137` is a latitude in German too. */
  grouping?: boolean;
}

export interface AmountRules {
  currency?: string;
  allowZero?: boolean;
}

const MAX_TYPED_LENGTH = 40;
const NUMBER = /^([-−+]?) ?([\d.,' ]*\d[.,]?)$/;
const GROUPED = /^[1-9]\d{0,2}([.,' ])\d{3}(\1\d{3})*$/;

const refuse = (problem: ProblemCode) => ({ ok: false, problem }) as const;

/** The last point or comma starts the decimals, unless it can only group thousands. */
function splitAtDecimalMark(
  digits: string,
  decimalMark: DecimalMark,
  grouping: boolean
): [whole: string, fraction: string] {
  const at = Math.max(digits.lastIndexOf('.'), digits.lastIndexOf(','));
  if (at < 0) return [digits, ''];
  const mark = digits[at];
  const groupsThousands =
    grouping &&
    GROUPED.test(digits) &&
    (mark !== decimalMark || digits.indexOf(mark) < at);
  return groupsThousands
    ? [digits, '']
    : [digits.slice(0, at), digits.slice(at + 1)];
}

/**
 * Reads a number in any of the usual notations. `decimalMark`, the reader's
 * own, only decides the one ambiguous form, `1.234` or `1,234`.
 */
export function readDecimal(
  text: string,
  decimalMark: DecimalMark,
  { maxDecimals = Infinity, grouping = true }: DecimalRules = {}
): Reading<number> {
  const typed = text.trim();
  if (typed === '') return refuse('required');
  if (typed.length > MAX_TYPED_LENGTH) return refuse('notANumber');
  const match = NUMBER.exec(typed.replace(/\s/g, ' ').replace(/[’‘]/g, "'"));
  if (!match) return refuse('notANumber');

  const [, sign, digits] = match;
  const [whole, fraction] = splitAtDecimalMark(digits, decimalMark, grouping);
  const wholeIsSound =
    /^\d*$/.test(whole) ||
    (grouping && GROUPED.test(whole) && !whole.includes(digits[whole.length]));
  if (!wholeIsSound || /\D/.test(fraction)) return refuse('notANumber');
  if (fraction.length > maxDecimals) {
    return refuse(maxDecimals === 0 ? 'notWhole' : 'tooManyDecimals');
  }

  const size = Number(`0${whole.replace(/\D/g, '')}.${fraction}`);
  const isNegative = size > 0 && sign !== '' && sign !== '+';
  return { ok: true, value: isNegative ? -size : size };
}

/** Reads a sum of money: above zero, and no finer than its currency. */
export function readAmount(
  text: string,
  decimalMark: DecimalMark,
  { currency = '', allowZero = false }: AmountRules = {}
): Reading<number> {
  const reading = readDecimal(text, decimalMark, { maxDecimals: 2 });
  const isWholeOnly = currencyDecimals(currency) === 0;
  if (!reading.ok) {
    return isWholeOnly && reading.problem === 'tooManyDecimals'
      ? refuse('currencyHasNoDecimals')
      : reading;
  }
  if (reading.value < 0 || (reading.value === 0 && !allowZero)) {
    return refuse('notPositive');
  }
  return isWholeOnly && !Number.isInteger(reading.value)
    ? refuse('currencyHasNoDecimals')
    : reading;
}
