import { pullAll } from './pull';
import { pushDueRows, repeatUnansweredPush } from './push';
import type { Session } from './session';

// Later rounds send what the last pull made due. The limit ends a sync that the user keeps feeding.
const MAX_ROUNDS = 3;

/** Pulling comes first, so that a deletion meets unsent work while it can still be set aside. */
export async function syncChannel(session: Session): Promise<void> {
  await repeatUnansweredPush(session);
  await pullAll(session);
  for (
    let round = 0;
    round < MAX_ROUNDS && (await pushDueRows(session));
    round++
  ) {
    await pullAll(session);
  }
}
