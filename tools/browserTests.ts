import { spawnSync } from 'node:child_process';

import { installChromiumIfMissing, PLAYWRIGHT_CLI } from './chromium.ts';
import { buildWebIfStale } from './webBuild.ts';

installChromiumIfMissing();
await buildWebIfStale();
const { status } = spawnSync(
  process.execPath,
  [PLAYWRIGHT_CLI, 'test', ...process.argv.slice(2)],
  { stdio: 'inherit' }
);
process.exit(status ?? 1);
