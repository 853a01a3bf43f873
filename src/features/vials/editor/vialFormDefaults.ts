import type { LocalDate } from '@/core/calendar';
import type { Vial } from '@/core/model';
import type { VialFormValues } from '@/core/vialForm';

export function getVialValues(vial: Vial): VialFormValues {
  const hasDays = vial.useByDays !== null;
  return {
    totalDoses: String(vial.totalDoses),
    dosesRemaining: String(vial.dosesRemaining),
    openedAt: vial.openedAt,
    useByMode: hasDays ? 'days' : 'date',
    useByDays: String(vial.useByDays ?? ''),
    useByDate: hasDays ? null : vial.useBy,
    lot: vial.lot,
  };
}

/** Reuses the size and the number of days of `lastVial`. A use-by date is never carried over. */
export function getNewVialValues(lastVial: Vial | undefined, today: LocalDate): VialFormValues {
  const totalDoses = String(lastVial?.totalDoses ?? '');
  return {
    totalDoses,
    dosesRemaining: totalDoses,
    openedAt: today,
    useByMode: lastVial?.useByDays === null ? 'date' : 'days',
    useByDays: String(lastVial?.useByDays ?? ''),
    useByDate: null,
    lot: '',
  };
}
