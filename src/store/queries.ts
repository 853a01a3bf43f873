import type { LocalDate, LocalDateTime } from '@/core/calendar';
import { selectDayItems, type EntryFilter } from '@/core/history';
import type { DoseItem, Peptide, ProtocolOverview, Site, Vial } from '@/core/model';
import { getWindowStart, TREND_WINDOW_DAYS, type DayTotals } from '@/core/progress';
import type { VialChoice } from '@/core/vial';
import type { Database } from '@/db/database';
import { findDoseItem, listItemsOnDates, listUncountedLogs } from '@/db/doseItemQueries';
import { countSiteUses, getSiteLastUsedTimes, listEntries } from '@/db/entryQueries';
import { listDayTotals } from '@/db/progressQueries';
import { listPeptides } from '@/db/protocolQueries';
import { findVial, findVialChoice, listVials } from '@/db/vialQueries';

/**
 * Reads of data that the store does not hold. Every write replaces this object in the state, so a
 * component that selects it reads again.
 */
export interface Queries {
  findDoseItem(id: string): DoseItem | undefined;
  listEntries(filter: EntryFilter, limit: number, after?: DoseItem): DoseItem[];
  listDayItems(date: LocalDate): DoseItem[];
  listPeptides(): Peptide[];
  getSiteLastUsedTimes(): Partial<Record<Site, LocalDateTime>>;
  /** Over the trend window. */
  countSiteUses(): Partial<Record<Site, number>>;
  listTrendDays(): DayTotals[];
  findVial(id: string): Vial | undefined;
  listVials(protocolId: string, limit: number): Vial[];
  findVialChoice(
    protocol: ProtocolOverview,
    item: DoseItem | null,
    date: LocalDate,
  ): VialChoice | null;
  countUncountedLogs(protocolId: string, since: LocalDate): number;
}

export function createQueries(db: Database, today: LocalDate): Queries {
  const trendStart = getWindowStart(today, TREND_WINDOW_DAYS);
  return {
    findDoseItem: (id) => findDoseItem(db, id),
    listEntries: (filter, limit, after) => listEntries(db, filter, limit, after),
    listDayItems: (date) => selectDayItems(listItemsOnDates(db, date, date), date),
    listPeptides: () => listPeptides(db),
    getSiteLastUsedTimes: () => getSiteLastUsedTimes(db),
    countSiteUses: () => countSiteUses(db, trendStart),
    listTrendDays: () => listDayTotals(db, trendStart),
    findVial: (id) => findVial(db, id),
    listVials: (protocolId, limit) => listVials(db, protocolId, limit),
    findVialChoice: (protocol, item, date) => findVialChoice(db, protocol.id, item, date),
    countUncountedLogs: (protocolId, since) => listUncountedLogs(db, protocolId, since).length,
  };
}
