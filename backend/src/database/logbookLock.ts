import { ApiError } from '../http/errors.ts';
import type { Database, Tables } from './tables.ts';

export type Logbook = Tables['logbooks'];

/**
 * Holds a logbook until the transaction ends. Every write to a logbook starts
 * with this, so its stamps follow commit order across server processes.
 */
export async function lockLogbook(tx: Database, id: string): Promise<Logbook> {
  const logbook = await tx
    .updateTable('logbooks')
    .set((row) => ({ lastStamp: row.ref('lastStamp') }))
    .where('id', '=', id)
    .returningAll()
    .executeTakeFirst();
  if (!logbook) {
    throw new ApiError('tryAgain', 'The logbook has just been linked.');
  }
  return logbook;
}

export function withLogbook<T>(
  db: Database,
  id: string,
  work: (tx: Database, logbook: Logbook) => Promise<T>
): Promise<T> {
  return db
    .transaction()
    .execute(async (tx) => work(tx, await lockLogbook(tx, id)));
}
