import type { LifetimeProgress, UnlockedAchievement } from '@/core/achievements';
import { getLifetimeProgress } from '@/db/progressQueries';
import { RowWriter, type UndoStep } from '@/db/rowWriter';

import type { CommandContext } from './context';
import { reconcileLogbook } from './reconcileLogbook';
import { unlockAchievements } from './unlockAchievements';

export type Command<Value> = (context: CommandContext) => Value;

export interface Execution<Value> {
  value: Value;
  /** Reverts the command, but not the reconciliation before it. */
  undoSteps: UndoStep[];
  hasChangedRows: boolean;
  lifetime: LifetimeProgress;
  achievements: UnlockedAchievement[];
}

/** Runs `command` on data that is up to date with `now`. `db` must be in a transaction. */
export function executeCommand<Value>(
  environment: Omit<CommandContext, 'rows'>,
  command: Command<Value>,
): Execution<Value> {
  const { db, now } = environment;
  const reconciledRows = new RowWriter(db);
  reconcileLogbook({ ...environment, rows: reconciledRows });

  const context = { ...environment, rows: new RowWriter(db) };
  const value = command(context);
  const lifetime = getLifetimeProgress(db, now.date);
  const achievements = unlockAchievements(context, lifetime);

  const { undoSteps } = context.rows;
  const hasChangedRows = undoSteps.length + reconciledRows.undoSteps.length > 0;
  return { value, undoSteps, hasChangedRows, lifetime, achievements };
}
