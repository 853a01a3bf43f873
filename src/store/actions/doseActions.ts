import { deleteEntry, logDose, logExtraDose, saveEntry, skipDose } from '@/commands/doseLogging';
import { applyNotificationResponse } from '@/commands/notificationResponse';
import { isAwaitingLog } from '@/core/doseItem';
import type { EntryInput, InjectionInput } from '@/core/logForm';
import type { DoseItem } from '@/core/model';
import { getVialWarning } from '@/core/vialWarning';
import { describeVialWarning } from '@/i18n/describeVial';
import { text } from '@/i18n/text';
import type { NotificationResponse } from '@/services/notifier';

import type { LogbookState } from '../logbookState';
import type { ActionResult, Runtime, SuccessToast } from '../runtime';

export interface DoseActions {
  /** The value is null when the item was already recorded. */
  logDose(doseItemId: string): ActionResult<DoseItem | null>;
  skipDose(doseItemId: string): ActionResult<DoseItem | null>;
  logExtraDose(protocolId: string, input: InjectionInput): ActionResult<DoseItem>;
  saveEntry(item: DoseItem, input: EntryInput): ActionResult<DoseItem>;
  deleteEntry(doseItemId: string): ActionResult<boolean>;
  handleNotificationResponse(response: NotificationResponse): void;
}

const { toasts } = text.doses;

function getRecordedToast(item: DoseItem | null, logbook: LogbookState): SuccessToast | null {
  if (!item) return null;
  if (item.status === 'skipped') return { message: toasts.skipped, canUndo: true };

  const toast = { message: toasts.logged(item.xpAwarded), canUndo: true };
  const protocol = logbook.protocols.find(({ id }) => id === item.protocolId);
  if (protocol?.finishReason === 'countReached' && protocol.finishedAt === logbook.now.dateTime) {
    return { ...toast, detail: toasts.courseFinished(protocol.name) };
  }
  const warning =
    protocol && logbook.settings.proActive ? getVialWarning(protocol, logbook.now.date) : null;
  if (!warning) return toast;
  const needsNewVial = warning.kind === 'empty' || warning.kind === 'expired';
  return {
    ...toast,
    detail: describeVialWarning(warning, logbook.formatter),
    newVialProtocolId: needsNewVial ? item.protocolId : undefined,
  };
}

export function createDoseActions({ store, runCommand }: Runtime): DoseActions {
  const recordOptions = { getToast: getRecordedToast };

  /** Called while the store still holds the state before the command. */
  function getChangedToast(message: string, logbook: LogbookState): SuccessToast {
    const finishedProtocols = store
      .getState()
      .protocols.filter(({ state }) => state === 'finished');
    const reopened = logbook.protocols.find(
      ({ id, state }) =>
        state !== 'finished' && finishedProtocols.some((before) => before.id === id),
    );
    return { message, detail: reopened && toasts.courseReopened(reopened.name), canUndo: true };
  }

  return {
    logDose: (doseItemId) => runCommand((context) => logDose(context, doseItemId), recordOptions),
    skipDose: (doseItemId) => runCommand((context) => skipDose(context, doseItemId), recordOptions),
    logExtraDose: (protocolId, input) =>
      runCommand((context) => logExtraDose(context, protocolId, input), recordOptions),
    saveEntry: (item, input) =>
      runCommand((context) => saveEntry(context, item.id, input), {
        getToast: isAwaitingLog(item)
          ? getRecordedToast
          : (_item, logbook) => getChangedToast(toasts.updated, logbook),
      }),
    deleteEntry: (doseItemId) =>
      runCommand((context) => deleteEntry(context, doseItemId), {
        getToast: (isDeleted, logbook) =>
          isDeleted ? getChangedToast(toasts.deleted, logbook) : null,
      }),
    handleNotificationResponse(response) {
      const result = runCommand((context) => applyNotificationResponse(context, response), {
        getToast: (outcome, logbook) => getRecordedToast(outcome?.recordedItem ?? null, logbook),
      });
      if (result.isOk && result.value) store.setState({ navigationTarget: result.value.target });
    },
  };
}
