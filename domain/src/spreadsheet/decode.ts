import { legacyHookDecode } from '@exodus/bytes/encoding-lite.js';
import { analyse } from 'chardet';

const SAMPLE_BYTES = 8192;

/** What spreadsheets save in the app's languages. A byte-order mark overrules it. */
const WINDOWS_ENCODINGS = ['ISO-8859-1', 'windows-1252', 'windows-1251'];

export function decode(bytes: Uint8Array): string {
  // The detector is slow, and learns nothing before the first byte beyond ASCII.
  const telling = bytes.findIndex((byte) => byte > 0x7f);
  const start = Math.max(0, telling - SAMPLE_BYTES / 8);
  const names: string[] = analyse(
    bytes.subarray(start, start + SAMPLE_BYTES)
  ).map(({ name }) => name);
  const encoding = names.includes('UTF-8')
    ? 'UTF-8'
    : names.find((name) => WINDOWS_ENCODINGS.includes(name));
  return legacyHookDecode(bytes, encoding ?? 'windows-1252');
}
