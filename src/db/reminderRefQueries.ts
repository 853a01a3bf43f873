import { inArray } from 'drizzle-orm/sql';

import type { Database } from './database';
import { reminderRefs } from './schema';

export type ReminderRef = typeof reminderRefs.$inferSelect;

export function listReminderRefs(db: Database): ReminderRef[] {
  return db.select().from(reminderRefs).all();
}

export function replaceReminderRefs(
  db: Database,
  removedIds: string[],
  addedRefs: ReminderRef[],
): void {
  if (removedIds.length + addedRefs.length === 0) return;
  db.transaction((tx) => {
    tx.delete(reminderRefs).where(inArray(reminderRefs.notificationId, removedIds)).run();
    if (addedRefs.length > 0) tx.insert(reminderRefs).values(addedRefs).run();
  });
}
