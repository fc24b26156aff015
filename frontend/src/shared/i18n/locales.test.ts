import { unusedKeys } from '@testing/language/keyUsage';
import { sameAsEnglish } from '@testing/language/sameAsEnglish';
import {
  interfaceTexts,
  PLURAL_SUFFIX,
  type Texts,
  textsInFile,
  withoutPluralSuffix,
} from '@testing/language/texts';
import { writingFaults } from '@testing/language/writingRules';

import { i18n, languageCodes } from '.';

const english = interfaceTexts('en');
const keys = [...new Set(Object.keys(english).map(withoutPluralSuffix))];
const englishOf = (key: string) =>
  english[key] ?? english[`${withoutPluralSuffix(key)}_other`];

const placeholdersIn = (text: string) =>
  [...new Set(text.match(/(?<=\{\{)\w+/g))].sort();
const wordsIn = (text: string) =>
  text.replace(/\{\{.+?\}\}/g, '').replace(/^\P{L}+|\P{L}+$/gu, '');

const keysWhere = (
  texts: Texts,
  isWrong: (text: string, key: string) => boolean
) =>
  Object.entries(texts)
    .filter(([key, text]) => isWrong(text, key))
    .map(([key, text]) => `${key}: ${text}`);

test('no key is unused', () => expect(unusedKeys(keys)).toEqual([]));

describe.each(languageCodes)('the interface in %s', (language) => {
  const texts = interfaceTexts(language);
  const plurals = new Intl.PluralRules(language);
  const native = textsInFile(`locales/${language}.json`);

  test('has every key and plural form, and no others', () => {
    const wanted = keys.flatMap((key) =>
      key in english
        ? key
        : plurals
            .resolvedOptions()
            .pluralCategories.map((form) => `${key}_${form}`)
    );
    // `_zero` is i18next's optional wording for none.
    const isExtra = (key: string) =>
      !wanted.includes(key) && !key.endsWith('_zero');
    expect({
      missing: wanted.filter((key) => !texts[key]),
      extra: Object.keys(texts).filter(isExtra),
    }).toEqual({ missing: [], extra: [] });
  });

  test('loads every namespace', () => {
    const namespaces = new Set(keys.map((key) => key.split(':')[0]));
    expect(
      [...namespaces].filter((name) => !i18n.hasResourceBundle(language, name))
    ).toEqual([]);
  });

  test('has the placeholders of the English text', () => {
    const others = (text: string) =>
      placeholdersIn(text)
        .filter((name) => name !== 'count')
        .join();
    expect(
      keysWhere(
        texts,
        (text, key) => others(text) !== others(englishOf(key) ?? text)
      )
    ).toEqual([]);
  });

  test('shows the count in every form that stands for several numbers', () => {
    const standsForOneNumber = (key: string) =>
      key.endsWith('_zero') ||
      (key.endsWith('_one') && plurals.select(21) !== 'one');
    const isCounted = (key: string) =>
      PLURAL_SUFFIX.test(key) &&
      english[`${withoutPluralSuffix(key)}_other`]?.includes('{{count');
    expect(
      keysWhere(
        texts,
        (text, key) =>
          isCounted(key) &&
          !standsForOneNumber(key) &&
          !text.includes('{{count')
      )
    ).toEqual([]);
  });

  test('has the native app name and permission prompts', () =>
    expect(Object.keys(native)).toEqual(
      Object.keys(textsInFile('locales/en.json'))
    ));

  test('is written by the rules of its language', () =>
    expect(writingFaults(language, { ...texts, ...native })).toEqual([]));

  if (language !== 'en') {
    test('leaves nothing in English', () => {
      const isEnglish = (text: string, key: string) =>
        text === englishOf(key) &&
        !['', ...sameAsEnglish[language]].includes(wordsIn(text));
      expect(keysWhere(texts, isEnglish)).toEqual([]);
    });
  }
});
