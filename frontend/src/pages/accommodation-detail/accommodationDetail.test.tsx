import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { getStringAsync } from 'expo-clipboard';
import { Linking, Platform } from 'react-native';

import { logbook } from '@/logbook';
import { lastSharedFile } from '@testing/files';
import { anAccommodation, anExpense, aTrip } from '@testing/records';
import { goTo, renderApp } from '@testing/renderApp';
import { sampleLogbook } from '@testing/sampleLogbook';
import { press, type } from '@testing/user';

const part = (name) => screen.getByTestId(`accommodation-detail-${name}`);
const lacks = (name) =>
  screen.queryByTestId(`accommodation-detail-${name}`) === null;
const stored = (entity) => logbook.read.tripRecords(entity, 'trip');
const aPayment = (fields) =>
  anExpense({
    category: 'lodging',
    accommodationId: 'accommodation',
    ...fields,
  });

async function open(changes) {
  await renderApp(changes);
  await goTo('AccommodationDetail', {
    tripId: 'trip',
    accommodationId: 'accommodation',
  });
  await screen.findByTestId('accommodation-detail');
}

const openWith = (fields, ...more) =>
  open([aTrip(), anAccommodation(fields), ...more]);

async function savePayment() {
  await press('expense-editor-save');
  await waitFor(() =>
    expect(screen.queryByTestId('expense-editor')).toBeNull()
  );
}

beforeEach(() =>
  jest.spyOn(Linking, 'openURL').mockReset().mockResolvedValue(true)
);

test('the page has all that one needs at the barrier', async () => {
  await open(sampleLogbook('2026-10-13'));
  expect(part('check-in')).toHaveTextContent(/13 Oct.*from 14:00/);
  expect(part('arrival')).toHaveTextContent(/Gate code 4711/);
  expect(part('bill')).toHaveTextContent(
    /€26\.00 × 2 nights€52\.00Tourist tax.*2 people.*€8\.00Electricity · 12 kWh × €0\.80€9\.60Total€69\.60/
  );
  expect(part('still-to-pay')).toHaveTextContent(/€49\.60/);
  expect(part('facilities')).toHaveTextContent(/Electricity.*No Wi-Fi/);
  expect(part('facilities')).not.toHaveTextContent(/laundry/i);
  expect(
    await screen.findByTestId('accommodation-detail-visit')
  ).toHaveTextContent(/€72\.00/);
  expect(part('facts')).toHaveTextContent(/Visit 2/);
});

test('one tap copies the reference, calls, writes, or opens the website or the maps app', async () => {
  await open(sampleLogbook());
  for (const name of ['reference', 'call', 'write', 'website', 'directions']) {
    await press(`accommodation-detail-${name}`);
  }
  expect(await getStringAsync()).toBe('QC-20418');
  expect(Linking.openURL.mock.calls.flat()).toEqual([
    'tel:+390575000000',
    'mailto:info@querceto.example?subject=QC-20418',
    'https://querceto.example',
    Platform.OS === 'ios'
      ? 'https://maps.apple.com/?ll=43.463300,11.879600&q=Camping%20Il%20Querceto'
      : 'geo:43.463300,11.879600?q=43.463300,11.879600(Camping%20Il%20Querceto)',
  ]);
});

test('an address that is not http or https stays text, and a device that cannot call says so', async () => {
  await openWith({
    website: 'ftp://camp.example',
    bookingLink: 'otherapp://pay',
    phone: '0575 1234',
  });
  expect(lacks('website')).toBe(true);
  await fireEvent.press(screen.getByText('ftp://camp.example'));
  await fireEvent.press(screen.getByText('otherapp://pay'));
  expect(Linking.openURL).not.toHaveBeenCalled();

  Linking.openURL.mockRejectedValue(new Error('No activity found'));
  await press('accommodation-detail-call');
  expect(await screen.findByText(/No app on this device/)).toBeOnTheScreen();
});

test('a prepayment and then the proposed balance pay the bill, which is spent once', async () => {
  await openWith({ price: 20 });
  await press('accommodation-detail-record-payment');
  await type('expense-editor-amount', '20');
  await savePayment();
  expect(part('still-to-pay')).toHaveTextContent(/€40\.00/);

  await press('accommodation-detail-record-payment');
  expect(await screen.findByTestId('expense-editor-amount')).toHaveDisplayValue(
    '40.00'
  );
  await savePayment();
  expect(part('paid')).toBeOnTheScreen();
  expect(logbook.read.trip('trip').summary.spendByYear).toEqual({
    2025: { EUR: 60 },
  });
});

