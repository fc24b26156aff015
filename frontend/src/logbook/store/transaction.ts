import { type Bucket, rowsById } from './buckets';
import { createPacer, type Pace } from './pacer';
import type { Edits, Keyed, Pages } from './pages';

/** A bucket inside a transaction: its reads see the transaction's own edits. */
export interface OpenBucket<R extends Keyed> {
  get(id: string): R | undefined;
  rows(): R[];
  put(row: R): void;
  drop(id: string): void;
}

export interface Transaction {
  open<R extends Keyed>(bucket: Bucket<R>): Promise<OpenBucket<R>>;
  /** Reads several buckets in one go, ahead of opening them one by one. */
  prepare(buckets: readonly Bucket[]): Promise<void>;
  /** To be awaited in any loop that can be long. */
  pace: Pace;
}

interface EditedBucket<R extends Keyed = Keyed> {
  bucket: Bucket<R>;
  pages: Pages<R>;
  edits: Edits<R>;
}

export function createTransaction(
  load: (buckets: readonly Bucket[]) => Promise<Pages[]>
) {
  const opened = new Map<string, EditedBucket>();

  async function prepare(buckets: readonly Bucket[]) {
    const wanted = buckets.filter(({ key }) => !opened.has(key));
    if (wanted.length === 0) return;
    const unopened = [...new Map(wanted.map((one) => [one.key, one])).values()];
    const loaded = await load(unopened);
    unopened.forEach((bucket, index) => {
      if (opened.has(bucket.key)) return;
      opened.set(bucket.key, {
        bucket,
        pages: loaded[index],
        edits: new Map(),
      });
    });
  }

  async function open<R extends Keyed>(bucket: Bucket<R>) {
    await prepare([bucket]);
    const { pages, edits } = opened.get(bucket.key) as EditedBucket<R>;
    const stored = rowsById(pages);
    return {
      get: (id) =>
        edits.has(id) ? (edits.get(id) ?? undefined) : stored.get(id),
      rows: () =>
        [...new Map([...stored, ...edits]).values()].filter((row) => !!row),
      put: (row) => void edits.set(row.record.id, row),
      drop: (id) =>
        void (stored.has(id) ? edits.set(id, null) : edits.delete(id)),
    } satisfies OpenBucket<R>;
  }

  const transaction: Transaction = { open, prepare, pace: createPacer() };
  const edited = () =>
    [...opened.values()].filter(({ edits }) => edits.size > 0);
  return { transaction, edited };
}
