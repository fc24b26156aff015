import { globSync } from 'node:fs';
import { join } from 'node:path';

import { databases } from './databases.ts';
import { startServer } from './inProcessServer.ts';
import type { TestServer } from './testServer.ts';
import type { TestStore } from './testStore.ts';

/** Declares the tests once for each database, with one server for them all. */
export function onEachDatabase(
  declare: (server: TestServer) => void,
  env?: Record<string, string>
) {
  describe.each(databases)('on %s', (_name, createStore) => {
    // Filled in before the first test runs.
    const server = {} as TestServer;
    beforeAll(async () => {
      Object.assign(
        server,
        await startServer({ store: await createStore(), env })
      );
    });
    afterAll(async () => {
      await server.stop();
      await server.store.remove();
    });
    declare(server);
  });
}

export function mediaFilesOf({ env }: TestStore): string[] {
  return globSync('media/*/*', { cwd: env.DATA_DIR }).map((path) =>
    join(env.DATA_DIR, path)
  );
}

export function refusedWith(status: number, code: string) {
  return { status, json: { error: { code, message: expect.any(String) } } };
}
