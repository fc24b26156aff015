import { isTombstone, tripIdOf } from '@camper/domain/records';
import { isSameSave, supersedes } from '@camper/domain/sync';

import { recordBucket } from '../../store/buckets';
import { hasWholeLineage } from '../../store/lineage';
import { keepOtherVersion } from '../../store/otherVersions';
import { isUnsent } from '../../store/pendingRows';
import type { Transaction } from '../../store/transaction';
import { type Channel, homeOf } from '../channels';
import type { SyncParts } from '../parts';
import { beginReset, toResend } from '../reset';
import { setShare } from '../shareState';
import { OWN_HOME, shares } from '../state';
import { acceptTombstone, acceptVersion } from './acceptVersion';
import { type Incoming, isLostEdit } from './versions';

/** A trip syncs only with its one home, and nothing enters a deleted one. */
async function belongsTo(
  tx: Transaction,
  channel: Channel,
  { entity, version }: Incoming
) {
  const tripId = tripIdOf(entity, version);
  if (channel.tripId && tripId !== channel.tripId) return false;
  if (!tripId) return true;
  const trip = (await tx.open(recordBucket('trip', tripId))).get(tripId);
  if (entity !== 'trip' && trip && isTombstone(trip.record)) return false;
  const share = (await tx.open(shares)).get(tripId)?.record ?? trip?.membership;
  if (homeOf(share) === channel.home) return true;
  if (channel.home === OWN_HOME && entity === 'trip' && share?.ended) {
    // A read-only copy whose owner's logbook has been linked with this one.
    await setShare(tx, tripId, undefined);
    await beginReset(tx, OWN_HOME);
  }
  return false;
}

async function merge(
  parts: SyncParts,
  tx: Transaction,
  channel: Channel,
  incoming: Incoming
) {
  const { entity, version } = incoming;
  if (isTombstone(version)) return acceptTombstone(parts, tx, entity, version);

  const bucket = await tx.open(recordBucket(entity, tripIdOf(entity, version)));
  const row = bucket.get(version.id);
  const isOwnersAlone = entity === 'trip' && channel.home !== OWN_HOME;
  if (!row || isSameSave(version, row.record))
    return acceptVersion(tx, incoming);
  // The reply to its push will bring this version back.
  if (isUnsent(row)) return;

  if (supersedes(version, row.record)) {
    // Whoever replaced an edit is told in a reply. Its author is told too, as a
    // reply that is lost just before the server is restored never comes again.
    const isToBeTold =
      row.pending || (row.isOwnEdit && hasWholeLineage(version));
    if (isToBeTold && isLostEdit(row.record, { record: version }))
      await keepOtherVersion(tx, entity, row.record);
    await acceptVersion(tx, incoming);
  } else if (!row.pending && !isOwnersAlone) bucket.put(toResend(row));
}

export async function applyPulled(
  parts: SyncParts,
  tx: Transaction,
  channel: Channel,
  page: readonly Incoming[]
): Promise<void> {
  await tx.prepare(
    page.map(({ entity, version }) =>
      recordBucket(entity, tripIdOf(entity, version))
    )
  );
  for (const incoming of page) {
    if (await belongsTo(tx, channel, incoming))
      await merge(parts, tx, channel, incoming);
    await tx.pace(1);
  }
}
