import { AppState } from 'react-native';

import { logbook } from '@/logbook';
import { setSwitcherCover } from '@/shared/device/switcherCover';

const showsProtectedTrip = () =>
  logbook.read
    .trips()
    .some((listing) => !listing.locked && listing.trip.isProtected);

/** Keeps the app switcher from showing a protected trip. */
export function coverWhileUnlocked(): () => void {
  let isCovered = false;

  function cover(isWanted: boolean) {
    if (isWanted === isCovered) return;
    isCovered = isWanted;
    // After a failure, the next update tries again.
    setSwitcherCover(isWanted).catch(() => (isCovered = !isWanted));
  }

  // The system may take its picture before the lock screen is drawn, so the
  // cover outlasts the lock until the app is back.
  function update() {
    if (showsProtectedTrip()) cover(true);
    else if (AppState.currentState === 'active') cover(false);
  }

  const stopReading = logbook.read.subscribe(update);
  const returning = AppState.addEventListener('change', update);
  return () => {
    stopReading();
    returning.remove();
    cover(false);
  };
}
