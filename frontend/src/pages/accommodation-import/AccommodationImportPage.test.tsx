import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { willPickFile } from '@testing/files';
import { anAccommodation, aTrip } from '@testing/records';
import { goTo, renderApp } from '@testing/renderApp';

import { logbook } from '@/logbook';
import { deviceStorage } from '@/shared/storage/deviceStorage';

const history = [
  'Trip,Name,Check-in,Nights,Total',
  'norway 2025,Fjord Camp,2025-06-14,3,60 EUR',
  'Tuscany,Casa Rosa,2024-10-01,3,150 EUR',
  'Tuscany,Lost,someday,1,',
].join('\n');

async function pick(content: string | Uint8Array) {
  await goTo('AccommodationImport');
  willPickFile('nights.csv', content);
  await fireEvent.press(screen.getByTestId('spreadsheet-import-pick'));
}

async function confirm() {
  const button = await screen.findByTestId('spreadsheet-import-confirm');
  await waitFor(() => expect(button).toBeEnabled());
  await fireEvent.press(button);
}

const stored = (entity: 'accommodation' | 'expense') =>
  logbook.read.allRecords(entity);

afterEach(() => jest.restoreAllMocks());

test('nothing is written until confirmed; then trips, accommodations and payments are', async () => {
  await renderApp([aTrip()]);
  await pick(history);
  await screen.findByText('Import 2 accommodations');
  await fireEvent.press(screen.getByText('Problems: 1'));
  expect(screen.getByTestId('spreadsheet-import-problem')).toHaveTextContent(
    /Row 4, Check-in.*someday.*not a date/
  );
  expect(await stored('accommodation')).toEqual([]);

  await confirm();
  await screen.findByText('2 accommodations imported');
  expect(logbook.read.trips()).toHaveLength(2);
  expect(await logbook.read.tripRecords('expense', 'trip')).toMatchObject([
    { amount: 60, category: 'lodging' },
  ]);
});

test('a locked trip is neither matched nor searched for duplicates', async () => {
  await renderApp([aTrip({ isProtected: true }), anAccommodation()]);
  await pick(history);
  await screen.findByText('New trip: norway 2025');
  expect(screen.queryByText(/Skipped/)).toBeNull();
  await confirm();
  await screen.findByText('2 accommodations imported');
  await act(() => logbook.unlock('trip'));
  expect(await logbook.read.tripRecords('accommodation', 'trip')).toHaveLength(
    1
  );
});

test('a failed write imports nothing and keeps the preview for another try', async () => {
  await renderApp();
  await pick(history);
  await screen.findByText('Import 2 accommodations');
  await fireEvent.press(screen.getByTestId('spreadsheet-import-paid'));
  const write = jest
    .spyOn(deviceStorage, 'setMany')
    .mockRejectedValue(new Error('Disk full'));
  await confirm();
  await screen.findByText(/could not write/);
  expect(logbook.read.trips()).toEqual([]);

  write.mockRestore();
  await confirm();
  await screen.findByText('2 accommodations imported');
  expect(await stored('accommodation')).toHaveLength(2);
  expect(await stored('expense')).toEqual([]);
});

test.each([
  [/Save As and CSV/, 'PK\x03\x04'],
  [/The limit is 10 MB/, new Uint8Array(10 * 1024 * 1024 + 1)],
])('a refused file is told %s', async (message, content) => {
  await renderApp();
  await pick(content);
  expect(await screen.findByText(message)).toBeOnTheScreen();
});
