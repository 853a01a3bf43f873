import { addDays, type LocalDate } from './calendar';
import type { VialDetails } from './model';
import { FormParser, type ParseResult } from './validation';

export const TOTAL_DOSES_RANGE = { min: 1, max: 999 };
export const UNOPENED_VIALS_RANGE = { min: 0, max: 99 };
export const SUPPLY_LEAD_DAYS_RANGE = { min: 1, max: 90 };
const REMAINING_DOSES_RANGE = { min: 0, max: TOTAL_DOSES_RANGE.max };
export const USE_BY_DAYS_RANGE = { min: 0, max: 999 };
const MAX_LOT_LENGTH = 40;

export interface VialFormValues {
  totalDoses: string;
  dosesRemaining: string;
  openedAt: LocalDate;
  useByMode: 'days' | 'date';
  useByDays: string;
  useByDate: LocalDate | null;
  lot: string;
}

export type VialField = keyof VialFormValues;

export interface VialFormContext {
  today: LocalDate;
  /** The opened date of the vial before this one. */
  previousOpenedAt: LocalDate | null;
}

function readUseBy(
  parser: FormParser<VialField>,
  values: VialFormValues,
): Pick<VialDetails, 'useBy' | 'useByDays'> {
  if (values.useByMode === 'days') {
    const useByDays = parser.readWholeNumber('useByDays', values.useByDays, USE_BY_DAYS_RANGE);
    return { useByDays, useBy: addDays(values.openedAt, useByDays || 0) };
  }
  const useBy = values.useByDate ?? values.openedAt;
  if (values.useByDate === null) parser.reject('useByDate', { code: 'dateRequired' });
  if (useBy < values.openedAt) parser.reject('useByDate', { code: 'useByBeforeOpening' });
  return { useByDays: null, useBy };
}

export function parseVialForm(
  values: VialFormValues,
  { today, previousOpenedAt }: VialFormContext,
): ParseResult<VialDetails, VialField> {
  const parser = new FormParser<VialField>();
  const { openedAt } = values;
  const totalDoses = parser.readWholeNumber('totalDoses', values.totalDoses, TOTAL_DOSES_RANGE);
  const dosesRemaining = parser.readWholeNumber(
    'dosesRemaining',
    values.dosesRemaining,
    REMAINING_DOSES_RANGE,
  );
  if (dosesRemaining > totalDoses) {
    parser.reject('dosesRemaining', { code: 'remainingAboveTotal', totalDoses });
  }
  if (openedAt > today) parser.reject('openedAt', { code: 'futureDate' });
  if (previousOpenedAt !== null && openedAt < previousOpenedAt) {
    parser.reject('openedAt', { code: 'beforePreviousVial', previousOpenedAt });
  }
  const lot = parser.readText('lot', values.lot, MAX_LOT_LENGTH);
  return parser.toResult({
    totalDoses,
    dosesRemaining,
    openedAt,
    ...readUseBy(parser, values),
    lot,
  });
}
