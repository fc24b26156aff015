import { z } from 'zod';

import { definePreference } from '@/shared/storage/preferences';

import { pickFromGallery, takeInterruptedPick } from './gallery';
import type { PickedImage } from './pickedImage';

// Android may end the app while its picker is open, and hands the result to whoever asks next.
const pickingFor = definePreference('pickingPhotosFor', z.string(), '');

/** The gallery of one form, named by `origin`, which alone gets a pick that was interrupted. */
export function galleryOf(origin: string) {
  return {
    pick(limit: number): Promise<PickedImage[]> {
      // Not awaited, as a browser opens its picker only in the tap itself.
      pickingFor.set(origin).catch(() => {});
      return pickFromGallery(limit);
    },
    resume: async (): Promise<PickedImage[]> =>
      pickingFor.get() === origin ? takeInterruptedPick() : [],
  };
}
