import { cpSync, mkdirSync, mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

import { SYNC_CODE_ALPHABET, SYNC_CODE_LENGTH } from '@camper/domain/sync';
import axios from 'axios';

import { buildApp } from '../../../../backend/src/app.ts';
import { mediaFolder } from '../../../../backend/src/database/mediaFolder.ts';
import { openDatabase } from '../../../../backend/src/database/open.ts';
import { newCode } from '../../../../backend/src/secrets.ts';
import { readSettings } from '../../../../backend/src/settings.ts';

// Parents come before the tables that refer to them.
const TABLES = [
  'logbooks',
  'devices',
  'linkCodes',
  'shares',
  'members',
  'tokens',
  'lastPushes',
  'cursors',
  'records',
  'looseFiles',
];

function injectInto(app) {
  return async (config) => {
    const { method, data, headers, responseType } = config;
    const reply = await app.inject({
      method,
      url: axios.getUri(config),
      headers: headers.toJSON(),
      payload: data instanceof ArrayBuffer ? Buffer.from(data) : data,
    });
    const body =
      responseType === 'arraybuffer' ? reply.rawPayload : reply.payload;
    return {
      config,
      status: reply.statusCode,
      headers: reply.headers,
      data: body,
    };
  };
}

function replaceFolder(folder, source) {
  rmSync(folder, { recursive: true, force: true });
  cpSync(source, folder, { recursive: true });
}

/** The real server on a database in memory. The app's client reaches it without a socket. */
export async function simulatedServer() {
  const root = mkdtempSync(join(tmpdir(), 'camper-simulation-'));
  process.once('exit', () => rmSync(root, { recursive: true, force: true }));
  const [mediaPath, backupPath] = [join(root, 'media'), join(root, 'backup')];
  const settings = readSettings({
    DATA_DIR: root,
    REGISTRATIONS_PER_HOUR: '0',
    CODE_ATTEMPTS_PER_HOUR: '0',
  });
  const db = await openDatabase(settings, { inMemory: true });
  const media = mediaFolder(db, mediaPath);
  const newSyncCode = () => newCode(SYNC_CODE_ALPHABET, SYNC_CODE_LENGTH);
  axios.defaults.adapter = injectInto(
    await buildApp({ db, media, settings, newSyncCode })
  );

  const backup = new Map();
  async function empty() {
    for (const table of [...TABLES].reverse())
      await db.deleteFrom(table).execute();
    rmSync(mediaPath, { recursive: true, force: true });
    mkdirSync(mediaPath);
  }

  return {
    url: 'http://127.0.0.1',
    empty,
    async backUp() {
      for (const table of TABLES)
        backup.set(table, await db.selectFrom(table).selectAll().execute());
      replaceFolder(backupPath, mediaPath);
    },
    async restore() {
      await empty();
      for (const [table, rows] of backup)
        if (rows.length > 0) await db.insertInto(table).values(rows).execute();
      replaceFolder(mediaPath, backupPath);
    },
  };
}
