import { act, renderHook } from '@testing-library/react-native';
import { eraseFiles, lastSharedFile } from '@testing/files';
import { anAccommodation, anExpense, aTrip } from '@testing/records';
import { renderApp } from '@testing/renderApp';

import { logbook } from '@/logbook';

import { useSpreadsheetExport } from './useSpreadsheetExport';

async function selectAll(trip = aTrip()) {
  eraseFiles();
  await renderApp([
    trip,
    anAccommodation({ price: 20 }),
    anExpense({ accommodationId: 'accommodation', amount: 25.5 }),
  ]);
  await act(() => logbook.unlock('trip'));
  const selection = await act(() => logbook.read.allRecords('accommodation'));
  const { result } = await renderHook(useSpreadsheetExport);
  return () => act(() => result.current(selection));
}

test('the selection reaches the share sheet with its trip and the amount paid', async () => {
  const runExport = await selectAll();
  await runExport();
  const file = lastSharedFile()!;
  expect(file.name).toMatch(/^Accommodations \d{4}-\d\d-\d\d\.csv$/);
  expect([...file.bytes.subarray(0, 3)]).toEqual([0xef, 0xbb, 0xbf]);
  expect(file.text).toMatch(/\nNorway 2025,Fjord Camp,.*,60.00,EUR,25.50,/);
});

test('nothing leaves once a selected trip has locked', async () => {
  const runExport = await selectAll(aTrip({ isProtected: true }));
  await act(async () => logbook.lockAll());
  await runExport();
  expect(lastSharedFile()).toBeUndefined();
});
