import { readFileSync, statSync } from 'node:fs';
import { resolve } from 'node:path';

const USAGE = `Usage: pnpm inspect gpx FILE
       pnpm inspect accommodations FILE [QUESTION=ANSWER…]`;

/** Past every reader's own limit, so that such a file is not even loaded. */
const MAX_MEGABYTES = 200;

function readBytes(file: string): Uint8Array {
  // pnpm runs scripts in the project's root, and names the caller's folder here.
  const path = resolve(process.env.INIT_CWD ?? '.', file);
  if (statSync(path).size > MAX_MEGABYTES * 1024 * 1024)
    throw new Error('The file is far over the size limit');
  return readFileSync(path);
}

async function inspect([kind, file, ...answers]: string[]): Promise<object> {
  if (file && kind === 'gpx') {
    const { inspectGpx } = await import('./inspectGpx.ts');
    return inspectGpx(readBytes(file));
  }
  if (file && kind === 'accommodations') {
    const { inspectAccommodations } =
      await import('./inspectAccommodations.ts');
    return inspectAccommodations(
      readBytes(file),
      Object.fromEntries(answers.map((answer) => answer.split('=')))
    );
  }
  throw new Error(USAGE);
}

try {
  console.log(JSON.stringify(await inspect(process.argv.slice(2)), null, 2));
} catch (error) {
  console.error(error instanceof Error ? error.message : error);
  process.exitCode = 1;
}
