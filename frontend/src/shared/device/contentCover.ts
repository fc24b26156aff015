import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';
import { create } from 'zustand';

/** Whether the app switcher must not show what is on screen. */
export const useIsSensitive = create(() => false);

function watchAppState(listener: () => void) {
  const watching = AppState.addEventListener('change', listener);
  return () => watching.remove();
}

/** For what lies above the system's own cover, as overlays do on iOS. */
export function useNeedsCover(): boolean {
  const isAway = useSyncExternalStore(
    watchAppState,
    () => AppState.currentState !== 'active'
  );
  return useIsSensitive() && isAway;
}
