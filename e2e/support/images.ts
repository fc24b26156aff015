import type { Page } from '@playwright/test';

import { shown } from './test.ts';

type Files = Parameters<Page['setInputFiles']>[1];

/** Picks files in the photo field that has this test id. */
export async function addPhotos(page: Page, field: string, files: Files) {
  await shown(page, `${field}-add`).click();
  const choosing = page.waitForEvent('filechooser');
  await shown(page, `${field}-gallery`).click();
  await (await choosing).setFiles(files);
}

/** How a camera stores an upright picture under each EXIF orientation, as a canvas transform. */
const STORED_AS: Record<number, number[]> = {
  1: [1, 0, 0, 1],
  3: [-1, 0, 0, -1],
  5: [0, 1, 1, 0],
  6: [0, -1, 1, 0],
  8: [0, 1, -1, 0],
};

/** An EXIF segment with an orientation and a GPS directory, in big-endian order. */
function exifSegment(orientation: number): Buffer {
  const hex = [
    'ffe1 0040 457869660000 4d4d002a00000008',
    `0002 0112 0003 00000001 000${orientation}0000 8825 0004 00000001 00000026 00000000`,
    '0001 0001 0002 00000002 4e000000 00000000',
  ];
  return Buffer.from(hex.join('').replaceAll(' ', ''), 'hex');
}

/** A geotagged JPEG that, shown upright, is blue with a red top left quarter. */
export async function makeJpeg(
  page: Page,
  name: string,
  { width = 300, height = 200, orientation = 1 } = {}
) {
  const dataUrl = await page.evaluate(
    ({ width, height, turn: [a, b, c, d] }) => {
      const canvas = document.createElement('canvas');
      [canvas.width, canvas.height] = a ? [width, height] : [height, width];
      const pen = canvas.getContext('2d')!;
      pen.setTransform(a, b, c, d, canvas.width / 2, canvas.height / 2);
      pen.fillStyle = 'blue';
      pen.fillRect(-width / 2, -height / 2, width, height);
      pen.fillStyle = 'red';
      pen.fillRect(-width / 2, -height / 2, width / 2, height / 2);
      return canvas.toDataURL('image/jpeg');
    },
    { width, height, turn: STORED_AS[orientation] }
  );
  const jpeg = Buffer.from(dataUrl.split(',')[1], 'base64');
  const buffer = Buffer.concat([
    jpeg.subarray(0, 2),
    exifSegment(orientation),
    jpeg.subarray(2),
  ]);
  return { name, mimeType: 'image/jpeg', buffer };
}

/** Every photo file in the browser's storage, with a grid of its colours, row by row. */
export function storedJpegs(page: Page, grid = 2) {
  return page.evaluate(async (side) => {
    const done = <T>(request: IDBRequest<T>) =>
      new Promise<T>(
        (resolve) => (request.onsuccess = () => resolve(request.result))
      );
    const database = await done(indexedDB.open('camper-logbook-photos'));
    const store = database.transaction('blobs').objectStore('blobs');
    const [keys, blobs] = await Promise.all([
      done(store.getAllKeys()),
      done<Blob[]>(store.getAll()),
    ]);
    database.close();
    return Promise.all(
      blobs.map(async (blob, at) => {
        const bitmap = await createImageBitmap(blob);
        const pen = new OffscreenCanvas(side, side).getContext('2d')!;
        pen.imageSmoothingQuality = 'high';
        pen.drawImage(bitmap, 0, 0, side, side);
        const bytes = new Uint8Array(await blob.arrayBuffer());
        return {
          isFull: String(keys[at]).startsWith('full/'),
          width: bitmap.width,
          height: bitmap.height,
          isJpeg: bytes[0] === 0xff && bytes[1] === 0xd8,
          hasMetadata: /Exif\0\0|ns\.adobe\.com/.test(
            new TextDecoder('latin1').decode(bytes)
          ),
          reds: [...pen.getImageData(0, 0, side, side).data].filter(
            (_, channel) => channel % 4 === 0
          ),
        };
      })
    );
  }, grid);
}
