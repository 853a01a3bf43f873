import { addDays } from '@/core/calendar';
import { getEntryTime, isAwaitingLog, isScheduledItem, ON_TIME_MINUTES } from '@/core/doseItem';
import type { LogFormValues } from '@/core/logForm';
import type { DoseItem, ProtocolOverview, ScheduledItem } from '@/core/model';
import { countMinutesUntil, type Moment } from '@/core/moment';
import { getNextDueItem, listDueItems } from '@/core/protocol';
import type { Formatter } from '@/i18n/format';
import type { Queries } from '@/store/queries';

const MISSED_LOOKBACK_DAYS = 7;

/** The scheduled doses that a new log can be recorded against, oldest first. */
export function listLoggableItems(
  protocol: ProtocolOverview,
  requestedItem: DoseItem | null,
  queries: Queries,
  now: Moment,
): ScheduledItem[] {
  if (requestedItem) return [requestedItem].filter(isScheduledItem).filter(isAwaitingLog);
  const recentlyMissedItems = queries
    .listEntries({ protocolIds: [protocol.id], status: 'missed' }, 1)
    .filter(isScheduledItem)
    .filter((item) => item.scheduledAt >= addDays(now.date, -MISSED_LOOKBACK_DAYS));
  const nextItem = getNextDueItem(protocol, now.dateTime);
  return [
    ...recentlyMissedItems,
    ...listDueItems([protocol], now.dateTime),
    ...(nextItem ? [nextItem] : []),
  ];
}

/** The nearest pending item that is due or would be on time; null stands for an extra dose. */
export function getDefaultItem(protocol: ProtocolOverview, now: Moment): DoseItem | null {
  const getMinutesUntil = (item: ScheduledItem): number => countMinutesUntil(item.scheduledAt, now);
  const [nearestItem] = protocol.pendingItems
    .filter((item) => getMinutesUntil(item) <= ON_TIME_MINUTES)
    .sort((left, right) => Math.abs(getMinutesUntil(left)) - Math.abs(getMinutesUntil(right)));
  return nearestItem ?? null;
}

export function getLogFormDefaults(
  protocol: ProtocolOverview,
  item: DoseItem | null,
  formatter: Formatter,
  now: Moment,
): LogFormValues {
  const wasNotInjected = item?.status === 'missed' || item?.status === 'skipped';
  const usesScheduledTime = wasNotInjected && getEntryTime(item) <= now.dateTime;
  return {
    status: item?.status === 'skipped' ? 'skipped' : 'injected',
    amount: formatter.formatAmount(item?.amount ?? protocol.doseAmount),
    loggedAt: usesScheduledTime ? item.scheduledAt : (item?.loggedAt ?? null),
    site: item?.site ?? null,
    notes: item?.notes ?? '',
    usesVial: null,
  };
}
