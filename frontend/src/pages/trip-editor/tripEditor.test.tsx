import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { logbook, remove } from '@/logbook';
import { deviceLogbook } from '@/logbook/instance';
import { otherVersions } from '@/logbook/store/otherVersions';
import { navigationRef } from '@/shared/navigation/navigationRef';
import { deviceStorage } from '@/shared/storage/deviceStorage';
import { aTrip } from '@testing/records';
import { goTo, renderApp, restartApp } from '@testing/renderApp';
import { pick } from '@testing/pickers';
import { press, type } from '@testing/user';

const titles = () => logbook.read.trips().map(({ title }) => title);
const shownTitle = () => screen.getByTestId('trip-editor-title').props.value;
const editorCloses = () =>
  waitFor(() => expect(screen.queryByTestId('trip-editor')).toBeNull());
const arrive = (change) => act(() => logbook.commit([change]));

async function editTrip(fields) {
  await renderApp([aTrip(fields)]);
  await goTo('TripEditor', { tripId: 'trip' });
  await screen.findByTestId('trip-editor-title');
}

afterEach(() => jest.restoreAllMocks());

test('acceptance 1: a fresh install is empty, and a new trip adds exactly one card', async () => {
  await renderApp();
  await fireEvent.press(screen.getByRole('tab', { name: 'Trips' }));
  await press('trips-list-empty-new-trip');
  await type('trip-editor-title', 'Norway 2025');
  await press('trip-editor-save');
  expect(await screen.findAllByTestId('trips-list-card')).toHaveLength(1);
  expect(screen.getByTestId('trips-list-card')).toHaveTextContent(
    /Norway 2025/
  );
});

test('acceptance 2: an end before the start is refused, and nothing changes', async () => {
  await editTrip({ startDate: '2025-06-10', endDate: '2025-06-20' });
  await pick('trip-editor-end', '2025-06-09');
  await press('trip-editor-save');
  expect(await screen.findByTestId('trip-editor-end-error')).toHaveTextContent(
    /start/i
  );
  expect(logbook.read.trip('trip').trip.endDate).toBe('2025-06-20');
});

test.each([
  ['', false],
  ['   ', false],
  ['x', true],
  ['x'.repeat(80), true],
  ['x'.repeat(81), false],
])('the title "%s" is saved: %s', async (title, isSaved) => {
  await editTrip();
  await type('trip-editor-title', title);
  await press('trip-editor-save');
  if (isSaved) await editorCloses();
  else await screen.findByTestId('trip-editor-title-error');
  expect(titles()).toEqual([isSaved ? title : 'Norway 2025']);
});

test('going back asks only when the form is dirty', async () => {
  await editTrip();
  await type('trip-editor-title', 'Changed');
  await act(async () => navigationRef.goBack());
  await press('trip-editor-discard-cancel');
  expect(shownTitle()).toBe('Changed');

  await type('trip-editor-title', 'Norway 2025');
  await press('header-close');
  await editorCloses();
});

test('a failed write shows an error and keeps the form, and Save then works', async () => {
  await editTrip();
  await type('trip-editor-title', 'Changed');
  const fullDisk = jest
    .spyOn(deviceStorage, 'setMany')
    .mockRejectedValue(new Error('Disk full'));
  await press('trip-editor-save');
  expect(await screen.findByTestId('trip-editor-failure')).toHaveTextContent(
    /Free some space/
  );
  expect([shownTitle(), ...titles()]).toEqual(['Changed', 'Norway 2025']);

  fullDisk.mockRestore();
  await press('trip-editor-save');
  await editorCloses();
  expect(titles()).toEqual(['Changed']);
});

test('a draft is offered again after a restart, until it is discarded', async () => {
  await editTrip();
  await type('trip-editor-title', 'Half typed');
  await waitFor(() => expect(logbook.read.drafts()).toHaveLength(1));
  await restartApp();
  await press('dashboard-draft-continue');
  await screen.findByTestId('trip-editor-recovered');
  expect(shownTitle()).toBe('Half typed');

  await press('header-close');
  await press('trip-editor-discard-confirm');
  await editorCloses();
  expect([logbook.read.drafts(), titles()]).toEqual([[], ['Norway 2025']]);
});

test('locking takes the form away, and unlocking brings its input back', async () => {
  await renderApp([aTrip({ isProtected: true })]);
  await act(() => logbook.unlock('trip'));
  await goTo('TripEditor', { tripId: 'trip' });
  await type('trip-editor-title', 'Secret');
  await act(async () => logbook.lockAll());
  await editorCloses();
  expect(logbook.read.drafts()).toEqual([]);

  await act(() => logbook.unlock('trip'));
  await waitFor(() => expect(shownTitle()).toBe('Secret'));
});

describe('a change that arrives while the form is open', () => {
  const kept = () =>
    deviceLogbook.read
      .deviceValues(otherVersions, () => [])
      .map(({ version }) => version.title);

  test('shows at once in an untouched form', async () => {
    await editTrip();
    await arrive(aTrip({ title: 'Theirs' }));
    expect(shownTitle()).toBe('Theirs');
    await press('trip-editor-save');
    await editorCloses();
    expect(kept()).toEqual([]);
  });

  test('leaves typed text alone, and is kept as the other version on Save', async () => {
    await editTrip();
    await type('trip-editor-title', 'Mine');
    await arrive(aTrip({ title: 'Theirs' }));
    expect([shownTitle(), kept()]).toEqual(['Mine', []]);
    await press('trip-editor-save');
    await editorCloses();
    expect([titles(), kept()]).toEqual([['Mine'], ['Theirs']]);
  });

  test('lets the draft be saved as new if it deleted the record', async () => {
    await editTrip();
    await type('trip-editor-title', 'Mine');
    await arrive(remove('trip', { id: 'trip' }));
    await press('trip-editor-save');
    await editorCloses();
    expect(titles()).toEqual(['Mine']);
    expect(logbook.read.trip('trip')).toBeUndefined();
  });
});
