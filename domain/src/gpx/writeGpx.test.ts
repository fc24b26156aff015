import { execFileSync, spawnSync } from 'node:child_process';

import {
  gpxFile,
  pointTags,
  trackFile,
  windingRoad,
} from '../../testing/gpxFiles.ts';
import { trackIn } from '../../testing/readGpxText.ts';
import { runAtOnce } from '../slices/index.ts';
import { writeGpx, type GpxDocument } from './index.ts';

const NAME = '<b>A & B</b> {{count}}';
const road = windingRoad(5000);
const source = trackIn(trackFile(road.slice(0, 700), road.slice(900)));
const trip: GpxDocument = {
  name: 'Norway\u0000',
  waypoints: [
    { lat: 62.47, lon: 6.15, name: NAME, time: '2026-07-14T10:00:00+02:00' },
    {
      lat: 1e-7,
      lon: 180,
      name: 'Ёлочка',
      description: 'a]]>b',
      type: 'hotel',
    },
  ],
  tracks: [{ name: NAME, chunks: source.chunks }],
};
const exported = runAtOnce(writeGpx(trip));

test('reading an export gives the same track', () => {
  expect(trackIn(exported)).toEqual({ ...source, name: NAME, waypoints: 2 });
});

test('writes only what the schema allows', () => {
  expect(exported).toContain('<metadata><name>Norway</name></metadata>');
  expect(exported).toContain(
    '<time>2026-07-14T08:00:00Z</time><name>&lt;b&gt;A &amp; B'
  );
  expect(exported).toContain('<wpt lat="0.000000" lon="-180">');
});

test('a route with a very long leg keeps its distance', () => {
  const ends = [
    { lat: 48, lon: 11 },
    { lat: 60, lon: 25 },
  ];
  const route = trackIn(gpxFile(`<rte>${pointTags(ends, 'rtept')}</rte>`));
  const again = trackIn(runAtOnce(writeGpx({ ...trip, tracks: [route] })));
  expect(again.distanceKm).toBeCloseTo(route.distanceKm, 2);
});

const hasGpsBabel = process.env.CI || !spawnSync('gpsbabel', ['-V']).error;

(hasGpsBabel ? test : test.skip)('GPSBabel reads the export', () => {
  const rows = (kind: string) =>
    execFileSync(
      'gpsbabel',
      [kind, '-i', 'gpx', '-f', '-', '-o', 'unicsv', '-F', '-'],
      { input: exported, encoding: 'utf8', stdio: 'pipe' }
    )
      .trim()
      .split('\n')
      .slice(1);
  expect(rows('-w')).toEqual([
    expect.stringContaining(`62.470000,6.150000,"${NAME}"`),
    expect.stringContaining('Ёлочка'),
  ]);
  expect(rows('-t')).toHaveLength(source.pointCount);
});
