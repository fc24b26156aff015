import { randomUUID } from 'node:crypto';

import { createLogbook } from '../src/logbook/createLogbook';
import { memoryStorage } from './memoryStorage';

/** Starts a logbook as the app does. Pass an earlier one's storage to restart it. */
export async function openLogbook(storage = memoryStorage(), parts = {}) {
  const removedPhotoFiles = [];
  const logbook = createLogbook({
    storage,
    now: () => Date.now(),
    newId: randomUUID,
    removePhotoFiles: async (ids) => void removedPhotoFiles.push(...ids),
    ...parts,
  });
  await logbook.open();
  return { ...logbook, removedPhotoFiles };
}
