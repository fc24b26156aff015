import { DatabaseSync, type SQLInputValue } from 'node:sqlite';

import { SqliteAdapter, SqliteDialect, type SqliteDatabase } from 'kysely';

function openFile(path: string): SqliteDatabase {
  const file = new DatabaseSync(path, { timeout: 10_000 });
  file.exec(`
    pragma journal_mode = wal;
    pragma synchronous = full;
    pragma fullfsync = on;
    pragma secure_delete = on;
    pragma cache_size = -64000;
  `);
  return {
    close: () => file.close(),
    get inTransaction() {
      return file.isTransaction;
    },
    prepare(text) {
      // A deferred transaction fails at once when the campsite command writes too.
      const statement = file.prepare(
        text === 'begin' ? 'begin immediate' : text
      );
      return {
        reader: statement.columns().length > 0,
        all: (values) => statement.all(...(values as SQLInputValue[])),
        run: (values) => statement.run(...(values as SQLInputValue[])),
        iterate: (values) => statement.iterate(...(values as SQLInputValue[])),
      };
    },
  };
}

/** Without it, a migration that is killed halfway would leave half a schema. */
class TransactionalAdapter extends SqliteAdapter {
  override get supportsTransactionalDdl() {
    return true;
  }
}

export class NodeSqliteDialect extends SqliteDialect {
  constructor(path: string) {
    super({ database: openFile(path) });
  }

  override createAdapter() {
    return new TransactionalAdapter();
  }
}
