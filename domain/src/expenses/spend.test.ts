import { aPayment } from '../accommodations/testing/examples.ts';
import { spendByCurrency } from './spend.ts';

test('spend is totalled by currency and category, with nothing converted', () => {
  const expenses = [
    aPayment(0.1, { category: 'fuel' }),
    aPayment(0.2, { category: 'fuel' }),
    aPayment(60),
    aPayment(40, { category: 'tolls', currency: 'CHF' }),
  ];
  expect(spendByCurrency(expenses)).toEqual([
    {
      currency: 'CHF',
      total: 40,
      categories: [{ category: 'tolls', amount: 40 }],
    },
    {
      currency: 'EUR',
      total: 60.3,
      categories: [
        { category: 'lodging', amount: 60 },
        { category: 'fuel', amount: 0.3 },
      ],
    },
  ]);
});
