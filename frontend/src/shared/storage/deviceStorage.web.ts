import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';

import type { KeyValueStorage } from './keyValueStorage';

const values = createStore('camper-logbook', 'values');

export const deviceStorage: KeyValueStorage = {
  getMany: async (wanted) =>
    (await getMany<string | undefined>([...wanted], values)).map(
      (value) => value ?? null
    ),
  setMany: (entries) =>
    setMany(
      entries.map(([key, value]) => [key, value]),
      values
    ),
  removeMany: (unwanted) => delMany([...unwanted], values),
  keys: () => keys<string>(values),
};
