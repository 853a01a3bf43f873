import { addDays, toDateTime } from '@/core/calendar';
import { listChallenges } from '@/core/challenges';
import { getMissedEpochMs } from '@/core/doseItem';
import { selectTodayItems } from '@/core/history';
import type { LocaleSettings } from '@/core/locale';
import type { ProgressSummary } from '@/core/milestones';
import type { DoseItem, ProtocolOverview, Settings } from '@/core/model';
import { toEpochMs, type Moment } from '@/core/moment';
import { getWindowStart, HEADLINE_WINDOW_DAYS, type DayTotals } from '@/core/progress';
import { listDueItems, listNextDueItems } from '@/core/protocol';
import type { Database } from '@/db/database';
import { listItemsOnDates } from '@/db/doseItemQueries';
import { listDayTotals } from '@/db/progressQueries';
import { listProtocolOverviews } from '@/db/protocolQueries';
import { getSettings } from '@/db/settingsQueries';
import { createFormatter, type Formatter } from '@/i18n/format';

/** The current window of the logbook. Its size does not depend on the length of the history. */
export interface LogbookState {
  /** When this state was loaded. */
  now: Moment;
  locale: LocaleSettings;
  formatter: Formatter;
  settings: Settings;
  protocols: ProtocolOverview[];
  todayItems: DoseItem[];
  /** The last 31 days and the generated days ahead. */
  recentDays: DayTotals[];
  progress: ProgressSummary;
}

export function loadLogbookState(
  db: Database,
  now: Moment,
  locale: LocaleSettings,
  { lifetime, achievements }: Omit<ProgressSummary, 'challenges'>,
): LogbookState {
  // One day more than the headline window holds the whole of a 31-day month.
  const recentDays = listDayTotals(db, getWindowStart(now.date, HEADLINE_WINDOW_DAYS + 1));
  const challenges = listChallenges(recentDays, now.date, locale.firstWeekday);
  return {
    now,
    locale,
    formatter: createFormatter(locale, now.date),
    settings: getSettings(db),
    protocols: listProtocolOverviews(db),
    todayItems: selectTodayItems(listItemsOnDates(db, addDays(now.date, -1), now.date), now.date),
    recentDays,
    progress: { lifetime, achievements, challenges },
  };
}

/** True once `now` is past a midnight, a due time or a missed deadline, or the clock has moved. */
export function isLogbookStale({ now: loadedAt, protocols }: LogbookState, now: Moment): boolean {
  const { zone, dateTime, date } = loadedAt;
  const boundariesMs = [
    toEpochMs(toDateTime(addDays(date, 1)), zone),
    ...listNextDueItems(protocols, dateTime).map((item) => toEpochMs(item.scheduledAt, zone)),
    ...listDueItems(protocols, dateTime).map((item) => getMissedEpochMs(item.scheduledAt, zone)),
  ];
  return (
    now.epochMs >= Math.min(...boundariesMs) ||
    now.epochMs < loadedAt.epochMs ||
    now.utcOffsetMinutes !== loadedAt.utcOffsetMinutes
  );
}
