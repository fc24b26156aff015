import { z } from 'zod';

import { id, instant, text, tripStamps } from './fields.ts';

export const trackSchema = z.object({
  ...tripStamps,
  source: z.enum(['recorded', 'gpx']),
  state: z.enum(['recording', 'paused', 'saved']),
  distanceKm: z.number().min(0),
  startedAt: instant.optional(),
  endedAt: instant.optional(),
  name: text(120).optional(),
  pointCount: z.int().min(0).optional(),
  chunkCount: z.int().min(0).optional(),
  /** The simplified line for lists and maps, encoded. */
  outline: text(30_000).optional(),
});
export type Track = z.output<typeof trackSchema>;

/** An immutable run of a track's points, delta-encoded. */
export const trackChunkSchema = z.object({
  ...tripStamps,
  trackId: id,
  index: z.int().min(0),
  data: text(150_000),
});
export type TrackChunk = z.output<typeof trackChunkSchema>;
