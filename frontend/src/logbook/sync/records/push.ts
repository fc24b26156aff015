import type { Entity, Version } from '@camper/domain/records';
import {
  BATCH_BYTES,
  MAX_BATCH_CHANGES,
  pushReplySchema,
} from '@camper/domain/sync';

import type { Bucket, Row } from '../../store/buckets';
import type { Transaction } from '../../store/transaction';
import { checked, hasCode } from '../errors';
import { type StoredPush, storedPushes, valueIn } from '../state';
import { applyPushResult } from './applyPushResult';
import { dueBuckets, dueRowsIn } from './dueRows';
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

/** What one round of pushes has dealt with, so that it reads no bucket again and again. */
interface Progress {
  saves: Set<string>;
  buckets: Set<string>;
}

async function nextChanges(
  tx: Transaction,
  buckets: Bucket<Row>[],
  done: Progress
) {
  const changes: StoredPush['changes'] = [];
  let bytes = 0;
  for (const bucket of buckets.filter(({ key }) => !done.buckets.has(key))) {
    for (const { record, pending } of await dueRowsIn(tx, bucket)) {
      const save = `${record.id}/${record.rev}`;
      if (pending?.stage === 'sent' || done.saves.has(save)) continue;
      const change = {
        entity: bucket.entity as Entity,
        record,
        baseRev: pending?.baseRev,
      };
      bytes += utf8.encode(JSON.stringify(change)).length;
      const isFull =
        bytes > BATCH_BYTES || changes.length === MAX_BATCH_CHANGES;
      if (isFull && changes.length > 0) return changes;
      done.saves.add(save);
      changes.push(change);
    }
    done.buckets.add(bucket.key);
  }
  return changes;
}

function storeNextPush(
  { parts: { logbook }, channel }: Session,
  done: Progress
) {
  return logbook.store.transact(async (tx) => {
    const changes = await nextChanges(
      tx,
      dueBuckets(logbook.store, channel),
      done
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
  const done: Progress = { saves: new Set(), buckets: new Set() };
  for (;;) {
    const push = await storeNextPush(session, done);
    if (!push) return done.saves.size > 0;
    await send(session, push);
  }
}
