import { fields } from '@camper/domain/records';
import {
  membershipSchema,
  shareCodeSchema,
  shareSchema,
} from '@camper/domain/sync';
import { z } from 'zod';

import type { Context } from '../../context.ts';
import { noContent, perHour, replies, type Api } from '../../http/api.ts';
import { codeNotValid } from '../../http/errors.ts';
import { joinShare, removeMember } from './members.ts';
import { createShare, listShares } from './shares.ts';

export function shareRoutes(api: Api, context: Context) {
  const { db, settings } = context;

  api.post(
    '/shares',
    {
      schema: {
        operationId: 'createShare',
        summary: 'Share a trip, or replace its sync code',
        body: z.object({ tripId: fields.id }),
        response: replies(shareCodeSchema),
      },
    },
    ({ caller, body }) => createShare(context, caller, body.tripId)
  );

  api.get(
    '/shares',
    {
      config: { access: 'token' },
      schema: {
        operationId: 'listShares',
        summary: 'List owned and joined shares with their members',
        response: replies(z.array(shareSchema)),
      },
    },
    ({ caller }) => listShares(db, caller)
  );

  api.post(
    '/shares/join',
    {
      config: { rateLimit: perHour(settings.codeAttemptsPerHour) },
      attachValidation: true,
      schema: {
        operationId: 'joinShare',
        summary: 'Get a member token, by sync code or as a member already',
        body: z.object({
          code: z.string().optional(),
          shareId: fields.id.optional(),
        }),
        response: replies(membershipSchema),
      },
    },
    ({ caller, body, validationError }) => {
      if (validationError) throw codeNotValid();
      return joinShare(db, caller, body);
    }
  );

  api.delete(
    '/shares/:shareId/members/:userId',
    {
      config: { access: 'token' },
      schema: {
        operationId: 'removeMember',
        summary: "Leave or revoke; the owner's own id ends the share",
        params: z.object({ shareId: fields.id, userId: fields.id }),
        response: noContent,
      },
    },
    async ({ caller, params }, reply) => {
      await removeMember(db, caller, params);
      return reply.code(204).send();
    }
  );
}
