import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { serveWebApp } from '../http/webApp.ts';
import { createServer, listen } from '../server.ts';
import { OperatorError, type Settings } from '../settings.ts';

const SHUTDOWN_GRACE_MS = 5000;

const standInCodes = Array.from(
  { length: 20 },
  (_, index) => `CAMPTEST${String(index + 1).padStart(8, '0')}`
);

function temporaryFolder(): string {
  const folder = mkdtempSync(join(tmpdir(), 'camper-stand-in-'));
  process.on('exit', () => rmSync(folder, { recursive: true, force: true }));
  return folder;
}

export async function serve(
  given: Settings,
  { web, standIn }: { web?: string; standIn?: boolean }
) {
  const settings = standIn ? { ...given, dataDir: temporaryFolder() } : given;
  const app = await createServer(settings, {
    inMemory: standIn,
    syncCodes: standIn ? standInCodes : [],
    extend: web ? (app) => serveWebApp(app, web) : undefined,
  });
  const port = await listen(app, settings).catch(async (error) => {
    await app.close();
    throw new OperatorError(
      `Cannot listen on ${settings.host}:${settings.port} (${error.code}). Set another PORT or HOST.`
    );
  });
  // Not `once`: Ctrl+C arrives twice, from the terminal and from a launcher.
  for (const signal of ['SIGINT', 'SIGTERM']) {
    process.on(signal, () => {
      const cutOff = () => app.server.closeAllConnections();
      setTimeout(cutOff, SHUTDOWN_GRACE_MS).unref();
      void app.close();
    });
  }
  const host = ['127.0.0.1', '0.0.0.0', '::'].includes(settings.host)
    ? 'localhost'
    : settings.host.replace(/.*:.*/, '[$&]');
  console.log(`Camper Travel Logbook is at http://${host}:${port}`);
  if (standIn) {
    console.log(
      `This is the stand-in, which keeps nothing. Its sync codes are ${standInCodes[0]} to ${standInCodes.at(-1)}, in order.`
    );
  }
}
