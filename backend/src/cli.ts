import { parseArgs } from 'node:util';

import { serve } from './commands/serve.ts';
import { readSettings } from './settings.ts';

export async function runCli(args: string[]): Promise<void> {
  const { values } = parseArgs({ args, options: { web: { type: 'string' } } });
  await serve(readSettings(process.env), values.web);
}
