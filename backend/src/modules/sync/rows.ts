import {
  isTombstone,
  tripIdOf,
  type Entity,
  type Version,
} from '@camper/domain/records';

import type { Database, Tables } from '../../database/tables.ts';

export type Row = Omit<Tables['records'], 'logbookId' | 'stamp'>;

export function selectRows(db: Database, logbookId: string) {
  return db
    .selectFrom('records')
    .select([
      'id',
      'entity',
      'tripId',
      'deleted',
      'size',
      'file',
      'fileSize',
      'body',
    ])
    .where('logbookId', '=', logbookId);
}

export function findRow(db: Database, logbookId: string, id: string) {
  return selectRows(db, logbookId).where('id', '=', id).executeTakeFirst();
}

export function rowOf(entity: Entity, version: Version): Row {
  const body = JSON.stringify(version);
  return {
    id: version.id,
    entity,
    tripId: tripIdOf(entity, version) ?? null,
    deleted: isTombstone(version) ? 1 : 0,
    size: Buffer.byteLength(body),
    file: null,
    fileSize: 0,
    body,
  };
}

export function versionOf(row: Row): Version {
  return JSON.parse(row.body);
}

/** A live photo with stored bytes. `remotePath` changes without a new `updatedAt`. */
export function withFile(
  photo: Row,
  { file, fileSize }: Pick<Row, 'file' | 'fileSize'>
): Row {
  if (photo.deleted || !file) return photo;
  const version = { ...versionOf(photo), remotePath: remotePathOf(photo.id) };
  return { ...rowOf(photo.entity, version), file, fileSize };
}

export function remotePathOf(photoId: string): string {
  return `/media/${photoId}`;
}

export function bytesOf(row?: Row): number {
  return row ? row.size + row.fileSize : 0;
}

/** An id keeps its entity and its trip for ever. */
export function isSameRecord(a: Row, b: Row): boolean {
  return a.entity === b.entity && a.tripId === b.tripId;
}
