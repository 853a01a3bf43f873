import { sql } from 'drizzle-orm/sql';
import type { ExpoSQLiteDatabase } from 'drizzle-orm/expo-sqlite';
import { migrate } from 'drizzle-orm/expo-sqlite/migrator';
import type { BaseSQLiteDatabase } from 'drizzle-orm/sqlite-core';

import migrations from './migrations/migrations';

export type Database = BaseSQLiteDatabase<'sync', unknown>;

/**
 * Pragmas apply to one connection. They go through `.all()` because the Expo driver leaves a
 * statement that returns rows unfinished after `.run()`, which makes a later VACUUM fail.
 */
export function configureConnection(db: Database): void {
  db.all(sql`pragma foreign_keys = on`);
  db.all(sql`pragma secure_delete = on`);
  db.all(sql`pragma journal_mode = wal`);
}

export async function prepareDatabase(db: Database): Promise<void> {
  // A migration that rebuilds a table would cascade its DROP TABLE if foreign keys were on.
  db.all(sql`pragma foreign_keys = off`);
  // This migrator reads bundled SQL and works with any synchronous SQLite driver.
  await migrate(db as ExpoSQLiteDatabase, migrations);
  configureConnection(db);
}

/** Rewrites the file and empties the write-ahead log, so that deleted rows are in neither. */
export function purgeDeletedData(db: Database): void {
  db.run(sql`vacuum`);
  db.all(sql`pragma wal_checkpoint(truncate)`);
}
