import fc from 'fast-check';
import Papa from 'papaparse';

import { balanceOf } from '../accommodations/index.ts';
import { anAccommodation } from '../accommodations/testing/examples.ts';
import { totalsByCurrency } from '../money/index.ts';
import { accommodationSchema, type Accommodation } from '../records/index.ts';
import { runAtOnce } from '../slices/index.ts';
import { planImport, writeSheet } from './index.ts';
import { anyExport, exportedFields } from './testing/anyExport.ts';
import { read } from './testing/read.ts';

const anyLanguage = fc.constantFrom('de', 'en', 'fr', 'ru');

function written(fields: Partial<Accommodation>, language: 'de' | 'en' = 'en') {
  const accommodation = anAccommodation(fields);
  return runAtOnce(
    writeSheet(
      [{ accommodation, tripTitle: 'Toskana', payments: [] }],
      language
    )
  );
}

test('the round trip covers every field of the record, photos aside', () => {
  const stamps = ['id', 'tripId', 'updatedAt', 'rev', 'coverPhotoId'];
  expect([...exportedFields, ...stamps].sort()).toEqual(
    Object.keys(accommodationSchema.shape).sort()
  );
});

test('an export imports back with every field and the amount paid, unasked', () => {
  fc.assert(
    fc.property(anyExport, anyLanguage, (exported, language) => {
      const reading = read(runAtOnce(writeSheet([exported], language)));
      expect(reading).toMatchObject({
        problems: [],
        questions: [],
        skipped: [],
      });
      const [back] = runAtOnce(
        planImport(reading.entries, {
          trips: [{ id: 't', title: exported.tripTitle }],
          accommodations: [],
          today: '2026-01-01',
          pastIsPaid: true,
          newId: () => 'a',
          titleForYear: String,
        })
      ).planned;
      const { updatedAt, ...accommodation } = exported.accommodation;
      expect(back.accommodation).toEqual(accommodation);
      expect(totalsByCurrency(back.expenses)).toEqual(
        totalsByCurrency(exported.payments)
      );
      expect(balanceOf(accommodation, back.expenses)).toEqual(
        balanceOf(accommodation, exported.payments)
      );
    }),
    { seed: 3, numRuns: 400 }
  );
});

test('no cell is a formula', () => {
  fc.assert(
    fc.property(anyExport, anyLanguage, (exported, language) => {
      const delimiter = language === 'en' ? ',' : ';';
      const text = runAtOnce(writeSheet([exported], language));
      for (const cell of Papa.parse<string[]>(text, { delimiter }).data.flat())
        expect(cell).not.toMatch(/^\s*([=+@]|-(?!\d+([.,]\d+)?$))/);
    }),
    { seed: 4, numRuns: 100 }
  );
});

test.each(['<b>A & B</b> {{count}}', '=1+1'])(
  'the name %s is the same after re-import',
  (name) => {
    expect(read(written({ name })).found).toMatchObject([{ name }]);
  }
);

test.each(['007315', '1234567890123456789', '12E5', '3-4', '+4770123456'])(
  'the reference %s is marked as text',
  (bookingRef) => {
    expect(written({ bookingRef })).toContain(`,'${bookingRef},`);
  }
);

test('the file has the separator and decimal mark of its language', () => {
  const [headings, row] = written({ price: 19.99 }, 'de').split('\r\n');
  expect(headings).toMatch(
    /^\ufeffReise;Name;Art;Anreise;Abreise;Nächte;Preis;/
  );
  expect(row).toMatch(
    /^Toskana;Camping Il Querceto;Campingplatz;2026-05-01;2026-05-04;3;19,99;Pro Nacht;;59,97;EUR;0,00;/
  );
  expect(written({ price: 19.99 })).toContain(',3,19.99,Per night,,59.97,EUR,');
});
