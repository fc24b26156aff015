import { newId } from '@/shared/device/newId';
import { photoFiles } from '@/shared/photos/files/photoFiles';
import { deviceStorage } from '@/shared/storage/deviceStorage';

import { createLogbook } from './createLogbook';

/** This device's logbook, with its raw store. */
export const deviceLogbook = createLogbook({
  storage: deviceStorage,
  now: () => Date.now(),
  newId,
  removePhotoFiles: (photoIds) => photoFiles.remove(photoIds),
});
