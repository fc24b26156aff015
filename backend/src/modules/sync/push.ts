import {
  isSameSave,
  supersedes,
  type PushRequest,
  type PushResult,
} from '@camper/domain/sync';

import type { Context } from '../../context.ts';
import { withLogbook } from '../../database/logbookLock.ts';
import type { Database } from '../../database/tables.ts';
import { mayRead, type Caller } from '../../http/access.ts';
import { admitChange, refusal, type Admitted } from './admitChange.ts';
import { RecordBatch } from './recordBatch.ts';
import { isSameRecord, versionOf, withFile } from './rows.ts';

interface Merge {
  batch: RecordBatch;
  caller: Caller;
  limitBytes: number;
}

function mergeChange(
  { batch, caller, limitBytes }: Merge,
  { row, version }: Admitted,
  baseRev: string | undefined
): PushResult {
  const { id } = row;
  const stored = batch.get(id);
  let unseen;
  if (stored) {
    if (!mayRead(caller, stored)) return refusal(id, 'forbidden');
    if (!isSameRecord(row, stored)) return refusal(id, 'idTaken');
    const other = versionOf(stored);
    if (!supersedes(version, other)) {
      // Without a rev, two saves of one millisecond differ only in content.
      const isRepeat =
        isSameSave(version, other) &&
        (version.rev || withFile(row, stored).body === stored.body);
      return isRepeat
        ? { id, status: 'stored' }
        : { id, status: 'superseded', other };
    }
    if (baseRev !== other.rev) unseen = other;
  }

  const kept = batch.withinItsTrip(stored ? withFile(row, stored) : row);
  if (!batch.fits(kept, limitBytes)) return refusal(id, 'storageFull');
  batch.put(kept);
  return kept.deleted && !row.deleted
    ? { id, status: 'superseded', other: versionOf(kept) }
    : { id, status: 'stored', other: unseen };
}

async function earlierReply(tx: Database, tokenHash: string, batchId: string) {
  const last = await tx
    .selectFrom('lastPushes')
    .select('reply')
    .where('tokenHash', '=', tokenHash)
    .where('batchId', '=', batchId)
    .executeTakeFirst();
  return last?.reply;
}

/** Stores a batch in one transaction, and returns the reply as JSON once it is on disk. */
export async function push(
  { db, media, settings }: Context,
  caller: Caller,
  { batchId, changes }: PushRequest
): Promise<string> {
  const { logbookId, tokenHash } = caller;
  const checked = changes.map((change) => admitChange(caller, change));
  const rows = checked.flatMap((change) => ('row' in change ? change.row : []));

  const done = await withLogbook(db, logbookId, async (tx, logbook) => {
    const replay = batchId && (await earlierReply(tx, tokenHash, batchId));
    if (replay) return { reply: replay };

    const batch = await new RecordBatch(tx, logbook).load(rows);
    const merge = { batch, caller, limitBytes: settings.storageLimitBytes };
    const results = checked.map((change, index) =>
      'row' in change
        ? mergeChange(merge, change, changes[index].baseRev ?? undefined)
        : change
    );
    await batch.save();

    const reply = JSON.stringify({ results });
    if (batchId) {
      await tx
        .insertInto('lastPushes')
        .values({ tokenHash, batchId, reply })
        .onConflict((conflict) =>
          conflict.column('tokenHash').doUpdateSet({ batchId, reply })
        )
        .execute();
    }
    return { reply, releasedFiles: batch.releasedFiles };
  });
  if (done.releasedFiles?.length) await media.sweep();
  return done.reply;
}
