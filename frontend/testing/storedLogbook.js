import { settle } from './memoryStorage';
import { openLogbook } from './openLogbook';

export * from './grownLogbook';
export * from './records';
export * from './sampleLogbook';
export * from './tracks';

/** The values that a device holds after committing these changes, through the app's own store. */
export async function storedValues(changes, preferences = {}) {
  const logbook = await openLogbook();
  await logbook.commit(changes);
  await settle();
  return [
    ...logbook.storage.values,
    ['preferences', JSON.stringify(preferences)],
  ];
}
