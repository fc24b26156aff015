import { cpSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

/** Where a test server keeps its data. */
export interface TestStore {
  env: { DATA_DIR: string; DATABASE_URL: string };
  backUp(): void;
  restore(): void;
  remove(): void | Promise<void>;
}

function replaceFolder(folder: string, source: string) {
  rmSync(folder, { recursive: true, force: true });
  cpSync(source, folder, { recursive: true });
}

/** SQLite in a temporary folder. */
export function createTestStore(): TestStore {
  const root = mkdtempSync(join(tmpdir(), 'camper-server-'));
  const [data, backup] = [join(root, 'data'), join(root, 'backup')];
  return {
    env: { DATA_DIR: data, DATABASE_URL: '' },
    backUp: () => replaceFolder(backup, data),
    restore: () => replaceFolder(data, backup),
    remove: () => rmSync(root, { recursive: true, force: true }),
  };
}
