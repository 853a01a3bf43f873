import type { SQLiteDatabase, SQLiteStatement } from 'expo-sqlite';

/**
 * Drizzle's Expo driver prepares a native statement for every query and never finalizes it, so
 * native memory would grow with each log. With one statement for each SQL text it stays bounded.
 * expo-sqlite resets a statement before every execution, and `prepareSync` is the only method that
 * the driver calls.
 */
export function withStatementCache(connection: SQLiteDatabase): SQLiteDatabase {
  const statements = new Map<string, SQLiteStatement>();
  const prepareSync = (source: string): SQLiteStatement => {
    const statement = statements.get(source) ?? connection.prepareSync(source);
    statements.set(source, statement);
    return statement;
  };
  return { prepareSync } as SQLiteDatabase;
}
