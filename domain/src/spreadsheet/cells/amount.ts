import type { DecimalMark } from '../../money/index.ts';
import type { PriceBasis } from '../../records/index.ts';
import { dictionary } from '../words/index.ts';
import { currencyNamedIn, type CurrencySign } from './currency.ts';
import { plainForm } from './text.ts';

export interface AmountCell {
  /** For `readAmount`; `0` for a word such as "free", empty for one such as "unknown". */
  number: string;
  sign?: CurrencySign;
  basis?: PriceBasis;
}

const amountWord = dictionary(({ free, unknown }) => ({ free, unknown }));
export const basisWord = dictionary(({ bases }) => bases);

/** Undoes what a spreadsheet does to a number: exponents, padding zeros, binary noise. */
function tidyNumber(number: string): string {
  const isExponent = /^\d+([.,]\d+)?e[+-]?\d{1,2}$/i.test(number);
  if (!isExponent && !/^\d+[.,]\d{4,}$/.test(number)) return number;
  const value = Number(number.replace(',', '.'));
  const rounded = value.toFixed(2);
  const isNoise = Math.abs(value - Number(rounded)) < 1e-6;
  return isNoise ? rounded : value.toFixed(6);
}

/** Parts a cell such as `18,50 €/Nacht`, `12€50`, `CHF 20.–` or `kostenlos`. */
export function splitAmount(cell: string): AmountCell {
  if (/^\d*([.,]\d\d?)?$/.test(cell)) return { number: cell };
  const text = plainForm(cell).replace(/^(\d+) ?€ ?(\d\d)$/, '$1,$2 €');
  if (/^[\d.,]+e[+-]?\d+$/i.test(text)) return { number: tidyNumber(text) };

  const { sign, rest } = currencyNamedIn(text);
  const bare = rest.trim();
  // Accounting formats show zero as a dash beside the sign.
  if (/^[-–]?$/.test(bare)) return { number: '', sign };
  const word = /\d/.test(bare) ? undefined : amountWord(bare);
  if (word) return { number: word === 'free' ? '0' : '', sign };

  const [, digits = bare, tail = ''] =
    /^(.*\d)(?:[.,] ?[-–—]{1,2})?(\D*)$/.exec(bare) ?? [];
  const basis = tail.trim() ? basisWord(tail) : undefined;
  const number = tail.trim() && !basis ? bare : tidyNumber(digits);
  return { number, sign, basis };
}

/** The mark in `1.234` or `1,234`, which may start decimals or part thousands. */
export function doubtfulMark(number: string): DecimalMark | undefined {
  return /^[1-9]\d{0,2}([.,])\d{3}$/.exec(number)?.[1] as
    DecimalMark | undefined;
}

/** The decimal mark that a number proves. */
export function provenMark(number: string): DecimalMark | undefined {
  return /([.,])\d\d?$/.exec(number)?.[1] as DecimalMark | undefined;
}
