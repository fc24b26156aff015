import {
  pullQuerySchema,
  pullReplySchema,
  pushReplySchema,
  pushRequestSchema,
} from '@camper/domain/sync';
import type { FastifyReply } from 'fastify';

import type { Context } from '../../context.ts';
import { replies, type Api } from '../../http/api.ts';
import { pull } from './pull.ts';
import { push } from './push.ts';

function sendJsonText(reply: FastifyReply, json: string) {
  reply.type('application/json').send(json);
}

export function syncRoutes(api: Api, context: Context) {
  api.get(
    '/sync',
    {
      config: { access: 'token' },
      schema: {
        operationId: 'pullChanges',
        summary: 'Read a page of changed records and tombstones',
        querystring: pullQuerySchema,
        response: replies(pullReplySchema),
      },
    },
    async ({ caller, query }, reply) => {
      sendJsonText(reply, await pull(context.db, caller, query));
      return reply;
    }
  );

  api.post(
    '/sync',
    {
      config: { access: 'token' },
      schema: {
        operationId: 'pushChanges',
        summary: 'Store a batch of changed records and tombstones',
        body: pushRequestSchema,
        response: replies(pushReplySchema),
      },
    },
    async ({ caller, body }, reply) => {
      sendJsonText(reply, await push(context, caller, body));
      return reply;
    }
  );
}
