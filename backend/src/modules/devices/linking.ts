import {
  LINK_CODE_ALPHABET,
  LINK_CODE_LENGTH,
  LINK_CODE_MINUTES,
  MAX_DEVICES,
  readLinkCode,
  type Identity,
  type LinkCode,
} from '@camper/domain/sync';

import type { Context } from '../../context.ts';
import { lockLogbook } from '../../database/logbookLock.ts';
import type { Database } from '../../database/tables.ts';
import type { Caller } from '../../http/access.ts';
import { asInstant } from '../../http/api.ts';
import { ApiError, codeNotValid, storageFull } from '../../http/errors.ts';
import { hashOf, newCode } from '../../secrets.ts';
import type { Settings } from '../../settings.ts';
import { moveShares } from '../shares/index.ts';
import { moveRecords } from '../sync/index.ts';
import { devicesOf } from './devices.ts';

/** A device has one link code at a time. */
export async function createLinkCode(
  db: Database,
  { deviceId }: Caller
): Promise<LinkCode> {
  const code = newCode(LINK_CODE_ALPHABET, LINK_CODE_LENGTH);
  const expiresAt = Date.now() + LINK_CODE_MINUTES * 60_000;
  const fresh = { hash: hashOf(code), expiresAt, usedBy: null };
  await db
    .insertInto('linkCodes')
    .values({ deviceId, ...fresh })
    .onConflict((conflict) => conflict.column('deviceId').doUpdateSet(fresh))
    .execute();
  return { code, expiresAt: asInstant(expiresAt) };
}

/** The logbook that a code opens. Its one user may repeat it, as a reply can be lost. */
async function useLinkCode(tx: Database, deviceId: string, code: string) {
  const used = await tx
    .updateTable('linkCodes')
    .set({ usedBy: deviceId })
    .where('hash', '=', hashOf(code))
    .where('expiresAt', '>', Date.now())
    .where('deviceId', '!=', deviceId)
    .where((row) =>
      row.or([row('usedBy', 'is', null), row('usedBy', '=', deviceId)])
    )
    .returning('deviceId')
    .executeTakeFirstOrThrow(codeNotValid);
  const { logbookId } = await tx
    .selectFrom('devices')
    .select('logbookId')
    .where('id', '=', used.deviceId)
    .executeTakeFirstOrThrow(codeNotValid);
  return logbookId;
}

async function mergeLogbooks(
  tx: Database,
  settings: Settings,
  sourceId: string,
  targetId: string
) {
  // Locks are taken in one order, so two links cannot wait for each other.
  const [lowId, highId] = [sourceId, targetId].sort();
  const locked = [await lockLogbook(tx, lowId), await lockLogbook(tx, highId)];
  const [source, target] = lowId === sourceId ? locked : locked.reverse();

  if ((await devicesOf(tx, [sourceId, targetId])).length > MAX_DEVICES) {
    const message = `A logbook may have ${MAX_DEVICES} devices.`;
    throw new ApiError('limitReached', message);
  }
  const allowedBytes = Math.max(target.usedBytes, settings.storageLimitBytes);
  await moveRecords(tx, source, target);
  if (target.usedBytes > allowedBytes) throw storageFull(settings);
  await moveShares(tx, sourceId, targetId);
  await tx
    .updateTable('devices')
    .set({ logbookId: targetId })
    .where('logbookId', '=', sourceId)
    .execute();
  await tx.deleteFrom('logbooks').where('id', '=', sourceId).execute();
}

/** The token stays the same, so a lost reply cannot lock the device out. */
export async function linkDevice(
  { db, media, settings }: Context,
  { userId, deviceId, token }: Caller,
  typedCode: string
): Promise<Identity> {
  const code = readLinkCode(typedCode);
  if (!code) throw codeNotValid();
  const targetId = await db.transaction().execute(async (tx) => {
    const opened = await useLinkCode(tx, deviceId, code);
    if (opened !== userId) await mergeLogbooks(tx, settings, userId, opened);
    return opened;
  });
  await media.sweep();
  return { userId: targetId, deviceId, token };
}
