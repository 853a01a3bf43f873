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
  /** Null when the vial runs out first, since the date then lies beyond the timeline. */
  useByX: number | null;
  todayLabelX: number;
  useByLabelX: number;
}

export const LABEL_WIDTH = 52;
const EDGE_INSET = 4;

/** The left edges of two labels centred on `leftX` and `rightX`, kept apart and inside `width`. */
function positionLabels(leftX: number, rightX: number | null, width: number): [number, number] {
  const clampLabel = (x: number, min: number, max: number): number =>
    Math.min(Math.max(x - LABEL_WIDTH / 2, min), max - LABEL_WIDTH);
  if (rightX === null) return [clampLabel(leftX, 0, width), width];
  const overlap = Math.max(0, LABEL_WIDTH - (rightX - leftX));
  return [
    clampLabel(leftX - overlap / 2, 0, width - LABEL_WIDTH),
    clampLabel(rightX + overlap / 2, LABEL_WIDTH, width),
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
  const showsUseBy = isExpired || forecast.dosesLeftAtUseBy > 0;
  const useByX = showsUseBy ? getSlotX(used + covered) : null;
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
