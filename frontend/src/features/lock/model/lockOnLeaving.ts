import { AppState, Platform } from 'react-native';

import { logbook } from '@/logbook';
import { systemScreens } from '@/shared/device/systemScreen';

/** A user can leave the app from a picker too, and nothing reports that. */
const SYSTEM_SCREEN_GRACE_MS = 2 * 60_000;

/** iOS stays in the foreground under its pickers and prompts, so its `background` is always real. */
const isUnderSystemScreen = () =>
  Platform.OS !== 'ios' && systemScreens.getState().open > 0;

/** Locks in the background, but not on `inactive`, which Face ID itself causes. */
export function lockOnLeaving(): () => void {
  let absence: { since: number; isExcused: boolean } | undefined;

  const watching = AppState.addEventListener('change', (state) => {
    if (state === 'background') {
      absence ??= { since: Date.now(), isExcused: isUnderSystemScreen() };
      if (!absence.isExcused) logbook.lockAll();
    }
    if (state !== 'active' || !absence) return;

    // Android's timers stand still in the background, so the clock decides.
    const awayMs = Date.now() - absence.since;
    const wasBrief = awayMs >= 0 && awayMs <= SYSTEM_SCREEN_GRACE_MS;
    // This also undoes an unlock that finished just after the user had left.
    if (!absence.isExcused || !wasBrief) logbook.lockAll();
    absence = undefined;
  });

  return () => {
    watching.remove();
    logbook.lockAll();
  };
}
