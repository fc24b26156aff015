import { screen, waitFor } from '@testing-library/react-native';
import { eraseFiles, lastSharedFile, willPickFile } from '@testing/files';
import { anAccommodation, aPlace, aTrip } from '@testing/records';
import { renderApp } from '@testing/renderApp';
import { press } from '@testing/user';

import { logbook } from '@/logbook';

import {
  northwards,
  pointTags,
  trackFile,
} from '../../../../domain/testing/gpxFiles';

beforeEach(eraseFiles);

async function pick(content: string | Uint8Array) {
  willPickFile('drive.gpx', content);
  await press('gpx-import-pick');
}

test('stores a file only when confirmed, in the trip of its dates, and exports it with places and accommodations', async () => {
  const tripId = 'summer';
  await renderApp([
    aTrip(),
    aTrip({
      id: tripId,
      title: 'Summer',
      startDate: '2026-07-01',
      endDate: '2026-07-31',
      status: 'finished',
    }),
    aPlace({ tripId, title: 'A & B' }),
    anAccommodation({ tripId, lat: 60, lon: 5, bookingRef: 'SECRET' }),
  ]);
  const road = northwards({ points: 51 });
  const waypoint = pointTags([road[0]], 'wpt');
  await press('dashboard-import-gpx');
  await pick(
    trackFile([road[0], ...road]).replace('<trk>', `${waypoint}<trk>`)
  );

  await screen.findByText(/^1 point was filtered out/);
  screen.getByText('1 waypoint is left out.');
  expect(await logbook.read.allRecords('track')).toEqual([]);

  await press('gpx-import-save');
  await screen.findByTestId('trip-detail');
  expect(await logbook.read.allRecords('stage')).toMatchObject([
    { tripId, distanceKm: 1 },
  ]);

  await press('trip-detail-menu');
  await press('trip-detail-export-gpx');
  await waitFor(() => expect(lastSharedFile()).toBeDefined());
  const { name, mimeType, text } = lastSharedFile()!;
  expect([name, mimeType]).toEqual(['Summer.gpx', 'application/gpx+xml']);
  expect(text.match(/<trkpt/g)).toHaveLength(51);
  expect(text).toMatch(/<wpt.*A &amp; B.*\n<wpt.*Fjord Camp/);
  expect(text).not.toContain('SECRET');
});

test('reads UTF-16 on a phone, and names the limit of a file that is too large', async () => {
  await renderApp();
  await press('dashboard-import-gpx');
  const text = `\uFEFF${trackFile(northwards({ points: 2 })).replace('<trk>', '<trk><name>Ёлочка</name>')}`;
  await pick(
    new Uint8Array(Uint16Array.from(text, (unit) => unit.charCodeAt(0)).buffer)
  );
  await screen.findByText('Ёлочка');

  await pick(new Uint8Array(21 * 1024 * 1024));
  await screen.findByText(/The limit is 20\sMB/);
});

test("a file from outside every trip's dates becomes a new trip, named after its track", async () => {
  await renderApp([aTrip({ startDate: '2020-01-01', endDate: '2020-01-09' })]);
  await press('dashboard-import-gpx');
  await pick(
    trackFile(northwards({ points: 2 })).replace(
      '<trk>',
      '<trk><name>Lakes</name>'
    )
  );
  await press('gpx-import-save');
  await screen.findByTestId('trip-detail');
  expect(logbook.read.trips()).toContainEqual(
    expect.objectContaining({
      trip: expect.objectContaining({
        title: 'Lakes',
        startDate: '2026-07-14',
      }),
    })
  );
});
