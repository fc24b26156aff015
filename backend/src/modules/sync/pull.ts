import {
  BATCH_BYTES,
  CURSOR_START,
  MAX_BATCH_CHANGES,
  type PullQuery,
} from '@camper/domain/sync';

import type { Database } from '../../database/tables.ts';
import type { Caller } from '../../http/access.ts';
import { asInstant } from '../../http/api.ts';
import { ApiError } from '../../http/errors.ts';

const BYTES_AROUND_A_RECORD = 36;

// It is empty and raises no cursor, so a lost reply only repeats the reset.
const RESET_PAGE = JSON.stringify({
  changes: [],
  next: CURSOR_START,
  hasMore: true,
  reset: true,
});

interface CursorKey {
  tokenHash: string;
  scope: string;
}

async function highestGiven(db: Database, { tokenHash, scope }: CursorKey) {
  const cursor = await db
    .selectFrom('cursors')
    .select('highest')
    .where('tokenHash', '=', tokenHash)
    .where('scope', '=', scope)
    .executeTakeFirst();
  return cursor?.highest ?? 0;
}

async function raiseCursor(db: Database, key: CursorKey, highest: number) {
  await db
    .insertInto('cursors')
    .values({ ...key, highest })
    .onConflict((conflict) =>
      conflict
        .columns(['tokenHash', 'scope'])
        .doUpdateSet({ highest })
        .where('cursors.highest', '<', highest)
    )
    .execute();
}

/** How many rows make a page: at least one, however large it is. */
function pageLength(rows: { size: number }[]): number {
  let bytes = 0;
  const firstOver = rows.findIndex(({ size }, index) => {
    bytes += size + BYTES_AROUND_A_RECORD;
    return index > 0 && (bytes > BATCH_BYTES || index === MAX_BATCH_CHANGES);
  });
  return firstOver < 0 ? rows.length : firstOver;
}

/** One page of changes as JSON, put together from the stored text without parsing it. */
export async function pull(
  db: Database,
  { logbookId, tokenHash, share }: Caller,
  query: PullQuery
): Promise<string> {
  const tripId = query.tripId ?? share?.tripId;
  if (share && tripId !== share.tripId) {
    throw new ApiError('forbidden', 'A member token reaches only its trip.');
  }
  const since = Math.max(0, Date.parse(query.since ?? CURSOR_START));
  // With the logbook in the scope, linking voids the old cursors by itself.
  const key = { tokenHash, scope: `${logbookId}/${tripId ?? ''}` };
  const highest = await highestGiven(db, key);
  if (since > highest) return RESET_PAGE;

  let newer = db
    .selectFrom('records')
    .where('logbookId', '=', logbookId)
    .where('stamp', '>', since)
    .orderBy('stamp');
  if (tripId) newer = newer.where('tripId', '=', tripId);

  const ahead = await newer
    .select(['stamp', 'size'])
    .limit(MAX_BATCH_CHANGES + 1)
    .execute();
  const length = pageLength(ahead);
  const next = ahead[length - 1]?.stamp ?? since;
  // A row that changed between the two reads has a later stamp, and comes later.
  const rows = length
    ? await newer
        .select(['entity', 'body'])
        .where('stamp', '<=', next)
        .execute()
    : [];
  if (next > highest) await raiseCursor(db, key, next);

  const changes = rows.map(
    ({ entity, body }) => `{"entity":"${entity}","record":${body}}`
  );
  const hasMore = length < ahead.length || rows.length < length;
  return `{"changes":[${changes.join()}],"next":"${asInstant(next)}","hasMore":${hasMore}}`;
}
