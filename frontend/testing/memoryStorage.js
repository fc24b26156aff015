/**
 * A storage that writes one entry at a time, as iOS does. `beforeWrite` may
 * throw, to stand for a crash or a full disk.
 */
export function memoryStorage(entries = [], beforeWrite = () => {}) {
  const values = new Map(entries);
  const keysRead = [];
  return {
    values,
    keysRead,
    async getMany(keys) {
      keysRead.push(...keys);
      return keys.map((key) => values.get(key) ?? null);
    },
    async setMany(written) {
      for (const [key, value] of written) {
        beforeWrite(key, value);
        values.set(key, value);
      }
    },
    async removeMany(keys) {
      for (const key of keys) {
        beforeWrite(key, null);
        values.delete(key);
      }
    },
    keys: async () => [...values.keys()],
  };
}

/** Lets work that follows a commit in the background come to its end. */
export const settle = () => new Promise((resolve) => setTimeout(resolve));
