import { campsiteSchema } from '@camper/domain/sync';
import { z } from 'zod';

import type { Context } from '../../context.ts';
import { replies, type Api } from '../../http/api.ts';
import { nearestCampsites } from './campsites.ts';

/** Plain coercion would read an empty parameter as 0. */
const degrees = (max: number) =>
  z.preprocess(
    (text) => (typeof text === 'string' && text.trim() ? Number(text) : text),
    z.number().min(-max).max(max)
  );

export function placeRoutes(api: Api, { db }: Context) {
  api.get(
    '/places/nearby',
    {
      config: { access: 'token' },
      schema: {
        operationId: 'findNearbyCampsites',
        summary: 'List the campsites around a position, nearest first',
        querystring: z.object({ lat: degrees(90), lon: degrees(180) }),
        response: replies(z.array(campsiteSchema)),
      },
    },
    ({ query }) => nearestCampsites(db, query)
  );
}
