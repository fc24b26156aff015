import { oneRow, read } from './testing/read.ts';

test.each([
  '2025-06-14',
  '2025/6/14',
  '20250614',
  '14.06.2025',
  '14. 6. 2025',
  '14.6.25',
  '14/06/2025',
  '6/14/25',
  '14-06-2025',
  '14-Jun-25',
  'June 14th, 2025',
  'Saturday, 14 June 2025',
  'Sa., 14. Juni 2025',
  'Sa 14.06.2025',
  'sam. 14 juin 2025',
  '14 июня 2025 г.',
  '14.июн.25',
  '14.06.2025г.',
  '45822',
  '45822.0',
  '2025-06-14 00:00:00',
  '６/１４/２０２５',
  "'14.06.2025",
])('%s is 14 June 2025', (cell) => {
  const [found] = read(oneRow({ 'Check-in': cell })).found;
  expect(found).toMatchObject({
    checkIn: '2025-06-14',
    checkOut: '2025-06-16',
  });
  expect(found.checkInTime).toBeUndefined();
});

test.each([
  ['1er août 2025', '2025-08-01'],
  ['mar. 4 févr. 2025', '2025-02-04'],
  ['3. Mrz 21', '2021-03-03'],
  ['3. Maerz 2021', '2021-03-03'],
  ['3 мая 2021', '2021-05-03'],
  ['03.04.98', '1998-04-03'],
])('%s is %s', (cell, checkIn) => {
  expect(read(oneRow({ 'Check-in': cell })).found).toMatchObject([{ checkIn }]);
});

test.each([
  '14.06.2025 23:30',
  '6/14/2025 11:30 PM',
  '2025-06-14T23:30:00-08:00',
  '2025-06-14T23:30:00.000Z',
  '14 juin 2025 à 23h30',
  '14.06.2025, 23:30 Uhr',
  '45822,979167',
])('%s keeps its day and gives the time', (cell) => {
  expect(read(oneRow({ 'Check-in': cell })).found).toMatchObject([
    { checkIn: '2025-06-14', checkInTime: '23:30' },
  ]);
});

test.each([
  '31.02.2025',
  '14.06.',
  'June 2025',
  '2025',
  '13/13/2025',
  '14.06.205',
  '#REF!',
  '3 jui 2025',
])('%s is no date', (value) => {
  expect(read(oneRow({ 'Check-in': value })).problems).toEqual([
    { row: 2, cause: 'notADay', column: 'checkIn', value },
  ]);
});

test.each([
  ['03.–05.05.2021', '2021-05-03', '2021-05-05'],
  ['03.05.-05.05.21', '2021-05-03', '2021-05-05'],
  ['du 3 au 5 mai 2021', '2021-05-03', '2021-05-05'],
  ['30 Dec – 2 Jan 2022', '2021-12-30', '2022-01-02'],
  ['May 3-5, 2021', '2021-05-03', '2021-05-05'],
  ['2021-05-03 - 2021-05-05', '2021-05-03', '2021-05-05'],
])('the period %s runs from %s to %s', (cell, checkIn, checkOut) => {
  expect(read(`Name;Datum\nA;${cell}`).found).toMatchObject([
    { checkIn, checkOut },
  ]);
});

describe('day and month with slashes', () => {
  const doubtful = 'Name,Check-in,Check-out\nA,03/04/2025,05/04/2025';

  test('are asked for when both orders give valid rows', () => {
    expect(read(doubtful)).toMatchObject({
      found: [],
      problems: [],
      questions: [{ kind: 'dateOrder', row: 2, example: '03/04/2025' }],
    });
    const answers = { dateOrder: 'monthFirst' };
    expect(read(doubtful, { answers }).found[0].checkIn).toBe('2025-03-04');
  });

  test.each([
    ['a day over 12', `${doubtful}\nB,4/13/2025,4/14/2025`, '2025-03-04'],
    [
      'a row that would run backwards',
      `${doubtful}\nB,12/05/2025,02/06/2025`,
      '2025-04-03',
    ],
    [
      'the nights',
      'Name,From,To,Nights\nA,03/04/2025,05/04/2025,2',
      '2025-04-03',
    ],
  ])('are settled by %s', (_, file, checkIn) => {
    const { found, questions } = read(file);
    expect(questions).toEqual([]);
    expect(found[0].checkIn).toBe(checkIn);
  });

  test.each([
    [
      'rows that contradict each other',
      'B,4/13/2025,4/14/2025\nC,13/4/2025,14/4/2025',
    ],
    ['one mistyped row', 'B,03/06/2025,05/05/2025'],
  ])('are not settled by %s', (_, more) => {
    expect(read(`${doubtful}\n${more}`).questions).toHaveLength(1);
  });
});

test('a sheet of arrivals only is asked how long each lasted', () => {
  const file = 'Datum;Platz\n01.05.2025;A\n04.05.2025;B';
  const nights = (answer: string) =>
    read(file, { answers: { nights: answer } }).found.map(
      (each) => each.nights
    );
  expect(read(file).questions).toMatchObject([{ kind: 'nights' }]);
  expect(nights('oneNight')).toEqual([1, 1]);
  expect(nights('untilNextRow')).toEqual([3, 1]);
});

test('each bad row is listed with its cause, and the good ones are kept', () => {
  const { found, problems } = read(
    [
      'Name;Check-in;Check-out;Nights',
      'Day visit;2025-05-01;2025-05-01;0',
      'Backwards;2025-05-03;2025-05-01;',
      'Miscounted;2025-05-01;2025-05-03;5',
      'Open end;2025-05-01;;',
      ';2025-05-01;2025-05-03;',
      'No dates;;;',
      'Negative;2025-05-01;;-2',
      'Total Autohof;2025-05-01;;1',
    ].join('\n')
  );
  expect(found.map(({ name }) => name)).toEqual(['Day visit', 'Total Autohof']);
  expect(
    problems.map(({ row, column, cause }) => [row, column, cause])
  ).toEqual([
    [3, 'checkOut', 'checkOutBeforeCheckIn'],
    [4, 'nights', 'nightsDisagree'],
    [5, 'checkOut', 'required'],
    [6, 'name', 'required'],
    [7, 'checkIn', 'required'],
    [8, 'nights', 'invalid'],
  ]);
});
