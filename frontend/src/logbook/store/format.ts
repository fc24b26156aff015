import type { KeyValueStorage } from '@/shared/storage/keyValueStorage';

export const FORMAT_VERSION = 1;
const FORMAT_KEY = 'logbook/format';

/** The stored logbook comes from a later release, and this one must not write to it. */
export class NewerFormatError extends Error {}

export async function checkFormat(storage: KeyValueStorage): Promise<void> {
  const [stored] = await storage.getMany([FORMAT_KEY]);
  if (Number(stored) > FORMAT_VERSION) throw new NewerFormatError();
  if (stored === null)
    await storage.setMany([[FORMAT_KEY, `${FORMAT_VERSION}`]]);
}
