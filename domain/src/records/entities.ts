import { z } from 'zod';

import { accommodationSchema } from './accommodation.ts';
import { expenseSchema } from './expense.ts';
import { id, instant, stamps } from './fields.ts';
import { photoSchema } from './photo.ts';
import { placeSchema } from './place.ts';
import { stageSchema } from './stage.ts';
import { trackChunkSchema, trackSchema } from './track.ts';
import { tripSchema } from './trip.ts';
import { vehicleSchema } from './vehicle.ts';

export const recordSchemas = {
  trip: tripSchema,
  vehicle: vehicleSchema,
  stage: stageSchema,
  place: placeSchema,
  accommodation: accommodationSchema,
  expense: expenseSchema,
  photo: photoSchema,
  trackchunk: trackChunkSchema,
  track: trackSchema,
};

export type Entity = keyof typeof recordSchemas;
export type TripEntity = Exclude<Entity, 'trip' | 'vehicle'>;
export type RecordOf<E extends Entity> = z.output<(typeof recordSchemas)[E]>;

/** In the order that they sync: a trip before its content, chunks before their track. */
export const entities = Object.keys(recordSchemas) as Entity[];

export function isTripEntity(entity: Entity): entity is TripEntity {
  return entity !== 'trip' && entity !== 'vehicle';
}

export const tripEntities = entities.filter(isTripEntity);

/** What remains of a deleted record, for ever. It keeps no content. */
export const tombstoneSchema = z.object({
  ...stamps,
  tripId: id.optional(),
  deletedAt: instant,
});
export type Tombstone = z.output<typeof tombstoneSchema>;

/** A record as it is stored and synced: alive, or deleted. */
export type Version<E extends Entity = Entity> = RecordOf<E> | Tombstone;

export function isTombstone(version: object): version is Tombstone {
  return 'deletedAt' in version && Boolean(version.deletedAt);
}

/** The trip that a record is, or lies in. A vehicle has none. */
export function tripIdOf(
  entity: Entity,
  record: { id: string; tripId?: string }
): string | undefined {
  if (entity === 'vehicle') return undefined;
  return entity === 'trip' ? record.id : record.tripId;
}

/** The fields of a record that this version of the app does not know. */
export function unknownFields(entity: Entity, record: object): object {
  const known = recordSchemas[entity].shape;
  return Object.fromEntries(
    Object.entries(record).filter(([name]) => !Object.hasOwn(known, name))
  );
}

export type ParsedVersion<E extends Entity> =
  | { ok: true; version: Version<E> }
  | { ok: false; field: string; problem: string };

const tripTombstoneSchema = tombstoneSchema.extend({ tripId: id });

/** Validates a record or tombstone. `null` reads as absent; a live record keeps its unknown fields. */
export function parseVersion<E extends Entity>(
  entity: E,
  input: object
): ParsedVersion<E> {
  const present = Object.fromEntries(
    Object.entries(input).filter(([, value]) => value != null)
  );
  const deleted = 'deletedAt' in present;
  const tombstone = isTripEntity(entity)
    ? tripTombstoneSchema
    : tombstoneSchema;
  const parsed = (deleted ? tombstone : recordSchemas[entity]).safeParse(
    present
  );
  if (!parsed.success) {
    const [{ path, message }] = parsed.error.issues;
    return { ok: false, field: path.join('.'), problem: message };
  }
  const version = deleted ? parsed.data : { ...present, ...parsed.data };
  return { ok: true, version: version as Version<E> };
}
