import { spawn } from 'node:child_process';
import { networkInterfaces } from 'node:os';
import { join } from 'node:path';

import { ROOT, runExpo } from './expo.ts';

function addressOnLocalNetwork(): string | undefined {
  return Object.values(networkInterfaces())
    .flat()
    .find((entry) => entry?.family === 'IPv4' && !entry.internal)?.address;
}

const host = process.env.HOST ?? addressOnLocalNetwork();
const port = process.env.PORT ?? '8080';
if (!host) {
  console.error('This computer is on no network that a phone could reach.');
  process.exit(1);
}

const backendUrl = `http://${host}:${port}`;
const backend = spawn(process.execPath, [join(ROOT, 'backend/src/main.ts')], {
  stdio: ['ignore', 'ignore', 'inherit'],
  env: { ...process.env, HOST: host, PORT: port },
});
console.log(`The phone reaches the backend at ${backendUrl}`);
try {
  runExpo(['start', '--dev-client', ...process.argv.slice(2)], {
    EXPO_PUBLIC_BACKEND_URL: backendUrl,
  });
} finally {
  backend.kill();
}
