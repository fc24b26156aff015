// Hermes has no plural rules, and i18next would then count Russian as English.
import 'intl-pluralrules';

import i18next, {
  type FormatterModule,
  type PostProcessorModule,
} from 'i18next';
import { initReactI18next } from 'react-i18next';

import { currentFormat } from './currentFormat';
import { FALLBACK_LANGUAGE } from './languages';
import { de } from './locales/de';
import { en } from './locales/en';
import { fr } from './locales/fr';
import { ru } from './locales/ru';

/** `{{count}}` and `{{name, number}}` are written as the region writes numbers. */
const regionalNumbers: FormatterModule = {
  type: 'formatter',
  init() {},
  add() {},
  addCached() {},
  format: (value, format, _language, options) =>
    typeof value === 'number' &&
    (format === 'number' || options?.interpolationkey === 'count')
      ? currentFormat().number(value)
      : value,
};

// i18next would take `{{count}}` or `$t(key)` in a user's text for its own
// syntax, so `{` and `$` travel through it as two Unicode non-characters.
const disguise = (value: string) =>
  value.replaceAll('{', '\ufdd0').replaceAll('$', '\ufdd1');

const undisguise: PostProcessorModule = {
  type: 'postProcessor',
  name: 'undisguise',
  process: (text) => text.replaceAll('\ufdd0', '{').replaceAll('\ufdd1', '$'),
};

export const i18n = i18next;

void i18n
  .use(initReactI18next)
  .use(regionalNumbers)
  .use(undisguise)
  .init({
    resources: { de, en, fr, ru },
    lng: currentFormat().language,
    fallbackLng: FALLBACK_LANGUAGE,
    defaultNS: 'common',
    initAsync: false,
    interpolation: { alwaysFormat: true, escape: disguise },
    postProcess: undisguise.name,
  });
