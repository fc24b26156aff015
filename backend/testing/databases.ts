import { randomBytes } from 'node:crypto';

import pg from 'pg';

import { createTestStore, type TestStore } from './testStore.ts';

const postgresUrl = process.env.TEST_DATABASE_URL;

async function administer(statement: string) {
  const client = new pg.Client(postgresUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A database of its own on the server of `TEST_DATABASE_URL`. */
export async function createPostgresStore(): Promise<TestStore> {
  const folder = createTestStore();
  const name = `test_${randomBytes(8).toString('hex')}`;
  await administer(`create database ${name}`);
  const url = new URL(postgresUrl!);
  url.pathname = name;
  return {
    ...folder,
    env: { ...folder.env, DATABASE_URL: url.href },
    async remove() {
      await administer(`drop database ${name}`);
      await folder.remove();
    },
  };
}

export const hasPostgres = Boolean(postgresUrl);

/** For `describe.each`: SQLite always, and PostgreSQL where one is given. */
export const databases: [string, () => Promise<TestStore>][] = [
  ['SQLite', async () => createTestStore()],
];
if (hasPostgres) databases.push(['PostgreSQL', createPostgresStore]);
