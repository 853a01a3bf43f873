import { createStore, type StoreApi } from 'zustand';

import { CommandRefusal } from '@/commands/context';
import { executeCommand, type Command, type Execution } from '@/commands/executeCommand';
import { listNewMilestones } from '@/core/milestones';
import type { Database } from '@/db/database';
import type { UndoStep } from '@/db/rowWriter';
import { text } from '@/i18n/text';
import type { Services } from '@/services/services';

import { INITIAL_SESSION_STATE, type AppState, type ToastMessage } from './appState';
import { createDeviceSync, type DeviceSync } from './deviceSync';
import { loadLogbookState, type LogbookState } from './logbookState';
import { createQueries } from './queries';

export type ActionResult<Value = void> = { isOk: true; value: Value } | { isOk: false };

export type SuccessToast = Omit<ToastMessage, 'tone' | 'undoSteps'> & { canUndo: boolean };

export interface RunOptions<Value> {
  /** The toast for a successful command, from its result and the state after it. */
  getToast?: (value: Value, logbook: LogbookState) => SuccessToast | null;
  failureMessage?: string;
  /** Run first in the transaction, on the exact rows that they were recorded for. */
  undoSteps?: UndoStep[];
}

export function withToast(message: string): RunOptions<unknown> {
  return { getToast: () => ({ message, canUndo: false }) };
}

export function withUndoToast(message: string): RunOptions<unknown> {
  return { getToast: () => ({ message, canUndo: true }) };
}

/** What actions are built from. */
export interface Runtime {
  store: StoreApi<AppState>;
  db: Database;
  services: Services;
  deviceSync: DeviceSync;
  /** The one path of a write: transaction, state reload, then reminders and widgets. */
  runCommand<Value>(command: Command<Value>, options?: RunOptions<Value>): ActionResult<Value>;
  showFailure(error: unknown, message: string): void;
}

type Commit<Value> = Execution<Value> & { logbook: LogbookState };

/** The state is read inside the transaction, so a failed read cannot hide a saved write. */
function commitCommand<Value>(
  db: Database,
  services: Services,
  command: Command<Value>,
  undoSteps: UndoStep[] = [],
): Commit<Value> {
  const now = services.clock.getNow();
  return db.transaction((tx) => {
    for (const undoStep of undoSteps) undoStep(tx);
    const execution = executeCommand({ db: tx, now, createId: services.createId }, command);
    const logbook = loadLogbookState(tx, now, services.device.getLocale(), execution);
    return { ...execution, logbook };
  });
}

function getNextToast<Value>(
  previous: AppState,
  result: Commit<Value>,
  successToast: SuccessToast | null | undefined,
): ToastMessage | null {
  // A repeated tap writes nothing, and must not replace the Undo of the first one.
  const isRepeat = successToast?.canUndo && result.undoSteps.length === 0;
  if (successToast && !isRepeat) {
    const { canUndo, ...content } = successToast;
    return { ...content, tone: 'success', undoSteps: canUndo ? result.undoSteps : undefined };
  }
  // Undo steps are exact only for the data and the free limit that they were recorded under.
  const isUndoOutdated =
    result.hasChangedRows || result.logbook.settings.proActive !== previous.settings.proActive;
  return isUndoOutdated && previous.toast?.undoSteps ? null : previous.toast;
}

/** Brings `db` up to date and loads the first state. Throws when that fails. */
export function createRuntime(db: Database, services: Services): Runtime {
  const { logbook } = commitCommand(db, services, () => undefined);
  const store = createStore<AppState>(() => ({
    ...INITIAL_SESSION_STATE,
    ...logbook,
    queries: createQueries(db, logbook.now.date),
  }));
  const deviceSync = createDeviceSync(store, db, services);

  function showFailure(error: unknown, message: string): void {
    const isRefusal = error instanceof CommandRefusal;
    if (!isRefusal) services.reportError(error);
    const shownMessage = isRefusal ? text.errors.refusals[error.code] : message;
    store.setState({ toast: { tone: 'error', message: shownMessage } });
  }

  function runCommand<Value>(
    command: Command<Value>,
    { getToast, undoSteps, failureMessage = text.errors.writeFailed }: RunOptions<Value> = {},
  ): ActionResult<Value> {
    let result: Commit<Value>;
    try {
      result = commitCommand(db, services, command, undoSteps);
    } catch (error) {
      showFailure(error, failureMessage);
      return { isOk: false };
    }
    const previous = store.getState();
    const toast = getToast?.(result.value, result.logbook);
    const milestones = toast ? listNewMilestones(previous.progress, result.logbook.progress) : [];
    store.setState({
      ...result.logbook,
      queries: createQueries(db, result.logbook.now.date),
      toast: getNextToast(previous, result, toast),
      milestones: milestones.length > 0 ? milestones : previous.milestones,
    });
    deviceSync.request();
    return { isOk: true, value: result.value };
  }

  return { store, db, services, deviceSync, runCommand, showFailure };
}
