import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { distanceKm } from '@camper/domain/geo';
import type { Campsite } from '@camper/domain/sync';
import fc from 'fast-check';

import { newDevice } from '../../../testing/client.ts';
import { onEachDatabase, refusedWith } from '../../../testing/suite.ts';
import { loadCampsites } from '../../commands/campsites.ts';
import { readSettings } from '../../settings.ts';
import { readCampsiteFile } from './campsiteFile.ts';

const folder = mkdtempSync(join(tmpdir(), 'camper-campsites-'));
afterAll(() => rmSync(folder, { recursive: true }));

let fileCount = 0;
function fileOf(content: string | Buffer): string {
  const path = join(folder, String(fileCount++));
  writeFileSync(path, content);
  return path;
}
const geoJson = (features: object[]) =>
  fileOf(JSON.stringify({ type: 'FeatureCollection', features }));
const point = ({ osmId, name, lat, lon }: Campsite) => ({
  id: osmId,
  properties: { name },
  geometry: { type: 'Point', coordinates: [lon, lat] },
});
const fjordCamp = {
  osmId: 'node/123',
  name: 'Fjord Camp',
  lat: 60.39,
  lon: 5.32,
};

describe('reading files', () => {
  const gpx = (
    name: string,
    encoding = 'utf-8'
  ) => `<?xml version="1.0" encoding="${encoding}"?>
    <gpx><wpt lat="60.39" lon="5.32"><name>${name}</name>
    <desc>wikidata_id=Q1; tourism=camp_site;
      id=node/123</desc></wpt><trk><name>Outline</name></trk></gpx>`;

  test.each([
    ['wrapped lines and entities', gpx('Bø\n   &amp; &#197;'), 'Bø & Å'],
    ['CDATA', gpx('<![CDATA[A &amp; <B>]]>'), 'A &amp; <B>'],
    ['digits for a name', gpx('007'), '007'],
    ['the id for a name', gpx('node/123'), ''],
    ['UTF-16', Buffer.from(`\uFEFF${gpx('Bø', 'utf-16')}`, 'utf16le'), 'Bø'],
    ['Latin-1', Buffer.from(gpx('Bø', 'ISO-8859-1'), 'latin1'), 'Bø'],
  ])('GPX with %s', (_form, content, name) => {
    expect(readCampsiteFile(fileOf(content)).campsites).toEqual([
      { ...fjordCamp, name },
    ]);
  });

  test('GeoJSON with outlines, the ids of several tools, and what must be skipped', () => {
    const outline = {
      type: 'MultiPolygon',
      coordinates: [
        [
          [
            [5, 60],
            [7, 60],
            [7, 61],
            [5, 60],
          ],
        ],
      ],
    };
    const { geometry } = point(fjordCamp);
    expect(
      readCampsiteFile(
        geoJson([
          {
            properties: { '@id': 'way/7', name: 'Outline' },
            geometry: outline,
          },
          { id: 'a19', properties: null, geometry },
          {
            properties: { '@type': 'node', '@id': 5, tags: { name: 'Nested' } },
            geometry,
          },
          { id: 'n1', properties: { tourism: 'hotel' }, geometry },
          { id: 'n2', properties: {}, geometry: null },
          { id: 3, properties: {}, geometry },
        ])
      )
    ).toEqual({
      campsites: [
        { osmId: 'way/7', name: 'Outline', lat: 60.5, lon: 6 },
        { ...fjordCamp, osmId: 'relation/9', name: '' },
        { ...fjordCamp, osmId: 'node/5', name: 'Nested' },
      ],
      skipped: {
        'tagged as something else': 1,
        'no valid position': 1,
        'no OpenStreetMap id': 1,
      },
    });
  });

  test.each([
    ['name,lat,lon', 'neither a GeoJSON'],
    ['{"elements": []}', 'neither a GeoJSON'],
    ['<kml></kml>', 'neither a GeoJSON'],
    ['{"features": [', 'is not JSON'],
    [gpx('Cut').slice(0, -20), 'is not XML'],
    ['<gpx></gpx>', 'it has no points'],
  ])('%j is refused', (content, message) => {
    expect(() => readCampsiteFile(fileOf(content))).toThrow(message);
  });
});

onEachDatabase((server) => {
  const log = jest.spyOn(console, 'log').mockImplementation();
  const load = (paths: string[], replace = true) =>
    loadCampsites(readSettings(server.store.env), paths, { replace });
  async function nearby(lat: number, lon: number): Promise<Campsite[]> {
    return (await newDevice(server.url)).ok(
      'GET',
      `/places/nearby?lat=${lat}&lon=${lon}`
    );
  }

  test('loading adds and updates by id, and a bad file among good ones changes nothing', async () => {
    expect(await nearby(60, 5)).toEqual([]);
    const neighbour = { ...fjordCamp, osmId: 'way/1', lat: 60.4 };
    const renamed = { ...fjordCamp, name: 'Renamed' };
    await load([geoJson([point(fjordCamp), point(neighbour)])]);
    await load([geoJson([point(fjordCamp), point(renamed)])], false);
    await expect(
      load([geoJson([point(fjordCamp)]), fileOf('')])
    ).rejects.toThrow();
    expect(await nearby(60.39, 5.32)).toEqual([renamed, neighbour]);
  });

  test.each([
    ['Norway', 62, 6],
    ['the antimeridian', -16.8, 179.98],
    ['the pole', 89.9, 0],
  ])(
    'around %s the result is that of measuring every site',
    async (_place, lat, lon) => {
      const offset = fc.noBias(fc.integer({ min: -1e6, max: 1e6 }));
      for (const count of [10, 150, 2000]) {
        const sites = fc
          .sample(fc.tuple(offset, offset), { seed: count, numRuns: count })
          .map(([north, east], index) => ({
            osmId: `node/${index}`,
            name: '',
            lat: Math.min(lat, 89.3) + north * 7e-7,
            lon: ((lon + east * 1e-6 + 540) % 360) - 180,
          }));
        await load([geoJson(sites.map(point))]);
        const away = (site: Campsite) => distanceKm({ lat, lon }, site);
        const nearest = sites
          .filter((site) => away(site) <= 50)
          .sort((a, b) => away(a) - away(b));
        expect(nearest).not.toEqual([]);
        expect(await nearby(lat, lon)).toEqual(nearest.slice(0, 20));
      }
    }
  );

  test.each(['lat=91&lon=0', 'lat=&lon=0', 'lat=1', 'lat=a&lon=1'])(
    '%s is refused',
    async (query) => {
      const device = await newDevice(server.url);
      expect(await device.call('GET', `/places/nearby?${query}`)).toMatchObject(
        refusedWith(400, 'badRequest')
      );
    }
  );

  const samples = process.env.SAMPLES_DIR;
  (samples ? test : test.skip)(
    'the Norwegian samples give the sites nearest to Ålesund',
    async () => {
      const paths = ['campsites', 'caravansites'].map(
        (name) => `${samples}/campsites/norway-${name}.gpx`
      );
      await load(paths);
      expect(log.mock.calls.slice(-3).flat()).toEqual([
        `${paths[0]}: 1453 read`,
        `${paths[1]}: 385 read`,
        'Campsites on the server: 1838',
      ]);
      expect((await nearby(62.472, 6.155)).slice(0, 3)).toMatchObject([
        { osmId: 'node/26861403', name: 'Hjelsetgården bobilparkering' },
        { osmId: 'way/1223800116' },
        { osmId: 'way/186400087' },
      ]);
    }
  );
});
