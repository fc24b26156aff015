import { screen, waitFor } from '@testing-library/react-native';

import { logbook } from '@/logbook';
import { pick } from '@testing/pickers';
import { anAccommodation, anExpense, aTrip } from '@testing/records';
import { goTo, renderApp } from '@testing/renderApp';
import { press, type } from '@testing/user';

const stored = () => logbook.read.tripRecords('expense', 'trip');
const amount = () => screen.getByTestId('expense-editor-amount');
const editorCloses = () =>
  waitFor(() => expect(screen.queryByTestId('expense-editor')).toBeNull());

async function openExpenses(...changes) {
  await renderApp([
    aTrip({ startDate: '2025-06-10', endDate: '2025-06-20' }),
    ...changes,
  ]);
  await goTo('TripDetail', { tripId: 'trip', section: 'expenses' });
}

async function addExpense(...changes) {
  await openExpenses(...changes);
  await press('trip-detail-add');
  await press('trip-detail-add-expense');
  await screen.findByTestId('expense-editor-amount');
}

test('the first expense starts from the empty state, and is totalled under its category', async () => {
  await openExpenses();
  await press('trip-expenses-empty-action');
  await type('expense-editor-amount', '1.234,50');
  await press('expense-editor-category-repairs');
  await pick('expense-editor-date', '2025-06-12');
  await press('expense-editor-save');
  expect(
    await screen.findByTestId('trip-expenses-GBP-repairs')
  ).toHaveTextContent('Repairs£1,234.50');
  expect(await stored()).toMatchObject([
    { amount: 1234.5, date: '2025-06-12' },
  ]);
});

test('currencies are totalled apart, and an unpaid price is named but not counted', async () => {
  await openExpenses(
    anAccommodation({ price: 20 }),
    anExpense({ amount: 80.5 }),
    anExpense({ id: 'toll', category: 'tolls', amount: 40, currency: 'CHF' })
  );
  expect(
    await screen.findByTestId('trip-expenses-EUR-total')
  ).toHaveTextContent('€80.50');
  expect(screen.getByTestId('trip-expenses-CHF-total')).toHaveTextContent(
    'CHF 40.00'
  );
  expect(screen.getByTestId('trip-expenses-still-to-pay')).toHaveTextContent(
    /€60\.00/
  );
});

test('a wrong amount names its cause, and the smallest right one is saved', async () => {
  await addExpense(anExpense());
  const causes = new Set();
  for (const text of ['', '0', '1.234', 'abc', '1000000000']) {
    await type('expense-editor-amount', text);
    await press('expense-editor-save');
    causes.add(
      (await screen.findByTestId('expense-editor-amount-error')).props.children
    );
  }
  expect(causes.size).toBe(5);
  expect(await stored()).toHaveLength(1);

  await type('expense-editor-amount', '0.01');
  await press('expense-editor-save');
  await editorCloses();
  expect(await stored()).toContainEqual(
    expect.objectContaining({
      amount: 0.01,
      currency: 'EUR',
      date: '2025-06-20',
    })
  );
});

test('a currency without decimals refuses them', async () => {
  await addExpense(anExpense({ currency: 'ISK' }));
  await type('expense-editor-amount', '10,5');
  await press('expense-editor-save');
  expect(
    await screen.findByTestId('expense-editor-amount-error')
  ).toHaveTextContent(/decimal/);
});

test('choosing an accommodation proposes its balance, but never over a typed amount', async () => {
  await addExpense(
    anAccommodation({ price: 20 }),
    anAccommodation({ id: 'hotel', name: 'Hotel', price: 100, currency: 'NOK' })
  );
  async function choose(id) {
    await press('expense-editor-accommodation');
    await press(`expense-editor-accommodation-option-${id}`);
  }
  await choose('accommodation');
  expect(amount()).toHaveDisplayValue('60.00');
  await choose('hotel');
  expect(amount()).toHaveDisplayValue('300.00');
  await type('expense-editor-amount', '55');
  await choose('accommodation');
  await press('expense-editor-save');
  await editorCloses();
  expect(await stored()).toMatchObject([
    {
      amount: 55,
      currency: 'NOK',
      category: 'lodging',
      accommodationId: 'accommodation',
    },
  ]);
});

test('an edit takes effect only on Save, and deleting asks first', async () => {
  await openExpenses(anExpense({ accommodationId: 'deleted-long-ago' }));
  await press('trip-expenses-row');
  await type('expense-editor-amount', '70');
  await press('header-close');
  await press('expense-editor-discard-confirm');
  await editorCloses();
  expect(await stored()).toMatchObject([{ amount: 60 }]);

  await press('trip-expenses-row');
  await press('expense-editor-delete');
  await press('expense-editor-deletion-confirm');
  expect(await screen.findByTestId('trip-expenses-empty')).toBeOnTheScreen();
});
