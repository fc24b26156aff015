import { NavigationContext } from '@react-navigation/native';
import {
  useCallback,
  useContext,
  useEffect,
  useRef,
  useState,
  useSyncExternalStore,
} from 'react';
import { shallow } from 'zustand/shallow';

import { deviceLogbook } from '../instance';
import type { Reader } from './reader';

const { read, store, locks } = deviceLogbook;

/** A covered screen catches up when it shows again, so a save costs only the screen in view. A lock reaches all at once. */
function useSubscription() {
  const screen = useContext(NavigationContext);
  return useCallback(
    (listener: () => void) => {
      const stops = [
        store.state.subscribe(
          () => screen?.isFocused() === false || listener()
        ),
        locks.subscribe(listener),
        screen?.addListener('focus', listener),
      ];
      return () => stops.forEach((stop) => stop?.());
    },
    [screen]
  );
}

/** Renders again when the selection changes; a list counts as unchanged while its items are. */
export function useRead<T>(select: (reader: Reader) => T): T {
  const last = useRef<{ value: T }>(undefined);
  return useSyncExternalStore(useSubscription(), () => {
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
