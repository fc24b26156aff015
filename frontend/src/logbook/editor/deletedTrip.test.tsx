import { act, screen, waitFor } from '@testing-library/react-native';

import { logbook, remove } from '@/logbook';
import {
  anAccommodation,
  anExpense,
  aPlace,
  aStage,
  aTrip,
} from '@testing/records';
import { deviceLogbook } from '../instance';
import { drafts } from '../store/drafts';
import { goTo, renderApp, restartApp } from '@testing/renderApp';
import { press, type } from '@testing/user';

const editors = [
  ['stage', 'StageEditor', 'notes', aStage()],
  ['place', 'PlaceEditor', 'title', aPlace()],
  ['expense', 'ExpenseEditor', 'note', anExpense()],
  ['accommodation', 'AccommodationEditor', 'name', anAccommodation()],
];

async function typeWhileTripIsDeleted([entity, route, field, record], trip) {
  await renderApp([trip, record]);
  await act(() => logbook.unlock('trip'));
  await goTo(route, { tripId: 'trip', [`${entity}Id`]: entity });
  await type(`${entity}-editor-${field}`, 'Typed');
  await act(() => logbook.commit([remove('trip', { id: 'trip' })]));
}

test.each(editors)(
  'a dirty %s form outlasts its trip, and saves into a new one like it',
  async (...editor) => {
    const [entity, , field] = editor;
    await typeWhileTripIsDeleted(editor, aTrip({ isProtected: true }));
    await press(`${entity}-editor-save`);
    await waitFor(() =>
      expect(screen.queryByTestId(`${entity}-editor`)).toBeNull()
    );

    const [{ id, trip }] = logbook.read.trips();
    expect(id).not.toBe('trip');
    expect(trip).toMatchObject({ title: 'Norway 2025', isProtected: true });
    expect(await act(() => logbook.read.tripRecords(entity, id))).toMatchObject(
      [{ [field]: 'Typed' }]
    );
  }
);

test('the form of a deleted protected trip still goes with the lock', async () => {
  await typeWhileTripIsDeleted(editors[0], aTrip({ isProtected: true }));
  await type('stage-editor-notes', 'Typed on');
  await act(async () => logbook.lockAll());
  expect(screen.queryByTestId('stage-editor')).toBeNull();
  expect(logbook.read.drafts()).toEqual([]);
});

test.each([
  [false, ['Typed on']],
  [true, []],
])(
  'after a restart, the draft of a deleted trip (protected: %s) saves as %j',
  async (isProtected, notes) => {
    await typeWhileTripIsDeleted(editors[0], aTrip({ isProtected }));
    await type('stage-editor-notes', 'Typed on');
    await restartApp();
    if (!isProtected) {
      await press('dashboard-draft-continue');
      await press('stage-editor-save');
      await screen.findByTestId('dashboard-trip');
    }
    const stages = await act(() => logbook.read.allRecords('stage'));
    expect(stages.map((stage) => stage.notes)).toEqual(notes);
    expect(deviceLogbook.store.peek(drafts)).toEqual([]);
  }
);
