import { currencyOfCountry, isCurrency } from '@camper/domain/money';
import { getCalendars, getLocales } from 'expo-localization';

import cldr from './generated/cldr.json';
import {
  FALLBACK_LANGUAGE,
  type Language,
  languageCodes,
  languages,
} from './languages';
import type { Units } from './preferences';

/** All that decides how values are written on this device. */
export interface Conventions {
  language: Language;
  locale: string;
  units: Units;
  /** 0 is Sunday, as in `Date.getDay`. */
  firstWeekday: number;
  /** Left out, the locale decides. */
  uses24Hours?: boolean;
  defaultCurrency: string;
}

const MONDAY = 1;
const firstWeekdays: Partial<Record<string, number>> =
  cldr.firstWeekdayIfNotMonday;

/** The first of the phone's preferred languages that the app speaks. */
function phoneLanguage(): Language {
  for (const { languageCode } of getLocales()) {
    const spoken = languageCodes.find((code) => code === languageCode);
    if (spoken) return spoken;
  }
  return FALLBACK_LANGUAGE;
}

function phoneCurrency(): string {
  const [{ currencyCode, regionCode }] = getLocales();
  if (currencyCode && isCurrency(currencyCode)) return currencyCode;
  return currencyOfCountry(regionCode ?? '') ?? 'EUR';
}

/** The phone's region, clock and week count only where it speaks the app's language. */
export function readConventions(
  chosen: Language | null,
  units: Units
): Conventions {
  const language = chosen ?? phoneLanguage();
  const locales = getLocales();
  const region =
    locales.find(({ languageCode }) => languageCode === language)?.regionCode ??
    languages.find(({ code }) => code === language)!.region;
  const calendar =
    locales[0].languageCode === language ? getCalendars()[0] : undefined;
  return {
    language,
    locale: `${language}-${region}`,
    units,
    firstWeekday: calendar?.firstWeekday
      ? calendar.firstWeekday - 1
      : (firstWeekdays[region] ?? MONDAY),
    uses24Hours: calendar?.uses24hourClock ?? undefined,
    defaultCurrency: phoneCurrency(),
  };
}
