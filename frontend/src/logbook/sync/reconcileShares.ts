import { type Share, shareSchema } from '@camper/domain/sync';

import type { Store } from '../store/store';
import type { Transaction } from '../store/transaction';
import { type Connection, memberKey } from './account';
import { indexOf, sharesOf } from './channels';
import { checked, hasCode } from './errors';
import type { SyncParts } from './parts';
import { beginReset } from './reset';
import { setShare } from './shareState';
import { changeSettings, OWN_HOME, settingsOf, type ShareState } from './state';

export const fetchShares = (
  { api }: SyncParts,
  { options }: Connection
): Promise<Share[]> => checked(shareSchema.array(), api.listShares(options));

/** Starts, or takes up again, this device's part in a share that it joined. */
export async function becomeMember(
  tx: Transaction,
  tripId: string,
  shareId: string
): Promise<void> {
  await setShare(tx, tripId, { shareId, role: 'member' });
  await beginReset(tx, shareId);
}

/** A trip of one's own never becomes a joined one, which would hand it to the share's owner. */
export function isOwnTrip(store: Store, tripId: string): boolean {
  const row = indexOf(store).get(tripId);
  return !!row && row.membership?.role !== 'member';
}

async function follow(
  tx: Transaction,
  store: Store,
  { shareId, tripId, role }: Share,
  known?: ShareState
) {
  const isUnchanged =
    known?.shareId === shareId && known.role === role && !known.ended;
  const isWanted =
    known || settingsOf(store).deviceSync || indexOf(store).has(tripId);
  if (isUnchanged || !isWanted) return;
  if (role === 'owner') {
    await setShare(tx, tripId, { shareId, role });
    // Linking made a joined trip one's own, and its records were passed over so far.
    if (known?.role === 'member') await beginReset(tx, OWN_HOME);
  } else if (!known?.leaving && !isOwnTrip(store, tripId))
    await becomeMember(tx, tripId, shareId);
}

async function finishLeaving(
  parts: SyncParts,
  { account, options }: Connection,
  share: ShareState,
  listed?: Share
) {
  if (listed?.role === 'member') {
    await parts.api
      .removeMember(listed.shareId, listed.userId, options)
      .catch((error) => {
        if (!hasCode(error, 'notFound')) throw error;
      });
  }
  await parts.secrets.remove(memberKey(account, share.shareId));
  const { store } = parts.logbook;
  const keepsCopy = indexOf(store).has(share.id);
  await store.transact((tx) =>
    setShare(tx, share.id, keepsCopy ? { ...share, leaving: false } : undefined)
  );
}

/** Brings this device's shares in line with the server's list, which other devices change too. */
export async function reconcileShares(
  parts: SyncParts,
  connection: Connection
): Promise<void> {
  const { store } = parts.logbook;
  const listed = await fetchShares(parts, connection);
  const known = sharesOf(store);
  const listingOf = ({ shareId }: ShareState) =>
    listed.find((share) => share.shareId === shareId);
  // Of several shares under one trip's id, the one in use stays in use.
  const isRival = ({ tripId, shareId, role }: Share) => {
    const used = known.get(tripId);
    return (
      role === 'member' && used && used.shareId !== shareId && listingOf(used)
    );
  };

  const gone = [...known.values()].filter(
    (share) => !share.ended && !listingOf(share)
  );
  await store.transact(async (tx) => {
    for (const share of gone)
      await setShare(
        tx,
        share.id,
        share.role === 'member' ? { ...share, ended: true } : undefined
      );
    for (const share of listed)
      if (!isRival(share))
        await follow(tx, store, share, known.get(share.tripId));
    if (settingsOf(store).sharesUnchecked)
      await changeSettings(tx, { sharesUnchecked: false });
  });
  for (const { shareId } of gone)
    await parts.secrets.remove(memberKey(connection.account, shareId));
  for (const share of sharesOf(store).values())
    if (share.leaving)
      await finishLeaving(parts, connection, share, listingOf(share));
}
