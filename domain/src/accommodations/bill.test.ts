import fc from 'fast-check';

import { type Accommodation, type Extra } from '../records/index.ts';
import { billOf, needsTotalPrice } from './bill.ts';
import { anAccommodation, anyAmount } from './testing/examples.ts';

const threeNights = (fields: Partial<Accommodation>) =>
  billOf(anAccommodation(fields));
const metered = (fields: Partial<Extra>): Extra[] => [
  { kind: 'electricity', basis: 'per_unit', amount: 0.65, ...fields },
];

test('a price per night is multiplied, a total price is not', () => {
  expect(threeNights({ price: 50 }).total).toBe(150);
  expect(threeNights({ price: 19.99 }).total).toBe(59.97);
  expect(threeNights({ price: 50, priceBasis: 'total' }).total).toBe(50);
});

test('a day visit at a price per night costs nothing, and hints at a total price', () => {
  const dayVisit = anAccommodation({ checkOut: '2026-05-01', price: 20 });
  expect(billOf(dayVisit)).toMatchObject({
    nights: 0,
    total: 0,
    isFree: false,
  });
  expect(needsTotalPrice(dayVisit)).toBe(true);
  expect(needsTotalPrice({ ...dayVisit, priceBasis: 'total' })).toBe(false);
});

test('a campsite bill adds up line by line', () => {
  const bill = threeNights({
    price: 10,
    extras: [
      { kind: 'people', basis: 'per_person_night', amount: 7, people: 2 },
      { kind: 'dog', basis: 'per_night', amount: 3 },
      { kind: 'other', label: 'Waste', basis: 'per_night', amount: 1 },
      { kind: 'other', label: 'Connection', basis: 'once', amount: 3 },
      ...metered({ amount: 0.8, quantity: 12 }),
    ],
  });
  expect(bill.lines.map(({ amount }) => amount)).toEqual([
    30, 42, 9, 3, 3, 9.6,
  ]);
  expect(bill.total).toBe(96.6);
});

test('a line without its own headcount takes that of the accommodation', () => {
  const extras: Extra[] = [
    { kind: 'tourist_tax', basis: 'per_person_night', amount: 2 },
  ];
  expect(threeNights({ extras, people: 4 }).total).toBe(24);
  expect(threeNights({ extras }).total).toBe(6);
});

test('meter readings give the units, and the line rounds half up', () => {
  const extras = metered({ meterStart: 1040, meterEnd: 1052.5 });
  expect(threeNights({ extras }).lines[0]).toMatchObject({
    units: 12.5,
    amount: 8.13,
  });
  const inexact = metered({
    meterStart: 1040.2,
    meterEnd: 1040.3,
    amount: 0.05,
  });
  expect(threeNights({ extras: inexact }).total).toBe(0.01);
});

test('a meter that was read only on arrival costs nothing yet', () => {
  expect(threeNights({ extras: metered({ meterStart: 1040 }) }).total).toBe(0);
});

test('a currency without decimals rounds each line to whole units', () => {
  const extras = metered({ amount: 45, quantity: 2.5 });
  expect(threeNights({ currency: 'ISK', extras }).total).toBe(113);
});

test('a discount is subtracted, down to zero, and a deposit is no part of the bill', () => {
  const withDiscount = (amount: number) =>
    threeNights({
      price: 100,
      priceBasis: 'total',
      deposit: 30,
      extras: [{ kind: 'discount', basis: 'once', amount }],
    });
  expect(withDiscount(10).total).toBe(90);
  expect(withDiscount(110).total).toBe(0);
});

test('free differs from having no price, and from free with extras', () => {
  expect(threeNights({ isFree: true, price: 9 })).toMatchObject({
    total: 0,
    isFree: true,
  });
  expect(threeNights({})).toMatchObject({ total: undefined, isFree: false });
  expect(
    threeNights({ isFree: true, extras: metered({ quantity: 2 }) })
  ).toMatchObject({
    total: 1.3,
    isFree: false,
  });
});

test('the total equals exact arithmetic on big integers', () => {
  const anyLine = fc.record({ amount: anyAmount, tenths: fc.nat(5000) });
  fc.assert(
    fc.property(anyAmount, fc.array(anyLine), (price, lines) => {
      const cents = (amount: number) =>
        BigInt(amount.toFixed(2).replace('.', ''));
      const exact = lines.reduce(
        (sum, { amount, tenths }) =>
          sum + (cents(amount) * BigInt(tenths) + 5n) / 10n,
        cents(price) * 3n
      );
      const extras = lines.flatMap(({ amount, tenths }) =>
        metered({
          amount,
          meterStart: 1040.1,
          meterEnd: (10_401 + tenths) / 10,
        })
      );
      expect(threeNights({ price, extras }).total).toBe(Number(exact) / 100);
    }),
    { seed: 1 }
  );
});
