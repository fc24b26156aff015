import type { AddressInfo } from 'node:net';
import { join } from 'node:path';

import { SYNC_CODE_ALPHABET, SYNC_CODE_LENGTH } from '@camper/domain/sync';
import type { FastifyInstance } from 'fastify';

import { buildApp } from './app.ts';
import { mediaFolder } from './database/mediaFolder.ts';
import { openDatabase } from './database/open.ts';
import { newCode } from './secrets.ts';
import type { Settings } from './settings.ts';

const SWEEP_INTERVAL_MS = 60 * 60_000;

export interface ServerOptions {
  inMemory?: boolean;
  /** Handed out in order, before any random one. */
  syncCodes?: string[];
  extend?: (app: FastifyInstance) => Promise<void>;
}

/** Opens the database and builds the app. Closing the app closes the database. */
export async function createServer(
  settings: Settings,
  { inMemory, syncCodes = [], extend }: ServerOptions = {}
): Promise<FastifyInstance> {
  const db = await openDatabase(settings, { inMemory });
  const media = mediaFolder(db, join(settings.dataDir, 'media'));
  const unusedCodes = [...syncCodes];
  const newSyncCode = () =>
    unusedCodes.shift() ?? newCode(SYNC_CODE_ALPHABET, SYNC_CODE_LENGTH);
  try {
    const app = await buildApp({ db, media, settings, newSyncCode }, extend);
    await media.sweep();
    const sweeps = setInterval(media.sweep, SWEEP_INTERVAL_MS).unref();
    app.addHook('onClose', () => {
      clearInterval(sweeps);
      return db.destroy();
    });
    return app;
  } catch (error) {
    await db.destroy();
    throw error;
  }
}

/** Returns the port, which the system picks where the setting is 0. */
export async function listen(app: FastifyInstance, { port, host }: Settings) {
  await app.listen({ port, host });
  return (app.server.address() as AddressInfo).port;
}
