import { createSinglebyteEncoder } from '@exodus/bytes/single-byte.js';

import { runAtOnce } from '../slices/index.ts';
import { MAX_SHEET_BYTES, readSheet, remap } from './index.ts';
import { bytesOf, read, sheetOf } from './testing/read.ts';

const clean = [
  'Name;Check-in;Check-out;Total;Currency;Notes',
  'Fjord Camp;2025-06-14;2025-06-17;60;EUR;"Level; quiet"',
  'Casa Rosa;2025-10-01;2025-10-04;150;EUR;',
].join('\n');
const withSeparator = (separator: string) =>
  clean.replace(/;(?! )/g, separator);

test.each(
  Object.entries({
    commas: withSeparator(','),
    tabs: withSeparator('\t'),
    bars: withSeparator('|'),
    'spaces after separators': withSeparator(', '),
    'Windows line ends': clean.replace(/\n/g, '\r\n'),
    'mixed line ends': clean.replace('\n', '\r'),
    'a title with other separators': `Nights, trips, prices, 2025\n\n${clean}`,
    'group headings': `Place;Dates;;Price;;\n${clean}`,
    'empty rows': `;;;\n${clean.replace(/\n/g, '\n;;;;;\n \n')}\n\n`,
    'an empty first column': clean.replace(/^/gm, ';'),
    'a separator hint': `sep=;\n${clean}`,
    'a sum row': `${clean}\nTotal 2025;;;210;;`,
    'a sum row without a label': `${clean}\n;;;210;EUR;`,
    'a year between rows': clean.replace('Casa', '2025;;;;;\nCasa'),
    'repeated headings': clean.replace('Casa', `${clean.split('\n')[0]}\nCasa`),
    'UTF-16': Buffer.from(`\ufeff${withSeparator('\t')}`, 'utf16le'),
  })
)('a file with %s gives the same as a clean one', (_, file) => {
  expect(read(file)).toMatchObject({
    found: read(clean).found,
    problems: [],
    questions: [],
  });
  expect(read(file).found).toHaveLength(2);
});

describe.each([
  ['windows-1252', 'Name;Anreise;Nächte', 'Müritz'],
  ['windows-1252', 'Nom;Arrivée;Nuits', 'Cœur de l’Île à 5 €'],
  ['windows-1252', 'Name;Check-in;Nights', 'Ålesund Café'],
  ['windows-1251', 'Название;Заезд;Ночей', 'Ёлочка'],
  ['windows-1251', 'НАЗВАНИЕ;ДАТА;НОЧИ', 'Camping Riga'],
])('%s under %s', (encoding, headings, name) => {
  const text = `${headings}\n${name};2025-06-14;2`;
  test('is read, as is the same in UTF-8', () => {
    const bytes = createSinglebyteEncoder(encoding)(text);
    expect(read(bytes).found).toMatchObject([{ name }]);
    expect(read(text).found).toMatchObject([{ name }]);
  });
});

test.each(['windows-1252', 'utf-8'])(
  'in %s, one accent far down an English file is read',
  (encoding) => {
    const filler = 'The camp on the hill;2025-06-14;2\n'.repeat(3000);
    const text = `Name;Check-in;Nights\n${filler}Café;2025-06-14;2\n${filler}`;
    const file =
      encoding === 'utf-8' ? text : createSinglebyteEncoder(encoding)(text);
    expect(read(file).found[3000].name).toBe('Café');
  }
);

test('rows count as the spreadsheet shows them, whatever line breaks their cells hold', () => {
  const row = `A;2025-06-14;1;"${'line\n'.repeat(20)}"\n`;
  const file = `sep=;\nTitle\n\nName;Date;Nights;Notes\n${row.repeat(900)}B;never;1;`;
  const { found, problems } = read(file);
  expect(found).toHaveLength(900);
  expect(problems).toEqual([
    { row: 904, cause: 'notADay', column: 'checkIn', value: 'never' },
  ]);
});

