import { randomUUID } from 'node:crypto';

import type { Device, Identity, Platform } from '@camper/domain/sync';

import type { Context } from '../../context.ts';
import { withLogbook } from '../../database/logbookLock.ts';
import type { Database } from '../../database/tables.ts';
import type { Caller } from '../../http/access.ts';
import { asInstant } from '../../http/api.ts';
import { ApiError } from '../../http/errors.ts';
import { hashOf, newToken } from '../../secrets.ts';
import { eraseRecords } from '../sync/index.ts';

export function registerDevice(
  db: Database,
  platform?: Platform
): Promise<Identity> {
  const [userId, deviceId, token] = [randomUUID(), randomUUID(), newToken()];
  return db.transaction().execute(async (tx) => {
    await tx
      .insertInto('logbooks')
      .values({ id: userId, lastStamp: 0, usedBytes: 0 })
      .execute();
    await tx
      .insertInto('devices')
      .values({
        id: deviceId,
        logbookId: userId,
        platform,
        createdAt: Date.now(),
      })
      .execute();
    await tx
      .insertInto('tokens')
      .values({ hash: hashOf(token), deviceId })
      .execute();
    return { userId, deviceId, token };
  });
}

export function devicesOf(db: Database, logbookIds: string[]) {
  return db
    .selectFrom('devices')
    .selectAll()
    .where('logbookId', 'in', logbookIds)
    .orderBy('createdAt')
    .execute();
}

export async function listDevices(
  db: Database,
  caller: Caller
): Promise<Device[]> {
  const devices = await devicesOf(db, [caller.userId]);
  return devices.map(({ id, platform, createdAt }) => ({
    deviceId: id,
    platform: platform ?? undefined,
    createdAt: asInstant(createdAt),
    isCurrent: id === caller.deviceId,
  }));
}

/** With its last device a logbook is erased, as nobody could ever reach it again. */
export async function unlinkDevice(
  { db, media }: Context,
  { userId }: Caller,
  deviceId: string
) {
  await withLogbook(db, userId, async (tx, logbook) => {
    const devices = await devicesOf(tx, [userId]);
    if (!devices.some(({ id }) => id === deviceId)) {
      throw new ApiError('notFound', 'This logbook has no such device.');
    }
    await tx.deleteFrom('devices').where('id', '=', deviceId).execute();
    if (devices.length > 1) return;
    await eraseRecords(tx, logbook);
    await tx.deleteFrom('logbooks').where('id', '=', userId).execute();
  });
  await media.sweep();
}
