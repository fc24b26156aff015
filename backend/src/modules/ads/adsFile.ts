import { adAreas, placementSchema } from '@camper/domain/sync';
import { z } from 'zod';

import { parseJsonOf, readOperatorFile } from '../../operatorFile.ts';
import { OperatorError } from '../../settings.ts';

export const adLanguage = z.string().regex(/^[a-z]{2}$/);

const adsFileSchema = z.array(
  placementSchema.extend({
    areas: z.array(z.enum(adAreas)).min(1),
    lang: adLanguage,
  })
);

export function readAdsFile(path: string) {
  const parsed = adsFileSchema.safeParse(
    parseJsonOf(path, readOperatorFile(path))
  );
  if (parsed.success) return parsed.data;
  throw new OperatorError(`${path}:\n${z.prettifyError(parsed.error)}`);
}
