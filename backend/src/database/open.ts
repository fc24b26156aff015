import { mkdirSync } from 'node:fs';
import { join } from 'node:path';

import { CamelCasePlugin, Kysely } from 'kysely';

import { OperatorError, type Settings } from '../settings.ts';
import { migrate } from './migrate.ts';
import { postgresDialect } from './postgres.ts';
import { NodeSqliteDialect } from './sqlite.ts';
import type { Database, Tables } from './tables.ts';

function dialectFor({ dataDir, databaseUrl }: Settings, inMemory: boolean) {
  if (inMemory) return new NodeSqliteDialect(':memory:');
  if (databaseUrl) return postgresDialect(databaseUrl);
  mkdirSync(dataDir, { recursive: true, mode: 0o700 });
  return new NodeSqliteDialect(join(dataDir, 'logbook.sqlite'));
}

export async function openDatabase(
  settings: Settings,
  { inMemory = false } = {}
): Promise<Database> {
  let db: Database | undefined;
  try {
    db = new Kysely<Tables>({
      dialect: dialectFor(settings, inMemory),
      plugins: [new CamelCasePlugin()],
    });
    await migrate(db);
    return db;
  } catch (error) {
    await db?.destroy();
    const { message, code } = error as NodeJS.ErrnoException;
    const place = settings.databaseUrl ? 'DATABASE_URL' : settings.dataDir;
    throw new OperatorError(
      `The database at ${place} cannot be opened: ${message || code}`
    );
  }
}
