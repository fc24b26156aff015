import { randomUUID } from 'node:crypto';

import { MAX_SHARES, type Share, type ShareCode } from '@camper/domain/sync';

import type { Context } from '../../context.ts';
import { withLogbook } from '../../database/logbookLock.ts';
import type { Database } from '../../database/tables.ts';
import type { Caller } from '../../http/access.ts';
import { asInstant } from '../../http/api.ts';
import { ApiError } from '../../http/errors.ts';
import { hashOf } from '../../secrets.ts';
import { findRow } from '../sync/index.ts';

/** A trip may be shared before it has arrived, but not after it was deleted. */
export async function isShareable(
  db: Database,
  { logbookId, tripId }: { logbookId: string; tripId: string }
) {
  const row = await findRow(db, logbookId, tripId);
  return !row || (row.entity === 'trip' && !row.deleted);
}

/** Again for the same trip, it keeps the members and replaces the code. */
export function createShare(
  { db, newSyncCode }: Context,
  { logbookId }: Caller,
  tripId: string
): Promise<ShareCode> {
  return withLogbook(db, logbookId, async (tx) => {
    if (!(await isShareable(tx, { logbookId, tripId }))) {
      throw new ApiError('notFound', 'There is no such trip.');
    }
    const { others } = await tx
      .selectFrom('shares')
      .select(({ fn }) => fn.countAll<number>().as('others'))
      .where('logbookId', '=', logbookId)
      .where('tripId', '!=', tripId)
      .executeTakeFirstOrThrow();
    if (others >= MAX_SHARES) {
      const message = `A logbook may share ${MAX_SHARES} trips.`;
      throw new ApiError('limitReached', message);
    }
    const code = newSyncCode();
    const codeHash = hashOf(code);
    const { id } = await tx
      .insertInto('shares')
      .values({
        id: randomUUID(),
        logbookId,
        tripId,
        codeHash,
        createdAt: Date.now(),
      })
      .onConflict((conflict) =>
        conflict.columns(['logbookId', 'tripId']).doUpdateSet({ codeHash })
      )
      .returning('id')
      .executeTakeFirstOrThrow();
    return { shareId: id, code };
  });
}

export async function listShares(
  db: Database,
  { userId, share: only }: Caller
): Promise<Share[]> {
  const ownedOrJoined = db
    .selectFrom('shares')
    .select('id')
    .where('logbookId', '=', userId)
    .union(
      db
        .selectFrom('members')
        .select('shareId as id')
        .where('logbookId', '=', userId)
    );
  const rows = await db
    .selectFrom('shares')
    .leftJoin('members', 'members.shareId', 'shares.id')
    .selectAll('shares')
    .select(['members.logbookId as memberId', 'members.joinedAt'])
    .where('shares.id', 'in', only ? [only.id] : ownedOrJoined)
    .orderBy('shares.createdAt')
    .orderBy('members.joinedAt')
    .execute();

  const shares = new Map<string, Share>();
  for (const { id, logbookId, memberId, joinedAt, ...row } of rows) {
    const share: Share = shares.get(id) ?? {
      shareId: id,
      tripId: row.tripId,
      userId,
      role: logbookId === userId ? 'owner' : 'member',
      hasCode: row.codeHash !== null,
      members: [
        {
          userId: logbookId,
          role: 'owner',
          joinedAt: asInstant(row.createdAt),
        },
      ],
    };
    shares.set(id, share);
    if (memberId === null || joinedAt === null) continue;
    share.members.push({
      userId: memberId,
      role: 'member',
      joinedAt: asInstant(joinedAt),
    });
  }
  return [...shares.values()];
}
