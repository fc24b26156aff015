import type { AddressInfo } from 'node:net';

import Fastify from 'fastify';

import { replyWithError } from '../http/errors.ts';
import { serveWebApp } from '../http/webApp.ts';
import type { Settings } from '../settings.ts';

export async function serve(settings: Settings, web?: string) {
  const app = Fastify();
  app.setErrorHandler(replyWithError);
  app.get('/health', () => ({ status: 'ok' }));
  if (web) await serveWebApp(app, web);
  await app.listen({ port: settings.port, host: settings.host });
  const { port } = app.server.address() as AddressInfo;
  console.log(`Camper Travel Logbook is at http://localhost:${port}`);
}
