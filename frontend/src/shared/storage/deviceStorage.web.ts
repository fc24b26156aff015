import { createStore, delMany, getMany, keys, setMany } from 'idb-keyval';

import type { KeyValueStorage } from './keyValueStorage';
import { assertSoleUse } from './soleUse.web';

const values = createStore('camper-logbook', 'values');

// Otherwise a browser that runs short of room may clear the logbook.
void navigator.storage?.persist();

export const deviceStorage: KeyValueStorage = {
  getMany: async (wanted) =>
    (await getMany<string | undefined>([...wanted], values)).map(
      (value) => value ?? null
    ),
  async setMany(entries) {
    assertSoleUse();
    if (entries.length > 0)
      await setMany(
        entries.map(([key, value]) => [key, value]),
        values
      );
  },
  async removeMany(unwanted) {
    assertSoleUse();
    if (unwanted.length > 0) await delMany([...unwanted], values);
  },
  keys: () => keys<string>(values),
};
