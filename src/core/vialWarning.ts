import {
  addDays,
  countDaysBetween,
  toDate,
  toDateTime,
  type LocalDate,
  type LocalDateTime,
} from './calendar';
import type { ProtocolOverview, Vial } from './model';
import { getSupplyCoverage } from './vialForecast';

const USE_BY_WARNING_DAYS = 3;
const LOW_DOSE_COUNT = 2;
const NOTICE_TIME = '10:00';

export type VialWarning =
  | { kind: 'expired' | 'empty' | 'low'; vial: Vial }
  | { kind: 'useBySoon'; vial: Vial; daysLeft: number }
  | { kind: 'supplyEnding'; vial: Vial; firstUncoveredAt: LocalDateTime };

export interface VialNotice {
  id: string;
  kind: 'useBySoon' | 'useByToday' | 'supplyEnding';
  protocolId: string;
  vialId: string;
  fireAt: LocalDateTime;
  /** The use-by date, or the date of the first uncovered dose. */
  date: LocalDate;
}

/** The open vial's most urgent warning. */
export function getVialWarning(protocol: ProtocolOverview, today: LocalDate): VialWarning | null {
  const vial = protocol.openVial;
  if (!vial || protocol.state === 'finished') return null;

  const daysLeft = countDaysBetween(today, vial.useBy);
  if (daysLeft < 0) return { kind: 'expired', vial };
  if (vial.dosesRemaining === 0) return { kind: 'empty', vial };
  if (daysLeft <= USE_BY_WARNING_DAYS) return { kind: 'useBySoon', vial, daysLeft };
  if (vial.dosesRemaining <= LOW_DOSE_COUNT) return { kind: 'low', vial };

  if (protocol.supplyLeadDays === null) return null;
  const firstUncoveredAt = getSupplyCoverage(
    protocol,
    today,
    protocol.supplyLeadDays,
  )?.firstUncoveredAt;
  return firstUncoveredAt ? { kind: 'supplyEnding', vial, firstUncoveredAt } : null;
}

/**
 * The open vial's notifications, sent or not. Each id names what its notice is about, so
 * that a forecast that moves by a skipped dose does not send the supply notice a second time.
 */
export function listVialNotices(protocol: ProtocolOverview, now: LocalDateTime): VialNotice[] {
  const today = toDate(now);
  const vial = protocol.openVial;
  if (!vial || protocol.state !== 'active') return [];

  const createNotice = (
    kind: VialNotice['kind'],
    subject: string,
    fireDate: LocalDate,
    date: LocalDate,
  ): VialNotice => ({
    id: `vial:${vial.id}:${kind}:${subject}`,
    kind,
    protocolId: protocol.id,
    vialId: vial.id,
    fireAt: toDateTime(fireDate, NOTICE_TIME),
    date,
  });
  const { useBy } = vial;
  const notices = [
    createNotice('useBySoon', useBy, addDays(useBy, -USE_BY_WARNING_DAYS), useBy),
    createNotice('useByToday', useBy, useBy, useBy),
  ];
  const { supplyLeadDays, unopenedVialCount } = protocol;
  if (supplyLeadDays === null) return notices;
  const firstUncoveredAt = getSupplyCoverage(protocol, today)?.firstUncoveredAt;
  if (!firstUncoveredAt) return notices;

  const date = toDate(firstUncoveredAt);
  const subject = `${unopenedVialCount}:${supplyLeadDays}`;
  // A forecast that moved the notice into the past sends it at the next notice time instead.
  const earliestDate = toDateTime(today, NOTICE_TIME) > now ? today : addDays(today, 1);
  const leadDate = addDays(date, -supplyLeadDays);
  const notice = createNotice(
    'supplyEnding',
    subject,
    leadDate > earliestDate ? leadDate : earliestDate,
    date,
  );
  return notice.fireAt < firstUncoveredAt ? [...notices, notice] : notices;
}
