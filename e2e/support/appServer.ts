import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { createInterface } from 'node:readline';

import { ROOT } from '../../tools/expo.ts';
import { WEB_BUILD } from '../../tools/webBuild.ts';

/** The real backend with the built web app, on a free port and an empty folder. */
export async function startAppServer(env: NodeJS.ProcessEnv = {}) {
  const dataDir = mkdtempSync(join(tmpdir(), 'camper-data-'));
  const server = spawn(
    process.execPath,
    [join(ROOT, 'backend/src/main.ts'), '--web', WEB_BUILD],
    {
      env: {
        ...process.env,
        PORT: '0',
        DATA_DIR: dataDir,
        DATABASE_URL: undefined,
        REGISTRATIONS_PER_HOUR: '0',
        CODE_ATTEMPTS_PER_HOUR: '0',
        ...env,
      },
      stdio: ['ignore', 'pipe', 'inherit'],
    }
  );
  const exited = once(server, 'exit');
  async function stop() {
    server.kill();
    await exited;
    rmSync(dataDir, { recursive: true, force: true });
  }
  for await (const line of createInterface(server.stdout)) {
    const url = /http:\/\/localhost:\d+/.exec(line)?.[0];
    if (!url) continue;
    setImmediate(() => server.stdout.resume());
    return { url, dataDir, stop };
  }
  throw new Error('The server ended before it listened.');
}
