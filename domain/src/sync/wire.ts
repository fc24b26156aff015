import { z } from 'zod';

import { fields } from '../records/index.ts';
import { errorCodes, refusalCauses } from './errors.ts';
import { MAX_BATCH_CHANGES } from './limits.ts';

const { id, instant } = fields;

/** The `since` of a device that has pulled nothing yet. */
export const CURSOR_START = '1970-01-01T00:00:00.000Z';

export const errorReplySchema = z.object({
  error: z.object({ code: z.enum(errorCodes), message: z.string() }),
});

// Entity and record are checked one by one with `parseVersion`, so that a bad
// record, or one from a newer app, blocks no other.
const wireRecord = z
  .custom<object>(
    (value) =>
      typeof value === 'object' && value !== null && !Array.isArray(value)
  )
  .meta({ type: 'object' });

export const changeSchema = z.object({
  entity: z.string().max(64),
  record: wireRecord,
});
export type WireChange = z.output<typeof changeSchema>;

export const pushRequestSchema = z.object({
  batchId: id.optional(),
  changes: z
    .array(changeSchema.extend({ baseRev: z.string().max(64).nullish() }))
    .max(MAX_BATCH_CHANGES),
});
export type PushRequest = z.output<typeof pushRequestSchema>;

export const pushResultSchema = z.object({
  id: z.string(),
  status: z.enum(['stored', 'superseded', 'refused']),
  /** With `superseded`, the version that stays; with `stored`, an unseen one that it replaced. */
  other: wireRecord.optional(),
  cause: z.enum(refusalCauses).optional(),
  /** With the cause `invalid`, the first field at fault. */
  field: z.string().optional(),
});
export type PushResult = z.output<typeof pushResultSchema>;

/** One result for each change, in the same order. */
export const pushReplySchema = z.object({ results: z.array(pushResultSchema) });
export type PushReply = z.output<typeof pushReplySchema>;

export const pullQuerySchema = z.object({
  since: instant.optional(),
  tripId: id.optional(),
});
export type PullQuery = z.output<typeof pullQuerySchema>;

export const pullReplySchema = z.object({
  changes: z.array(changeSchema),
  next: instant,
  hasMore: z.boolean(),
  /** The cursor is void. Such a page is empty, and `next` is `CURSOR_START`. */
  reset: z.boolean().optional(),
});
export type PullReply = z.output<typeof pullReplySchema>;

export const platforms = ['ios', 'android', 'web'] as const;
export type Platform = (typeof platforms)[number];

export const identitySchema = z.object({
  userId: id,
  deviceId: id,
  token: z.string(),
});
export type Identity = z.output<typeof identitySchema>;

export const linkCodeSchema = z.object({
  code: z.string(),
  expiresAt: instant,
});
export type LinkCode = z.output<typeof linkCodeSchema>;

export const deviceSchema = z.object({
  deviceId: id,
  platform: z.enum(platforms).optional(),
  createdAt: instant,
  isCurrent: z.boolean(),
});
export type Device = z.output<typeof deviceSchema>;

export const shareCodeSchema = z.object({ shareId: id, code: z.string() });
export type ShareCode = z.output<typeof shareCodeSchema>;

export const membershipSchema = z.object({
  shareId: id,
  tripId: id,
  userId: id,
  memberToken: z.string(),
});
export type Membership = z.output<typeof membershipSchema>;

const role = z.enum(['owner', 'member']);

export const shareSchema = z.object({
  shareId: id,
  tripId: id,
  /** The caller's own id and role. The id changes when its logbook is linked. */
  userId: id,
  role,
  /** False after a revocation, until the owner makes a new code. */
  hasCode: z.boolean(),
  /** The owner first. */
  members: z.array(z.object({ userId: id, role, joinedAt: instant })),
});
export type Share = z.output<typeof shareSchema>;

export const campsiteSchema = z.object({
  osmId: z.string(),
  /** Empty where the map data has no name. */
  name: z.string(),
  lat: z.number(),
  lon: z.number(),
});
export type Campsite = z.output<typeof campsiteSchema>;

export const adAreas = [
  'dashboard',
  'trips',
  'vehicles',
  'accommodations',
] as const;
export type AdArea = (typeof adAreas)[number];

export const placementSchema = z.object({
  id,
  partner: fields.requiredText(60),
  title: fields.requiredText(80),
  text: fields.text(240),
  url: z.url({ protocol: /^https$/ }),
});
export type Placement = z.output<typeof placementSchema>;
