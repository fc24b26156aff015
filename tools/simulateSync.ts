// Usage: node tools/simulateSync.ts [RUNS] [FIRST_SEED]
import { createRequire } from 'node:module';
import { join } from 'node:path';

import { bundleForNode } from './appBundle.ts';
import { FRONTEND } from './expo.ts';

const [runs = 200, firstSeed = 1] = process.argv.slice(2).map(Number);
const bundle = bundleForNode(join(FRONTEND, 'testing/sync/simulation/main.js'));
const outcome = await createRequire(import.meta.url)(bundle).simulate(
  runs,
  firstSeed
);
console.log(JSON.stringify(outcome));
process.exit(outcome.failedSeeds.length > 0 ? 1 : 0);
