// Writes the CLDR data that Hermes's Intl lacks, taken from Node's own ICU.
import { readdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';

import { currencyCodes } from '@camper/domain/money';

const i18n = join(import.meta.dirname, '../frontend/src/shared/i18n');
const languages = readdirSync(join(i18n, 'locales'));
const units = ['kilometer', 'mile', 'meter', 'foot', 'hour', 'minute'];

// CLDR also names groups of countries, and territories without an ISO 3166 code.
const notCountries = 'AC CP CQ DG EA EU EZ IC QO TA UN XA XB ZZ'.split(' ');

const namesIn = (language: string, type: 'region' | 'currency') =>
  new Intl.DisplayNames(language, { type, fallback: 'none' });

const letters = [...'ABCDEFGHIJKLMNOPQRSTUVWXYZ'];
const countries = letters
  .flatMap((first) => letters.map((second) => first + second))
  .filter(
    (code) =>
      !notCountries.includes(code) &&
      new Intl.Locale(`und-${code}`).region === code &&
      namesIn('en', 'region').of(code)
  );

const table = <T>(keys: readonly string[], valueOf: (key: string) => T) =>
  Object.fromEntries(keys.map((key) => [key, valueOf(key)]));

function unitLabel(language: string, unit: string) {
  return new Intl.NumberFormat(language, { style: 'unit', unit })
    .formatToParts(5)
    .find((part) => part.type === 'unit')?.value;
}

function firstWeekday(country: string): number {
  const locale = new Intl.Locale(`und-${country}`) as Intl.Locale & {
    getWeekInfo(): { firstDay: number };
  };
  return locale.getWeekInfo().firstDay % 7;
}

const data = {
  credit: `Unicode CLDR ${process.versions.cldr}, © Unicode, Inc., under the Unicode License v3. Written by tools/generateCldr.ts.`,
  firstWeekdayIfNotMonday: table(
    countries.filter((country) => firstWeekday(country) !== 1),
    firstWeekday
  ),
  names: table(languages, (language) => ({
    units: table(units, (unit) => unitLabel(language, unit)),
    countries: table(countries, (code) => namesIn(language, 'region').of(code)),
    currencies: table(currencyCodes, (code) =>
      namesIn(language, 'currency').of(code)
    ),
  })),
};

writeFileSync(join(i18n, 'generated/cldr.json'), `${JSON.stringify(data)}\n`);
