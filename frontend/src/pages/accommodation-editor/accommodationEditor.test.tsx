import { addDays, localDay } from '@camper/domain/days';
import { screen, waitFor } from '@testing-library/react-native';

import { logbook } from '@/logbook';
import { editor, stored } from '@testing/accommodationEditor';
import { pick } from '@testing/pickers';
import { anAccommodation, aTrip } from '@testing/records';
import { goTo, openTab, restartApp } from '@testing/renderApp';
import { press } from '@testing/user';

const day = (offset) => addDays(localDay(new Date()), offset);
const june = aTrip({ startDate: '2025-06-01', endDate: '2025-06-30' });
const running = aTrip({ startDate: day(-3), endDate: day(10) });

test('acceptance 7: a holiday rental from the 1st to the 4th at 50 EUR shows 3 nights and 150 EUR, and its filter lists it', async () => {
  await editor.open([june, anAccommodation()]);
  await editor.press('kind-holiday_rental');
  await editor.fill({ name: 'Casa Rosa', price: '50' });
  await editor.chooseDays('2025-06-01', '2025-06-04');
  expect(await editor.find('nights')).toHaveTextContent('3 nights');
  expect(await editor.find('total')).toHaveTextContent('€150.00');
  await editor.save();

  await openTab('Accommodations');
  await screen.findByText('Fjord Camp');
  await press('accommodation-list-kind-holiday_rental');
  await waitFor(() => expect(screen.queryByText('Fjord Camp')).toBeNull());
  expect(screen.getByTestId('accommodation-list-row')).toHaveTextContent(
    /Casa Rosa.*3\snights.*€150\.00/
  );
});

test('every folded field is saved', async () => {
  await editor.edit([june, anAccommodation()]);
  await editor.press('booking', 'place', 'arrival', 'facilities', 'review');
  await editor.press(
    'status-confirmed',
    'rating-4',
    'wouldReturn-no',
    'basis-free'
  );
  await editor.press('facility-wifi-yes', 'facility-dogs-no');
  await editor.press('facility-showers-yes', 'facility-showers-yes');
  const texts = {
    bookingRef: 'QC-1',
    bookedThrough: 'Phone',
    bookingLink: 'https://example.com/b/1',
    address: 'Strandgata 1',
    phone: '+47 555',
    email: 'camp@example.com',
    website: 'example.com',
    pitchNumber: '42',
    arrivalNotes: 'Gate 1234',
    notes: '<b>A & B</b> {{count}}',
  };
  const picked = {
    checkInTime: '15:00',
    checkOutTime: '10:30',
    freeCancellationUntil: '2025-06-01',
    balanceDueOn: '2025-06-07',
  };
  await editor.fill({
    ...texts,
    people: '2',
    position: `62°28'19.2"N 6°09'18"E`,
  });
  for (const [name, value] of Object.entries(picked))
    await pick(`accommodation-editor-${name}`, value);
  await editor.press('country');
  await editor.fill({ 'country-option-search': 'norw' });
  await editor.press('country-option-NO');
  await editor.save();

  const [saved] = await stored('accommodation');
  expect(saved).toMatchObject({
    ...texts,
    ...picked,
    ...{ people: 2, lat: 62.472, lon: 6.155, country: 'NO', isFree: true },
    ...{ bookingStatus: 'confirmed', rating: 4, wouldReturn: false },
  });
  expect(saved.facilities).toEqual({ wifi: true, dogs: false });
});

test('a mistake in a closed section opens it, and nothing typed is lost', async () => {
  await editor.edit([june, anAccommodation()]);
  await editor.press('place');
  await editor.fill({ name: ' ', position: '91, 6', price: '1e3' });
  await editor.press('place', 'save');
  expect(await editor.find('position-error')).toHaveTextContent(/latitude/);
  expect(await editor.find('name-error')).toHaveTextContent(/Fill in/);
  expect(await editor.find('price-error')).toHaveTextContent(/digits/);
  expect(await editor.find('position')).toHaveDisplayValue('91, 6');
  expect(await stored('accommodation')).toMatchObject([{ name: 'Fjord Camp' }]);
});

test('a day visit at a price per night comes to nothing, and offers a total price', async () => {
  await editor.edit([june, anAccommodation({ price: 20 })]);
  await editor.chooseDays('2025-06-14', '2025-06-14');
  expect(await editor.find('nights')).toHaveTextContent('0 nights');
  expect(await editor.find('total')).toHaveTextContent('€0.00');
  await editor.press('no-night-action');
  expect(await editor.find('total')).toHaveTextContent('€20.00');
});

