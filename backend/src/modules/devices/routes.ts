import { fields } from '@camper/domain/records';
import {
  deviceSchema,
  identitySchema,
  linkCodeSchema,
  platforms,
} from '@camper/domain/sync';
import { z } from 'zod';

import type { Context } from '../../context.ts';
import { noContent, perHour, replies, type Api } from '../../http/api.ts';
import { listDevices, registerDevice, unlinkDevice } from './devices.ts';
import { createLinkCode, linkDevice } from './linking.ts';

export function deviceRoutes(api: Api, context: Context) {
  const { db, settings } = context;

  api.post(
    '/devices',
    {
      config: {
        access: 'public',
        rateLimit: perHour(settings.registrationsPerHour),
      },
      schema: {
        operationId: 'registerDevice',
        summary: 'Register an anonymous device with a new, empty logbook',
        body: z.object({ platform: z.enum(platforms).optional() }).nullish(),
        response: replies(identitySchema),
      },
    },
    ({ body }) => registerDevice(db, body?.platform)
  );

  api.get(
    '/devices',
    {
      schema: {
        operationId: 'listDevices',
        summary: 'List the devices of this logbook',
        response: replies(z.array(deviceSchema)),
      },
    },
    ({ caller }) => listDevices(db, caller)
  );

  api.delete(
    '/devices/:deviceId',
    {
      schema: {
        operationId: 'unlinkDevice',
        summary: 'Unlink a device; the last one takes the logbook with it',
        params: z.object({ deviceId: fields.id }),
        response: noContent,
      },
    },
    async ({ caller, params }, reply) => {
      await unlinkDevice(context, caller, params.deviceId);
      return reply.code(204).send();
    }
  );

  api.post(
    '/devices/link-code',
    {
      schema: {
        operationId: 'createLinkCode',
        summary: 'Make a single-use code that opens this whole logbook',
        response: replies(linkCodeSchema),
      },
    },
    ({ caller }) => createLinkCode(db, caller)
  );

  api.post(
    '/devices/link',
    {
      config: { rateLimit: perHour(settings.codeAttemptsPerHour) },
      schema: {
        operationId: 'linkDevice',
        summary: 'Merge this logbook into the one that a link code opens',
        body: z.object({ code: z.string() }),
        response: replies(identitySchema),
      },
    },
    ({ caller, body }) => linkDevice(context, caller, body.code)
  );
}
