import type { Writes } from './journal';
import type { Pace } from './pacer';

export interface Keyed {
  record: { id: string };
}

/** A bucket's rows, one list for each stored value. */
export type Pages<R extends Keyed = Keyed> = readonly (readonly R[])[];

/** Rows by id; `null` drops one. */
export type Edits<R extends Keyed = Keyed> = Map<string, R | null>;

// Small pages keep a save's cost the same however long the bucket grows.
const PAGE_LENGTH = 32_000;

export const pageKey = (bucketKey: string, page: number) =>
  `${bucketKey}/${page}`;

/** `undefined` for a value that is not a page. */
export function decodePage(text: string): Keyed[] | undefined {
  try {
    const rows: Keyed[] = JSON.parse(text);
    return rows.every((row) => typeof row.record.id === 'string')
      ? rows
      : undefined;
  } catch {
    return undefined;
  }
}

/** Encodes the rows from `start` that fit in one page, and always the first. */
function fillPage(rows: readonly Keyed[], start: number) {
  const texts: string[] = [];
  let length = 0;
  for (let index = start; index < rows.length; index++) {
    const text = JSON.stringify(rows[index]);
    length += text.length;
    if (texts.length > 0 && length > PAGE_LENGTH) break;
    texts.push(text);
  }
  const end = start + texts.length;
  return { rows: rows.slice(start, end), text: `[${texts.join(',')}]`, end };
}

/** Returns the edited pages, and adds those that changed to `writes`. */
export async function editPages(
  bucketKey: string,
  before: Pages,
  edits: Edits,
  writes: Writes,
  pace?: Pace
): Promise<Pages> {
  const pages = [...before];
  const unplaced = new Map(edits);
  const overflow: Keyed[] = [];

  function writePage(page: number, rows: readonly Keyed[], start: number) {
    const filled = fillPage(rows, start);
    pages[page] = filled.rows;
    writes.set(pageKey(bucketKey, page), filled.text);
    return filled.end;
  }

  for (const [page, rows] of before.entries()) {
    if (!rows.some(({ record }) => edits.has(record.id))) continue;
    const edited = rows.flatMap((row) =>
      unplaced.delete(row.record.id) ? (edits.get(row.record.id) ?? []) : row
    );
    overflow.push(...edited.slice(writePage(page, edited, 0)));
    await pace?.(Math.min(rows.length, edits.size));
  }

  const added = [...overflow, ...unplaced.values()].filter((row) => !!row);
  if (added.length > 0) {
    let page = Math.max(pages.length - 1, 0);
    const tail = [...(pages[page] ?? []), ...added];
    for (let start = 0; start < tail.length; page++) {
      start = writePage(page, tail, start);
      await pace?.(Math.min(pages[page].length, edits.size));
    }
  }

  while (pages.at(-1)?.length === 0) {
    pages.pop();
    writes.set(pageKey(bucketKey, pages.length), null);
  }
  return pages;
}
