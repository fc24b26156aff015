import { z } from 'zod';

import { between, day, id, note, text, tripStamps } from './fields.ts';

export const MAX_STAGE_KM = 2000;

export const stageSchema = z.object({
  ...tripStamps,
  date: day,
  fromName: text(120).default(''),
  toName: text(120).default(''),
  distanceKm: between(0, MAX_STAGE_KM).default(0),
  trackId: id.optional(),
  notes: note.default(''),
  order: z.int().default(0),
  coverPhotoId: id.optional(),
});
export type Stage = z.output<typeof stageSchema>;
