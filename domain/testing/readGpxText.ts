import { readGpx } from '../src/gpx/index.ts';
import { runAtOnce } from '../src/slices/index.ts';

export const read = (file: string | Uint8Array) =>
  runAtOnce(readGpx(typeof file === 'string' ? Buffer.from(file) : file));

export function trackIn(file: string | Uint8Array) {
  const reading = read(file);
  if (!reading.ok) throw new Error(`Refused as ${reading.refusal}`);
  const { packed, ...rest } = reading.value;
  return { ...rest, ...packed };
}
