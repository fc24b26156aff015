import { createRequire } from 'node:module';
import { join } from 'node:path';

import type { Page } from '@playwright/test';

import { bundleForNode } from '../../tools/appBundle.ts';
import { FRONTEND } from '../../tools/expo.ts';

/** The record makers and sample logbooks of `frontend/testing`. */
export const records = createRequire(import.meta.url)(
  bundleForNode(join(FRONTEND, 'testing/storedLogbook.js'))
);

const MAX_DRAWN_PHOTOS = 40;
// The browser closes a connection that sends it a hundred megabytes at once.
const VALUES_PER_MESSAGE = 500;

async function fillDatabases({
  values,
  photoIds,
}: {
  values: string;
  photoIds: string[];
}) {
  async function fill(
    database: string,
    store: string,
    entries: [string, unknown][]
  ) {
    const opening = indexedDB.open(database);
    opening.onupgradeneeded = () => opening.result.createObjectStore(store);
    await new Promise((resolve) => (opening.onsuccess = resolve));
    const transaction = opening.result.transaction(store, 'readwrite');
    for (const [key, value] of entries)
      transaction.objectStore(store).put(value, key);
    await new Promise((resolve) => (transaction.oncomplete = resolve));
    opening.result.close();
  }

  function drawLandscape(index: number) {
    const canvas = new OffscreenCanvas(1200, 800);
    const pen = canvas.getContext('2d')!;
    const sky = pen.createLinearGradient(0, 0, 0, 520);
    sky.addColorStop(0, `hsl(${205 + index * 9} 65% 62%)`);
    sky.addColorStop(1, `hsl(${40 - index * 6} 90% 86%)`);
    pen.fillStyle = sky;
    pen.fillRect(0, 0, 1200, 800);
    for (let ridge = 0; ridge < 4; ridge++) {
      pen.fillStyle = `hsl(${170 - ridge * 24 + index * 8} ${22 + ridge * 7}% ${58 - ridge * 10}%)`;
      pen.beginPath();
      pen.moveTo(0, 800);
      for (let x = 0; x <= 1200; x += 10) {
        pen.lineTo(
          x,
          380 +
            ridge * 95 +
            55 * Math.sin(x / (150 + ridge * 45) + index * 2 + ridge * 1.7)
        );
      }
      pen.lineTo(1200, 800);
      pen.fill();
    }
    return canvas.convertToBlob({ type: 'image/jpeg' });
  }

  await fill('camper-logbook', 'values', JSON.parse(values));
  const photos = await Promise.all(
    photoIds.map((_, index) => drawLandscape(index % 6))
  );
  await fill(
    'camper-logbook-photos',
    'blobs',
    photoIds.flatMap((id, index) =>
      ['full', 'thumbnail'].map((size): [string, Blob] => [
        `${size}/${id}`,
        photos[index],
      ])
    )
  );
}

/** Gives the page's browser a stored logbook. Call it before opening the app. */
export async function seed(
  page: Page,
  changes: { entity: string; record: { id: string } }[],
  preferences: object = {}
): Promise<void> {
  await page.goto('/health');
  const values = await records.storedValues(changes, preferences);
  const photoIds = changes
    .filter(({ entity }) => entity === 'photo')
    .slice(0, MAX_DRAWN_PHOTOS)
    .map(({ record }) => record.id);
  for (let start = 0; start < values.length; start += VALUES_PER_MESSAGE) {
    await page.evaluate(fillDatabases, {
      values: JSON.stringify(values.slice(start, start + VALUES_PER_MESSAGE)),
      photoIds: start === 0 ? photoIds : [],
    });
  }
}
