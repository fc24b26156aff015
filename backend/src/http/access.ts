import type { FastifyRequest } from 'fastify';

import type { Database } from '../database/tables.ts';
import { hashOf } from '../secrets.ts';
import { ApiError } from './errors.ts';

export interface Caller {
  token: string;
  tokenHash: string;
  deviceId: string;
  /** The logbook of the calling device. */
  userId: string;
  /** The logbook that the token reaches: its own, or that of a share's owner. */
  logbookId: string;
  /** Set for a member token, which reaches this trip alone. */
  share?: { id: string; tripId: string };
}

/** Who may call a route: anyone, any valid token, or a device token only. */
export type Access = 'public' | 'token' | 'device';

declare module 'fastify' {
  interface FastifyRequest {
    caller: Caller;
  }
  interface FastifyContextConfig {
    access?: Access;
  }
}

async function callerOf(
  db: Database,
  token: string
): Promise<Caller | undefined> {
  const tokenHash = hashOf(token);
  const found = await db
    .selectFrom('tokens')
    .innerJoin('devices', 'devices.id', 'tokens.deviceId')
    .leftJoin('members', (join) =>
      join
        .onRef('members.shareId', '=', 'tokens.shareId')
        .onRef('members.logbookId', '=', 'devices.logbookId')
    )
    .leftJoin('shares', 'shares.id', 'members.shareId')
    .select([
      'tokens.deviceId',
      'tokens.shareId',
      'devices.logbookId as userId',
      'shares.logbookId as ownerId',
      'shares.tripId',
    ])
    .where('tokens.hash', '=', tokenHash)
    .executeTakeFirst();
  if (!found) return undefined;
  const { deviceId, shareId, userId, ownerId, tripId } = found;
  const holder = { token, tokenHash, deviceId, userId };
  if (!shareId) return { ...holder, logbookId: userId };
  if (!ownerId || !tripId) return undefined;
  return { ...holder, logbookId: ownerId, share: { id: shareId, tripId } };
}

/** Runs before a body is read. A route that names no access needs a device token. */
export async function checkAccess(db: Database, request: FastifyRequest) {
  const { access = 'device' } = request.routeOptions.config;
  if (access === 'public') return;
  const token = request.headers.authorization?.match(/^Bearer +(\S+)$/i)?.[1];
  const caller = token && (await callerOf(db, token));
  if (!caller) {
    throw new ApiError('unauthorized', 'A valid bearer token is needed.');
  }
  if (access === 'device' && caller.share) {
    throw new ApiError('forbidden', 'A member token reaches only its trip.');
  }
  request.caller = caller;
}

export function mayRead(caller: Caller, record: { tripId: string | null }) {
  return !caller.share || record.tripId === caller.share.tripId;
}
