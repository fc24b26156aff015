import { adAreas, placementSchema } from '@camper/domain/sync';
import { z } from 'zod';

import type { Context } from '../../context.ts';
import { replies, type Api } from '../../http/api.ts';
import { adLanguage, readAdsFile } from './adsFile.ts';

export function adRoutes(api: Api, { settings }: Context) {
  const ads = settings.adsFile ? readAdsFile(settings.adsFile) : [];

  api.get(
    '/ads',
    {
      config: { access: 'public' },
      schema: {
        operationId: 'listAds',
        summary: "List the operator's partner placements for an area",
        querystring: z.object({
          area: z.enum(adAreas),
          lang: adLanguage.default('en'),
        }),
        response: replies(z.array(placementSchema)),
      },
    },
    ({ query }) =>
      ads.filter(
        ({ areas, lang }) => areas.includes(query.area) && lang === query.lang
      )
  );
}
