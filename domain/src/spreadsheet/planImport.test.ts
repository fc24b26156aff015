import { runAtOnce } from '../slices/index.ts';
import { planImport, type PlanOptions } from './index.ts';
import { oneRow, read } from './testing/read.ts';

function plan(file: string, options: Partial<PlanOptions> = {}) {
  let ids = 0;
  return runAtOnce(
    planImport(read(file).entries, {
      trips: [],
      accommodations: [],
      today: '2026-01-01',
      pastIsPaid: true,
      newId: () => `id${++ids}`,
      titleForYear: (year) => `Travels ${year}`,
      ...options,
    })
  );
}

const sheet = (...rows: string[]) =>
  ['Trip;Name;Check-in;Nights;Reference', ...rows].join('\n');

describe('trips', () => {
  test('are created to span their rows, and a title carries down to rows that follow on', () => {
    const { newTrips } = plan(
      sheet(
        'Ostsee;A;2021-05-03;2',
        ';B;2021-05-05;4',
        ';C;2021-09-01;1',
        'ostsee;D;2023-05-03;2'
      )
    );
    expect(newTrips).toMatchObject([
      { title: 'Ostsee', startDate: '2021-05-03', endDate: '2021-05-09' },
      { title: 'Travels 2021', startDate: '2021-09-01' },
      { title: 'ostsee', startDate: '2023-05-03' },
    ]);
  });

  test('are matched by title, the nearest of namesakes, or else by dates', () => {
    const trips = [2020, 2021].map((year) => ({
      id: `allgau${year}`,
      title: 'Allgäu',
      startDate: `${year}-05-01`,
      endDate: `${year}-05-20`,
    }));
    const { newTrips, planned } = plan(
      sheet(';B;2020-05-05;1', 'ALLGAU;A;2021-05-22;2'),
      { trips }
    );
    expect(newTrips).toEqual([]);
    expect(planned.map(({ accommodation }) => accommodation.tripId)).toEqual([
      'allgau2020',
      'allgau2021',
    ]);
  });
});

test('duplicates of the logbook and of earlier rows are skipped, but a second room is none', () => {
  const file = sheet(
    'T;Hôtel;2021-05-03;2;R1',
    'T;HOTEL;2021-05-03;2;',
    'T;Hôtel;2021-05-03;2;R2'
  );
  const first = plan(file);
  expect(first.planned.map(({ row }) => row)).toEqual([2, 4]);
  expect(first.duplicates.map(({ row }) => row)).toEqual([3]);
  const accommodations = first.planned.map((each) => each.accommodation);
  expect(plan(file, { accommodations })).toMatchObject({
    planned: [],
    newTrips: [],
  });
});

const paidIn = (cells: Record<string, string>, pastIsPaid = true) =>
  plan(oneRow({ Total: '60 €', ...cells }), {
    pastIsPaid,
  }).planned[0].expenses.map(({ amount }) => amount);

test.each([
  [{}, [60]],
  [{ 'Check-in': '2026-06-01' }, []],
  [{ 'Check-in': '2025-12-31' }, []],
  [{ Status: 'Cancelled' }, []],
  [{ Total: 'free' }, []],
  [{ Paid: '' }, []],
  [{ Paid: 'no' }, []],
  [{ Bezahlt: 'offen' }, []],
  [{ Paid: '1' }, [60]],
  [{ Payé: 'oui', 'Check-in': '2026-06-01' }, [60]],
  [{ 'Bezahlt am': '01.06.2025' }, [60]],
  [{ Paid: '25,00 €' }, [25]],
  [{ Anzahlung: '25' }, [25, 35]],
  [{ Anzahlung: '25', 'Check-in': '2026-06-01' }, [25]],
  [{ 'Amount paid': '25' }, [25]],
  [{ Paid: '25', Status: 'Cancelled' }, [25]],
])('with %j the payments are %j', (cells, amounts) => {
  expect(paidIn(cells)).toEqual(amounts);
});

test('the user can turn the paid rule off, but not overrule a Paid column', () => {
  expect(paidIn({}, false)).toEqual([]);
  expect(paidIn({ Paid: 'yes' }, false)).toEqual([60]);
});

test('a payment is a lodging expense on the day of arrival, linked to its accommodation', () => {
  const [{ accommodation, expenses }] = plan(oneRow({ Total: '60 €' })).planned;
  expect(expenses).toMatchObject([
    {
      accommodationId: accommodation.id,
      tripId: accommodation.tripId,
      category: 'lodging',
      date: '2025-06-14',
    },
  ]);
});
