import { addMinutes, MINUTES_PER_DAY, type LocalDateTime } from './calendar';
import { ON_TIME_MINUTES } from './doseItem';
import type { Protocol } from './model';
import { iterateOccurrences, listOccurrences } from './schedule';

const GENERATION_DAYS = 14;

/** The earliest time that a new or edited schedule generates. */
export function getGenerationStart(now: LocalDateTime): LocalDateTime {
  return addMinutes(now, -ON_TIME_MINUTES);
}

function getHorizon(now: LocalDateTime): LocalDateTime {
  return addMinutes(now, GENERATION_DAYS * MINUTES_PER_DAY);
}

export function hasOccurrenceToGenerate(protocol: Protocol, now: LocalDateTime): boolean {
  return listOccurrences(protocol, protocol.generatedUntil, getHorizon(now)).length > 0;
}

export interface GenerationPlan {
  newTimes: LocalDateTime[];
  generatedUntil: LocalDateTime;
}

/**
 * Plans the items from `protocol.generatedUntil` to 14 days after `now`, and further until one
 * pending item lies after `now`. `occupiedTimes` already have an item and are left out.
 */
export function planGeneration(
  protocol: Protocol,
  existing: { hasFuturePendingItem: boolean; occupiedTimes: ReadonlySet<LocalDateTime> },
  now: LocalDateTime,
): GenerationPlan {
  const horizon = getHorizon(now);
  const newTimes: LocalDateTime[] = [];
  let { generatedUntil } = protocol;
  let hasNextDose = existing.hasFuturePendingItem;

  for (const occurrence of iterateOccurrences(protocol, protocol.generatedUntil)) {
    if (occurrence > horizon && hasNextDose) break;
    generatedUntil = addMinutes(occurrence, 1);
    if (existing.occupiedTimes.has(occurrence)) continue;
    newTimes.push(occurrence);
    hasNextDose ||= occurrence > now;
  }
  return { newTimes, generatedUntil };
}
