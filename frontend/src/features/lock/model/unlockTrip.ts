import { logbook } from '@/logbook';

import { confirmOwner } from './confirmOwner';

/** The trip may be deleted already. */
export async function unlockTrip(tripId: string): Promise<void> {
  // If the storage fails, the trip is open all the same, and only asks once more later.
  if (await confirmOwner()) await logbook.unlock(tripId).catch(() => {});
}

/** For a step that would carry locked trips to another device or server, which could then open them. */
export async function mayHandOverLogbook(): Promise<boolean> {
  return logbook.read.trips().every(({ locked }) => !locked) || confirmOwner();
}
