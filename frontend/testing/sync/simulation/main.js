import { syncAll } from '../testDevice';
import { checkPromises } from './checks';
import { simulatedServer } from './server';
import { createWorld } from './world';

const STEPS = 30;

async function run(server, seed) {
  await server.empty();
  const world = await createWorld(server, seed);
  try {
    for (let step = 0; step < STEPS; step++) await world.step();
    // What a restored server lost may have to travel from the last device to the first, and its photo after it.
    for (let round = 0; round < 3; round++) await syncAll(...world.devices);
    return await checkPromises(world);
  } catch (error) {
    console.error(
      `${world.history.log.join('\n')}\nSeed ${seed} failed: ${error.stack}`
    );
    return undefined;
  }
}

export async function simulate(runs, firstSeed) {
  const server = await simulatedServer();
  const outcome = { runs, failedSeeds: [], versionsKept: 0 };
  for (let seed = firstSeed; seed < firstSeed + runs; seed++) {
    const kept = await run(server, seed);
    if (kept === undefined) outcome.failedSeeds.push(seed);
    else outcome.versionsKept += kept;
  }
  return outcome;
}
