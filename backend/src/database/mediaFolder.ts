import { mkdir, open, rm, stat, writeFile } from 'node:fs/promises';
import { dirname, join } from 'node:path';

import { logFailure } from '../http/log.ts';
import { chunksOf } from './chunks.ts';
import type { Database } from './tables.ts';

const UPLOAD_GRACE_MS = 60 * 60_000;

/** Marks files for the next sweep, in the transaction that drops their records. */
export async function releaseFiles(tx: Database, names: string[]) {
  for (const chunk of chunksOf(names)) {
    await tx
      .insertInto('looseFiles')
      .values(chunk.map((name) => ({ name, removeAt: 0 })))
      .onConflict((conflict) =>
        conflict.column('name').doUpdateSet({ removeAt: 0 })
      )
      .execute();
  }
}

/** Keeps a written file for good, in the transaction that points a record to it. */
export async function claimFile(tx: Database, name: string) {
  await tx.deleteFrom('looseFiles').where('name', '=', name).execute();
}

async function flushFolder(path: string) {
  // Windows cannot open a folder, and journals its entries by itself.
  if (process.platform === 'win32') return;
  const folder = await open(path, 'r');
  await folder.sync().finally(() => folder.close());
}

/** Photo files. A crash at any point leaves no file that the database does not list. */
export function mediaFolder(db: Database, root: string) {
  const pathOf = (name: string) => join(root, name.slice(0, 2), name);

  async function write(name: string, bytes: Buffer) {
    await db
      .insertInto('looseFiles')
      .values({ name, removeAt: Date.now() + UPLOAD_GRACE_MS })
      .execute();
    const path = pathOf(name);
    const isNewFolder = await mkdir(dirname(path), {
      recursive: true,
      mode: 0o700,
    });
    await writeFile(path, bytes, { flush: true });
    await flushFolder(dirname(path));
    if (isNewFolder) await flushFolder(root);
  }

  async function has(name: string) {
    return stat(pathOf(name)).then(Boolean, (error) => {
      if (error.code !== 'ENOENT') throw error;
      return false;
    });
  }

  async function removeLooseFiles() {
    const due = await db
      .selectFrom('looseFiles')
      .select('name')
      .where('removeAt', '<=', Date.now())
      .execute();
    for (const names of chunksOf(due.map(({ name }) => name))) {
      await Promise.all(names.map((name) => rm(pathOf(name), { force: true })));
      await db.deleteFrom('looseFiles').where('name', 'in', names).execute();
    }
  }

  /** Never fails: what stays is tried again by the next sweep. */
  const sweep = () =>
    removeLooseFiles().catch((error) => logFailure('media sweep', error));

  /** Removes a written file now, unless a commit whose answer was lost claimed it. */
  async function abandon(name: string) {
    await db
      .updateTable('looseFiles')
      .set({ removeAt: 0 })
      .where('name', '=', name)
      .execute();
    await sweep();
  }

  return { pathOf, write, has, sweep, abandon };
}

export type MediaFolder = ReturnType<typeof mediaFolder>;