test('stray quotes swallow no rows, and a shifted row is reported', () => {
  const { found, problems } = read(
    [
      'Name,Date,Nights,Total (€)',
      '"Bella" Camping,2025-06-14,1,20',
      '"Open,2025-06-15,1,20',
      'Shifted,2025-06-16,1,18,50',
      'The 5" pitch,2025-06-17,1,20',
    ].join('\n')
  );
  expect(found.map(({ name }) => name)).toEqual([
    '"Bella" Camping',
    '"Open',
    'The 5" pitch',
  ]);
  expect(problems).toEqual([{ row: 4, cause: 'tooManyCells' }]);
});

const rows = (count: number) =>
  `Name;Date;Nights\n${'A;2025-06-14;1\n'.repeat(count)}`;

test.each([
  ['workbook', 'PK\x03\x04\x14\0[Content_Types].xml'],
  ['workbook', new Uint8Array([0xd0, 0xcf, 0x11, 0xe0, 0xa1, 0xb1])],
  ['notATable', '%PDF-1.7\n1,2,3'],
  ['notATable', new Uint8Array([0xff, 0xd8, 0xff, 0xe0, 0, 16, 1, 1, 44, 2])],
  ['notATable', 'Dear diary\nwe slept well'],
  ['empty', ''],
  ['empty', rows(0)],
  ['tooLarge', new Uint8Array(MAX_SHEET_BYTES + 1)],
  ['tooManyRows', rows(20_001)],
  ['tooManyColumns', `Name;Date${';x'.repeat(300)}\nA;2025-06-14`],
])('case %#: a file is refused as %s', (refusal, file) => {
  expect(runAtOnce(readSheet(bytesOf(file)))).toEqual({ ok: false, refusal });
});

test('20,000 rows are read, and empty ones do not count', () => {
  expect(sheetOf(rows(20_000) + ';;\n'.repeat(5000)).rows).toHaveLength(20_000);
});

test.each([
  [
    'Campground;Arrival date;# Nights;Cost/night',
    'name checkIn nights pricePerNight',
  ],
  ['check_in;checkOut;PROPERTY;totalPrice', 'checkIn checkOut name total'],
  [
    'Datum;Ort;Stellplatz;ÜN;€/Nacht;Strom (€)',
    'checkIn address name nights pricePerNight -',
  ],
  [
    'Campingplatz;Stellplatz;von;bis;Kosten in EUR',
    'name pitchNumber checkIn checkOut total',
  ],
  [
    'Name des Platzes;Ankunft;Naechte;Preis (pro Nacht);km',
    'name checkIn nights pricePerNight -',
  ],
  [
    'Name;Unterkunft;Anreise;Tage;Buchungs-Nr.',
    'name kind checkIn nights bookingRef',
  ],
  ['Ort;An;Ab;Preis [€]', 'name checkIn checkOut price'],
  [
    'Lieu;Du;Au;Nb nuits;Prix/nuit;N° de réservation',
    'name checkIn checkOut nights pricePerNight bookingRef',
  ],
  [
    "Hébergement;Date d'arrivee;Date de depart;Montant (€)",
    'name checkIn checkOut total',
  ],
  [
    'Место;Дата заезда;Кол-во ночей;Стоимость, руб.;№ брони',
    'name checkIn nights total bookingRef',
  ],
])('%s is recognised', (headings, expected) => {
  const { mapping } = sheetOf(`${headings}\nx;y`);
  expect(mapping.map((column) => column ?? '-').join(' ')).toBe(expected);
});

test.each(['Plaats;Aankomst;Nachten\n', ''])(
  'unknown headings (%j) can be assigned by hand',
  (headings) => {
    const file = `${headings}De Duinen;2025-06-14;2`;
    expect(read(file).missingColumns).toEqual(['name', 'checkIn']);
    const mapping = remap(['name', 'checkIn', 'name'], 2, 'nights');
    expect(read(file, { mapping }).found).toMatchObject([
      { name: 'De Duinen', nights: 2 },
    ]);
  }
);

test('a meaning moves from one column to another, but notes can have several', () => {
  expect(remap(['name', undefined], 1, 'name')).toEqual([undefined, 'name']);
  expect(remap(['notes', 'name'], 1, 'notes')).toEqual(['notes', 'notes']);
});
