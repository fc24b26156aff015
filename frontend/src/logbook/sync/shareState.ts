import { type Membership, recordBucket } from '../store/buckets';
import type { Transaction } from '../store/transaction';
import { homes, shares, type ShareState, storedPushes } from './state';

/** Sets or clears a trip's share, in the list of shares and on the trip's row. */
export async function setShare(
  tx: Transaction,
  tripId: string,
  share: Omit<ShareState, 'id'> | undefined
): Promise<void> {
  const all = await tx.open(shares);
  const former = all.get(tripId)?.record;
  if (share) all.put({ record: { ...share, id: tripId } });
  else all.drop(tripId);

  const keepsHome =
    share?.role === 'member' &&
    !share.ended &&
    share.shareId === former?.shareId;
  if (former && !keepsHome) {
    (await tx.open(homes)).drop(former.shareId);
    (await tx.open(storedPushes)).drop(former.shareId);
  }

  const trips = await tx.open(recordBucket('trip', tripId));
  const row = trips.get(tripId);
  const membership: Membership | undefined = share && {
    shareId: share.shareId,
    role: share.role,
    ended: share.ended,
  };
  if (row) trips.put({ ...row, membership });
}
