import { z } from 'zod';

import { id, instant, text, tripStamps } from './fields.ts';

export const photoOwnerTypes = [
  'trip',
  'stage',
  'place',
  'accommodation',
] as const;
export type PhotoOwnerType = (typeof photoOwnerTypes)[number];

/** A device finds a photo's files by its id, so no local path is stored. */
export const photoSchema = z.object({
  ...tripStamps,
  ownerType: z.enum(photoOwnerTypes),
  ownerId: id,
  remotePath: text(200).optional(),
  takenAt: instant.optional(),
  caption: text(300).optional(),
  order: z.int().optional(),
  width: z.int().positive().optional(),
  height: z.int().positive().optional(),
});
export type Photo = z.output<typeof photoSchema>;
