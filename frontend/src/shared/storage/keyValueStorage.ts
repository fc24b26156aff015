export type Entry = readonly [key: string, value: string];

/** Durable text values. A write of several entries need not be atomic. */
export interface KeyValueStorage {
  getMany(keys: readonly string[]): Promise<(string | null)[]>;
  setMany(entries: readonly Entry[]): Promise<void>;
  removeMany(keys: readonly string[]): Promise<void>;
  keys(): Promise<readonly string[]>;
}
