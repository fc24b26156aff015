import { execFile } from 'node:child_process';
import { promisify } from 'node:util';

import { checkoutPath } from '../../../../backend/testing/testServer';

// A process of its own runs the simulation several times as fast as Jest would.
test('in 200 seeded runs three devices converge, nothing deleted returns and no edit is lost', async () => {
  const { stdout } = await promisify(execFile)(process.execPath, [
    checkoutPath('tools/simulateSync.ts'),
    '200',
  ]);
  const outcome = JSON.parse(stdout);
  expect(outcome).toMatchObject({ runs: 200, failedSeeds: [] });
  expect(outcome.versionsKept).toBeGreaterThan(200);
}, 600_000);
