import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { gzipSync } from 'node:zlib';

import { invite, newDevice } from '../testing/client.ts';
import { checkoutPath, startServerProcess } from '../testing/testServer.ts';
import { createTestStore, type TestStore } from '../testing/testStore.ts';

let store: TestStore;
beforeEach(() => {
  store = createTestStore();
});
afterEach(() => store.remove());

function run(script: string, args: string[], env = {}) {
  return spawnSync(process.execPath, [checkoutPath(script), ...args], {
    env: { ...process.env, ...store.env, PORT: '0', ...env },
    encoding: 'utf8',
    timeout: 50_000,
  });
}

test('the OpenAPI file and the generated client are up to date', () => {
  expect(run('tools/apiClient.ts', ['--check'])).toMatchObject({
    status: 0,
    stderr: expect.not.stringContaining('stale'),
  });
});

test('the stand-in hands out its fixed codes and keeps nothing', async () => {
  const server = await startServerProcess({ store, args: ['--stand-in'] });
  try {
    const owner = await newDevice(server.url);
    expect((await invite(owner, 't')).code).toBe('CAMPTEST00000001');
    expect((await invite(owner, 'u')).code).toBe('CAMPTEST00000002');
    expect(existsSync(store.env.DATA_DIR)).toBe(false);
  } finally {
    await server.stop();
  }
});

test('the web app is served beside the API', async () => {
  const web = join(store.env.DATA_DIR, 'web');
  const script = `entry-${'0a'.repeat(16)}.js`;
  mkdirSync(web, { recursive: true });
  writeFileSync(join(web, 'index.html'), 'page');
  writeFileSync(join(web, script), 'script');
  writeFileSync(join(web, `${script}.gz`), gzipSync('script'));
  const server = await startServerProcess({ store, args: ['--web', web] });
  const get = (path: string, accept = '*/*') =>
    fetch(server.url + path, { headers: { accept } });
  try {
    for (const page of [
      await get('/'),
      await get('/trip/1?tab=map', 'text/html'),
    ]) {
      expect(await page.text()).toBe('page');
      expect(page.headers.get('cache-control')).toBe('no-cache');
    }
    const asset = await get(`/${script}`);
    expect(await asset.text()).toBe('script');
    expect(Object.fromEntries(asset.headers)).toMatchObject({
      'cache-control': 'public, max-age=31536000, immutable',
      'content-encoding': 'gzip',
    });
    expect((await get('/missing.js')).status).toBe(404);
    expect((await get('/..%2Flogbook.sqlite')).ok).toBe(false);
    expect((await get('/sync', 'text/html')).status).toBe(401);

    const preflight = await fetch(`${server.url}/media/1`, {
      method: 'OPTIONS',
      headers: {
        origin: 'http://localhost:1',
        'access-control-request-method': 'PUT',
      },
    });
    expect(preflight.headers.get('access-control-allow-methods')).toContain(
      'PUT'
    );
  } finally {
    await server.stop();
  }
});

test.each([
  [[], { PORT: 'eighty' }, 'PORT is not valid'],
  [[], { TRUST_PROXY: 'true' }, 'TRUST_PROXY is not valid'],
  [[], { ADS_FILE: 'missing.json' }, 'missing.json cannot be read'],
  [['--web', 'missing'], {}, 'holds no web app'],
  [['--wbe'], {}, 'Usage:'],
  [['campsites'], {}, 'Name one or more'],
])('%j with %j ends with one clear message', (args, env, message) => {
  const { status, stderr } = run('backend/src/main.ts', args, env);
  expect(status).toBe(1);
  expect(stderr).toContain(message);
  expect(stderr).not.toContain('    at ');
});
