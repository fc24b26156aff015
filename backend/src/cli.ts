import { parseArgs } from 'node:util';

import { loadCampsites } from './commands/campsites.ts';
import { serve } from './commands/serve.ts';
import { OperatorError, readSettings } from './settings.ts';

const usage = `Usage:
  camper-logbook [--web DIR] [--stand-in]      Serve the app and its API
  camper-logbook campsites [--replace] FILE…   Load campsites from GeoJSON or GPX

Options:
  --web DIR    The folder that holds the exported web app
  --stand-in   Keep nothing, and hand out sync codes from a fixed list
  --replace    Remove the campsites that are in none of the files

Environment:
  PORT (8080), HOST (127.0.0.1), DATA_DIR (./data), DATABASE_URL, ADS_FILE,
  TRUST_PROXY, STORAGE_LIMIT_MB (10000), REGISTRATIONS_PER_HOUR (60),
  CODE_ATTEMPTS_PER_HOUR (60), LOG_REQUESTS (false)`;

function readArguments(args: string[]) {
  try {
    return parseArgs({
      args,
      allowPositionals: true,
      options: {
        web: { type: 'string' },
        'stand-in': { type: 'boolean' },
        replace: { type: 'boolean' },
        help: { type: 'boolean', short: 'h' },
      },
    });
  } catch (error) {
    throw new OperatorError(`${(error as Error).message}\n\n${usage}`);
  }
}

async function run(args: string[]) {
  const { values, positionals } = readArguments(args);
  if (values.help) return console.log(usage);
  const settings = readSettings(process.env);
  const [command, ...files] = positionals;
  if (command === 'campsites') return loadCampsites(settings, files, values);
  if (command)
    throw new OperatorError(`Unknown command ${command}.\n\n${usage}`);
  return serve(settings, { web: values.web, standIn: values['stand-in'] });
}

export async function runCli(args: string[]): Promise<void> {
  try {
    await run(args);
  } catch (error) {
    if (!(error instanceof OperatorError)) throw error;
    console.error(error.message);
    process.exit(1);
  }
}
