import type { Entity } from '@camper/domain/records';
import type { Platform } from '@camper/domain/sync';
import type { Kysely } from 'kysely';

// Times are milliseconds since 1970.
export interface Tables {
  logbooks: { id: string; lastStamp: number; usedBytes: number };
  devices: {
    id: string;
    logbookId: string;
    platform: Platform | null;
    createdAt: number;
  };
  linkCodes: {
    deviceId: string;
    hash: string;
    expiresAt: number;
    usedBy: string | null;
  };
  shares: {
    id: string;
    logbookId: string;
    tripId: string;
    codeHash: string | null;
    createdAt: number;
  };
  members: { shareId: string; logbookId: string; joinedAt: number };
  /** A member token has a share; a device token has none. */
  tokens: { hash: string; deviceId: string; shareId: string | null };
  lastPushes: { tokenHash: string; batchId: string; reply: string };
  /** The highest `next` that a token was given. */
  cursors: { tokenHash: string; scope: string; highest: number };
  records: {
    logbookId: string;
    id: string;
    entity: Entity;
    /** A trip's own id; null for a vehicle. */
    tripId: string | null;
    stamp: number;
    deleted: 0 | 1;
    size: number;
    /** A photo's name in the media folder. */
    file: string | null;
    fileSize: number;
    body: string;
  };
  /** Files in the media folder that no record points to. */
  looseFiles: { name: string; removeAt: number };
  campsites: {
    osmId: string;
    name: string;
    lat: number;
    lon: number;
    band: number;
  };
}

export type Database = Kysely<Tables>;
