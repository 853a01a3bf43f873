import { openDatabaseSync, type SQLiteDatabase } from 'expo-sqlite';

import type { NotificationResponse } from '@/services/notifier';

/** Holds notification responses across a reload of the app. They contain ids only. */
function openQueue(): SQLiteDatabase {
  const db = openDatabaseSync('deferred-responses.db');
  db.execSync('create table if not exists responses (json text not null)');
  return db;
}

export function deferResponse(response: NotificationResponse): void {
  openQueue().runSync('insert into responses values (?)', JSON.stringify(response));
}

export function takeDeferredResponses(): NotificationResponse[] {
  return openQueue()
    .getAllSync<{ json: string }>('delete from responses returning json')
    .map(({ json }) => JSON.parse(json) as NotificationResponse);
}
