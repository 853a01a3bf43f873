import { MS_PER_DAY } from './calendar';
import type { Protocol, Settings } from './model';

const CACHE_LIFETIME_MS = 7 * MS_PER_DAY;
/** The start of the fifth day on the cache. */
const CACHE_WARNING_AGE_MS = 4 * MS_PER_DAY;

type ProCache = Pick<Settings, 'proActive' | 'proCheckedAt' | 'proClockReadAt'>;

/** Records a clock reading. A clock that was set back moves `proCheckedAt` with it. */
export function ageProCache(cache: ProCache, nowMs: number): Partial<ProCache> {
  const setBackMs = Math.max(0, (cache.proClockReadAt ?? nowMs) - nowMs);
  return { proCheckedAt: (cache.proCheckedAt ?? nowMs) - setBackMs, proClockReadAt: nowMs };
}

function getCacheAgeMs(cache: ProCache, nowMs: number): number {
  return nowMs - (cache.proCheckedAt ?? nowMs);
}

export function isProCacheExpired(cache: ProCache, nowMs: number): boolean {
  return getCacheAgeMs(cache, nowMs) > CACHE_LIFETIME_MS;
}

/** When Pro drops if the store stays unreachable; null before the fifth day on the cache. */
export function getProDropWarningMs(cache: ProCache, nowMs: number): number | null {
  const ageMs = getCacheAgeMs(cache, nowMs);
  if (!cache.proActive || ageMs < CACHE_WARNING_AGE_MS) return null;
  return nowMs - ageMs + CACHE_LIFETIME_MS;
}

export function canAddProtocol(protocols: Protocol[], isPro: boolean): boolean {
  return isPro || protocols.every((protocol) => protocol.state === 'finished');
}

export function canResumeProtocol(protocols: Protocol[], isPro: boolean): boolean {
  return isPro || protocols.every((protocol) => protocol.state !== 'active');
}

export function isPausedByLapse(protocol: Protocol): boolean {
  return protocol.state === 'paused' && protocol.pauseReason === 'proLapse';
}
