import { addDays, toDate, type LocalDate, type LocalDateTime } from './calendar';
import type { ProtocolOverview, Vial } from './model';
import { iteratePlannedTimes } from './protocol';

/** Bounds the walk for a very large supply. */
const MAX_FORECAST_DAYS = 3650;

export interface Coverage {
  lastCoveredAt: LocalDateTime | null;
  /** Null when the course, or the ten-year forecast, ends first. */
  firstUncoveredAt: LocalDateTime | null;
}

export interface VialForecast extends Coverage {
  /** The planned dose for each dose remaining in the open vial, past the use-by date too. */
  plannedTimes: LocalDateTime[];
  /** Doses that the open vial will still hold at the end of its use-by date. */
  dosesLeftAtUseBy: number;
  /** Coverage of the open vial and the unopened vials together. */
  supply: Coverage;
}

interface Stock {
  dosesRemaining: number;
  useBy: LocalDate | null;
}

function isCovered(stock: Stock, date: LocalDate): boolean {
  return stock.dosesRemaining > 0 && (stock.useBy === null || date <= stock.useBy);
}

/** Each unopened vial is opened on the date of the first dose that the one before cannot cover. */
function getCoverage(
  protocol: ProtocolOverview,
  vial: Vial,
  unopenedVialCount: number,
  lastDate: LocalDate,
): Coverage {
  let stock: Stock = { dosesRemaining: vial.dosesRemaining, useBy: vial.useBy };
  let vialsLeft = unopenedVialCount;
  let lastCoveredAt: LocalDateTime | null = null;

  for (const doseAt of iteratePlannedTimes(protocol)) {
    const date = toDate(doseAt);
    if (date > lastDate) break;
    if (!isCovered(stock, date)) {
      if (vialsLeft === 0) return { lastCoveredAt, firstUncoveredAt: doseAt };
      vialsLeft--;
      const useBy = vial.useByDays === null ? null : addDays(date, vial.useByDays);
      stock = { dosesRemaining: vial.totalDoses, useBy };
    }
    stock.dosesRemaining--;
    lastCoveredAt = doseAt;
  }
  return { lastCoveredAt, firstUncoveredAt: null };
}

/** Looks `dayCount` days ahead. Null unless `protocol` is active and has an open vial. */
export function getSupplyCoverage(
  protocol: ProtocolOverview,
  today: LocalDate,
  dayCount = MAX_FORECAST_DAYS,
): Coverage | null {
  if (protocol.state !== 'active' || !protocol.openVial) return null;
  return getCoverage(
    protocol,
    protocol.openVial,
    protocol.unopenedVialCount,
    addDays(today, dayCount),
  );
}

/** Null unless `protocol` is active and has an open vial. */
export function getVialForecast(protocol: ProtocolOverview, today: LocalDate): VialForecast | null {
  const vial = protocol.openVial;
  const supply = getSupplyCoverage(protocol, today);
  if (!vial || !supply) return null;

  const plannedTimes: LocalDateTime[] = [];
  for (const doseAt of iteratePlannedTimes(protocol)) {
    if (plannedTimes.length === vial.dosesRemaining) break;
    plannedTimes.push(doseAt);
  }
  const coveredCount = plannedTimes.filter((doseAt) => toDate(doseAt) <= vial.useBy).length;
  return {
    ...getCoverage(protocol, vial, 0, addDays(today, MAX_FORECAST_DAYS)),
    plannedTimes,
    dosesLeftAtUseBy: vial.dosesRemaining - coveredCount,
    supply,
  };
}
