import { MS_PER_MINUTE } from './calendar';
import type { ProtocolOverview, ScheduledItem } from './model';
import { toEpochMs, type Moment } from './moment';
import { listNextOccurrences } from './schedule';
import { listVialNotices, type VialNotice } from './vialWarning';

/** iOS keeps at most this many pending notifications for an app. */
export const MAX_PENDING_NOTIFICATIONS = 64;

export type PlannedReminder = { id: string; fireAtMs: number } & (
  | { kind: 'dose'; item: ScheduledItem; isFollowUp: boolean }
  | { kind: 'vial'; notice: VialNotice }
  | { kind: 'openApp' | 'test' }
);

export interface ReminderPlanInput {
  protocols: ProtocolOverview[];
  isPro: boolean;
  /** Ids of notifications that have fired. A vial notice among them is not planned again. */
  deliveredIds: ReadonlySet<string>;
  testReminderAtMs: number | null;
  now: Moment;
}

export interface ReminderPlan {
  /** Nearest first. */
  reminders: PlannedReminder[];
  /** The first dose that has no reminder of its own; null when no schedule is active. */
  coveredUntilMs: number | null;
}

/** Reminders that are scheduled together or not at all. */
type ReminderGroup = [PlannedReminder, ...PlannedReminder[]];

function getFirstUngeneratedMs(protocol: ProtocolOverview, now: Moment): number {
  const [occurrence] = listNextOccurrences(protocol, protocol.generatedUntil, 1);
  return occurrence === undefined ? Infinity : toEpochMs(occurrence, now.zone);
}

function listDoseGroups(protocol: ProtocolOverview, now: Moment): PlannedReminder[][] {
  // Later items cannot fit: the ones before them already fill every slot.
  const items = protocol.pendingItems.slice(0, 2 * MAX_PENDING_NOTIFICATIONS);
  const dueTimesMs = items.map((item) => toEpochMs(item.scheduledAt, now.zone));
  return items.map((item, itemIndex) => {
    const dueAtMs = dueTimesMs[itemIndex] ?? Infinity;
    const nextDoseAtMs = dueTimesMs[itemIndex + 1] ?? getFirstUngeneratedMs(protocol, now);
    return Array.from({ length: protocol.followUpCount + 1 }, (_, index) => ({
      kind: 'dose' as const,
      id: `dose:${item.id}:${index}`,
      fireAtMs: dueAtMs + index * protocol.followUpSpacingMin * MS_PER_MINUTE,
      item,
      isFollowUp: index > 0,
    })).filter((reminder) => !reminder.isFollowUp || reminder.fireAtMs < nextDoseAtMs);
  });
}

function listVialGroups(protocol: ProtocolOverview, input: ReminderPlanInput): PlannedReminder[][] {
  if (!input.isPro) return [];
  return listVialNotices(protocol, input.now.dateTime)
    .filter((notice) => !input.deliveredIds.has(notice.id))
    .map((notice) => {
      const fireAtMs = toEpochMs(notice.fireAt, input.now.zone);
      return [{ kind: 'vial', id: notice.id, fireAtMs, notice }];
    });
}

function listGroups(protocols: ProtocolOverview[], input: ReminderPlanInput): ReminderGroup[] {
  const { now, testReminderAtMs } = input;
  const groups = protocols.flatMap((protocol) => [
    ...listDoseGroups(protocol, now),
    ...listVialGroups(protocol, input),
  ]);
  if (testReminderAtMs !== null) {
    groups.push([{ kind: 'test', id: 'test', fireAtMs: testReminderAtMs }]);
  }
  return groups
    .map((group) => group.filter((reminder) => reminder.fireAtMs > now.epochMs))
    .filter((group): group is ReminderGroup => group.length > 0)
    .sort((left, right) => left[0].fireAtMs - right[0].fireAtMs);
}

/**
 * Plans the nearest notifications that fit the system's limit. One slot is reserved for a
 * notification at the first dose without a reminder, so that reminders never stop silently.
 */
export function planReminders(input: ReminderPlanInput): ReminderPlan {
  const protocols = input.protocols.filter((protocol) => protocol.state === 'active');
  const reminders: PlannedReminder[] = [];
  let firstOmittedDoseMs = Infinity;

  for (const group of listGroups(protocols, input)) {
    const isDose = group[0].kind === 'dose';
    if (isDose && firstOmittedDoseMs !== Infinity) continue;
    if (reminders.length + group.length < MAX_PENDING_NOTIFICATIONS) reminders.push(...group);
    else if (isDose) firstOmittedDoseMs = group[0].fireAtMs;
  }

  const coveredUntilMs = Math.min(
    firstOmittedDoseMs,
    ...protocols.map((protocol) => getFirstUngeneratedMs(protocol, input.now)),
  );
  if (coveredUntilMs === Infinity) return { reminders, coveredUntilMs: null };
  reminders.push({ kind: 'openApp', id: 'openApp', fireAtMs: coveredUntilMs });
  reminders.sort((left, right) => left.fireAtMs - right.fireAtMs);
  return { reminders, coveredUntilMs };
}
