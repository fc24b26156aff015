import { randomUUID } from 'node:crypto';

import type { Entity } from '@camper/domain/records';

import type { Change } from './client.ts';

export const MONDAY = '2026-05-04T10:00:00.000Z';
export const TUESDAY = '2026-05-05T10:00:00.000Z';
export const FRIDAY = '2026-05-08T10:00:00.000Z';

const contents: Record<Entity, object> = {
  trip: {
    title: 'Norway 2025',
    status: 'planned',
    notes: '',
    isProtected: false,
  },
  vehicle: { name: 'Bulli', type: 'van', fuel: 'diesel' },
  stage: {
    date: '2026-05-04',
    fromName: 'Oslo',
    toName: 'Bergen',
    distanceKm: 463,
    notes: '',
    order: 0,
  },
  place: {
    kind: 'moment',
    title: 'Sunset',
    note: '',
    lat: 60.391263,
    lon: 5.322054,
    time: MONDAY,
  },
  accommodation: {
    kind: 'campsite',
    name: 'Fjord Camp',
    notes: 'By the water, quiet after ten',
    checkIn: '2026-05-04',
    checkOut: '2026-05-07',
    bookingStatus: 'confirmed',
    price: 50,
    currency: 'EUR',
    priceBasis: 'per_night',
  },
  expense: {
    date: '2026-05-04',
    category: 'fuel',
    amount: 81.5,
    currency: 'NOK',
    note: '',
  },
  photo: { ownerType: 'trip', ownerId: 'owner' },
  trackchunk: { trackId: 'track', index: 0, data: 'points' },
  track: { source: 'gpx', state: 'saved', distanceKm: 12.5 },
};

/** A valid new record. `tripId` is left out of trips and vehicles. */
export function created(entity: Entity, tripId?: string, fields = {}): Change {
  const isInTrip = entity !== 'trip' && entity !== 'vehicle';
  const stamps = { id: randomUUID(), updatedAt: MONDAY, rev: randomUUID() };
  const record = {
    ...stamps,
    ...(isInTrip && { tripId }),
    ...contents[entity],
  };
  return { entity, record: { ...record, ...fields } };
}

export function edited({ entity, record }: Change, fields = {}): Change {
  return {
    entity,
    baseRev: record.rev as string,
    record: { ...record, updatedAt: TUESDAY, rev: randomUUID(), ...fields },
  };
}

export function deleted({ entity, record }: Change): Change {
  const { id, tripId } = record;
  const times = { updatedAt: TUESDAY, deletedAt: TUESDAY, rev: randomUUID() };
  return {
    entity,
    baseRev: record.rev as string,
    record: { id, ...(tripId !== undefined && { tripId }), ...times },
  };
}

export function many(count: number, make: (index: number) => Change): Change[] {
  return Array.from({ length: count }, (_, index) => make(index));
}

/** Bytes that start as a JPEG does. The server never decodes a photo. */
export function jpeg(size = 64, filling = 1): Buffer {
  return Buffer.alloc(size, filling).fill('ffd8ffe0', 0, 4, 'hex');
}
