import { foldForSearch, matcherFor, searchableText } from './search.ts';

const finds = (query: string, ...fields: (string | undefined)[]) =>
  matcherFor(query)(searchableText(...fields));

test.each([
  ['muritz', 'Müritz'],
  ['mueritz', 'Müritz'],
  ['MÜRITZ', 'Mueritz'],
  ['muritz', 'Mu\u0308ritz'],
  ['ile', 'Île de Ré'],
  ['елочка', 'Ёлочка'],
  ['ёлочка', 'Елочка'],
  ['strasse', 'Seestraße'],
  ['tromso', 'Tromsø'],
  ['aalesund', 'Ålesund'],
  ['lodz', 'Łódź'],
  ['istanbul', 'İstanbul'],
  ["l'etang", 'L’Étang'],
  ['see camping', 'Camping am See'],
  ['(a+b', 'Pitch (a+b)'],
  ['  ', 'Anything'],
])('"%s" finds "%s"', (query, text) => expect(finds(query, text)).toBe(true));

test('every word must be there, in any of the fields', () => {
  expect(finds('lago qc', 'Camping Lago', undefined, 'QC-20418')).toBe(true);
  expect(finds('lago mare', 'Camping Lago')).toBe(false);
  expect(finds('undefined', 'Camping Lago', undefined)).toBe(false);
});

test('folding leaves other scripts and emoji alone', () => {
  expect(foldForSearch('東京 🚐')).toBe('東京 🚐');
});
