import type { PlannedReminder } from '@/core/reminderPlan';
import { text } from '@/i18n/text';
import type { NotificationRequest } from '@/services/notifier';

import type { LogbookState } from './logbookState';

type Content = Pick<NotificationRequest, 'title' | 'body' | 'target'>;

function buildContent(reminder: PlannedReminder, logbook: LogbookState): Content {
  const { formatter, protocols } = logbook;
  const { showNamesInReminders } = logbook.settings;
  const getShownName = (protocolId: string): string | null =>
    (showNamesInReminders && protocols.find(({ id }) => id === protocolId)?.name) || null;

  switch (reminder.kind) {
    case 'dose': {
      const { item, isFollowUp } = reminder;
      const { title, followUpTitle, body } = text.reminders.dose;
      const dose = showNamesInReminders ? formatter.formatDose(item.amount, item.unit) : null;
      return {
        title: (isFollowUp ? followUpTitle : title)(getShownName(item.protocolId)),
        body: body(formatter.formatTime(item.scheduledAt), dose),
        target: { kind: 'dose', doseItemId: item.id },
      };
    }
    case 'vial': {
      const { kind, protocolId, date } = reminder.notice;
      return {
        title: text.reminders.vial.title(getShownName(protocolId)),
        body: text.reminders.vial[kind](formatter.formatDate(date)),
        target: { kind: 'vial', protocolId },
      };
    }
    case 'openApp':
    case 'test':
      return { ...text.reminders[reminder.kind], target: { kind: 'today' } };
  }
}

export function buildNotificationRequest(
  reminder: PlannedReminder,
  logbook: LogbookState,
): NotificationRequest {
  const fireAt = new Date(reminder.fireAtMs);
  return { id: reminder.id, fireAt, ...buildContent(reminder, logbook) };
}
