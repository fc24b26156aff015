import type { z } from 'zod';
import { create } from 'zustand';

import { deviceStorage } from './deviceStorage';

const KEY = 'preferences';

/** A setting that belongs to this device and never syncs. */
export interface Preference<T> {
  get(): T;
  set(value: T): Promise<void>;
  useValue(): T;
  subscribe(listener: (value: T) => void): () => void;
}

type Stored = Record<string, unknown>;

const useStored = create<Stored>(() => ({}));

export function definePreference<T>(
  name: string,
  schema: z.ZodType<T>,
  initial: T
): Preference<T> {
  let last = { raw: undefined as unknown, value: initial };
  function valueIn({ [name]: raw }: Stored): T {
    if (raw !== last.raw) {
      const parsed = schema.safeParse(raw);
      last = { raw, value: parsed.success ? parsed.data : initial };
    }
    return last.value;
  }

  return {
    get: () => valueIn(useStored.getState()),
    set(value) {
      useStored.setState({ [name]: value });
      return deviceStorage.setMany([
        [KEY, JSON.stringify(useStored.getState())],
      ]);
    },
    useValue: () => useStored(valueIn),
    subscribe: (listener) =>
      useStored.subscribe((now, before) => {
        if (now[name] !== before[name]) listener(valueIn(now));
      }),
  };
}

/** Call before any preference is read or set. */
export async function loadPreferences(): Promise<void> {
  const [text] = await deviceStorage.getMany([KEY]);
  let stored: Stored = {};
  try {
    stored = { ...JSON.parse(text ?? '{}') };
  } catch {
    // Unreadable settings fall back to their defaults, which are the safe ones.
  }
  useStored.setState(stored, true);
}
