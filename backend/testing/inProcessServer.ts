import { createServer, listen } from '../src/server.ts';
import { readSettings } from '../src/settings.ts';
import { startWith, type TestServerOptions } from './testServer.ts';

/** The real server in this process, which starts and restarts in milliseconds. */
export function startServer(options: TestServerOptions = {}) {
  return startWith(async (env) => {
    const settings = readSettings(env);
    const app = await createServer(settings);
    // A connection kept alive would fail the first call after a restart.
    app.server.maxRequestsPerSocket = 1;
    return { port: await listen(app, settings), stop: () => app.close() };
  }, options);
}
