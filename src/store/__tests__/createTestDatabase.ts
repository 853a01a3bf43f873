import { drizzle } from 'drizzle-orm/sql-js';
import initSqlJs from 'sql.js';

import { configureConnection, type Database } from '@/db/database';

export interface TestDatabase {
  db: Database;
  /** Called before each statement. A throw makes that statement fail. */
  onStatement: ((statement: string) => void) | null;
  /** Makes the next statement that matches `pattern` fail, once. */
  failNextStatement(pattern: RegExp): void;
  /** Runs SQL outside Drizzle and `onStatement`. */
  selectRows(statement: string): Record<string, unknown>[];
  /** The content of the database file. */
  exportBytes(): Uint8Array;
  /** Needed by a test that opens hundreds: Drizzle's sql.js driver leaks one statement per select. */
  close(): void;
}

/** A real SQLite database in memory: empty and not migrated, or else a copy of `bytes`. */
export async function createTestDatabase(bytes?: Uint8Array): Promise<TestDatabase> {
  const sqlJs = await initSqlJs();
  const connection = new sqlJs.Database(bytes);
  const logger = { logQuery: (statement: string) => database.onStatement?.(statement) };

  const database: TestDatabase = {
    db: drizzle(connection, { logger }),
    onStatement: null,
    failNextStatement(pattern) {
      database.onStatement = (statement) => {
        if (!pattern.test(statement)) return;
        database.onStatement = null;
        throw new Error(`Injected failure of statement: ${statement}`);
      };
    },
    selectRows: (statement) =>
      connection
        .exec(statement)
        .flatMap(({ columns, values }) =>
          values.map((row) => Object.fromEntries(columns.map((name, index) => [name, row[index]]))),
        ),
    close: () => connection.close(),
    exportBytes() {
      const exportedBytes = connection.export();
      // export() reopens the connection, which resets its pragmas.
      configureConnection(database.db);
      return exportedBytes;
    },
  };
  return database;
}
