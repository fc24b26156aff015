import type { ImageHandle } from '../files/types';

/** A temporary file from the gallery or the camera. Releasing it deletes that copy. */
export interface PickedImage extends ImageHandle {
  name: string;
  takenAt?: string;
}

/** EXIF writes `2008:10:22 16:28:39`, mostly without an offset; the device's zone then stands in. */
export function readExifTime(
  time: unknown,
  offset?: unknown
): string | undefined {
  const found = /^(\d{4}):(\d\d):(\d\d) (\d\d:\d\d:\d\d)/.exec(String(time));
  if (!found) return undefined;
  const [, year, month, date, clock] = found;
  const zone = /^[+-]\d\d:\d\d$/.test(String(offset)) ? String(offset) : '';
  const instant = new Date(`${year}-${month}-${date}T${clock}${zone}`);
  return Number.isNaN(instant.getTime()) ? undefined : instant.toISOString();
}
