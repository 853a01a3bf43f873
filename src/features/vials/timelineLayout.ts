import type { Vial } from '@/core/model';
import type { VialForecast } from '@/core/vialForecast';

/** `spare` doses are those that a finishing course never reaches. */
export type DoseKind = 'used' | 'covered' | 'afterUseBy' | 'spare';

export interface TimelineLayout {
  counts: Record<DoseKind, number>;
  /** Each dose has one equal slot; a run is a stretch of slots of one kind. */
  runs: { kind: DoseKind; startX: number; count: number }[];
  slotWidth: number;
  todayX: number;
  useByX: number;
  todayLabelX: number;
  useByLabelX: number;
}

export const LABEL_WIDTH = 52;
const EDGE_INSET = 4;

/** The left edges of two labels centred on `leftX` and `rightX`, kept apart and inside `width`. */
function positionLabels(leftX: number, rightX: number, width: number): [number, number] {
  const overlap = Math.max(0, LABEL_WIDTH - (rightX - leftX));
  const left = leftX - LABEL_WIDTH / 2 - overlap / 2;
  const right = rightX - LABEL_WIDTH / 2 + overlap / 2;
  return [
    Math.min(Math.max(left, 0), width - 2 * LABEL_WIDTH),
    Math.min(Math.max(right, LABEL_WIDTH), width - LABEL_WIDTH),
  ];
}

export function layOutTimeline(
  vial: Vial,
  forecast: VialForecast,
  isExpired: boolean,
  width: number,
): TimelineLayout {
  const covered = vial.dosesRemaining - forecast.dosesLeftAtUseBy;
  const counts = {
    used: vial.totalDoses - vial.dosesRemaining,
    covered,
    afterUseBy: forecast.plannedTimes.length - covered,
    spare: vial.dosesRemaining - forecast.plannedTimes.length,
  };
  const slotWidth = (width - 2 * EDGE_INSET) / vial.totalDoses;
  const getSlotX = (slotIndex: number): number => EDGE_INSET + slotIndex * slotWidth;
  const { used, afterUseBy } = counts;
  const startIndexes = {
    used: 0,
    covered: used,
    afterUseBy: used + covered,
    spare: used + covered + afterUseBy,
  };
  const runs = (Object.keys(counts) as DoseKind[])
    .map((kind) => ({ kind, startX: getSlotX(startIndexes[kind]), count: counts[kind] }))
    .filter((run) => run.count > 0);

  const todayX = getSlotX(used);
  const useByX = getSlotX(used + covered);
  const [firstLabelX, secondLabelX] = positionLabels(todayX, useByX, width);
  return {
    counts,
    runs,
    slotWidth,
    todayX,
    useByX,
    todayLabelX: isExpired ? secondLabelX : firstLabelX,
    useByLabelX: isExpired ? firstLabelX : secondLabelX,
  };
}
