import { screen, waitFor } from '@testing-library/react-native';

import { editor, stored } from '@testing/accommodationEditor';
import { anAccommodation, anExpense, aTrip } from '@testing/records';

const payment = (fields) =>
  anExpense({
    category: 'lodging',
    accommodationId: 'accommodation',
    ...fields,
  });

test('extras add up as they are typed, and the deposit stays apart', async () => {
  await editor.edit([aTrip(), anAccommodation({ price: 10 })]);
  await editor.press('extras');
  for (const kind of [
    'people',
    'dog',
    'other',
    'booking_fee',
    'electricity',
    'discount',
  ]) {
    await editor.press('add-extra', `extra-${kind}`);
  }
  await editor.press('extras.2.basis', 'extras.2.basis-option-per_night');
  await editor.fill({
    ...{
      'extras.0.amount': '7',
      'extras.0.people': '2',
      'extras.1.amount': '3',
    },
    ...{
      'extras.2.label': 'Waste',
      'extras.2.amount': '1',
      'extras.3.amount': '3',
    },
    ...{ 'extras.4.amount': '0,80', 'extras.4.quantity': '12', deposit: '30' },
  });
  expect(await editor.find('total')).toHaveTextContent('€96.60');

  await editor.press('save');
  await editor.find('extras.5.amount-error');
  await editor.press('extras.5.remove', 'paid');
  await editor.save();
  expect(await stored('expense')).toMatchObject([
    { amount: 96.6, date: '2025-06-17' },
  ]);
  expect(await stored('accommodation')).toMatchObject([
    { deposit: 30, extras: { length: 5 } },
  ]);
});

test('the Paid switch records only what is still open, and is gone once nothing is', async () => {
  await editor.edit([
    aTrip(),
    anAccommodation({ price: 20 }),
    payment({ amount: 60 }),
  ]);
  await editor.find('paid-in-full');
  expect(editor.query('paid')).toBeNull();
  await editor.fill({ price: '25' });
  await editor.press('paid');
  await editor.save();
  const amounts = (await stored('expense')).map(({ amount }) => amount);
  expect(amounts.sort()).toEqual([15, 60]);
});

test('cancelling 100 EUR prepaid asks for the refund, and 75 EUR back leaves 25 EUR spent', async () => {
  await editor.edit([
    aTrip(),
    anAccommodation({ price: 100, priceBasis: 'total' }),
    payment({ amount: 100 }),
  ]);
  await editor.press('booking', 'status-cancelled', 'save');
  expect(await editor.find('refund-EUR-error')).toHaveTextContent(/Fill in/);
  await editor.fill({ 'refund-EUR': '101' });
  expect(await editor.find('refund-EUR-error')).toHaveTextContent(/€100.00/);
  await editor.fill({ 'refund-EUR': '75' });
  await editor.save();
  expect(await stored('expense')).toMatchObject([
    { id: 'expense', amount: 25 },
  ]);
});

test('each currency is refunded by itself', async () => {
  await editor.edit([
    aTrip(),
    anAccommodation(),
    payment(),
    payment({ id: 'francs', currency: 'CHF' }),
  ]);
  await editor.press(
    'booking',
    'status-cancelled',
    'refund-EUR-everything',
    'refund-CHF-nothing'
  );
  await editor.save();
  expect(await stored('expense')).toMatchObject([{ id: 'francs', amount: 60 }]);
});

test('the currency picker searches by name, and offers recent ones first', async () => {
  await editor.edit([aTrip(), anAccommodation({ price: 10.5 })]);
  for (const [query, code] of [
    ['norwegian', 'NOK'],
    ['icelandic', 'ISK'],
  ]) {
    await editor.press('currency');
    await editor.fill({ 'currency-option-search': query });
    await editor.press(`currency-option-${code}`);
  }
  await editor.press('save');
  expect(await editor.find('price-error')).toHaveTextContent(/no decimals/);
  await editor.press('currency');
  const first = screen.getAllByTestId(/currency-option-[A-Z]{3}$/).slice(0, 2);
  expect(first.map(({ props }) => props.testID.slice(-3))).toEqual([
    'ISK',
    'NOK',
  ]);
  await editor.press('currency-option-NOK');
  await waitFor(() => expect(editor.query('price-error')).toBeNull());
});
