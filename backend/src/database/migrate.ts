import { sql } from 'kysely';
import { Migrator, type Migration } from 'kysely/migration';

import { initial } from './migrations/001-initial.ts';
import type { Database } from './tables.ts';

/** SQL that both databases accept. A released script never changes: add another. */
const scripts = { '001-initial': initial };

function asMigration(script: string): Migration {
  return {
    async up(db) {
      for (const statement of script.split(';')) {
        await sql.raw(statement).execute(db);
      }
    },
  };
}

export async function migrate(db: Database): Promise<void> {
  const migrations = Object.fromEntries(
    Object.entries(scripts).map(([name, script]) => [name, asMigration(script)])
  );
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: async () => migrations },
  }).migrateToLatest();
  if (error) throw error;
}
