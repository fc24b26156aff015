/** Crockford's base 32, which has no letters that look like digits. */
export const SYNC_CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const SYNC_CODE_LENGTH = 16;

/** Digits only, so that nobody takes it for a sync code: it opens a whole logbook. */
export const LINK_CODE_ALPHABET = '0123456789';
export const LINK_CODE_LENGTH = 15;

// The second half is Cyrillic: on a Russian keyboard these look the same.
const typedAs = 'OILАВЕКМНОРСТУХ';
const meantAs = '011ABEKMH0PCTYX';

function readCode(typed: string, alphabet: string, length: number) {
  const bare = typed
    .normalize('NFKC')
    .toUpperCase()
    .replace(/[\s\-\u00AD\u200B-\u2015\u2060\u2212]/g, '');
  if (bare.length !== length) return undefined;
  const signs = [...bare].map((sign) => meantAs[typedAs.indexOf(sign)] ?? sign);
  return signs.every((sign) => alphabet.includes(sign))
    ? signs.join('')
    : undefined;
}

/** The code as the server made it, or undefined where the text cannot be one. */
export function readSyncCode(typed: string): string | undefined {
  return readCode(typed, SYNC_CODE_ALPHABET, SYNC_CODE_LENGTH);
}

export function readLinkCode(typed: string): string | undefined {
  return readCode(typed, LINK_CODE_ALPHABET, LINK_CODE_LENGTH);
}

export function formatSyncCode(code: string): string {
  return code.replace(/(.{4})(?=.)/g, '$1-');
}

export function formatLinkCode(code: string): string {
  return code.replace(/(.{5})(?=.)/g, '$1 ');
}
