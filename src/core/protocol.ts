import { compareTimes, type LocalDate, type LocalDateTime } from './calendar';
import type { ProtocolOverview, ProtocolState, ProtocolSummary, ScheduledItem } from './model';
import { isOffPhase, iterateOccurrences } from './schedule';

export type ProtocolPhase = ProtocolState | 'offPhase';

export function getProtocolPhase(protocol: ProtocolOverview, today: LocalDate): ProtocolPhase {
  return protocol.state === 'active' && isOffPhase(protocol, today) ? 'offPhase' : protocol.state;
}

/** Injections until `finishAfterCount` is reached; Infinity without one. */
export function countInjectionsLeft(protocol: ProtocolSummary): number {
  return (protocol.finishAfterCount ?? Infinity) - protocol.injectedCount;
}

/** The first pending item after `now`. */
export function getNextDueItem(
  protocol: ProtocolOverview,
  now: LocalDateTime,
): ScheduledItem | undefined {
  return protocol.pendingItems.find((item) => item.scheduledAt > now);
}

/** The pending items that the course still needs if each one is injected. */
export function listPlannedItems(protocol: ProtocolOverview): ScheduledItem[] {
  return protocol.pendingItems.slice(0, Math.max(0, countInjectionsLeft(protocol)));
}

/** Yields the time of every dose still planned: pending items, then the schedule beyond them. */
export function* iteratePlannedTimes(protocol: ProtocolOverview): Generator<LocalDateTime> {
  const plannedItems = listPlannedItems(protocol);
  for (const item of plannedItems) yield item.scheduledAt;
  if (protocol.state !== 'active') return;

  let remainingCount = countInjectionsLeft(protocol) - plannedItems.length;
  for (const occurrence of iterateOccurrences(protocol, protocol.generatedUntil)) {
    if (remainingCount-- <= 0) return;
    yield occurrence;
  }
}

export function sortByScheduledAt(items: ScheduledItem[]): ScheduledItem[] {
  return [...items].sort(
    (left, right) =>
      compareTimes(left.scheduledAt, right.scheduledAt) ||
      compareTimes(left.protocolId, right.protocolId),
  );
}

/** Pending items at or before `now`, oldest first. */
export function listDueItems(protocols: ProtocolOverview[], now: LocalDateTime): ScheduledItem[] {
  const pendingItems = protocols.flatMap((protocol) => protocol.pendingItems);
  return sortByScheduledAt(pendingItems.filter((item) => item.scheduledAt <= now));
}

/** Each protocol's next due item, soonest first. */
export function listNextDueItems(
  protocols: ProtocolOverview[],
  now: LocalDateTime,
): ScheduledItem[] {
  return sortByScheduledAt(protocols.flatMap((protocol) => getNextDueItem(protocol, now) ?? []));
}
