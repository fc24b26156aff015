import { fireEvent, screen, within } from '@testing-library/react-native';

import { navigationRef } from '@/shared/navigation/navigationRef';
import { aTrip } from '@testing/records';
import { goTo, openTab, renderApp } from '@testing/renderApp';

async function expectCreateButton(emptyState, editor) {
  const state = within(await screen.findByTestId(emptyState));
  await fireEvent.press(state.getAllByRole('button')[0]);
  expect(navigationRef.getCurrentRoute().name).toBe(editor);
}

test.each([
  ['Dashboard', 'dashboard-empty', 'TripEditor'],
  ['Trips', 'trips-list-empty', 'TripEditor'],
  ['Accommodations', 'accommodation-list-empty', 'AccommodationEditor'],
  ['Vehicles', 'vehicles-list-empty', 'VehicleEditor'],
])('the empty %s tab offers to create', async (tab, emptyState, editor) => {
  await renderApp();
  await openTab(tab);
  await expectCreateButton(emptyState, editor);
});

test.each([
  ['map', 'trip-map-empty', 'PlaceEditor'],
  ['stages', 'trip-timeline-empty', 'StageEditor'],
  ['accommodations', 'trip-accommodations-empty', 'AccommodationEditor'],
  ['expenses', 'trip-expenses-empty', 'ExpenseEditor'],
])(
  'a trip’s empty %s section offers to create',
  async (section, emptyState, editor) => {
    await renderApp([aTrip()]);
    await goTo('TripDetail', { tripId: 'trip', section });
    await expectCreateButton(emptyState, editor);
  }
);
