import { PostgresDialect } from 'kysely';
import pg from 'pg';

import { logFailure } from '../http/log.ts';

export function postgresDialect(connectionString: string): PostgresDialect {
  const types = new pg.TypeOverrides();
  // Times and sizes all fit a number; `pg` would return them as strings.
  types.setTypeParser(pg.types.builtins.INT8, Number);
  const pool = new pg.Pool({
    connectionString,
    types,
    connectionTimeoutMillis: 10_000,
  });
  // Unheard, the error of a dropped connection would end the process.
  pool.on('error', () => undefined);
  pool.on('connect', (client) =>
    client.on('error', (error) => logFailure('database connection', error))
  );
  return new PostgresDialect({ pool });
}
