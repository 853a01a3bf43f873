import { addDays } from '@/core/calendar';
import { forecastWidgetSnapshots, getLastForecastDate } from '@/core/widgetSnapshot';
import type { Database } from '@/db/database';
import { listItemsOnDates } from '@/db/doseItemQueries';
import { listEntries } from '@/db/entryQueries';
import type { WidgetTimeline } from '@/services/widgetPublisher';
import { describeForecast, EMPTY_CONTENT } from '@/widgets/widgetContent';

import type { LogbookState } from './logbookState';

const RECENT_LOG_COUNT = 4;

export function buildWidgetTimeline(db: Database, state: LogbookState): WidgetTimeline {
  const { protocols, now } = state;
  if (protocols.length === 0) return [{ startsAtMs: now.epochMs, content: EMPTY_CONTENT }];

  const forecast = forecastWidgetSnapshots({
    protocols,
    items: listItemsOnDates(db, addDays(now.date, -1), getLastForecastDate(now.date)),
    recentLogs: listEntries(db, { status: 'injected' }, RECENT_LOG_COUNT),
    days: state.recentDays,
    now,
  });
  return describeForecast(forecast, state.locale);
}
