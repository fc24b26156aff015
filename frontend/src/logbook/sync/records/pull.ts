import { CURSOR_START, pullReplySchema } from '@camper/domain/sync';

import { ApiError } from '@/shared/api/apiError';

import { checked } from '../errors';
import { beginReset, finishReset } from '../reset';
import { ALL_TRIPS, homes, OWN_HOME, valueIn } from '../state';
import { applyPulled } from './applyPulled';
import { dueBuckets, dueRowsIn } from './dueRows';
import type { Session } from './session';
import { readIncoming } from './versions';

// More than this in one sync is a server that resets whatever it is asked.
const MAX_RESETS = 3;

/** Stores one page together with its cursor, and tells whether more follow. */
async function pullPage({
  parts,
  channel,
  options,
}: Session): Promise<boolean> {
  const { store } = parts.logbook;
  const { home } = channel;
  const scope = channel.tripId ?? ALL_TRIPS;
  const cursors = valueIn(store, homes, home)?.cursors ?? {};
  const since = cursors[scope] ?? CURSOR_START;
  const tripId = home === OWN_HOME ? channel.tripId : undefined;
  const page = await checked(
    pullReplySchema,
    parts.api.pullChanges({ since, tripId }, options())
  );

  if (page.reset) await store.transact((tx) => beginReset(tx, home));
  else if (page.next !== since || page.changes.length > 0) {
    await store.transact(async (tx) => {
      (await tx.open(homes)).put({
        record: { id: home, cursors: { ...cursors, [scope]: page.next } },
      });
      await applyPulled(
        parts,
        tx,
        channel,
        page.changes.flatMap((change) => readIncoming(change) ?? [])
      );
    });
  }
  return page.hasMore && page.next !== since;
}

/** A record that was acknowledged and that no pull returns has been lost by the server. */
function resetIfSentRowsAreMissing({ parts: { logbook }, channel }: Session) {
  return logbook.store.transact(async (tx) => {
    for (const bucket of dueBuckets(logbook.store, channel)) {
      const rows = await dueRowsIn(tx, bucket);
      if (rows.some(({ pending }) => pending?.stage === 'sent'))
        return beginReset(tx, channel.home);
    }
  });
}

/** Pulls to the end, and from the start again after a reset. */
export async function pullAll(session: Session): Promise<void> {
  const { store } = session.parts.logbook;
  const { home } = session.channel;
  const isResetting = () => valueIn(store, homes, home)?.isResetting;
  for (let resets = 0; resets <= MAX_RESETS; resets++) {
    await finishReset(store, home);
    while ((await pullPage(session)) && !isResetting());
    if (!isResetting()) await resetIfSentRowsAreMissing(session);
    if (!isResetting()) return;
  }
  throw new ApiError('unexpectedReply');
}
