import { entities } from '@camper/domain/records';
import { readSyncCode, shareCodeSchema } from '@camper/domain/sync';

import { accessTo, readableTrip, type TripAccess } from '../../read/access';
import { recordBucket } from '../../store/buckets';
import { forgetTrip } from '../../store/cascade';
import { CommitRefusal } from '../../store/changes';
import { fetchMemberToken, memberKey } from '../account';
import { indexOf, sharesOf } from '../channels';
import { checked, hasCode, SyncRefusal } from '../errors';
import { becomeMember, fetchShares, isOwnTrip } from '../reconcileShares';
import { intoNewTrip, underNewIds } from '../rescue/copies';
import { liveRowsIn, tripToCopy } from '../rescue/tripContent';
import { setShare } from '../shareState';
import { photoDownloads } from '../state';
import type { CommandParts } from './commandParts';

export function sharingCommands({
  parts,
  runner,
  command,
  query,
}: CommandParts) {
  const { api, logbook } = parts;
  const { store } = logbook;

  /** The trip's row, if it is unlocked and the user's part in it is one of `allowed`. */
  function requireTrip(tripId: string, ...allowed: TripAccess[]) {
    const row = indexOf(store).get(tripId);
    if (!row || !readableTrip(row, logbook.locks.getState().unlocked))
      throw new CommitRefusal('locked');
    if (!allowed.includes(accessTo(row))) throw new CommitRefusal('readOnly');
    return row;
  }

  const removeMember = (tripId: string, userId?: string) =>
    runner.withDevice(async (connection) => {
      const shareId = requireTrip(tripId, 'owner').membership?.shareId;
      const share = (await fetchShares(parts, connection)).find(
        (one) => one.shareId === shareId
      );
      if (!share) return;
      await api
        .removeMember(share.shareId, userId ?? share.userId, connection.options)
        .catch((error) => {
          if (!hasCode(error, 'notFound')) throw error;
        });
    });

  return {
    /** Shares the trip, or replaces its code. The code is returned and kept nowhere. */
    createSyncCode: (tripId: string) =>
      command(() =>
        runner.withDevice(async ({ options }) => {
          requireTrip(tripId, 'owner');
          const { shareId, code } = await checked(
            shareCodeSchema,
            api.createShare({ tripId }, options)
          );
          await store.transact((tx) =>
            setShare(tx, tripId, { shareId, role: 'owner' })
          );
          await runner.save({ syncFailures: 0, needsRejoin: false });
          return code;
        })
      ),

    /** Returns the trip's id. The trip itself comes with the sync that follows. */
    joinTrip: (typed: string) =>
      command(async () => {
        const code = readSyncCode(typed);
        if (!code) throw new SyncRefusal('codeNotValid');
        return runner.withDevice(async (connection) => {
          const { tripId, shareId, userId } = await fetchMemberToken(
            parts,
            connection,
            { code }
          );
          if (isOwnTrip(store, tripId)) {
            await api.removeMember(shareId, userId, connection.options);
            await parts.secrets.remove(memberKey(connection.account, shareId));
            throw new SyncRefusal('ownTrip');
          }
          await store.transact((tx) => becomeMember(tx, tripId, shareId));
          await runner.save({ syncFailures: 0, needsRejoin: false });
          return tripId;
        });
      }),

    /** The share with its members; `null` where the server has none for this trip. */
    async readShare(tripId: string) {
      const shareId = requireTrip(tripId, 'owner', 'member').membership
        ?.shareId;
      const listed = await query((connection) =>
        fetchShares(parts, connection)
      );
      return listed.find((share) => share.shareId === shareId) ?? null;
    },

    /** It also voids the code. */
    revokeMember: (tripId: string, userId: string) =>
      command(() => removeMember(tripId, userId)),

    stopSharing: (tripId: string) =>
      command(async () => {
        await removeMember(tripId);
        await store.transact((tx) => setShare(tx, tripId, undefined));
      }),

    /** Sends what it can first. Without a connection, the server is told later. */
    async leaveTrip(tripId: string) {
      const { pendingCounts = {}, uploadCount } = requireTrip(tripId, 'member');
      if (uploadCount || Object.keys(pendingCounts).length > 0)
        await runner.syncAll();
      await command(async () => {
        const share = sharesOf(store).get(tripId);
        if (share?.role !== 'member') return;
        await store.transact((tx) =>
          setShare(tx, tripId, { ...share, ended: true, leaving: true })
        );
      });
    },

    /** Takes a read-only copy off this device. It writes no tombstone. */
    removeCopy: (tripId: string) =>
      command(() =>
        store.transact(async (tx) => {
          requireTrip(tripId, 'readOnly');
          await forgetTrip(tx, tripId);
          if (!sharesOf(store).get(tripId)?.leaving)
            await setShare(tx, tripId, undefined);
          (await tx.open(recordBucket('trip', tripId))).drop(tripId);
          const downloads = await tx.open(photoDownloads);
          for (const { record } of downloads.rows())
            if (record.tripId === tripId) downloads.drop(record.id);
        })
      ),

    /** Copies a read-only trip under new ids, and returns the new trip's id. */
    copyAsOwn: (tripId: string) =>
      store.transact(async (tx) => {
        requireTrip(tripId, 'readOnly');
        const trip = await tripToCopy(tx, tripId);
        if (!trip) throw new CommitRefusal('deleted');
        const rows = await liveRowsIn(
          tx,
          tripId,
          entities.filter((entity) => entity !== 'vehicle')
        );
        const newTripId = logbook.newId();
        await logbook.change(
          tx,
          intoNewTrip(trip, newTripId, await underNewIds(parts, rows))
        );
        return newTripId;
      }),
  };
}
