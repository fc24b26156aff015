import fc from 'fast-check';

import { anyAmount } from '../../accommodations/testing/examples.ts';
import { addDays } from '../../days/index.ts';
import {
  accommodationKinds,
  accommodationSchema,
  bookingStatuses,
  extraBases,
  extraKinds,
  facilities,
  priceBases,
} from '../../records/index.ts';
import type { ExportedAccommodation } from '../index.ts';

const maybe = <T>(value: fc.Arbitrary<T>) =>
  fc.option(value, { nil: undefined, freq: 3 });

const awkward = [
  ...'= + - @ \' " ; , | ? 0 007 1E5 12/3 1234567890123456789 =1+1 ="1" Total ü Ё 🚐 {{count}} <b> × [1] sep=;'.split(
    ' '
  ),
  ' ',
];
const textOf = (pieces: string[]) =>
  fc
    .array(fc.constantFrom(...pieces), { minLength: 1, maxLength: 3 })
    .map((drawn) =>
      drawn.join('').trim().replace(/ +/g, ' ').slice(0, 30).trim()
    )
    .filter((text) => text !== '' && text.isWellFormed());
const line = textOf(awkward);
const lines = textOf([...awkward, '\n', '\t']);

const day = fc.nat(9000).map((offset) => addDays('2005-01-01', offset));
const time = fc.constantFrom('00:00', '09:05', '23:59');
const people = fc.integer({ min: 1, max: 99 });
const degrees = (limit: number) =>
  fc.integer({ min: -limit * 1e6, max: limit * 1e6 }).map((part) => part / 1e6);
const meter = (min: number) =>
  maybe(fc.integer({ min, max: min + 2000 }).map((part) => part / 1000));

const extra = fc.record({
  kind: fc.constantFrom(...extraKinds),
  basis: fc.constantFrom(...extraBases),
  amount: anyAmount,
  label: maybe(line),
  people: maybe(people),
  quantity: meter(0),
  meterStart: meter(0),
  meterEnd: meter(2000),
});

const everyField = {
  kind: fc.constantFrom(...accommodationKinds),
  name: line,
  notes: maybe(lines),
  checkIn: day,
  checkInTime: maybe(time),
  checkOutTime: maybe(time),
  people: maybe(people),
  pitchNumber: maybe(line),
  arrivalNotes: maybe(lines),
  lat: degrees(90),
  lon: degrees(180),
  osmId: maybe(fc.constant('node/26861403')),
  country: maybe(fc.constantFrom('NO', 'DE', 'NA')),
  address: maybe(lines),
  phone: maybe(fc.constantFrom('+47 70 12 34 56', '004770123456')),
  email: maybe(fc.constant('post@fjord.example')),
  website: maybe(fc.constant('fjord.example')),
  rating: maybe(fc.integer({ min: 1, max: 5 })),
  wouldReturn: maybe(fc.boolean()),
  facilities: maybe(
    fc.dictionary(fc.constantFrom(...facilities), fc.boolean(), { minKeys: 1 })
  ),
  bookingStatus: fc.constantFrom(...bookingStatuses),
  bookingRef: maybe(line),
  bookedThrough: maybe(line),
  bookingLink: maybe(fc.constant('https://book.example/?a=1;b=2,3')),
  freeCancellationUntil: maybe(day),
  balanceDueOn: maybe(day),
  price: maybe(anyAmount),
  isFree: maybe(fc.constant(true)),
  currency: fc.constantFrom('EUR', 'NOK', 'ALL'),
  priceBasis: fc.constantFrom(...priceBases),
  extras: maybe(fc.array(extra, { minLength: 1, maxLength: 3 })),
  deposit: maybe(anyAmount),
  depositReturned: maybe(fc.boolean()),
};

export const exportedFields = [...Object.keys(everyField), 'checkOut'];

export const anyExport: fc.Arbitrary<ExportedAccommodation> = fc
  .record({
    fields: fc.record(everyField),
    nights: fc.nat(30),
    tripTitle: line,
    payments: fc.array(
      fc.record({
        amount: anyAmount,
        currency: fc.constantFrom('EUR', 'CHF'),
        settlesBill: maybe(fc.constant(true)),
      }),
      { maxLength: 3 }
    ),
  })
  .map(({ fields, nights, ...rest }) => ({
    ...rest,
    accommodation: accommodationSchema.parse({
      ...fields,
      id: 'a',
      tripId: 't',
      updatedAt: '2026-01-01T00:00:00Z',
      checkOut: addDays(fields.checkIn, nights),
      price: fields.isFree ? undefined : fields.price,
    }),
  }));
