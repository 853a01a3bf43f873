import { isPausedByLapse, isProCacheExpired } from '@/core/entitlement';
import type { Protocol } from '@/core/model';
import { listProtocolSummaries } from '@/db/protocolQueries';
import { protocols } from '@/db/schema';
import { getSettings, saveSettings } from '@/db/settingsQueries';

import type { CommandContext } from './context';
import { pauseProtocol, resumeProtocol } from './protocolState';

/** Stores the store's answer. Without Pro, the oldest active protocol stays and the rest pause. */
export function applyEntitlement(context: CommandContext, proActive: boolean): void {
  const { db, now } = context;
  saveSettings(db, { proActive, proCheckedAt: now.epochMs, proClockReadAt: now.epochMs });
  if (proActive) return;

  const activeProtocols = listProtocolSummaries(db).filter(({ state }) => state === 'active');
  for (const { id } of activeProtocols.slice(1)) pauseProtocol(context, id, 'proLapse');
}

/** An unreachable store changes nothing until the cached answer is more than 7 days old. */
export function applyFailedEntitlementCheck(context: CommandContext): void {
  const settings = getSettings(context.db);
  if (settings.proActive && isProCacheExpired(settings, context.now.epochMs)) {
    applyEntitlement(context, false);
  }
}

function listLapsedProtocols({ db }: CommandContext): Protocol[] {
  return listProtocolSummaries(db).filter(isPausedByLapse);
}

export function resumeLapsedProtocols(context: CommandContext): void {
  for (const { id } of listLapsedProtocols(context)) resumeProtocol(context, id);
}

export function keepLapsedProtocolsPaused(context: CommandContext): void {
  for (const protocol of listLapsedProtocols(context)) {
    context.rows.update(protocols, protocol, { pauseReason: 'user' });
  }
}
