import { TextDecoder } from '@exodus/bytes/encoding.js';
import { getEncoding } from 'encoding-sniffer/sniffer';

const PIECE_BYTES = 32 * 1024;
const ROOT_TAG = /<([\w.-]{1,64}:)?gpx[\s>/]/;
export const POINT_ELEMENTS = ['trkpt', 'rtept', 'wpt'];

export interface GpxText {
  /** The namespace prefix of the GPX elements, with its colon. */
  prefix: string;
  /**
   * The text, cut only in front of points, so that each piece parses alone.
   * Each call decodes it anew, which spares holding all of it.
   */
  pieces(): Iterable<{ piece: string; progress: number }>;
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

function* cut(bytes: Uint8Array, encoding: string, prefix: string) {
  const decoder = new TextDecoder(encoding);
  const findLastPoint = createScanner(
    POINT_ELEMENTS.map((name) => `<${prefix}${name}`)
  );
  let open = '';
  let unscanned = '';
  for (let start = 0; start < bytes.length; start += PIECE_BYTES) {
    unscanned += decoder.decode(bytes.subarray(start, start + PIECE_BYTES), {
      stream: true,
    });
    // A part that ends on `>` splits neither a tag nor a comment's delimiter.
    const partEnd = unscanned.lastIndexOf('>') + 1 || unscanned.length;
    const part = unscanned.slice(0, partEnd);
    unscanned = unscanned.slice(partEnd);
    const at = findLastPoint(part);
    const piece = at < 0 ? '' : open + part.slice(0, at);
    open = at < 0 ? open + part : part.slice(at);
    yield { piece, progress: start / bytes.length };
  }
  yield { piece: open + unscanned, progress: 1 };
}

/** Gives nothing for a file that does not open like GPX. */
export function cutIntoPieces(bytes: Uint8Array): GpxText | undefined {
  const encoding = getEncoding(bytes, { defaultEncoding: 'utf-8' });
  // The one label that a file can declare and no decoder accepts.
  if (encoding === 'replacement') return undefined;
  const start = new TextDecoder(encoding).decode(
    bytes.subarray(0, PIECE_BYTES)
  );
  const root = ROOT_TAG.exec(start);
  if (!root) return undefined;
  const prefix = root[1] ?? '';
  return { prefix, pieces: () => cut(bytes, encoding, prefix) };
}
