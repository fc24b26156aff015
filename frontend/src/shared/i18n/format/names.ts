import type { Conventions } from '../conventions';
import cldr from '../generated/cldr.json';
import { cached } from './cached';

export function nameFormats({ language, locale }: Conventions) {
  const { countries, currencies } = cldr.names[language];
  const collator = cached(() => new Intl.Collator(locale, { numeric: true }));
  const compare = (a: string, b: string) => collator().compare(a, b);

  const nameIn = (names: Record<string, string>) => (code: string) =>
    Object.hasOwn(names, code) ? names[code] : code;
  const sortedByName = (names: Record<string, string>) =>
    cached(() =>
      Object.entries(names)
        .map(([code, name]) => ({ code, name }))
        .sort((a, b) => compare(a.name, b.name))
    );

  return {
    /** The language's alphabetical order, with `Pitch 9` before `Pitch 10`. */
    compare,
    countryName: nameIn(countries),
    currencyName: nameIn(currencies),
    countries: sortedByName(countries),
    currencies: sortedByName(currencies),
  };
}
