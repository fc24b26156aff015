import { join } from 'node:path';

import { runCli } from './cli.ts';

// The entry of the installable package, where the web app lies beside it.
const web = join(import.meta.dirname, 'web');
await runCli(['--web', web, ...process.argv.slice(2)]);
