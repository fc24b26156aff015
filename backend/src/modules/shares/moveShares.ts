import type { Database } from '../../database/tables.ts';
import { endMembership } from './members.ts';

/** Hands one logbook's shares and memberships to another, before its devices move. */
export async function moveShares(
  tx: Database,
  sourceId: string,
  targetId: string
) {
  const targetShares = tx
    .selectFrom('shares')
    .where('logbookId', '=', targetId);
  const targetMemberships = tx
    .selectFrom('members')
    .where('logbookId', '=', targetId);

  // A share or a membership that the target has too ends with the source logbook.
  await tx
    .updateTable('shares')
    .set({ logbookId: targetId })
    .where('logbookId', '=', sourceId)
    .where('tripId', 'not in', targetShares.select('tripId'))
    .execute();
  await tx
    .updateTable('members')
    .set({ logbookId: targetId })
    .where('logbookId', '=', sourceId)
    .where('shareId', 'not in', targetMemberships.select('shareId'))
    .execute();

  // One logbook may have joined the other's trip, and is now its owner.
  const ownTrips = await targetMemberships
    .select('shareId')
    .where('shareId', 'in', targetShares.select('id'))
    .execute();
  for (const { shareId } of ownTrips) {
    await endMembership(tx, shareId, sourceId);
    await endMembership(tx, shareId, targetId);
  }
}
