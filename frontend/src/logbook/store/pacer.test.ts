import { openLogbook } from '@testing/openLogbook';
import { anExpense, aTrip } from '@testing/records';

afterEach(() => jest.restoreAllMocks());

/** On a device so slow that every look at the clock finds the slice used up. */
async function pausesIn(expenseCount: number) {
  const logbook = await openLogbook();
  let time = 0;
  jest.spyOn(performance, 'now').mockImplementation(() => (time += 100));
  const timers = jest.spyOn(globalThis, 'setTimeout');
  const expenses = Array.from({ length: expenseCount }, (_, index) =>
    anExpense({ id: `expense${index}` })
  );
  await logbook.commit([aTrip(), ...expenses]);
  expect(await logbook.read.tripRecords('expense', 'trip')).toHaveLength(
    expenseCount
  );
  return timers.mock.calls.length;
}

test('a small commit never pauses', async () =>
  expect(await pausesIn(20)).toBe(0));

test('a large commit lets the screen draw while it validates and while it encodes', async () =>
  expect(await pausesIn(2000)).toBeGreaterThan(15));
