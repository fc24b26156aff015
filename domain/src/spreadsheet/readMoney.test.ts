import { oneRow, read } from './testing/read.ts';

test.each([
  ['1.234,50 €', 1234.5, 'EUR'],
  ['1\u202f234,50\u00a0€', 1234.5, 'EUR'],
  ['£1,234.50', 1234.5, 'GBP'],
  ['CHF 1’234.50', 1234.5, 'CHF'],
  ['Fr. 20.–', 20, 'CHF'],
  ['20,- Euro', 20, 'EUR'],
  ['12€50', 12.5, 'EUR'],
  ['1 500 руб.', 1500, 'RUB'],
  ['80zł', 80, 'PLN'],
  ['US$ 35', 35, 'USD'],
  ['3500,00 ISK', 3500, 'ISK'],
  ['59.970000000000006 EUR', 59.97, 'EUR'],
  ['18 €/Nacht', 36, 'EUR'],
  ['0,00 €', 0, 'EUR'],
  ['Gratuit', 0, 'EUR'],
  ['n/a', undefined, 'EUR'],
  ['-', undefined, 'EUR'],
])('the cost %s is %s %s', (Cost, total, currency) => {
  expect(read(oneRow({ Cost })).found).toMatchObject([{ total, currency }]);
});

test.each([
  ['-5', 'EUR', 'notPositive'],
  ['about 20', 'EUR', 'notANumber'],
  ['20 + 5', 'EUR', 'notANumber'],
  ['#DIV/0!', 'EUR', 'notANumber'],
  ['1.2345', 'EUR', 'tooManyDecimals'],
  ['10,5', 'ISK', 'currencyHasNoDecimals'],
  ['20 €', 'NOK', 'currenciesDisagree'],
  ['20', 'shells', 'unknownCurrency'],
  ['9999999999', 'EUR', 'tooLarge'],
])('%s in %s is refused as %s', (Total, Currency, cause) => {
  expect(read(oneRow({ Total, Currency })).problems).toMatchObject([
    { row: 2, cause },
  ]);
});

test('1.234 follows the other amounts, then the language, and is otherwise asked', () => {
  const english = oneRow({ Total: '1.234', Currency: 'EUR' });
  const german = 'Platz;Anreise;Nächte;Summe (€)\nA;14.06.2025;2;1.234';
  expect(read(german).found[0].total).toBe(1234);
  expect(read(`${english}B;2025-07-01;1;7,50;EUR`).found[0].total).toBe(1234);
  expect(read(english).questions).toMatchObject([{ kind: 'decimalMark' }]);
  const answers = { decimalMark: ',' };
  expect(read(english, { answers }).found[0].total).toBe(1234);
});

test('a bare Price is asked about, unless a total or a single night tells', () => {
  const file = oneRow({ Price: '20 €' });
  expect(read(file).questions).toMatchObject([{ kind: 'priceBasis' }]);
  expect(read(file, { answers: { priceBasis: 'total' } }).found[0].total).toBe(
    20
  );
  expect(read(oneRow({ Price: '20 €', Nights: '1' })).found[0].total).toBe(20);
  expect(read(oneRow({ Price: '20 €', Total: '40' })).found).toMatchObject([
    { price: 20, priceBasis: 'per_night' },
  ]);
});

test.each([
  ['20', '45'],
  ['18.333333', '55'],
  ['22.125', '177'],
  ['0', '45'],
])('beside the rate %s, the total %s counts', (rate, Total) => {
  const file = oneRow({ 'Price per night': rate, Total, Currency: 'EUR' });
  expect(read(file).found).toMatchObject([{ total: Number(Total) }]);
});

test('a currency is taken from the heading or a row of units', () => {
  expect(read(oneRow({ 'Total (CHF)': '20' })).found[0].currency).toBe('CHF');
  const file = 'Name;Date;Nights;Total\n;;-;£\nA;2025-06-14;1;20';
  expect(read(file)).toMatchObject({
    found: [{ currency: 'GBP' }],
    problems: [],
  });
});

test('a missing or shared currency sign is asked about', () => {
  expect(read(oneRow({ Total: '20' }), { usualCurrency: 'GBP' })).toMatchObject(
    {
      found: [],
      questions: [{ id: 'currency', options: ['GBP'] }],
    }
  );
  const crowns = oneRow({ Total: '250 kr' });
  expect(read(crowns).questions[0].options).toContain('SEK');
  const answers = { 'currency:kr': 'SEK' };
  expect(read(crowns, { answers }).found[0].currency).toBe('SEK');
  const named = oneRow({ Total: '250 kr', Currency: 'NOK' });
  expect(read(named).found[0].currency).toBe('NOK');
  const headed = oneRow({ 'Total (NOK)': '250 kr' });
  expect(read(headed).found[0].currency).toBe('NOK');
});
