import { createNamedZone } from '../../../dev/fakeClock';
import { DEFAULT_PROTOCOL_SETTINGS } from '../../../dev/scenarios/defaultProtocolSettings';
import { createDoseItem } from '../doseItem';
import { getGenerationStart, planGeneration } from '../generation';
import type { ProtocolOverview, ProtocolSettings, Vial } from '../model';
import { createMoment, toEpochMs } from '../moment';
import type { DayTotals } from '../progress';

export const NEW_YORK = createNamedZone('America/New_York');

export function buildMoment(dateTime: string, zone = NEW_YORK) {
  return createMoment(toEpochMs(dateTime, zone), zone);
}

/** Daily at 08:00 from Monday 1 March 2027. */
export function buildSettings(changes: Partial<ProtocolSettings> = {}): ProtocolSettings {
  return { ...DEFAULT_PROTOCOL_SETTINGS, startAt: '2027-03-01T00:00', ...changes };
}

/** An active protocol with the pending items that saving it at `startAt` generates. */
export function buildProtocol(changes: Partial<ProtocolOverview> = {}): ProtocolOverview {
  const settings = buildSettings(changes);
  const { startAt } = settings;
  const protocol = {
    id: 'protocol',
    state: 'active',
    generatedUntil: getGenerationStart(startAt),
    unopenedVialCount: 0,
    supplyLeadDays: 7,
    injectedCount: 0,
    openVial: null,
    ...settings,
  } as ProtocolOverview;
  const existing = { hasFuturePendingItem: false, occupiedTimes: new Set<string>() };
  const { newTimes, generatedUntil } = planGeneration(protocol, existing, startAt);
  const pendingItems = newTimes.map((scheduledAt) => ({
    ...createDoseItem(`${protocol.id}@${scheduledAt}`, protocol, scheduledAt),
    scheduledAt,
  }));
  return { ...protocol, pendingItems, generatedUntil };
}

/** A full vial of 10 doses, opened on 1 March 2027, with a use-by date at the end of that year. */
export function buildVial(changes: Partial<Vial> = {}): Vial {
  const counts = { totalDoses: 10, dosesRemaining: changes.totalDoses ?? 10 };
  const dates = { openedAt: '2027-03-01', useBy: '2027-12-31', useByDays: null, closedAt: null };
  const ids = { id: 'vial', protocolId: 'protocol' };
  return { ...ids, ...counts, ...dates, lot: '', closeReason: null, ...changes };
}

export function buildDay(date: string, changes: Partial<DayTotals> = {}): DayTotals {
  const byStatus = { pendingCount: 0, injectedCount: 0, skippedCount: 0, missedCount: 0 };
  return { date, ...byStatus, onTimeCount: 0, extraCount: 0, outcome: null, ...changes };
}
