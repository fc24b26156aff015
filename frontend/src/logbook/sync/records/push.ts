import type { Entity, Version } from '@camper/domain/records';
import {
  BATCH_BYTES,
  MAX_BATCH_CHANGES,
  pushReplySchema,
} from '@camper/domain/sync';

import { checked, hasCode } from '../errors';
import { type StoredPush, storedPushes, valueIn } from '../state';
import { applyPushResult } from './applyPushResult';
import { visitDueRows } from './dueRows';
import type { Session } from './session';

const utf8 = new TextEncoder();

async function send({ parts, options }: Session, push: StoredPush) {
  const { store } = parts.logbook;
  const { batchId, changes } = push;
  const answersAll = pushReplySchema.refine(
    ({ results }) => results.length === changes.length
  );
  try {
    const { results } = await checked(
      answersAll,
      parts.api.pushChanges({ batchId, changes } as never, options())
    );
    await store.transact(async (tx) => {
      for (const [position, { entity, record }] of changes.entries()) {
        const sent = { entity: entity as Entity, version: record as Version };
        await applyPushResult(parts, tx, sent, results[position]);
      }
      (await tx.open(storedPushes)).drop(push.id);
    });
  } catch (error) {
    // The server stored nothing of it, and repeating it unchanged cannot help.
    if (hasCode(error, 'badRequest', 'tooLarge'))
      await store.transact(async (tx) =>
        (await tx.open(storedPushes)).drop(push.id)
      );
    throw error;
  }
}

/** Only the reply tells what a push replaced, so it is repeated unchanged until one comes. */
export async function repeatUnansweredPush(session: Session): Promise<void> {
  const { parts, channel } = session;
  const push = valueIn(parts.logbook.store, storedPushes, channel.home);
  // One for the whole logbook must not go out once device sync is off.
  if (push && (push.tripId || !channel.tripId)) await send(session, push);
}

function storeNextPush(
  { parts: { logbook }, channel }: Session,
  tried: Set<string>
) {
  return logbook.store.transact(async (tx) => {
    const changes: StoredPush['changes'] = [];
    let bytes = 0;
    await visitDueRows(
      tx,
      logbook.store,
      channel,
      (entity, { record, pending }) => {
        const save = `${record.id}/${record.rev}`;
        if (pending?.stage === 'sent' || tried.has(save)) return true;
        const change = { entity, record, baseRev: pending?.baseRev };
        bytes += utf8.encode(JSON.stringify(change)).length;
        if (changes.length > 0 && bytes > BATCH_BYTES) return false;
        tried.add(save);
        return changes.push(change) < MAX_BATCH_CHANGES;
      }
    );
    if (changes.length === 0) return undefined;
    const push = {
      id: channel.home,
      tripId: channel.tripId,
      batchId: logbook.newId(),
      changes,
    };
    (await tx.open(storedPushes)).put({ record: push });
    return push;
  });
}

/** Sends each due save once, and tells whether there was any. */
export async function pushDueRows(session: Session): Promise<boolean> {
  const tried = new Set<string>();
  for (;;) {
    const push = await storeNextPush(session, tried);
    if (!push) return tried.size > 0;
    await send(session, push);
  }
}
