import type { Entity } from '@camper/domain/records';
import { createStore, type StoreApi } from 'zustand/vanilla';

import type { KeyValueStorage } from '@/shared/storage/keyValueStorage';

import { type Bucket, rowsById, tripIndex } from './buckets';
import {
  damageReports,
  reindexAfterDamage,
  setAsideKey,
  tripRowIn,
} from './damage';
import { checkFormat } from './format';
import { indexTrips } from './indexTrips';
import { createJournal, type Writes } from './journal';
import {
  decodePage,
  editPages,
  type Keyed,
  pageKey,
  type Pages,
} from './pages';
import { readPages } from './readPages';
import { createTransaction, type Transaction } from './transaction';

export interface StoreState {
  loaded: ReadonlyMap<string, Pages>;
}

/** The raw store. It knows nothing of locks, so only `logbook/` may hold it. */
export interface Store {
  state: StoreApi<StoreState>;
  /** Loads the trip index, with any other buckets that start-up needs. Safe to call again. */
  open(alsoLoad?: readonly Bucket[]): Promise<void>;
  load<R extends Keyed>(buckets: readonly Bucket<R>[]): Promise<Pages<R>[]>;
  /** `undefined` until the bucket is loaded. */
  peek<R extends Keyed>(bucket: Bucket<R>): Pages<R> | undefined;
  /** Runs `work` alone, then stores its edits all or nothing. `work` must not call `transact`. */
  transact<T>(work: (tx: Transaction) => Promise<T>): Promise<T>;
}

// Track points are read on demand and not kept, as years of them would fill the memory.
const isKept = (bucket: Bucket) => bucket.entity !== 'trackchunk';

export function createLogbookStore(
  storage: KeyValueStorage,
  now: () => number
): Store {
  const journal = createJournal(storage);
  const state = createStore<StoreState>(() => ({ loaded: new Map() }));
  const loading = new Map<string, Promise<Pages>>();
  let recovery: Promise<void> | undefined;
  let queue: Promise<unknown> = Promise.resolve();

  const peek = <R extends Keyed>({ key }: Bucket<R>) =>
    state.getState().loaded.get(key) as Pages<R> | undefined;

  function publish(buckets: readonly (readonly [Bucket, Pages])[]) {
    const loaded = new Map(state.getState().loaded);
    for (const [bucket, pages] of buckets) {
      if (isKept(bucket)) loaded.set(bucket.key, pages);
    }
    state.setState({ loaded });
  }

  async function setAside(
    bucket: Bucket,
    key: string,
    text: string,
    replacement: string
  ) {
    const id = setAsideKey(key, now());
    await storage.setMany([[id, text]]);
    await storage.setMany([[key, replacement]]);
    const foundAt = new Date(now()).toISOString();
    transact(async (tx) => {
      const reports = await tx.open(damageReports);
      reports.put({ record: { id, foundAt, tripId: bucket.tripId } });
      await reindexAfterDamage(tx, bucket, journal.keys);
    }).catch(() => {});
  }

  async function decode(bucket: Bucket, texts: string[]): Promise<Pages> {
    const pages = texts.map(decodePage);
    for (const [page, rows] of pages.entries()) {
      if (rows) continue;
      const indexed =
        bucket.entity === 'trip' &&
        rowsById(peek(tripIndex) ?? []).get(bucket.tripId ?? '');
      pages[page] = indexed ? [tripRowIn(indexed)] : [];
      const replacement = JSON.stringify(pages[page]);
      await setAside(
        bucket,
        pageKey(bucket.key, page),
        texts[page],
        replacement
      );
    }
    return pages as Pages;
  }

  async function read(buckets: readonly Bucket[]): Promise<Pages[]> {
    try {
      await recover();
      const texts = await readPages(journal, buckets);
      const decoded = await Promise.all(
        buckets.map((bucket, index) => decode(bucket, texts[index]))
      );
      publish(buckets.map((bucket, index) => [bucket, decoded[index]]));
      return decoded;
    } finally {
      for (const { key } of buckets) loading.delete(key);
    }
  }

  function load<R extends Keyed>(buckets: readonly Bucket<R>[]) {
    const missing = new Map(
      buckets
        .filter((bucket) => !peek(bucket) && !loading.has(bucket.key))
        .map((bucket) => [bucket.key, bucket])
    );
    if (missing.size > 0) {
      const reading = read([...missing.values()]);
      [...missing.keys()].forEach((key, index) =>
        loading.set(
          key,
          reading.then((decoded) => decoded[index])
        )
      );
    }
    return Promise.all(
      buckets.map((bucket) => peek(bucket) ?? loading.get(bucket.key))
    ) as Promise<Pages<R>[]>;
  }

  function recover() {
    recovery ??= (async () => {
      await checkFormat(storage);
      const unreadable = await journal.recover();
      if (unreadable === undefined) return;
      await setAside(
        { key: 'journal' },
        'journal/0',
        unreadable,
        '{"partCount":1,"writes":[]}'
      );
    })().catch((error) => {
      recovery = undefined;
      throw error;
    });
    return recovery;
  }

  async function run<T>(work: (tx: Transaction) => Promise<T>): Promise<T> {
    const { transaction, edited } = createTransaction(load);
    await transaction.prepare([tripIndex]);
    const result = await work(transaction);

    const changed = new Map<string, Entity[]>();
    for (const {
      bucket: { entity, tripId },
    } of edited()) {
      if (entity && tripId)
        changed.set(tripId, [...(changed.get(tripId) ?? []), entity]);
    }
    await indexTrips(transaction, changed);

    const writes: Writes = new Map();
    const { pace } = transaction;
    const buckets: [Bucket, Pages][] = [];
    for (const { bucket, pages, edits } of edited())
      buckets.push([
        bucket,
        await editPages(bucket.key, pages, edits, writes, pace),
      ]);
    if (writes.size > 0) {
      await journal.write(writes, pace);
      publish(buckets);
    }
    return result;
  }

  function transact<T>(work: (tx: Transaction) => Promise<T>): Promise<T> {
    const result = queue.then(() => run(work));
    queue = result.catch(() => {});
    return result;
  }

  return {
    state,
    load,
    peek,
    transact,
    async open(alsoLoad = []) {
      await load<Keyed>([tripIndex, ...alsoLoad]);
      // Any repair that loading queued ends first.
      await queue;
    },
  };
}
