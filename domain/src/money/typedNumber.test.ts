import fc from 'fast-check';

import { currencyCodes, currencyOfCountry } from './currencies.ts';
import { readAmount, readDecimal } from './typedNumber.ts';

const read = (value: number) => ({ ok: true, value });
const refused = (problem: string) => ({ ok: false, problem });

describe.each(['.', ','] as const)('where the decimal mark is "%s"', (mark) => {
  test.each([
    ['1.234,50', 1234.5],
    ['1 234,50', 1234.5],
    ['1\u202f234,50', 1234.5],
    ['1,234.50', 1234.5],
    ['1’234.50', 1234.5],
    ['1.234.567', 1234567],
    ['7,5', 7.5],
    [' 7.5 ', 7.5],
    [',5', 0.5],
    ['7,', 7],
  ])('"%s" is %d', (text, value) =>
    expect(readAmount(text, mark)).toEqual(read(value))
  );

  test.each([
    ['', 'required'],
    ['0', 'notPositive'],
    ['-5', 'notPositive'],
    ['1e3', 'notANumber'],
    ['abc', 'notANumber'],
    [',', 'notANumber'],
    ['12 34', 'notANumber'],
    ['1.2.3', 'notANumber'],
    ['1.234.56', 'notANumber'],
    ['1,23.45', 'notANumber'],
    ['9'.repeat(400), 'notANumber'],
    ['0.125', 'tooManyDecimals'],
    ['1 234,567', 'tooManyDecimals'],
  ])('"%s" is refused as %s', (text, problem) =>
    expect(readAmount(text, mark)).toEqual(refused(problem))
  );

  test('a coordinate keeps its three decimals and its sign', () => {
    const rules = { grouping: false };
    expect(readDecimal('48.137', mark, rules)).toEqual(read(48.137));
    expect(readDecimal('−11,575', mark, rules)).toEqual(read(-11.575));
  });
});

test('three digits after one mark are thousands only if it is not the decimal mark', () => {
  expect(readAmount('1.234', ',')).toEqual(read(1234));
  expect(readAmount('1,234', '.')).toEqual(read(1234));
  expect(readAmount('1.234', '.')).toEqual(refused('tooManyDecimals'));
  expect(readAmount('1,000', ',')).toEqual(refused('tooManyDecimals'));
});

test('a currency without a minor unit takes whole amounts', () => {
  const currency = 'ISK';
  expect(readAmount('3500,00', ',', { currency })).toEqual(read(3500));
  expect(readAmount('10,5', ',', { currency })).toEqual(
    refused('currencyHasNoDecimals')
  );
});

test('zero is read where it is allowed', () => {
  expect(readAmount('0,00', ',', { allowZero: true })).toEqual(read(0));
});

test.each([
  ['de-DE', ','],
  ['de-CH', '.'],
  ['en-US', '.'],
  ['fr-FR', ','],
  ['ru-RU', ','],
] as const)('whatever %s prints is read back', (locale, mark) => {
  const { format } = new Intl.NumberFormat(locale);
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 2_000_000_000 }), (hundredths) => {
      const amount = hundredths / 100;
      expect(readAmount(format(amount), mark)).toEqual(read(amount));
    }),
    { seed: 1 }
  );
});

test('countries name their currency', () => {
  const countries = ['DE', 'HR', 'NO', 'CH', 'LI', 'GB', 'US', 'ZZ', ''];
  expect(countries.map(currencyOfCountry).join()).toBe(
    'EUR,EUR,NOK,CHF,CHF,GBP,USD,,'
  );
});

test('every listed currency is one that CLDR knows', () => {
  expect(Intl.supportedValuesOf('currency')).toEqual(
    expect.arrayContaining([...currencyCodes])
  );
});
