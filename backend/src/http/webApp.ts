import { existsSync } from 'node:fs';
import { basename, join, resolve } from 'node:path';

import fastifyStatic from '@fastify/static';
import type { FastifyInstance } from 'fastify';

import { OperatorError } from '../settings.ts';

const CONTENT_HASH = /[.-][0-9a-f]{32}\b/;

/** Serves the exported web app. */
export async function serveWebApp(app: FastifyInstance, folder: string) {
  if (!existsSync(join(folder, 'index.html'))) {
    throw new OperatorError(
      `${folder} holds no web app: index.html is missing.`
    );
  }
  await app.register(fastifyStatic, {
    root: resolve(folder),
    preCompressed: true,
    cacheControl: false,
    setHeaders(reply, path) {
      reply.header(
        'cache-control',
        CONTENT_HASH.test(basename(path))
          ? 'public, max-age=31536000, immutable'
          : 'no-cache'
      );
      reply.header('content-security-policy', "frame-ancestors 'self'");
    },
  });
}
