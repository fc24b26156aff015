import { type Connection, lostIdentity, storedConnection } from '../account';
import type { SyncParts } from '../parts';
import type { Runner } from '../runner';

export function createCommandParts(
  parts: SyncParts,
  runner: Runner,
  syncIfAllowed: () => Promise<void>
) {
  /** Runs alone. A sync follows, also after a failure, as one may have given way. */
  const command = <T>(work: () => Promise<T>): Promise<T> =>
    runner.exclusively(work).finally(() => void syncIfAllowed());

  /** A call that changes nothing on this device, so it need not wait for a sync. */
  async function query<T>(
    call: (connection: Connection) => Promise<T>
  ): Promise<T> {
    try {
      const connection = await storedConnection(parts);
      if (connection) return await call(connection);
    } catch (error) {
      if (!lostIdentity(error)) throw error;
    }
    return command(() => runner.withDevice(call));
  }

  return { parts, runner, command, query };
}

export type CommandParts = ReturnType<typeof createCommandParts>;
