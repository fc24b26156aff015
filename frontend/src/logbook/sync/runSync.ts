import type { CallOptions } from '@/shared/api';

import type { Store } from '../store/store';
import {
  accountOf,
  connect,
  type Connection,
  fetchMemberToken,
  lostIdentity,
  memberKey,
} from './account';
import { type Channel, channelsOf, isOpenChannel, sharesOf } from './channels';
import { hasCode, isUnauthorized, SyncRefusal } from './errors';
import type { SyncParts } from './parts';
import { reconcileShares } from './reconcileShares';
import type { Session } from './records/session';
import { syncChannel } from './records/syncChannel';
import { refetchAfterDamage } from './reset';
import { setShare } from './shareState';
import { OWN_HOME, settingsOf } from './state';

/** Whether the user has asked for anything that needs the server. */
export function wantsServer(store: Store): boolean {
  return (
    channelsOf(store).length > 0 ||
    !!settingsOf(store).sharesUnchecked ||
    [...sharesOf(store).values()].some(({ leaving }) => leaving)
  );
}

function sessionOf(
  parts: SyncParts,
  { account }: Connection,
  channel: Channel,
  options: CallOptions
): Session {
  return {
    parts,
    channel,
    options() {
      const isWanted =
        accountOf(parts)?.deviceId === account.deviceId &&
        isOpenChannel(parts.logbook.store, channel);
      if (!isWanted) throw new SyncRefusal('aborted');
      return options;
    },
  };
}

async function syncSession(session: Session, mustYield: () => boolean) {
  const options = () => {
    if (mustYield()) throw new SyncRefusal('aborted');
    return session.options();
  };
  await syncChannel({ ...session, options });
  return session;
}

/** A member token's 401 concerns its share alone: it is replaced, or the membership has ended. */
async function syncJoinedTrip(
  parts: SyncParts,
  connection: Connection,
  channel: Channel,
  mustYield: () => boolean
) {
  const { home: shareId, tripId = '' } = channel;
  const syncWith = (token: string) =>
    syncSession(
      sessionOf(parts, connection, channel, { ...connection.options, token }),
      mustYield
    );

  const token = await parts.secrets.get(memberKey(connection.account, shareId));
  try {
    if (token) return await syncWith(token);
  } catch (error) {
    if (!isUnauthorized(error)) throw error;
  }
  try {
    const { memberToken } = await fetchMemberToken(parts, connection, {
      shareId,
    });
    return await syncWith(memberToken).catch((error) => {
      throw isUnauthorized(error) ? new SyncRefusal('tryAgain') : error;
    });
  } catch (error) {
    if (!hasCode(error, 'codeNotValid')) throw error;
    await parts.logbook.store.transact((tx) =>
      setShare(tx, tripId, { shareId, role: 'member', ended: true })
    );
    return undefined;
  }
}

/** Syncs the records of every open channel, and returns the sessions in which photos can follow. */
export async function syncRecords(
  parts: SyncParts,
  mustYield: () => boolean
): Promise<Session[]> {
  const { store } = parts.logbook;
  const connection = await connect(parts);
  if (!wantsServer(store)) return [];
  await refetchAfterDamage(store);
  await reconcileShares(parts, connection);

  const sessions: Session[] = [];
  const failures: unknown[] = [];
  for (const channel of channelsOf(store)) {
    try {
      const session = await (channel.home === OWN_HOME
        ? syncSession(
            sessionOf(parts, connection, channel, connection.options),
            mustYield
          )
        : syncJoinedTrip(parts, connection, channel, mustYield));
      if (session) sessions.push(session);
    } catch (error) {
      if (lostIdentity(error) || hasCode(error, 'unreachable', 'timeout'))
        throw error;
      failures.push(error);
    }
  }
  if (failures.length > 0) throw failures[0];
  return sessions;
}
