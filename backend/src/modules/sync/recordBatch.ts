import type { Tombstone } from '@camper/domain/records';
import { deletedWithTrip } from '@camper/domain/sync';

import { chunksOf } from '../../database/chunks.ts';
import type { Logbook } from '../../database/logbookLock.ts';
import { releaseFiles } from '../../database/mediaFolder.ts';
import type { Database } from '../../database/tables.ts';
import { bytesOf, rowOf, selectRows, versionOf, type Row } from './rows.ts';

/**
 * Changes to the records of a locked logbook, read and written in bulk. It
 * keeps the stamps, the used storage, the trips' cascades and the files in step.
 */
export class RecordBatch {
  readonly #tx: Database;
  readonly #logbook: Logbook;
  readonly #rows = new Map<string, Row>();
  readonly #changed = new Map<string, Row>();
  readonly releasedFiles: string[] = [];

  constructor(tx: Database, logbook: Logbook) {
    this.#tx = tx;
    this.#logbook = logbook;
  }

  /** Reads the stored versions of these records and of their trips. */
  async load(records: { id: string; tripId?: string | null }[]) {
    const ids = new Set(
      records.flatMap(({ id, tripId }) => [id, tripId ?? id])
    );
    if (ids.size === 0) return this;
    const rows = await selectRows(this.#tx, this.#logbook.id)
      .where('id', 'in', [...ids])
      .execute();
    for (const row of rows) this.#rows.set(row.id, row);
    return this;
  }

  get(id: string): Row | undefined {
    return this.#rows.get(id);
  }

  /** The row itself or, where it is alive in a deleted trip, its tombstone. */
  withinItsTrip(row: Row): Row {
    const trip = row.tripId === null ? undefined : this.get(row.tripId);
    if (row.deleted || !trip?.deleted || trip.entity !== 'trip') return row;
    const tombstone = deletedWithTrip(row.id, versionOf(trip) as Tombstone);
    return rowOf(row.entity, tombstone);
  }

  /** Deleting a stored record, or shrinking it, always fits. */
  fits(row: Row, limitBytes: number): boolean {
    const stored = this.get(row.id);
    if (stored && row.deleted) return true;
    const growth = bytesOf(row) - bytesOf(stored);
    return growth <= 0 || this.#logbook.usedBytes + growth <= limitBytes;
  }

  put(row: Row) {
    const stored = this.get(row.id);
    if (stored?.file && stored.file !== row.file) {
      this.releasedFiles.push(stored.file);
    }
    this.#logbook.usedBytes += bytesOf(row) - bytesOf(stored);
    this.#rows.set(row.id, row);
    this.#changed.set(row.id, row);
  }

  async save() {
    const deletedTrips = [...this.#changed.values()].filter(
      (row) => row.entity === 'trip' && row.deleted
    );
    await this.#writeChanged();
    for (const trip of deletedTrips) await this.#deleteContentOf(trip);
    await releaseFiles(this.#tx, this.releasedFiles);
  }

  async #deleteContentOf(trip: Row) {
    const content = await selectRows(this.#tx, this.#logbook.id)
      .where('tripId', '=', trip.id)
      .where('deleted', '=', 0)
      .execute();
    for (const row of content) {
      this.#rows.set(row.id, row);
      this.put(this.withinItsTrip(row));
    }
    await this.#writeChanged();
  }

  async #writeChanged() {
    if (this.#changed.size === 0) return;
    const logbook = this.#logbook;
    const first = Math.max(Date.now(), logbook.lastStamp + 1);
    const stamped = [...this.#changed.values()].map((row, index) => ({
      ...row,
      logbookId: logbook.id,
      stamp: first + index,
    }));
    logbook.lastStamp = first + stamped.length - 1;
    this.#changed.clear();
    for (const rows of chunksOf(stamped)) {
      await this.#tx
        .insertInto('records')
        .values(rows)
        .onConflict((conflict) =>
          conflict.columns(['logbookId', 'id']).doUpdateSet(({ ref }) => ({
            stamp: ref('excluded.stamp'),
            deleted: ref('excluded.deleted'),
            size: ref('excluded.size'),
            file: ref('excluded.file'),
            fileSize: ref('excluded.fileSize'),
            body: ref('excluded.body'),
          }))
        )
        .execute();
    }
    await this.#tx
      .updateTable('logbooks')
      .set({ lastStamp: logbook.lastStamp, usedBytes: logbook.usedBytes })
      .where('id', '=', logbook.id)
      .execute();
  }
}
