import fc from 'fast-check';

import {
  DEPARTURE,
  gpxFile,
  northwards,
  pointTags,
  trackFile,
  windingRoad,
} from '../../testing/gpxFiles.ts';
import { read, trackIn } from '../../testing/readGpxText.ts';
import { decodePoints } from '../gps/index.ts';
import { MAX_GPX_BYTES, MAX_GPX_POINTS } from './index.ts';

const P = { lat: 48, lon: 11 };
const Q = { lat: 48.001, lon: 11 };
const at = (point: typeof P, seconds: number) => ({
  ...point,
  time: DEPARTURE + seconds * 1000,
});
const PQ = trackFile([at(P, 0), at(Q, 10)]);
const named = (name: string) =>
  PQ.replace('<trk>', `<trk><name>${name}</name>`);
const startingAt = (time: string) =>
  trackFile([at(P, 0), Q]).replace('2026-07-14T08:00:00Z', time);

describe('P to Q is 0.111 km', () => {
  test.each([
    ['after an empty segment', trackFile([], [P, Q])],
    ['after a BOM', `\uFEFF${PQ}`],
    ['after a blank line', `\r\n${PQ}`],
    ['as a route', gpxFile(`<rte>${pointTags([P, Q], 'rtept')}</rte>`)],
    ['without times', trackFile([P, Q])],
    ['without trkseg', PQ.replace(/<\/?trkseg>/g, '')],
    ['with prefixes', PQ.replace(/<(\/?)(?=\w)/g, '<$1g:')],
    ['with single quotes', PQ.replaceAll('"', "'")],
    ['with decimal commas', PQ.replace('48.001', '48,001')],
    ['in UTF-16', Buffer.from(`\uFEFF${PQ}`, 'utf16le')],
    [
      'after a stale fix',
      trackFile([at({ ...P, lat: 47.5 }, 0), at(P, 1), at(Q, 11)]),
    ],
    ['past 0,0', trackFile([at(P, 0), at({ lat: 0, lon: 0 }, 5), at(Q, 10)])],
    ['with invented times', trackFile([at(P, 0), at(Q, 0.01)])],
    [
      'beside a route',
      PQ.replace(
        '<trk>',
        `<rte>${pointTags([P, { lat: 50, lon: 11 }], 'rtept')}</rte><trk>`
      ),
    ],
  ])('%s', (_, file) => {
    expect(trackIn(file)).toMatchObject({ distanceKm: 0.111, pointCount: 2 });
  });
});

describe('times', () => {
  test.each([
    ['2020-06-05T19:40:00', '2020-06-05T19:40:00.000Z'],
    ['2020-06-05T19:40:00.1234567+02:00', '2020-06-05T17:40:00.123Z'],
    ['\n 2020-06-05 19:40-0330 ', '2020-06-05T23:10:00.000Z'],
    ['<![CDATA[2020-06-05T19:40:00Z]]>', '2020-06-05T19:40:00.000Z'],
    ['2025-02-00T10:00:00Z', undefined],
    ['2025-02-30T10:00:00Z', undefined],
    ['1901-12-13T20:45:52Z', undefined],
  ])('%s starts the track at %s, and its point is kept', (time, startedAt) => {
    const track = trackIn(startingAt(time));
    expect([track.startedAt, track.pointCount]).toEqual([startedAt, 2]);
  });
});

test('one position three times is one point', () => {
  expect(trackIn(trackFile([at(P, 0), at(P, 0), at(P, 0)]))).toMatchObject({
    pointsRead: 3,
    pointCount: 1,
    distanceKm: 0,
  });
});

test.each([
  ['not logged', 7200],
  ['logged every five minutes', 300],
  ['logged more densely than the drives', 10],
])('a flight between two drives, %s, is not counted', (_, everySeconds) => {
  const drive = { points: 61, kmh: 80, everySeconds: 60 };
  const from = { lat: 30, lon: 11, time: DEPARTURE };
  const first = northwards({ ...drive, from });
  const points = 7200 / everySeconds + 1;
  const flight = northwards({
    points,
    kmh: 800,
    everySeconds,
    from: first.at(-1),
  });
  const second = northwards({ ...drive, from: flight.at(-1) });
  const file = trackFile([...first, ...flight.slice(1, -1), ...second]);
  expect(trackIn(file).distanceKm).toBeCloseTo(160, 1);
});

test('nothing is counted between segments or tracks, but a long route leg is', () => {
  const far = [P, Q].map((point) => ({ ...point, lon: 12 }));
  const track = (points: (typeof P)[]) =>
    `<trk><trkseg>${pointTags(points)}</trkseg></trk>`;
  expect(trackIn(trackFile([P, Q], far)).distanceKm).toBe(0.222);
  expect(trackIn(gpxFile(track([P, Q]) + track(far))).distanceKm).toBe(0.222);
  const leg = pointTags([P, { lat: 58, lon: 11 }], 'rtept');
  expect(trackIn(gpxFile(`<rte>${leg}</rte>`)).distanceKm).toBeCloseTo(1112, 0);
});

