import fc from 'fast-check';

import { distanceKm } from '../geo/index.ts';
import { filterPoint, speedKmh, type FilterState } from './filter.ts';
import { asStored, splitSegments, type TrackPoint } from './point.ts';

const at = (lat: number, seconds: number, accuracyM?: number) => ({
  lat,
  lon: 11,
  time: seconds * 1000,
  accuracyM,
});

function filter(points: TrackPoint[]) {
  const state: FilterState = { distanceKm: 0 };
  const kept: TrackPoint[] = [];
  for (const point of points) filterPoint(state, asStored(point), kept);
  const segments = splitSegments(kept);
  const lats = segments.map((segment) => segment.map((point) => point.lat));
  return { km: state.distanceKm, segments, lats };
}

test('keeps an accuracy of 50 m and drops a worse one', () => {
  const { lats } = filter([at(48, 0, 50), at(48.001, 9, 50.1), at(48.002, 20)]);
  expect(lats).toEqual([[48, 48.002]]);
});

test('drops positions that are not on earth, and 0,0', () => {
  const { lats } = filter([
    { lat: 91, lon: 11 },
    { lat: 48, lon: -181 },
    { lat: NaN, lon: 11 },
    { lat: 0, lon: 0 },
    { lat: 0, lon: 11 },
  ]);
  expect(lats).toEqual([[0]]);
});

test('measures jitter from the last kept point, so a slow walk still counts', () => {
  const { lats } = filter([at(48, 0), at(48.00002, 2), at(48.00004, 4)]);
  expect(lats).toEqual([[48, 48.00004]]);
});

test('drops a spike, also one that is reported twice', () => {
  const { km, lats } = filter([
    at(48, 0),
    at(49, 5),
    at(49, 5),
    at(48.001, 10),
  ]);
  expect(lats).toEqual([[48, 48.001]]);
  expect(km).toBeCloseTo(0.111, 3);
});

test('keeps 199 km/h and drops 201 km/h', () => {
  const after = (kmh: number) => at(48.1, (11.1195 / kmh) * 3600);
  expect(filter([at(48, 0), after(199)]).lats).toEqual([[48, 48.1]]);
  expect(filter([at(48, 0), after(201)]).lats).toEqual([[48]]);
});

test('starts a new segment where two dropped points agree', () => {
  const { km, lats } = filter([at(47.5, 0), at(48, 1), at(48.001, 11)]);
  expect(lats).toEqual([[47.5], [48, 48.001]]);
  expect(km).toBeCloseTo(0.111, 3);
});

test('does not count a step over 500 km', () => {
  const { km, lats } = filter([at(40, 0), at(48, 90_000), at(48.001, 90_010)]);
  expect(lats).toEqual([[40], [48, 48.001]]);
  expect(km).toBeCloseTo(0.111, 3);
});

test('whatever comes in, every counted step obeys the rules', () => {
  const fix = fc.record({
    lat: fc.oneof(fc.double({ min: 48, max: 48.001 }), fc.double()),
    lon: fc.constant(11),
    time: fc.option(fc.nat(100_000), { nil: undefined }),
  });
  const obeys = fc.property(fc.array(fix, { maxLength: 40 }), (fixes) => {
    const { km, segments } = filter(fixes);
    let sum = 0;
    for (const segment of segments) {
      segment.slice(1).forEach((point, index) => {
        const step = distanceKm(segment[index], point);
        expect(step).toBeGreaterThanOrEqual(0.003);
        expect(step).toBeLessThanOrEqual(500);
        expect(speedKmh(segment[index], point, step) ?? 0).toBeLessThanOrEqual(
          200
        );
        sum += step;
      });
    }
    expect(km).toBeCloseTo(sum, 9);
  });
  fc.assert(obeys, { seed: 6 });
});
