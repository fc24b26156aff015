import { TextDecoder } from '@exodus/bytes/encoding.js';
import { getEncoding } from 'encoding-sniffer/sniffer';

import type { Work } from '../slices/index.ts';

const PIECE_BYTES = 32 * 1024;
const ROOT_TAG = /<([\w.-]{1,64}:)?gpx[\s>/]/;
export const POINT_ELEMENTS = ['trkpt', 'rtept', 'wpt'];

export interface Pieces {
  /** The namespace prefix of the GPX elements, with its colon. */
  prefix: string;
  /** The text, cut only in front of points, so that each piece parses alone. */
  pieces: string[];
}

/** Finds tags outside comments and CDATA, in a text that arrives in parts. */
function createScanner(tags: string[]) {
  let awaitedEnd: string | undefined;
  /** Where the last of the tags starts in this part, or -1. */
  return (text: string): number => {
    let found = -1;
    let position = 0;
    for (;;) {
      if (awaitedEnd) {
        position = text.indexOf(awaitedEnd, position);
        if (position < 0) return found;
        awaitedEnd = undefined;
      }
      const special = text.indexOf('<!', position);
      const markup = text.slice(position, special < 0 ? undefined : special);
      const last = Math.max(...tags.map((tag) => markup.lastIndexOf(tag)));
      if (last >= 0) found = position + last;
      if (special < 0) return found;
      if (text.startsWith('<!--', special)) awaitedEnd = '-->';
      else if (text.startsWith('<![CDATA[', special)) awaitedEnd = ']]>';
      position = special + 2;
    }
  };
}

/** Gives nothing for a file that does not open like GPX. */
export function* cutIntoPieces(bytes: Uint8Array): Work<Pieces | undefined> {
  const encoding = getEncoding(bytes, { defaultEncoding: 'utf-8' });
  // The one label that a file can declare and no decoder accepts.
  if (encoding === 'replacement') return undefined;
  const decoder = new TextDecoder(encoding);
  const decodeFrom = (start: number) =>
    decoder.decode(bytes.subarray(start, start + PIECE_BYTES), {
      stream: start + PIECE_BYTES < bytes.length,
    });

  let unscanned = decodeFrom(0);
  const root = ROOT_TAG.exec(unscanned);
  if (!root) return undefined;
  const prefix = root[1] ?? '';
  const findLastPoint = createScanner(
    POINT_ELEMENTS.map((name) => `<${prefix}${name}`)
  );

  const pieces: string[] = [];
  let open = '';
  for (let start = PIECE_BYTES; start < bytes.length; start += PIECE_BYTES) {
    // A part that ends on `>` splits neither a tag nor a comment's delimiter.
    const partEnd = unscanned.lastIndexOf('>') + 1 || unscanned.length;
    const part = unscanned.slice(0, partEnd);
    const cut = findLastPoint(part);
    if (cut < 0) open += part;
    else {
      pieces.push(open + part.slice(0, cut));
      open = part.slice(cut);
    }
    unscanned = unscanned.slice(partEnd) + decodeFrom(start);
    yield;
  }
  pieces.push(open + unscanned);
  return { prefix, pieces };
}
