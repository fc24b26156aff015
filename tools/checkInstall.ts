// Installs the project with npm outside the checkout, from a packed file and
// from a git URL (which holds the last commit), and tries the command each time.
import assert from 'node:assert/strict';
import { execFileSync, spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { delimiter, join } from 'node:path';
import { pathToFileURL } from 'node:url';

import { created } from '../backend/testing/changes.ts';
import { newDevice } from '../backend/testing/client.ts';
import { ROOT } from './expo.ts';

/** A user's shell: the system's Node, and nothing of the checkout's. */
const env = {
  ...Object.fromEntries(
    Object.entries(process.env).filter(
      ([name]) => !/^(p?npm_|NODE$|NODE_PATH$)/.test(name)
    )
  ),
  PATH: process.env.PATH?.split(delimiter)
    .filter((folder) => !folder.includes('node_modules'))
    .join(delimiter),
  PORT: '0',
  HOST: '127.0.0.1',
  DATA_DIR: 'data',
  DATABASE_URL: '',
};

function run(cwd: string, command: string, ...args: string[]): string {
  return execFileSync(command, args, {
    cwd,
    env,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  }).trim();
}

async function checkServer(url: string) {
  const page = await fetch(`${url}/trips`, {
    headers: { accept: 'text/html' },
  });
  const script = /<script src="([^"]+)"/.exec(await page.text())?.[1];
  const { status, headers } = await fetch(url + script, { method: 'HEAD' });
  assert.deepEqual([status, headers.get('content-encoding')], [200, 'gzip']);

  const device = await newDevice(url);
  const trip = created('trip');
  await device.push(trip);
  assert.deepEqual((await device.pull()).changes, [trip]);
  const [nearest] = await device.ok('GET', '/places/nearby?lat=60.4&lon=5.3');
  assert.equal(nearest.name, 'Fjord Camp');
}

async function checkCommand(cwd: string, command: string) {
  writeFileSync(
    join(cwd, 'sites.gpx'),
    '<gpx><wpt lat="60.39" lon="5.32"><name>Fjord Camp</name><desc>id=node/1</desc></wpt></gpx>'
  );
  run(cwd, command, 'campsites', 'sites.gpx');

  const server = spawn(command, {
    cwd,
    env,
    stdio: ['ignore', 'pipe', 'inherit'],
  });
  const exited = once(server, 'exit');
  try {
    const [printed] = await Promise.race([once(server.stdout, 'data'), exited]);
    const url = /http:\S+/.exec(String(printed))?.[0];
    assert.ok(url, 'The command printed no address.');
    await checkServer(url);
  } finally {
    server.kill();
  }
  assert.deepEqual(await exited, [0, null]);
}

function gitUrl(): string {
  return `git+${pathToFileURL(ROOT)}#${run(ROOT, 'git', 'rev-parse', 'HEAD')}`;
}

function installGlobally(folder: string, ...what: string[]): string {
  run(folder, 'npm', 'install', '--global', '--prefix', folder, ...what);
  return join(folder, 'bin/camper-logbook');
}

/** Each installs into a folder and returns the command's path. */
const ways: Record<string, (folder: string) => string> = {
  package(folder) {
    const file = run(
      ROOT,
      'npm',
      'pack',
      '--silent',
      '--pack-destination',
      folder
    );
    return installGlobally(folder, `./${file}`);
  },
  git(folder) {
    run(folder, 'npm', 'install', '--prefix', folder, gitUrl());
    return join(folder, 'node_modules/.bin/camper-logbook');
  },
  // Without the flag, npm links the command to a clone that it then deletes.
  'git-global': (folder) =>
    installGlobally(folder, '--install-links', gitUrl()),
};

const chosen = process.argv.slice(2);
for (const name of chosen.length > 0 ? chosen : Object.keys(ways)) {
  const folder = mkdtempSync(join(tmpdir(), 'camper-install-'));
  try {
    await checkCommand(folder, ways[name](folder));
    console.log(
      `Installed from ${name} on Node ${run(folder, 'node', '--version')}: it works.`
    );
  } finally {
    rmSync(folder, { recursive: true, force: true });
  }
}
