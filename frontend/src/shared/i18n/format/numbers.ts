import {
  type AmountRules,
  currencyDecimals,
  type DecimalMark,
  type DecimalRules,
  readAmount,
  readDecimal,
  type Totals,
} from '@camper/domain/money';

import type { Conventions } from '../conventions';
import { cached } from './cached';

export function numberFormats({ locale }: Conventions) {
  const plain = cached(
    (min: number, max: number) =>
      new Intl.NumberFormat(locale, {
        minimumFractionDigits: min,
        maximumFractionDigits: max,
      })
  );
  const inCurrency = cached(
    (currency: string, decimals: number) =>
      new Intl.NumberFormat(locale, {
        style: 'currency',
        currency,
        minimumFractionDigits: decimals,
        maximumFractionDigits: decimals,
      })
  );
  const inPercent = cached(
    () => new Intl.NumberFormat(locale, { style: 'percent' })
  );

  const decimalMark: DecimalMark = plain(0, 2).format(0.5).includes(',')
    ? ','
    : '.';

  /** `whole` rounds to whole units, for tiles and charts. */
  const money = (amount: number, currency: string, { whole = false } = {}) =>
    // `|| 0` keeps a negative zero from showing its sign.
    inCurrency(currency, whole ? 0 : currencyDecimals(currency)).format(
      amount || 0
    );

  return {
    decimalMark,
    number: (value: number, maxDecimals = 2, minDecimals = 0) =>
      plain(minDecimals, maxDecimals).format(value),
    /** From a share between 0 and 1. */
    percent: (share: number) => inPercent().format(share),
    money,
    /** `€120.00 + CHF 45.00`, as currencies are never added together. */
    totals: (totals: Totals, options?: { whole?: boolean }) =>
      Object.entries(totals)
        .map(([currency, amount]) => money(amount, currency, options))
        .join(' + '),

    /** What a field shows: `7,50`, without grouping. */
    amountText: (amount: number, currency = '') =>
      amount
        .toFixed(Number.isInteger(amount) ? currencyDecimals(currency) : 2)
        .replace('.', decimalMark),
    readAmount: (
      text: string,
      currency?: string,
      rules?: Omit<AmountRules, 'currency'>
    ) => readAmount(text, decimalMark, { ...rules, currency }),
    decimalText: (value: number, maxDecimals = 6) =>
      String(Number(value.toFixed(maxDecimals))).replace('.', decimalMark),
    readDecimal: (text: string, rules?: DecimalRules) =>
      readDecimal(text, decimalMark, rules),
  };
}

export type NumberFormats = ReturnType<typeof numberFormats>;
