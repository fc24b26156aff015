import { act, screen } from '@testing-library/react-native';

import { logbook } from '@/logbook';
import { aTrip, aVehicle } from '@testing/records';
import { goTo, openTab, renderApp } from '@testing/renderApp';
import { press, type } from '@testing/user';

test('a vehicle is listed once it is 25 m long at most', async () => {
  await renderApp();
  await openTab('Vehicles');
  await press('vehicles-list-new');
  await type('vehicle-editor-name', 'Road train');
  await type('vehicle-editor-plate', 'M-CL 1');
  await type('vehicle-editor-length', '25.01');
  await press('vehicle-editor-save');
  expect(
    await screen.findByTestId('vehicle-editor-length-error')
  ).toHaveTextContent(/at most 25\sm/);
  expect(logbook.read.vehicles()).toEqual([]);

  await type('vehicle-editor-length', '25');
  await press('vehicle-editor-save');
  expect(await screen.findByTestId('vehicles-list-row')).toHaveTextContent(
    /Road train.*Motorhome · Diesel · 25\sm · M-CL 1/
  );
});

test('deleting a vehicle only unlinks it, and leaves a locked trip as it was', async () => {
  await renderApp([
    aVehicle({ name: 'Old Hymer' }),
    aTrip({ vehicleId: 'vehicle', isProtected: true }),
  ]);
  await act(() => logbook.unlock('trip'));
  const before = logbook.read.trip('trip').trip;
  await act(async () => logbook.lockAll());

  await openTab('Vehicles');
  await press('vehicles-list-row');
  await press('vehicle-editor-delete');
  await press('vehicle-editor-deletion-confirm');
  await screen.findByTestId('vehicles-list-empty');

  await act(() => logbook.unlock('trip'));
  expect(logbook.read.trip('trip').trip).toEqual(before);
  await goTo('TripDetail', { tripId: 'trip' });
  expect(
    await screen.findByTestId('trip-detail-overview')
  ).not.toHaveTextContent(/Old Hymer/);
});
