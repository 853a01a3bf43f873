import { toDate } from '@/core/calendar';
import type { DoseItem } from '@/core/model';
import type { Formatter } from '@/i18n/format';
import { text } from '@/i18n/text';

/** Names the scheduled date of a dose that was logged on another one; otherwise undefined. */
export function describeDueDate(
  { loggedAt, scheduledAt }: DoseItem,
  formatter: Formatter,
): string | undefined {
  if (!loggedAt || !scheduledAt || toDate(loggedAt) === toDate(scheduledAt)) return undefined;
  return text.doses.wasDue(formatter.formatDate(scheduledAt, 'short'));
}
