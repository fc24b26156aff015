import { problem, problemCodes } from '@camper/domain/problems';
import { act, renderHook } from '@testing-library/react-native';
import { AppState } from 'react-native';

import {
  currentFormat,
  i18n,
  languagePreference,
  startI18n,
  unitsPreference,
  useProblemText,
} from '.';

const { setPhone } = require('expo-localization');

function onPhone(tag: string, calendar?: object) {
  setPhone([tag], calendar);
  startI18n();
  return currentFormat();
}

const plain = (text: string) => text.replace(/\s/g, ' ');

beforeEach(async () => {
  await languagePreference.set(null);
  await unitsPreference.set('metric');
});

describe('the language', () => {
  test.each([
    ['de-CH', 'de', "1'234.5", '03.05.2026', '15:00', 1, 'CHF'],
    ['fr-CA', 'fr', '1 234,5', '2026-05-03', '15 h 00', 0, 'CAD'],
    ['en-GB', 'en', '1,234.5', '03/05/2026', '15:00', 1, 'GBP'],
    ['en-US', 'en', '1,234.5', '05/03/2026', '3:00 PM', 0, 'USD'],
    ['uk-UA', 'en', '1,234.5', '03/05/2026', '15:00', 1, 'UAH'],
  ])('and formats follow a phone in %s', (tag, ...expected) => {
    const format = onPhone(tag);
    expect([
      i18n.language,
      plain(format.number(1234.5)).replace('’', "'"),
      format.numericDay('2026-05-03'),
      plain(format.time('15:00')),
      format.firstWeekday,
      format.defaultCurrency,
    ]).toEqual(expected);
  });

  test('that the user chose wins over the phone', async () => {
    onPhone('en-US', { uses24hourClock: false, firstWeekday: 1 });
    await languagePreference.set('fr');
    const format = currentFormat();
    expect(i18n.t('save')).toBe('Enregistrer');
    expect(format.day('2026-05-03')).toBe('3 mai 2026');
    expect(format.countryName('NO')).toBe('Norvège');
    expect(format.time('15:00')).toBe('15:00');
    expect(format.weekdayNames('long')[0]).toBe('Lundi');
  });

  test('is read again when the app returns to the foreground', () => {
    onPhone('en-GB');
    setPhone(['nl-NL', 'de-DE']);
    jest.mocked(AppState.addEventListener).mock.lastCall![1]('active');
    expect(i18n.language).toBe('de');
  });

  test("the phone's own clock and week settings count", () => {
    const format = onPhone('en-US', { uses24hourClock: true, firstWeekday: 2 });
    expect(format.time('15:00')).toBe('15:00');
    expect(format.weekdayNames()[0]).toBe('Mon');
  });
});

describe('sentences', () => {
  const t = i18n.t as (key: string, values: object) => string;
  beforeAll(() => {
    i18n.addResources('ru', 'test', {
      nights_one: '{{count}} ночь',
      nights_few: '{{count}} ночи',
      nights_many: '{{count}} ночей',
    });
    i18n.addResources('fr', 'test', {
      nights_one: '{{count}} nuit',
      nights_other: '{{count}} nuits',
    });
    i18n.addResources('en', 'test', { at: '{{name}}: {{count}} in {{year}}' });
  });

  test('have real plurals on an engine without plural rules', () => {
    expect(Intl.PluralRules).toHaveProperty('polyfill', true);
    onPhone('ru-RU');
    expect(
      [1, 2, 5, 11, 21].map((count) => t('test:nights', { count }))
    ).toEqual(['1 ночь', '2 ночи', '5 ночей', '11 ночей', '21 ночь']);
    onPhone('fr-FR');
    expect(t('test:nights', { count: 0 })).toBe('0 nuit');
  });

  test.each([
    '<b>A & B</b> {{count}}',
    '$t(common:save)',
    "$& $$ $' {{-year}}",
  ])('keep the name %s as text', (name) => {
    onPhone('en-GB');
    expect(t('test:at', { name, count: 1200, year: 2026 })).toBe(
      `${name}: 1,200 in 2026`
    );
  });

  test('name every problem, with its limit', async () => {
    onPhone('de-DE');
    const { result } = await renderHook(useProblemText);
    for (const code of problemCodes) {
      expect(result.current(problem(code, 5))).toMatch(/^[A-Z].* .*\.$/);
    }
    expect(result.current(problem('tooLarge', 2000))).toBe(
      'Gib höchstens 2.000 ein.'
    );
    await act(() => languagePreference.set('en'));
    expect(
      plain(result.current(problem('tooLarge', 25), currentFormat().length))
    ).toBe('Enter at most 25 m.');
  });
});

describe('formats', () => {
  test.each([
    ['en-GB', '2026-10-10', '2026-10-20', '10–20 Oct 2026'],
    ['en-US', '2026-10-01', '2026-10-02', 'Oct 1–2, 2026'],
    ['de-DE', '2026-10-13', '2026-10-15', '13.–15. Okt. 2026'],
    ['fr-FR', '2026-10-01', '2026-10-04', '1–4 oct. 2026'],
    ['ru-RU', '2026-10-10', '2026-10-13', '10–13 окт. 2026 г.'],
    ['en-GB', '2026-10-30', '2026-11-02', '30 Oct – 2 Nov 2026'],
    ['en-GB', '2026-12-30', '2027-01-02', '30 Dec 2026 – 2 Jan 2027'],
    ['en-GB', '2026-12-03', '2026-12-03', '3 Dec 2026'],
  ])('in %s, %s to %s is %s', (tag, from, to, text) =>
    expect(plain(onPhone(tag).dayRange(from, to))).toBe(text)
  );

  test('a month stands alone in its own case', () => {
    expect(onPhone('ru-RU').month('2026-10', { year: false })).toBe('Октябрь');
  });

  test('money has the decimals of its currency', () => {
    const format = onPhone('de-DE');
    expect(plain(format.money(69.6, 'EUR'))).toBe('69,60 €');
    expect(plain(format.money(3500, 'ISK'))).toBe('3.500 ISK');
    expect(format.amountText(7.5, 'EUR')).toBe('7,50');
    expect(format.amountText(3500, 'JPY')).toBe('3500');
    expect(format.readAmount('1.234', 'EUR')).toEqual({
      ok: true,
      value: 1234,
    });
  });

  test('imperial units apply to what is shown and to what is typed', async () => {
    expect(plain(onPhone('en-GB').distance(1184.2))).toBe('1,184 km');
    await unitsPreference.set('imperial');
    const format = currentFormat();
    expect(plain(format.distance(160.9344))).toBe('100 mi');
    expect(plain(format.length(7.62))).toBe('25 ft');
    expect(format.readDistance('100')).toEqual({ ok: true, value: 160.9344 });
    expect(format.lengthText(7.62)).toBe('25');
  });

  test('durations', () => {
    const format = onPhone('ru-RU');
    expect(plain(format.duration(7_509_000))).toBe('2 ч 5 мин');
    expect(format.stopwatch(93_909_000)).toBe('26:05:09');
  });

  test('sorting follows the language', () => {
    const names = ['Zell', 'Platz 10', 'Ötztal', 'Platz 9', 'arco'];
    expect(names.sort(onPhone('de-DE').compare).join()).toBe(
      'arco,Ötztal,Platz 9,Platz 10,Zell'
    );
  });
});
