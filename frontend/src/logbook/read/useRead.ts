import { useEffect, useRef, useState, useSyncExternalStore } from 'react';
import { shallow } from 'zustand/shallow';

import { deviceLogbook } from '../instance';
import type { Reader } from './reader';

const { read } = deviceLogbook;

/** Renders again when the selection changes; a list counts as unchanged while its items are. */
export function useRead<T>(select: (reader: Reader) => T): T {
  const last = useRef<{ value: T }>(undefined);
  return useSyncExternalStore(read.subscribe, () => {
    const value = select(read);
    if (!last.current || !shallow(last.current.value, value))
      last.current = { value };
    return last.current.value;
  });
}

/** Runs `load` when it changes. A failure goes to the screen's error boundary. */
export function useLoading(load: (() => Promise<unknown>) | undefined): void {
  const [, rethrow] = useState();
  useEffect(() => {
    load?.().catch((error) =>
      rethrow(() => {
        throw error;
      })
    );
  }, [load]);
}
