import { drizzle } from 'drizzle-orm/expo-sqlite/driver';
import { defaultDatabaseDirectory, openDatabaseAsync } from 'expo-sqlite';
import { Platform } from 'react-native';

import type { Database } from '@/db/database';

import { getBackupExclusionModule } from '../../modules/backup-exclusion';
import { withStatementCache } from './statementCache';

const DATABASE_NAME = 'dosemark.db';

/** Safe to call again after a failure: expo-sqlite returns the connection that is already open. */
export async function openNativeDatabase(): Promise<Database> {
  const connection = await openDatabaseAsync(DATABASE_NAME);
  // Opening creates the directory. Android's exclusion is declared in its manifest.
  if (Platform.OS === 'ios') {
    await getBackupExclusionModule().excludeFromBackup(defaultDatabaseDirectory);
  }
  return drizzle(withStatementCache(connection));
}
