import { MAX_BODY_BYTES } from '@camper/domain/sync';
import fastifyCors from '@fastify/cors';
import fastifyRateLimit from '@fastify/rate-limit';
import Fastify, { type FastifyInstance } from 'fastify';
import {
  serializerCompiler,
  validatorCompiler,
} from 'fastify-type-provider-zod';
import { z } from 'zod';

import type { Context } from './context.ts';
import { checkAccess } from './http/access.ts';
import { replies, type Api } from './http/api.ts';
import { ApiError, replyWithError } from './http/errors.ts';
import { logRequest } from './http/log.ts';
import { takeTurns } from './http/turns.ts';
import { adRoutes } from './modules/ads/index.ts';
import { deviceRoutes } from './modules/devices/index.ts';
import { mediaRoutes } from './modules/media/index.ts';
import { placeRoutes } from './modules/places/index.ts';
import { shareRoutes } from './modules/shares/index.ts';
import { syncRoutes } from './modules/sync/index.ts';

const SILENT_CONNECTION_MS = 60_000;

function healthRoute(api: Api, { db }: Context) {
  api.get(
    '/health',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'getHealth',
        summary: 'Whether the server and its database answer',
        response: replies(z.object({ status: z.literal('ok') })),
      },
    },
    async () => {
      await db.selectFrom('logbooks').select('id').limit(1).execute();
      return { status: 'ok' as const };
    }
  );
}

const modules = [
  healthRoute,
  deviceRoutes,
  shareRoutes,
  syncRoutes,
  mediaRoutes,
  placeRoutes,
  adRoutes,
];

/** Clients send all sorts of content types with an empty body, so none is refused. */
function readBodiesAsJson(api: Api) {
  const parseJson = api.getDefaultJsonParser('remove', 'remove');
  api.removeAllContentTypeParsers();
  api.addContentTypeParser<string>(
    '*',
    { parseAs: 'string' },
    (request, text, done) =>
      text === '' ? done(null, undefined) : parseJson(request, text, done)
  );
}

/** `extend` adds what is no part of the API: the web app, or the OpenAPI description. */
export async function buildApp(
  context: Context,
  extend?: (app: FastifyInstance) => Promise<void>
): Promise<FastifyInstance> {
  const { settings, db } = context;
  const app = Fastify({
    bodyLimit: MAX_BODY_BYTES,
    connectionTimeout: SILENT_CONNECTION_MS,
    trustProxy: settings.trustProxy,
    frameworkErrors: replyWithError,
  });
  app.setValidatorCompiler(validatorCompiler);
  app.setSerializerCompiler(serializerCompiler);
  app.setErrorHandler(replyWithError);
  app.addHook('onRequest', async (_request, reply) => {
    reply.header('x-content-type-options', 'nosniff');
  });
  if (settings.logRequests) {
    app.addHook('onResponse', async (request, reply) =>
      logRequest(request, reply)
    );
  }
  // Any origin may call, as the app's server address is a setting. No cookie is used.
  await app.register(fastifyCors, {
    methods: ['GET', 'POST', 'PUT', 'DELETE'],
    exposedHeaders: ['retry-after'],
    maxAge: 7200,
  });
  await app.register(fastifyRateLimit, {
    global: false,
    errorResponseBuilder: (_request, { after }) =>
      new ApiError('rateLimited', `Too many attempts. Try again in ${after}.`),
  });
  await extend?.(app);
  app.setNotFoundHandler((request, reply) => {
    // The web app routes by itself, so each page address gets its one page.
    const wantsPage =
      ['GET', 'HEAD'].includes(request.method) &&
      request.headers.accept?.includes('text/html');
    if (wantsPage && app.hasReplyDecorator('sendFile')) {
      return reply.sendFile('index.html');
    }
    throw new ApiError('notFound', 'There is no such route.');
  });

  await app.register(async (api: Api) => {
    readBodiesAsJson(api);
    const nextTurn = takeTurns();
    api.addHook('onRequest', async (request, reply) => {
      reply.header('cache-control', 'no-store');
      await nextTurn();
      await checkAccess(db, request);
    });
    for (const routes of modules) {
      await api.register(async (scope: Api) => routes(scope, context));
    }
  });
  return app;
}