test('a new one starts where the last ends, follows the trip, and only hints at an overlap', async () => {
  const other = aTrip({
    id: 'other',
    title: 'Alps',
    startDate: '2024-02-01',
    endDate: '2024-02-09',
  });
  await editor.open([june, other, anAccommodation()], { tripId: 'other' });
  expect(await editor.find('dates')).toHaveTextContent(/1–2 Feb 2024/);
  await editor.press('trip', 'trip-option-trip');
  expect(await editor.find('dates')).toHaveTextContent(/17–18 Jun 2025/);

  await editor.press('dates');
  expect(await editor.find('day-2025-06-16')).toHaveAccessibleName(
    /Fjord Camp/
  );
  expect(await editor.find('day-2025-06-17')).not.toHaveAccessibleName(
    /Fjord Camp/
  );
  await editor.press('day-2025-06-16', 'calendar-done');
  expect(screen.getByText(/overlap with “Fjord Camp”/)).toBeTruthy();
  await editor.fill({ name: 'Second' });
  await editor.save();
  expect(await stored('accommodation')).toHaveLength(2);
});

test('tonight: a name and Save log today at the current position, with the last kind and currency', async () => {
  const last = anAccommodation({
    kind: 'parking',
    currency: 'NOK',
    checkIn: day(-2),
    checkOut: day(-1),
  });
  await editor.open([running, last], { intent: 'tonight' });
  await screen.findByText('Position: 62.472, 6.155');
  await editor.fill({ name: 'Pass' });
  await editor.save();
  expect(await stored('accommodation')).toContainEqual(
    expect.objectContaining({
      ...{ name: 'Pass', tripId: 'trip', kind: 'parking', currency: 'NOK' },
      ...{ checkIn: day(0), checkOut: day(1), lat: 62.472, lon: 6.155 },
    })
  );
});

test('tonight without a running trip or a position: one Save creates the trip too', async () => {
  require('expo-location').phone.answer = 'denied';
  await editor.open([june], { intent: 'tonight' });
  await screen.findByRole('button', { name: 'Open settings' });
  await editor.fill({ name: 'Pass', newTripTitle: 'Spontaneous' });
  await editor.save();
  const [trip] = logbook.read.trips();
  expect(trip).toMatchObject({ title: 'Spontaneous', status: 'active' });
  expect(await stored('accommodation')).toMatchObject([{ tripId: trip.id }]);
});

test('tonight here, left untouched, closes without a question', async () => {
  await editor.open([running], { intent: 'tonight' });
  await screen.findByText(/^Position: /);
  await press('header-close');
  await editor.closes();
  expect(logbook.read.drafts()).toEqual([]);
});

test('tonight with a locked trip asks for the trip, and unlocks the one chosen', async () => {
  await editor.open([aTrip({ ...running.record, isProtected: true })], {
    intent: 'tonight',
  });
  await editor.fill({ name: 'Pass' });
  await editor.press('save');
  await editor.find('trip-error');
  await editor.press('trip', 'trip-option-trip');
  await waitFor(() => expect(editor.query('trip-error')).toBeNull());
  await editor.save();
  expect(await stored('accommodation')).toMatchObject([
    { name: 'Pass', tripId: 'trip' },
  ]);
});

test('one more night changes nothing until Save', async () => {
  await editor.edit([june, anAccommodation()], { intent: 'extend' });
  expect(await editor.find('nights')).toHaveTextContent('4 nights');
  expect(await stored('accommodation')).toMatchObject([
    { checkOut: '2025-06-17' },
  ]);
  await editor.save();
  expect(await stored('accommodation')).toMatchObject([
    { checkOut: '2025-06-18' },
  ]);
});

test('staying again copies the place into the running trip, but not the booking', async () => {
  const now = aTrip({ ...running.record, id: 'now' });
  const tariff = { kind: 'electricity', basis: 'per_unit', amount: 0.8 };
  const visit = anAccommodation({
    ...{ lat: 60, lon: 5, price: 30, bookingRef: 'OLD', rating: 5 },
    extras: [
      { ...tariff, quantity: 12 },
      { kind: 'discount', basis: 'once', amount: 5 },
    ],
  });
  await editor.edit([june, now, visit], { intent: 'again' });
  await editor.save();
  const [copy] = await logbook.read.tripRecords('accommodation', 'now');
  expect(copy).toMatchObject({
    name: 'Fjord Camp',
    lat: 60,
    price: 30,
    checkIn: day(0),
  });
  expect([copy.bookingRef, copy.rating, copy.extras]).toEqual([
    undefined,
    undefined,
    [tariff],
  ]);
  expect(await stored('accommodation')).toHaveLength(2);
});

test('a half-typed bill comes back after the app is killed', async () => {
  await editor.edit([june, anAccommodation()]);
  await editor.press('extras', 'add-extra', 'extra-dog');
  await editor.fill({ 'extras.0.amount': '3' });
  await restartApp();
  await goTo('AccommodationEditor', {
    tripId: 'trip',
    accommodationId: 'accommodation',
  });
  expect(await editor.find('total')).toHaveTextContent('€9.00');
});
