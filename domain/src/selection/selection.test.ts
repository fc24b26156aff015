import {
  countFilters,
  filterAccommodations,
  latestFirst,
  listItems,
  NO_FILTER,
  yearsOf,
} from './index.ts';

const make = (id, checkIn, checkOut, fields = {}) => ({
  id,
  name: id,
  checkIn,
  checkOut,
  tripId: 'a',
  kind: 'campsite',
  bookingStatus: 'none',
  notes: '',
  ...fields,
});

const all = [
  make('Müritz', '2024-12-30', '2025-01-01', {
    rating: 5,
    facilities: { dogs: true, wifi: true },
  }),
  make('Île', '2024-12-31', '2025-01-02', {
    kind: 'hotel',
    rating: 3,
    address: 'Rue du Port, Brest',
  }),
  make('Ёлочка', '2025-07-01', '2025-07-01', {
    tripId: 'b',
    notes: 'Тихое место',
    facilities: { dogs: true, wifi: false },
  }),
  make('Lago', '2025-07-10', '2025-07-14', {
    bookingStatus: 'confirmed',
    bookingRef: 'QC-20418',
  }),
];

test.each([
  [{ query: 'muritz' }, ['Müritz']],
  [{ query: 'MUERITZ' }, ['Müritz']],
  [{ query: 'елочка' }, ['Ёлочка']],
  [{ query: ' brest ile ' }, ['Île']],
  [{ query: 'тихое' }, ['Ёлочка']],
  [{ query: 'qc-204' }, ['Lago']],
  [{ kind: 'hotel' }, ['Île']],
  [{ tripId: 'b' }, ['Ёлочка']],
  [{ bookingStatus: 'confirmed' }, ['Lago']],
  [{ year: 2024 }, ['Müritz', 'Île']],
  [{ year: 2025 }, ['Île', 'Ёлочка', 'Lago']],
  [{ minRating: 4 }, ['Müritz']],
  [{ facilities: ['dogs'] }, ['Müritz', 'Ёлочка']],
  [{ facilities: ['dogs', 'wifi'] }, ['Müritz']],
  [{ kind: 'hotel', query: 'lago' }, []],
])('%j finds %j', (filter, names) => {
  expect(
    filterAccommodations(all, { ...NO_FILTER, ...filter }).map(
      ({ name }) => name
    )
  ).toEqual(names);
});

test('filters are counted without the search and the ones that were cleared', () => {
  expect(
    countFilters({
      query: 'x',
      kind: undefined,
      year: 2025,
      facilities: ['dogs', 'wifi'],
    })
  ).toBe(3);
});

test('the years on offer are those with a night or an arrival', () => {
  expect(yearsOf(all.slice(0, 1))).toEqual([2024]);
  expect(yearsOf(all)).toEqual([2025, 2024]);
});

test("tonight's is on top, and the rest follow by month, latest first", () => {
  expect(
    listItems(latestFirst(all), '2024-12-30').map(
      ({ type, key }) => `${type} ${key}`
    )
  ).toEqual([
    'tonight Müritz',
    'month 2025-07',
    'row Lago',
    'row Ёлочка',
    'month 2024-12',
    'row Île',
  ]);
});
