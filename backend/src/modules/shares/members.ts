import {
  MAX_MEMBERS,
  readSyncCode,
  type Membership,
} from '@camper/domain/sync';

import { withLogbook } from '../../database/logbookLock.ts';
import type { Database } from '../../database/tables.ts';
import type { Caller } from '../../http/access.ts';
import { ApiError, codeNotValid } from '../../http/errors.ts';
import { hashOf, newToken } from '../../secrets.ts';
import { isShareable } from './shares.ts';

interface Invitation {
  code?: string;
  shareId?: string;
}

function findShare(db: Database, column: 'id' | 'codeHash', value: string) {
  return db
    .selectFrom('shares')
    .selectAll()
    .where(column, '=', value)
    .executeTakeFirst();
}

async function invitingShare(db: Database, { code, shareId }: Invitation) {
  const bareCode = code && readSyncCode(code);
  const share =
    code === undefined
      ? shareId && (await findShare(db, 'id', shareId))
      : bareCode && (await findShare(db, 'codeHash', hashOf(bareCode)));
  if (!share) throw codeNotValid();
  return share;
}

async function memberIdsOf(db: Database, shareId: string) {
  const members = await db
    .selectFrom('members')
    .select('logbookId')
    .where('shareId', '=', shareId)
    .execute();
  return members.map(({ logbookId }) => logbookId);
}

/** With a code it makes a member; with a share's id it serves a member's other device. */
export async function joinShare(
  db: Database,
  { userId, deviceId }: Caller,
  invitation: Invitation
): Promise<Membership> {
  const { logbookId } = await invitingShare(db, invitation);
  return withLogbook(db, logbookId, async (tx) => {
    // Read again under the lock: a revocation may have come between.
    const share = await invitingShare(tx, invitation);
    const { id: shareId, tripId } = share;
    if (share.logbookId === userId) {
      throw new ApiError('ownTrip', 'This trip is in your own logbook.');
    }
    const memberIds = await memberIdsOf(tx, shareId);
    if (!memberIds.includes(userId)) {
      if (!invitation.code || !(await isShareable(tx, share))) {
        throw codeNotValid();
      }
      if (memberIds.length >= MAX_MEMBERS) {
        const message = `A share may have ${MAX_MEMBERS} members.`;
        throw new ApiError('limitReached', message);
      }
      await tx
        .insertInto('members')
        .values({ shareId, logbookId: userId, joinedAt: Date.now() })
        .execute();
    }
    const memberToken = newToken();
    await tx
      .deleteFrom('tokens')
      .where('deviceId', '=', deviceId)
      .where('shareId', '=', shareId)
      .execute();
    await tx
      .insertInto('tokens')
      .values({ hash: hashOf(memberToken), deviceId, shareId })
      .execute();
    return { shareId, tripId, userId, memberToken };
  });
}

export async function endMembership(
  tx: Database,
  shareId: string,
  logbookId: string
) {
  await tx
    .deleteFrom('tokens')
    .where('shareId', '=', shareId)
    .where(
      'deviceId',
      'in',
      tx.selectFrom('devices').select('id').where('logbookId', '=', logbookId)
    )
    .execute();
  await tx
    .deleteFrom('members')
    .where('shareId', '=', shareId)
    .where('logbookId', '=', logbookId)
    .execute();
}

const noSuchMember = () =>
  new ApiError('notFound', 'There is no such share or member.');

/** Leave, Revoke, or with the owner's own id the end of the share. */
export async function removeMember(
  db: Database,
  caller: Caller,
  { shareId, userId }: { shareId: string; userId: string }
) {
  const share = await findShare(db, 'id', shareId);
  if (!share || (caller.share && caller.share.id !== shareId)) {
    throw noSuchMember();
  }
  const isOwner = share.logbookId === caller.userId;
  await withLogbook(db, share.logbookId, async (tx) => {
    const memberIds = await memberIdsOf(tx, shareId);
    if (!isOwner && !memberIds.includes(caller.userId)) throw noSuchMember();
    if (!isOwner && userId !== caller.userId) {
      throw new ApiError('forbidden', 'Only the owner removes others.');
    }
    if (userId === share.logbookId) {
      await tx.deleteFrom('shares').where('id', '=', shareId).execute();
      return;
    }
    if (!memberIds.includes(userId)) throw noSuchMember();
    await endMembership(tx, shareId, userId);
    if (isOwner) {
      await tx
        .updateTable('shares')
        .set({ codeHash: null })
        .where('id', '=', shareId)
        .execute();
    }
  });
}
