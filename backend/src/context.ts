import type { MediaFolder } from './database/mediaFolder.ts';
import type { Database } from './database/tables.ts';
import type { Settings } from './settings.ts';

/** What every module is given. */
export interface Context {
  db: Database;
  media: MediaFolder;
  settings: Settings;
  newSyncCode(): string;
}
