import fc from 'fast-check';

import { northwards, windingRoad } from '../../testing/gpxFiles.ts';
import { trackChunkSchema, trackSchema } from '../records/index.ts';
import { runAtOnce } from '../slices/index.ts';
import {
  asStored,
  chunksOfTrack,
  decodeOutline,
  decodePoints,
  encodePoints,
  MAX_OUTLINE_POINTS,
  packTrack,
  POINTS_PER_CHUNK,
  trackRecords,
  unpackPoints,
  type TrackPoint,
} from './index.ts';

const pack = (...segments: TrackPoint[][]) =>
  runAtOnce(
    packTrack(
      segments.flatMap((points) =>
        points.map((point, index) => ({
          ...asStored(point),
          startsSegment: index === 0,
        }))
      )
    )
  );
const identity = { id: 'track', tripId: 'trip', source: 'gpx' } as const;

describe('the codec', () => {
  const optional = (values: fc.Arbitrary<number>) =>
    fc.option(values, { nil: undefined });
  const within = (limit: number, steps: number) =>
    fc
      .integer({ min: -limit * steps, max: limit * steps })
      .map((n) => n / steps);

  test('gives back the stored points exactly', () => {
    const point = fc.record({
      lat: within(90, 1e6),
      lon: within(180, 1e6),
      ele: optional(within(9000, 10)),
      time: optional(fc.integer({ min: -6e13, max: 25e13 })),
      accuracyM: optional(fc.nat(50)),
      startsSegment: fc.boolean(),
    });
    const roundTrip = fc.property(fc.array(point), (points) => {
      expect(decodePoints(encodePoints(points))).toEqual(points);
    });
    fc.assert(roundTrip, { seed: 6 });
  });

  test('reads damaged text as points on earth, or none', () => {
    const onEarth = fc.property(fc.string({ maxLength: 60 }), (text) =>
      decodePoints(text).every(
        ({ lat, lon }) => Math.abs(lat) <= 90 && Math.abs(lon) <= 180
      )
    );
    fc.assert(onEarth, { seed: 6 });
    const text = encodePoints(northwards({ points: 3 }));
    expect(decodePoints(text.slice(0, -1))).toHaveLength(2);
  });
});

describe('a packed track', () => {
  test('takes under 8 characters a point and unpacks across its chunks', () => {
    const road = windingRoad(10_000);
    const { track, chunks } = trackRecords(pack(road), identity);
    const data = chunksOfTrack(track, [...chunks].reverse())!;
    const points = runAtOnce(unpackPoints(data));

    expect(data.join('').length).toBeLessThan(8 * road.length);
    expect(points.slice(1)).toEqual(road.slice(1).map(asStored));
    expect(chunksOfTrack(track, chunks.slice(1))).toBeUndefined();
  });

  test('fits the records even with the longest values', () => {
    const wild = Array.from({ length: POINTS_PER_CHUNK }, (_, index) => {
      const sign = index % 2 ? 1 : -1;
      return {
        lat: sign * 90,
        lon: sign * 180,
        ele: sign * 99_999,
        time: sign > 0 ? 25e13 : -6e13,
        accuracyM: 25 + sign * 25,
      };
    });
    const { track, chunks } = trackRecords(pack(wild), identity);
    const updatedAt = '2026-07-14T08:00:00Z';
    expect(
      trackSchema.safeParse({ ...track, updatedAt }).error
    ).toBeUndefined();
    expect(
      trackChunkSchema.safeParse({ ...chunks[0], updatedAt }).success
    ).toBe(true);
  });

  test('leaves out a stale first fix, with its date', () => {
    const stale = { lat: 25, lon: 121, time: Date.UTC(2020, 0) };
    expect(pack([stale], northwards({ points: 11 }))).toMatchObject({
      pointCount: 11,
      distanceKm: 0.2,
      startedAt: '2026-07-14T08:00:00.000Z',
      endedAt: '2026-07-14T08:00:10.000Z',
    });
  });
});

describe('the outline', () => {
  test('keeps only the ends of each straight segment', () => {
    const from = { lat: 50, lon: 12, time: 0 };
    const { outline } = pack(
      northwards({ points: 500 }),
      northwards({ points: 500, from })
    );
    expect(decodeOutline(outline)).toMatchObject([
      [{ lat: 48, lon: 11 }, { lon: 11 }],
      [{ lat: 50, lon: 12 }, { lon: 12 }],
    ]);
  });

  test('keeps the turn of a drive there and back', () => {
    const there = northwards({ points: 101 });
    const [line] = decodeOutline(
      pack([...there, ...[...there].reverse()]).outline
    );
    expect(line.map((point) => point.lat)).toEqual([48, 48.017986, 48]);
  });

  test('stays small for a long road and for thousands of segments', () => {
    const road = windingRoad(30_000);
    const pairs = Array.from({ length: 5000 }, (_, n) =>
      road.slice(n * 6, n * 6 + 2)
    );
    for (const segments of [[road], pairs]) {
      const { length } = decodeOutline(pack(...segments).outline).flat();
      expect(length).toBeGreaterThan(400);
      expect(length).toBeLessThanOrEqual(MAX_OUTLINE_POINTS);
    }
  });
});
