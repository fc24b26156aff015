import { z } from 'zod';

import {
  id,
  instant,
  latitude,
  longitude,
  note,
  requiredText,
  text,
  tripStamps,
} from './fields.ts';

export const placeKinds = ['place', 'campsite', 'moment'] as const;
export type PlaceKind = (typeof placeKinds)[number];

export const placeSchema = z.object({
  ...tripStamps,
  stageId: id.optional(),
  kind: z.enum(placeKinds),
  title: requiredText(120),
  note: note.default(''),
  lat: latitude,
  lon: longitude,
  time: instant,
  osmId: text(40).optional(),
  coverPhotoId: id.optional(),
});
export type Place = z.output<typeof placeSchema>;