test('a payment in euros on a bill in francs shows both, and pays it once marked as settling', async () => {
  await openWith({ price: 20, currency: 'CHF' }, aPayment({ amount: 64 }));
  expect(part('payment')).toHaveTextContent(/not deducted€64\.00/);
  expect(part('still-to-pay')).toHaveTextContent(/CHF 60\.00/);

  await press('accommodation-detail-payment');
  await press('expense-editor-settles');
  await savePayment();
  expect(part('paid')).toBeOnTheScreen();
  expect(part('bill-total')).toHaveTextContent(/CHF 60\.00/);
});

test('a deposit stands apart, and is marked as returned without becoming spend', async () => {
  await openWith({ price: 100, priceBasis: 'total', deposit: 30 });
  expect(part('bill-total')).toHaveTextContent(/€100\.00/);
  expect(part('deposit')).toHaveTextContent(/€30\.00/);
  await press('accommodation-detail-deposit-returned');
  await waitFor(() => expect(part('deposit-returned')).toBeChecked());
  expect(await stored('accommodation')).toMatchObject([
    { depositReturned: true },
  ]);
  expect(await stored('expense')).toEqual([]);
});

test('a cancelled booking with a fee paid shows its nights, and nothing to pay', async () => {
  await openWith(
    { price: 40, bookingStatus: 'cancelled' },
    aPayment({ amount: 25 })
  );
  expect(part('nights')).toHaveTextContent('3nights');
  expect(part('price')).toHaveTextContent(/nothing is left to pay.*€25\.00/);
  expect(lacks('still-to-pay') && lacks('extend')).toBe(true);
});

test.each([
  ['cancel', 1, ['expense', 'fuel']],
  ['confirm', 0, ['expense', 'fuel']],
  ['other', 0, ['fuel']],
])(
  'deleting asks whether to keep the payments: %s',
  async (answer, left, expenseIds) => {
    await openWith({ price: 20 }, aPayment(), anExpense({ id: 'fuel' }));
    await press('accommodation-detail-delete');
    expect(part('deletion')).toHaveTextContent(/1 payment of €60\.00/);
    await press(`accommodation-detail-deletion-${answer}`);
    await waitFor(async () =>
      expect(await stored('accommodation')).toHaveLength(left)
    );
    expect((await stored('expense')).map(({ id }) => id).sort()).toEqual(
      expenseIds
    );
  }
);

test('a kept payment without a note is named after the deleted accommodation', async () => {
  await openWith({}, aPayment(), aPayment({ id: 'noted', note: 'Prepayment' }));
  await press('accommodation-detail-delete');
  await press('accommodation-detail-deletion-confirm');
  await waitFor(async () => expect(await stored('accommodation')).toEqual([]));
  const kept = await stored('expense');
  expect(kept.map(({ note }) => note).sort()).toEqual([
    'Fjord Camp',
    'Prepayment',
  ]);
  expect(kept.some(({ accommodationId }) => accommodationId)).toBe(false);
});

test('the calendar file has the booking, but not the gate code', async () => {
  await open(sampleLogbook('2026-10-13'));
  await press('accommodation-detail-calendar');
  await waitFor(() => expect(lastSharedFile()?.mimeType).toBe('text/calendar'));
  const unfolded = lastSharedFile().text.replace(/\r\n /g, '');
  expect(unfolded).toContain('DTSTART;VALUE=DATE:20261013');
  expect(unfolded).toContain('Booking reference: QC-20418');
  expect(unfolded).not.toContain('Gate code');
});

test('a visit on a locked trip is not an earlier visit', async () => {
  const earlier = (tripId, price) =>
    anAccommodation({
      id: tripId,
      tripId,
      price,
      checkIn: '2024-06-01',
      checkOut: '2024-06-02',
    });
  await openWith(
    {},
    aTrip({ id: 'secret', isProtected: true }),
    earlier('secret', 77),
    aTrip({ id: 'plain' }),
    earlier('plain', 11)
  );
  expect(
    await screen.findByTestId('accommodation-detail-visit')
  ).toHaveTextContent(/€11\.00/);
});
