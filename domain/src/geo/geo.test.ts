import fc from 'fast-check';

import {
  distanceKm,
  formatPosition,
  readCoordinates,
  roundPosition,
} from './index.ts';

const degrees = (limit: number) =>
  fc.double({ min: -limit, max: limit, noNaN: true });
const anywhere = fc.record({ lat: degrees(90), lon: degrees(180) });

describe('distanceKm', () => {
  test.each([
    [{ lat: 48, lon: 11 }, { lat: 48.001, lon: 11 }, 0.111],
    [{ lat: 0, lon: 179.5 }, { lat: 0, lon: -179.5 }, 111.195],
    [{ lat: 90, lon: 0 }, { lat: -90, lon: 0 }, 20015.114],
  ])('%j to %j is %d km', (a, b, km) => {
    expect(distanceKm(a, b)).toBeCloseTo(km, 3);
  });

  test('no detour is shorter than the direct way', () => {
    fc.assert(
      fc.property(anywhere, anywhere, anywhere, (a, b, via) => {
        const detour = distanceKm(a, via) + distanceKm(via, b);
        expect(distanceKm(a, b)).toBeLessThanOrEqual(detour + 0.001);
      }),
      { seed: 1 }
    );
  });
});

describe('readCoordinates', () => {
  test.each([
    '62.472, 6.155',
    '62.472,6.155',
    ' (62.472 6.155)\n',
    '62,472 6,155',
    '62,472, 6,155',
    '62,472,6,155',
    '62,472; 6,155',
    'Lat: 62.472 Lng: 6.155',
    '62.472° N, 6.155° E',
    'N62.472 E6.155',
    '6.155E 62.472N',
    `62°28'19.2"N 6°09'18.0"E`,
    `62°28'19.2"N6°09'18.0"E`,
    '62° 28′ 19,2″ N, 6° 9′ 18″ E',
    `62°28'19.2" 6°9'18"`,
    '62 28 19.2 N 6 9 18 E',
    `N 62° 28.320' E 006° 09.300'`,
    '62°28′19,2″ с. ш. 6°09′18″ в. д.',
    'geo:62.472,6.155',
    'GEO:62.472,6.155,12;u=35?z=17',
    'geo:0,0?q=62.472%2C6.155(Fjord Camp)',
    'https://www.openstreetmap.org/?mlat=62.472&mlon=6.155#map=9/62.1/6.9',
    'https://www.google.com/maps/place/X/@62.1,6.9,9z/data=!3d62.472!4d6.155',
  ])('reads %s', (text) => {
    expect(readCoordinates(text)).toEqual({
      ok: true,
      value: { lat: 62.472, lon: 6.155 },
    });
  });

  test.each([
    '-33.5, −70.25',
    '-33,5 -70,25',
    `33°30'S 70°15'W`,
    `-33°30' -70°15'`,
    'geo:-33.5,-70.25',
  ])('reads south and west in %s', (text) => {
    expect(readCoordinates(text)).toEqual({
      ok: true,
      value: { lat: -33.5, lon: -70.25 },
    });
  });

  test('O is east in German, west in French, and otherwise not guessed', () => {
    const text = '48° N, 2° O';
    expect(readCoordinates(text, 'de')).toMatchObject({ value: { lon: 2 } });
    expect(readCoordinates(text, 'fr')).toMatchObject({ value: { lon: -2 } });
    expect(readCoordinates(text, 'en').ok).toBe(false);
  });

  test.each([
    '',
    'Ålesund',
    '48,11',
    '62.472',
    '91, 6',
    '62, 181',
    '62 6 12',
    '62N 6N',
    `62°61'N 6°9'E`,
    '-62N 6E',
    'geo:0,0?q=Fjord+Camp',
    'https://maps.app.goo.gl/abc',
    '1 '.repeat(5000),
  ])('refuses bad input %#', (text) => {
    expect(readCoordinates(text)).toEqual({
      ok: false,
      problem: 'notCoordinates',
    });
  });

  test('reads back what formatPosition writes', () => {
    fc.assert(
      fc.property(anywhere, (position) => {
        expect(readCoordinates(formatPosition(position))).toEqual({
          ok: true,
          value: roundPosition(position),
        });
      }),
      { seed: 2 }
    );
  });
});
