import { setImmediate } from 'node:timers/promises';

/**
 * Lets one request begin in each turn of the event loop. Node accepts one new
 * connection a turn and SQLite blocks, so under load the open connections would
 * otherwise keep new ones waiting until they time out.
 */
export function takeTurns(): () => Promise<void> {
  let last = Promise.resolve();
  return () => (last = last.then(() => setImmediate()));
}
