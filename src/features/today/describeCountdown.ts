import { toDate } from '@/core/calendar';
import { isOverdue } from '@/core/doseItem';
import type { DoseItem, ProtocolOverview, ScheduledItem } from '@/core/model';
import { countMinutesUntil, type Moment } from '@/core/moment';
import { listDueItems, listNextDueItems } from '@/core/protocol';
import { formatDuration, joinDetails, type Formatter } from '@/i18n/format';
import { text } from '@/i18n/text';

export interface CountdownText {
  label: string;
  headline: string;
  detail: string;
}

const { today: todayText } = text;

function getUpcomingLabel(nextItem: ScheduledItem, todayItems: DoseItem[], now: Moment): string {
  if (toDate(nextItem.scheduledAt) === now.date) return todayText.nextInjectionIn;
  const scheduledItems = todayItems.filter(({ kind }) => kind === 'scheduled');
  if (scheduledItems.length === 0) return todayText.nothingTodayNextIn;
  const hasMissedItem = scheduledItems.some(({ status }) => status === 'missed');
  return hasMissedItem ? todayText.nextInjectionIn : todayText.allDoneNextIn;
}

export function describeCountdown(
  protocols: ProtocolOverview[],
  todayItems: DoseItem[],
  now: Moment,
  formatter: Formatter,
): CountdownText {
  const describeItem = ({ protocolId, scheduledAt }: ScheduledItem): string =>
    joinDetails(
      protocols.find(({ id }) => id === protocolId)?.name,
      toDate(scheduledAt) === now.date
        ? formatter.formatTime(scheduledAt)
        : formatter.formatDayAndTime(scheduledAt),
    );

  // Elapsed time decides, since the wall clock misleads in an hour that is skipped or repeated.
  const items = [
    ...listDueItems(protocols, now.dateTime),
    ...listNextDueItems(protocols, now.dateTime),
  ];
  const dueItems = items.filter((item) => countMinutesUntil(item.scheduledAt, now) <= 0);
  const [dueItem] = dueItems;
  const [nextItem] = items;
  if (dueItem) {
    const minutesUntilDue = countMinutesUntil(dueItem.scheduledAt, now);
    return {
      label: isOverdue(minutesUntilDue) ? todayText.overdueBy : todayText.scheduledDose,
      headline: isOverdue(minutesUntilDue) ? formatDuration(-minutesUntilDue) : todayText.dueNow,
      detail: joinDetails(
        describeItem(dueItem),
        dueItems.length > 1 && todayText.moreDue(dueItems.length - 1),
      ),
    };
  }
  if (nextItem) {
    return {
      label: getUpcomingLabel(nextItem, todayItems, now),
      headline: formatDuration(countMinutesUntil(nextItem.scheduledAt, now)),
      detail: describeItem(nextItem),
    };
  }
  const label = todayText.nothingScheduled;
  return protocols.some(({ state }) => state === 'paused')
    ? { label, headline: todayText.allPaused, detail: todayText.allPausedHint }
    : { label, headline: todayText.allFinished, detail: todayText.allFinishedHint };
}
