import { supersedes } from '@camper/domain/sync';

import type { Logbook } from '../../database/logbookLock.ts';
import { releaseFiles } from '../../database/mediaFolder.ts';
import type { Database } from '../../database/tables.ts';
import { RecordBatch } from './recordBatch.ts';
import {
  isSameRecord,
  selectRows,
  versionOf,
  withFile,
  type Row,
} from './rows.ts';

const ROWS_PER_STEP = 500;

function merged(moved: Row, stored: Row | undefined): Row {
  if (!stored) return moved;
  if (!isSameRecord(moved, stored)) return stored;
  const wins = supersedes(versionOf(moved), versionOf(stored));
  return withFile(wins ? moved : stored, stored.file ? stored : moved);
}

/** Merges one locked logbook's records and photo files into another's. */
export async function moveRecords(
  tx: Database,
  source: Logbook,
  target: Logbook
) {
  for (;;) {
    const rows = await selectRows(tx, source.id)
      .orderBy('stamp')
      .limit(ROWS_PER_STEP)
      .execute();
    if (rows.length === 0) return;
    const batch = await new RecordBatch(tx, target).load(rows);
    for (const row of rows) {
      const kept = batch.withinItsTrip(merged(row, batch.get(row.id)));
      if (row.file && row.file !== kept.file)
        batch.releasedFiles.push(row.file);
      batch.put(kept);
    }
    await batch.save();
    await tx
      .deleteFrom('records')
      .where('logbookId', '=', source.id)
      .where(
        'id',
        'in',
        rows.map(({ id }) => id)
      )
      .execute();
  }
}

export async function eraseRecords(tx: Database, logbook: Logbook) {
  const erased = await tx
    .deleteFrom('records')
    .where('logbookId', '=', logbook.id)
    .returning('file')
    .execute();
  await releaseFiles(
    tx,
    erased.flatMap(({ file }) => file ?? [])
  );
}
