import { z } from 'zod';

import { problem } from '../problems/index.ts';
import { day, id, note, requiredText, stamps } from './fields.ts';

export const tripStatuses = ['planned', 'active', 'finished'] as const;
export type TripStatus = (typeof tripStatuses)[number];

export const tripDatesInOrder = z.refine<{
  startDate?: string;
  endDate?: string;
}>(({ startDate, endDate }) => !startDate || !endDate || startDate <= endDate, {
  path: ['endDate'],
  error: problem('endBeforeStart'),
});

export const tripSchema = z
  .object({
    ...stamps,
    title: requiredText(80),
    startDate: day.optional(),
    endDate: day.optional(),
    /** Only `finished` counts, as the manual override; `tripStatus` derives the rest. */
    status: z.enum(tripStatuses).default('planned'),
    vehicleId: id.optional(),
    notes: note.default(''),
    isProtected: z.boolean().default(false),
    coverPhotoId: id.optional(),
    shareId: id.optional(),
  })
  .check(tripDatesInOrder);
export type Trip = z.output<typeof tripSchema>;
