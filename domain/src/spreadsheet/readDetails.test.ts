import { oneRow, read } from './testing/read.ts';

const countryNames = [['NO', 'Norvège']] as const;

test.each([
  [{ Art: 'FeWo' }, { kind: 'holiday_rental' }],
  [{ Type: 'Camping municipal' }, { kind: 'campsite' }],
  [{ Тип: 'ОТЕЛЬ' }, { kind: 'hotel' }],
  [{ Statut: 'annulée' }, { bookingStatus: 'cancelled' }],
  [{ Pays: 'norvege' }, { country: 'NO' }],
  [{ Land: 'A' }, { country: 'AT' }],
  [{ Rating: '★★★★☆' }, { rating: 4 }],
  [{ Bewertung: '4/5' }, { rating: 4 }],
  [
    { Strom: 'x', WLAN: 'nein' },
    { facilities: { electricity: true, wifi: false } },
  ],
  [{ 'Arrival time': '3 pm' }, { checkInTime: '15:00' }],
  [
    { Breite: '48,137', Longitude: '-11,575' },
    { lat: 48.137, lon: -11.575 },
  ],
  [{ GPS: `48°30'N 11°15'E` }, { lat: 48.5, lon: 11.25 }],
  [{ Straße: 'Seeweg 1', Ort: 'Plön' }, { address: 'Seeweg 1, Plön' }],
  [
    { Website: 'javascript:alert(1)' },
    { notes: 'Website: javascript:alert(1)' },
  ],
  [{ Reference: '="007315"' }, { bookingRef: '007315' }],
  [{ Name: "'t Zand" }, { name: "'t Zand" }],
  [{ Name: 'Cafe\u0301\u00a0du\nPort' }, { name: 'Café du Port' }],
])('%j gives %j', (cells, fields) => {
  expect(read(oneRow(cells), { countryNames }).found).toMatchObject([fields]);
});

test('a detail that cannot be read goes into the notes, and the row is kept', () => {
  const { found, entries } = read(
    oneRow({ Type: 'Wild camping', Rating: '9', Notes: 'Windy' })
  );
  expect(found).toMatchObject([
    { kind: 'other', notes: 'Windy\nType: Wild camping\nRating: 9' },
  ]);
  expect(entries[0].keptInNotes).toEqual(['kind', 'rating']);
});

test('a name that is too long is refused with the limit', () => {
  expect(read(oneRow({ Name: 'x'.repeat(121) })).problems).toMatchObject([
    { column: 'name', cause: 'tooLong', limit: 120 },
  ]);
});
