import type { Platform } from '@camper/domain/sync';

import type { api } from '@/shared/api';
import type { photoFiles } from '@/shared/photos/files/photoFiles';
import type { SecretStore } from '@/shared/secrets/types';

import type { Logbook } from '../createLogbook';

/** All that sync needs from outside. The clock and the ids are the logbook's. */
export interface SyncParts {
  logbook: Logbook;
  api: typeof api;
  secrets: SecretStore;
  photos: Pick<
    typeof photoFiles,
    'has' | 'readBytes' | 'writeBytes' | 'copy' | 'remove'
  >;
  /** Used until the user enters another. */
  defaultServerUrl?: string;
  platform?: Platform;
}
