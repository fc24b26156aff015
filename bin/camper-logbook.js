#!/usr/bin/env node
// Starts on whichever Node installed the package. The server needs Node 24,
// which the package brings as a dependency.
import { spawn } from 'node:child_process';
import { existsSync } from 'node:fs';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

const server = new URL('../dist/server.js', import.meta.url);

function runOnBundledNode() {
  const require = createRequire(import.meta.url);
  const manifest = require.resolve('node/package.json');
  const node = join(dirname(manifest), require(manifest).bin.node);
  if (!existsSync(node)) {
    console.error(
      'Node 24 is missing, as npm skipped install scripts. Install again with scripts allowed, or run this on Node 24.'
    );
    process.exit(1);
  }
  const args = [fileURLToPath(server), ...process.argv.slice(2)];
  const child = spawn(node, args, { stdio: 'inherit' });
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => child.kill(signal));
  }
  child.on('exit', (status) => process.exit(status ?? 1));
}

if (parseInt(process.versions.node) >= 24) await import(server.href);
else runOnBundledNode();
