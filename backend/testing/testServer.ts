import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { dirname, join } from 'node:path';

import { createTestStore, type TestStore } from './testStore.ts';

// Nothing here imports the server, so any Jest project or script can use it.

export interface TestServerOptions {
  /** Settings, as the operator's environment variables. */
  env?: Record<string, string>;
  /** Shared with another server, or prepared by the test, which then removes it. */
  store?: TestStore;
}

/** Starts one run of a server on loopback; `stop` ends it. */
export type Launch = (
  env: Record<string, string>
) => Promise<{ port: number; stop(): Promise<void> }>;

export async function startWith(launch: Launch, options: TestServerOptions) {
  const store = options.store ?? createTestStore();
  const env = {
    PORT: '0',
    HOST: '127.0.0.1',
    REGISTRATIONS_PER_HOUR: '0',
    CODE_ATTEMPTS_PER_HOUR: '0',
    ...store.env,
    ...options.env,
  };
  let run = await launch(env);
  const { port } = run;

  /** Stops the server and starts it again at the same address. */
  async function restart(whileDown?: () => unknown) {
    await run.stop();
    await whileDown?.();
    run = await launch({ ...env, PORT: String(port) });
  }

  return {
    url: `http://127.0.0.1:${port}`,
    store,
    restart,
    /** These two copy the data folder, so they cover SQLite only. */
    backUp: () => restart(store.backUp),
    restore: () => restart(store.restore),
    async stop() {
      await run.stop();
      if (!options.store) await store.remove();
    },
  };
}

export type TestServer = Awaited<ReturnType<typeof startWith>>;

/** Found from the working folder, since Jest has no `import.meta` and Node no `__dirname`. */
export function checkoutPath(path: string, from = process.cwd()): string {
  if (existsSync(join(from, 'pnpm-workspace.yaml'))) return join(from, path);
  if (dirname(from) === from) throw new Error('Run this inside the checkout.');
  return checkoutPath(path, dirname(from));
}

/** The real server as a child process. Stopping and restarting kill it outright. */
export async function startServerProcess(
  options: TestServerOptions & { args?: string[]; main?: string } = {}
) {
  const { args = [], main = checkoutPath('backend/src/main.ts') } = options;
  let output = '';
  const launch: Launch = async (env) => {
    const child = spawn(process.execPath, [main, ...args], {
      env: { ...process.env, ...env },
      stdio: ['ignore', 'pipe', 'pipe'],
    });
    const closed = once(child, 'close');
    const port = await new Promise<number>((resolve, reject) => {
      child.stderr.on('data', (text) => (output += text));
      child.stdout.on('data', (text) => {
        output += text;
        const printed = /http:\/\/localhost:(\d+)/.exec(String(text));
        if (printed) resolve(Number(printed[1]));
      });
      closed.then(
        () => reject(new Error(`The server ended: ${output}`)),
        reject
      );
    });
    const stop = async () => {
      child.kill('SIGKILL');
      await closed;
    };
    return { port, stop };
  };
  return { ...(await startWith(launch, options)), output: () => output };
}
