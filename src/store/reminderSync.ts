import { planReminders, type PlannedReminder } from '@/core/reminderPlan';
import type { Database } from '@/db/database';
import { listReminderRefs, replaceReminderRefs, type ReminderRef } from '@/db/reminderRefQueries';
import type { NotificationRequest } from '@/services/notifier';
import type { Services } from '@/services/services';

import type { AppState, ReminderStatus } from './appState';
import { buildNotificationRequest } from './notificationRequest';

function toReminderRef(reminder: PlannedReminder): ReminderRef {
  const ref = { notificationId: reminder.id, fireAtMs: reminder.fireAtMs, subjectId: null };
  if (reminder.kind === 'dose') return { ...ref, subjectId: reminder.item.id };
  if (reminder.kind === 'vial') return { ...ref, subjectId: reminder.notice.vialId };
  return ref;
}

/**
 * The notifications to remove: those that the plan no longer has at that time, except delivered
 * ones whose dose is still pending or whose vial is still open.
 */
function listObsoleteIds(
  refs: ReminderRef[],
  reminders: PlannedReminder[],
  { protocols }: AppState,
  nowMs: number,
): string[] {
  const plannedTimes = new Map(reminders.map(({ id, fireAtMs }) => [id, fireAtMs]));
  const currentSubjectIds = new Set<string | null | undefined>(
    protocols.flatMap(({ pendingItems, openVial }) => [
      openVial?.id,
      ...pendingItems.map((item) => item.id),
    ]),
  );
  const isCurrent = ({ notificationId, fireAtMs, subjectId }: ReminderRef): boolean =>
    plannedTimes.has(notificationId)
      ? plannedTimes.get(notificationId) === fireAtMs
      : fireAtMs <= nowMs && currentSubjectIds.has(subjectId);
  return refs.filter((ref) => !isCurrent(ref)).map((ref) => ref.notificationId);
}

/** Returns a function that applies the reminder plan and never rejects. Calls must not overlap. */
export function createReminderSync(
  db: Database,
  { notifier, clock, reportError }: Services,
  getState: () => AppState,
): () => Promise<ReminderStatus> {
  // Requests that the system accepted in this process, by id. It starts empty, so each launch
  // schedules everything again: a force-stop on Android removes alarms without notice.
  const acceptedRequests = new Map<string, string>();
  let lastSyncMs = -Infinity;

  /** Tries every request before it rejects, so that one refusal does not cost the later ones. */
  async function scheduleRequests(requests: NotificationRequest[]): Promise<void> {
    const errors: unknown[] = [];
    for (const request of requests) {
      const serializedRequest = JSON.stringify(request);
      if (acceptedRequests.get(request.id) === serializedRequest) continue;
      try {
        await notifier.schedule(request);
        acceptedRequests.set(request.id, serializedRequest);
      } catch (error) {
        errors.push(error);
      }
    }
    if (errors.length === 0) return;
    throw new Error(`The notifier refused ${errors.length} of ${requests.length} requests.`, {
      cause: errors,
    });
  }

  async function applyPlan(isPermitted: boolean): Promise<number | null> {
    const state = getState();
    const now = clock.getNow();
    // A clock that was set back makes notifications that have already fired due again.
    if (now.epochMs < lastSyncMs) acceptedRequests.clear();
    lastSyncMs = now.epochMs;

    const refs = listReminderRefs(db);
    const deliveredRefs = refs.filter((ref) => ref.fireAtMs <= now.epochMs);
    const { reminders, coveredUntilMs } = planReminders({
      protocols: isPermitted ? state.protocols : [],
      isPro: state.settings.proActive,
      deliveredIds: new Set(deliveredRefs.map((ref) => ref.notificationId)),
      testReminderAtMs: isPermitted ? state.testReminderAtMs : null,
      now,
    });

    // Cancelling comes first, so that the system never holds more than its limit.
    const obsoleteIds = listObsoleteIds(refs, reminders, state, now.epochMs);
    for (const id of obsoleteIds) acceptedRequests.delete(id);
    if (obsoleteIds.length > 0) await notifier.cancel(obsoleteIds);

    // A ref is stored before its notification exists, so that none can be left without one.
    const keptIds = new Set(refs.map((ref) => ref.notificationId));
    for (const id of obsoleteIds) keptIds.delete(id);
    const addedRefs = reminders.filter(({ id }) => !keptIds.has(id)).map(toReminderRef);
    replaceReminderRefs(db, obsoleteIds, addedRefs);

    await scheduleRequests(reminders.map((reminder) => buildNotificationRequest(reminder, state)));
    return coveredUntilMs;
  }

  return async () => {
    const status = { ...getState().reminderStatus };
    try {
      status.permission = await notifier.getPermission();
      const canScheduleExactAlarms = notifier.canScheduleExactAlarms();
      // Alarms set before the grant stay inexact until they are set again.
      if (canScheduleExactAlarms !== status.canScheduleExactAlarms) acceptedRequests.clear();
      status.canScheduleExactAlarms = canScheduleExactAlarms;
      const coveredUntilMs = await applyPlan(status.permission === 'granted');
      return { ...status, coveredUntilMs, hasFailed: false };
    } catch (error) {
      reportError(error);
      return { ...status, hasFailed: true };
    }
  };
}
