import { type Day, localDay } from '@camper/domain/days';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

const MINUTE = 60_000;
const listeners = new Set<() => void>();
let stopWatching: (() => void) | undefined;

function watchClock() {
  const notify = () => listeners.forEach((listener) => listener());
  const timer = setInterval(notify, MINUTE);
  const foreground = AppState.addEventListener('change', notify);
  return () => {
    clearInterval(timer);
    foreground.remove();
  };
}

function subscribe(listener: () => void) {
  if (listeners.size === 0) stopWatching = watchClock();
  listeners.add(listener);
  return () => {
    listeners.delete(listener);
    if (listeners.size === 0) stopWatching?.();
  };
}

/** The device's day, which moves on at midnight while a screen stays open. */
export function useToday(): Day {
  return useSyncExternalStore(subscribe, () => localDay(new Date()));
}
