import type { Entry, KeyValueStorage } from '@/shared/storage/keyValueStorage';

import type { Pace } from './pacer';

/** New values by key; `null` removes one. */
export type Writes = Map<string, string | null>;
type Write = [key: string, value: string | null];

export interface Journal {
  /** Finishes a write that a crash interrupted. Returns the entry's text if it is unreadable. */
  recover(): Promise<string | undefined>;
  getMany(keys: readonly string[]): Promise<(string | null)[]>;
  keys(): Promise<string[]>;
  /** All or nothing, and durable once it resolves. One write at a time. */
  write(writes: Writes, pace?: Pace): Promise<void>;
}

const HEAD = 'journal/0';
// Escaped and in UTF-8, a part stays under the 1 MB that Android reads back safely.
const PART_LENGTH = 250_000;

const ROWS_PER_PART = 500;

const partKeys = (count: number) =>
  Array.from({ length: count }, (_, part) => `journal/${part}`);

function splitIntoParts(writes: Writes): Write[][] {
  const parts: Write[][] = [[]];
  let length = 0;
  for (const write of writes) {
    const size = write[0].length + (write[1]?.length ?? 0);
    if (length > 0 && length + size > PART_LENGTH) {
      parts.push([]);
      length = 0;
    }
    parts[parts.length - 1].push(write);
    length += size;
  }
  return parts;
}

/**
 * iOS cannot write several values atomically. So a write goes to the journal
 * first, whose head is a single value and the moment of commit, and is copied
 * to its own keys afterwards.
 */
export function createJournal(storage: KeyValueStorage): Journal {
  let committed: { writes: Writes; partCount: number } | undefined;
  let copying: Promise<void> = Promise.resolve();

  async function copyToOwnKeys() {
    if (!committed) return;
    const writes = [...committed.writes];
    await storage.removeMany(
      writes.filter(([, value]) => value === null).map(([key]) => key)
    );
    await storage.setMany(
      writes.filter((write): write is [string, string] => write[1] !== null)
    );
    const [head, ...rest] = partKeys(committed.partCount);
    await storage.removeMany([head]);
    committed = undefined;
    await storage.removeMany(rest);
  }

  // After a failure the journal still answers reads, and the next write tries again.
  const startCopying = () => {
    copying = copyToOwnKeys().catch(() => {});
  };

  return {
    async recover() {
      const [head] = await storage.getMany([HEAD]);
      if (head === null) return undefined;
      let texts: (string | null)[] = [head];
      const readParts = () => texts.map((text) => JSON.parse(text ?? ''));
      try {
        const [{ partCount }] = readParts();
        texts = [
          head,
          ...(await storage.getMany(partKeys(partCount).slice(1))),
        ];
        const writes = readParts().flatMap((part) => part.writes as Write[]);
        committed = { writes: new Map(writes), partCount };
      } catch (error) {
        if (error instanceof SyntaxError || error instanceof TypeError) {
          return texts.join('\n');
        }
        throw error;
      }
      startCopying();
      return undefined;
    },

    async getMany(keys) {
      const newer = committed?.writes;
      const values = await storage.getMany(keys);
      return keys.map((key, index) =>
        newer?.has(key) ? (newer.get(key) ?? null) : values[index]
      );
    },

    async keys() {
      const newer = committed?.writes;
      const keys = new Set([
        ...(await storage.keys()),
        ...(newer?.keys() ?? []),
      ]);
      return [...keys].filter((key) => newer?.get(key) !== null);
    },

    async write(writes, pace) {
      await copying;
      await copyToOwnKeys();
      const parts = splitIntoParts(writes);
      const partCount = parts.length;
      const keys = partKeys(partCount);
      const entries: Entry[] = [];
      for (const [index, part] of parts.entries()) {
        if (index > 0) await pace?.(ROWS_PER_PART);
        entries.push([
          keys[index],
          JSON.stringify({ partCount, writes: part }),
        ]);
      }
      const [head, ...rest] = entries;
      try {
        await storage.setMany(rest);
        await storage.setMany([head]);
      } catch (error) {
        // On a full disk, the parts would take the room that the next save needs.
        await storage.removeMany(keys).catch(() => {});
        throw error;
      }
      committed = { writes, partCount };
      startCopying();
    },
  };
}
