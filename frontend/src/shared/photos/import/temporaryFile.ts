import { File } from 'expo-file-system';

import type { ImageHandle } from '../files/types';

/** The copy that the picker or camera left in the cache. It may still carry GPS data. */
export function temporaryFile(uri: string): ImageHandle {
  return {
    uri,
    release() {
      try {
        new File(uri).delete();
      } catch {
        // The system empties its cache in time.
      }
    },
  };
}
