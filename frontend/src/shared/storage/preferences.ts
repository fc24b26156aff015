import type { z } from 'zod';
import { create } from 'zustand';

import { deviceStorage } from './deviceStorage';

const PREFIX = 'preference/';

/** A setting that belongs to this device and never syncs. */
export interface Preference<T> {
  get(): T;
  set(value: T): Promise<void>;
  useValue(): T;
  subscribe(listener: (value: T) => void): () => void;
}

const loaders = new Map<string, (stored: string | null) => void>();

/** Call at module scope, so that `loadPreferences` knows it at start-up. */
export function definePreference<T>(
  name: string,
  schema: z.ZodType<T>,
  initial: T
): Preference<T> {
  const key = PREFIX + name;
  const useStore = create(() => ({ value: initial }));
  loaders.set(key, (stored) => {
    let value = initial;
    try {
      if (stored !== null) value = schema.parse(JSON.parse(stored));
    } catch {
      // An unreadable setting falls back to its default, which is the safe one.
    }
    useStore.setState({ value });
  });
  return {
    get: () => useStore.getState().value,
    set(value) {
      useStore.setState({ value });
      return deviceStorage.setMany([[key, JSON.stringify(value)]]);
    },
    useValue: () => useStore((state) => state.value),
    subscribe: (listener) => useStore.subscribe(({ value }) => listener(value)),
  };
}

export async function loadPreferences(): Promise<void> {
  const stored = await deviceStorage.getMany([...loaders.keys()]);
  [...loaders.values()].forEach((load, index) => load(stored[index]));
}