test('a long file reads the same whatever lies where it is cut', () => {
  const road = windingRoad(3000);
  const decoy = pointTags(northwards({ points: 600 }));
  const plain = trackFile(road.slice(0, 1000), road.slice(1000));
  const cluttered = plain
    .replaceAll('</trkpt>', '<cmt>Ёлочка</cmt><!-- <trkpt> --></trkpt>')
    .replace(
      '<trkseg>',
      `<desc><![CDATA[${decoy}]]></desc><trkseg><!--${decoy}-->`
    );
  expect(trackIn(cluttered)).toEqual(trackIn(plain));
  expect(trackIn(plain).pointsRead).toBe(3000);
  expect(decodePoints(trackIn(plain).chunks[0])).toMatchObject(
    road.map(({ ele, time }) => ({ ele, time }))
  );
});

test('a long file reads the same however its points are spelled', () => {
  const plain = trackFile(
    windingRoad(2000).map(({ lat, lon }) => ({ lat, lon }))
  );
  for (const respelled of [
    plain.replace(/(lat=".*?") (lon=".*?")/g, '$2 $1'),
    plain.replaceAll('></trkpt>', ' />'),
    plain.replaceAll('"', "'"),
    plain.replaceAll('></trkpt>', ' note="a>b"/>'),
  ]) {
    expect(trackIn(respelled)).toEqual(trackIn(plain));
  }
});

test('a point left open in the middle of a long file is damage', () => {
  const file = trackFile(windingRoad(2000));
  const at = file.indexOf('</trkpt>', file.length / 2);
  expect(read(file.slice(0, at) + file.slice(at + '</trkpt>'.length))).toEqual({
    ok: false,
    refusal: 'damaged',
  });
});

describe('the name', () => {
  test('is read in the declared encoding', () => {
    const file = named('K\xFCste').replace('UTF-8', 'ISO-8859-1');
    expect(trackIn(Buffer.from(file, 'latin1')).name).toBe('Küste');
  });

  test("resolves XML's references, outside CDATA only", () => {
    expect(trackIn(named('A &amp; &#x42;&#67;')).name).toBe('A & BC');
    expect(trackIn(named('<![CDATA[<b>&amp;]]>')).name).toBe('<b>&amp;');
  });

  test("leaves the file's own entities unexpanded", () => {
    const doctype = '<!DOCTYPE gpx [<!ENTITY a "expanded">]><gpx';
    expect(trackIn(named('&a;').replace('<gpx', doctype)).name).toBe('&a;');
  });
});

describe('refusals', () => {
  test.each([
    ['an empty file', '', 'notGpx'],
    ['plain text', 'Shopping list: gas, bread', 'notGpx'],
    ['KML', '<kml><Placemark><!-- <gpx></gpx> --></Placemark></kml>', 'notGpx'],
    ['a file cut inside a point', PQ.slice(0, -40), 'damaged'],
    [
      'a file cut between points',
      PQ.slice(0, PQ.indexOf('</trkseg>')),
      'damaged',
    ],
    ['only waypoints', gpxFile(pointTags([P], 'wpt')), 'noTrack'],
    ['no usable position', trackFile([{ lat: 100, lon: 0 }]), 'noTrack'],
  ])('%s', (_, file, refusal) => {
    expect(read(file)).toEqual({ ok: false, refusal });
  });

  test('past 20 MB', () => {
    const refusal = 'tooLarge';
    expect(read(PQ.padEnd(MAX_GPX_BYTES + 1))).toEqual({ ok: false, refusal });
  });

  test('past 200,000 points', () => {
    const points = '<trkpt lat="1" lon="1"/>'.repeat(MAX_GPX_POINTS + 1);
    expect(read(gpxFile(`<trk><trkseg>${points}</trkseg></trk>`))).toEqual({
      ok: false,
      refusal: 'tooManyPoints',
    });
  });
});

test('a mangled file ends in a track or a refusal', () => {
  const intact = Buffer.from(
    trackFile(windingRoad(4), windingRoad(3)).replace(
      '<trk>',
      '<wpt lat="1" lon="2"/><trk><name>A</name>'
    )
  );
  const scraps = [
    ...['<', '>', '"', '/', '&#x110000;', '<!--', '<![CDATA[', '<?', '9e999'],
    ...[
      '<!DOCTYPE a [',
      '<__proto__>',
      '<trkpt>',
      '</trk>',
      '<rte>',
      '<name/>',
    ],
    ...['<?xml encoding="iso-2022-kr"?>', '9999-12-31T23:59:59-19:00</time>'],
  ];
  const edit = fc.record({
    at: fc.nat(intact.length),
    removed: fc.nat(12),
    added: fc.oneof(
      fc.constantFrom(...scraps).map((scrap) => Buffer.from(scrap)),
      fc.uint8Array({ maxLength: 3 })
    ),
  });
  const outcomes = new Set<boolean>();
  const endsWell = fc.property(fc.array(edit, { maxLength: 5 }), (edits) => {
    const reading = read(
      edits.reduce(
        (bytes, { at, removed, added }) =>
          Buffer.concat([
            bytes.subarray(0, at),
            added,
            bytes.subarray(at + removed),
          ]),
        intact
      )
    );
    outcomes.add(reading.ok);
    if (!reading.ok) return;
    const { distanceKm, pointCount, chunks } = reading.value.packed;
    expect(distanceKm).toBeGreaterThanOrEqual(0);
    expect(pointCount).toBeGreaterThan(0);
    expect(chunks.flatMap(decodePoints)).toHaveLength(pointCount);
  });
  fc.assert(endsWell, { seed: 6, numRuns: 2000 });
  expect(outcomes.size).toBe(2);
});
