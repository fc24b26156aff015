import { northwards } from '../../testing/gpxFiles.ts';
import { encodePoints } from '../gps/index.ts';
import type { Place, Stage } from '../records/index.ts';
import { runAtOnce } from '../slices/index.ts';
import {
  MAX_TRIP_LINE_POINTS,
  nearestTripDay,
  tripLines,
  tripTimeline,
} from './index.ts';

const stage = (id: string, date: string, order: number) =>
  ({ id, date, order }) as Stage;
const place = (id: string, date: number, hour: number) =>
  ({ id, time: new Date(2025, 5, date, hour).toISOString() }) as Place;

test('the timeline runs by day, stages by their order before places by their time', () => {
  const timeline = tripTimeline(
    [
      stage('late', '2025-06-15', 0),
      stage('a-second', '2025-06-14', 2),
      stage('first', '2025-06-14', 1),
    ],
    [place('night', 14, 23), place('dawn', 14, 0), place('eve', 13, 23)]
  );
  expect(timeline.map((one) => [one.record.id, one.startsDay])).toEqual([
    ['eve', true],
    ['first', true],
    ['a-second', false],
    ['dawn', false],
    ['night', false],
    ['late', true],
  ]);
});

test.each([
  ['2025-06-01', '2025-06-10'],
  ['2025-06-15', '2025-06-15'],
  ['2025-07-01', '2025-06-20'],
])('on %s, a new entry is dated %s', (today, day) => {
  const trip = { startDate: '2025-06-10', endDate: '2025-06-20' };
  expect(nearestTripDay(trip, today)).toBe(day);
});

test('one outline is drawn whole, and two hundred are thinned with their ends kept', () => {
  const track = { outline: encodePoints(northwards({ points: 1000 })) };
  const [whole] = runAtOnce(tripLines([track, {}]));
  expect(whole).toHaveLength(1000);

  const lines = runAtOnce(tripLines(Array(200).fill(track)));
  expect(lines).toHaveLength(200);
  expect(lines.flat().length).toBeLessThanOrEqual(MAX_TRIP_LINE_POINTS + 400);
  expect([lines[0][0], lines[0].at(-1)]).toEqual([whole[0], whole.at(-1)]);
});
