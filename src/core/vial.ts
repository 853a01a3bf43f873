import { countWholeDoses } from './amount';
import type { LocalDate } from './calendar';
import type { Dose, Vial } from './model';
import { TOTAL_DOSES_RANGE } from './vialForm';

export type VialCounts = Pick<Vial, 'totalDoses' | 'dosesRemaining'>;

/** The counts of `vial` at `newDose`, or null when the units or the resulting total do not fit. */
export function recountVial(vial: VialCounts, oldDose: Dose, newDose: Dose): VialCounts | null {
  const totalDoses = countWholeDoses(oldDose, newDose, vial.totalDoses);
  const dosesRemaining = countWholeDoses(oldDose, newDose, vial.dosesRemaining);
  if (totalDoses === null || dosesRemaining === null) return null;
  const isInRange = totalDoses >= TOTAL_DOSES_RANGE.min && totalDoses <= TOTAL_DOSES_RANGE.max;
  return isInRange ? { totalDoses, dosesRemaining } : null;
}

export interface VialChoice {
  /** The vial that the log takes a dose from when `usesVial` is on. */
  vial: Vial;
  isUsedByDefault: boolean;
}

/**
 * Chooses the vial for a log. An existing log stays with its recorded vial, or with none; a new
 * log takes from the vial in use on its date. Null when no vial has a dose to give.
 */
export function chooseVial(candidates: {
  date: LocalDate;
  isNewLog: boolean;
  recordedVial: Vial | null;
  vialOnDate: Vial | null;
  openVial: Vial | null;
}): VialChoice | null {
  const { date, isNewLog, recordedVial, vialOnDate, openVial } = candidates;
  if (recordedVial) return { vial: recordedVial, isUsedByDefault: true };
  if (vialOnDate && vialOnDate.dosesRemaining > 0) {
    // A log on the day of discarding can be from before or after it, so the user must opt in.
    return { vial: vialOnDate, isUsedByDefault: isNewLog && vialOnDate.closedAt !== date };
  }
  if (openVial && openVial.dosesRemaining > 0) return { vial: openVial, isUsedByDefault: false };
  return null;
}
