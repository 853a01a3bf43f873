import { canAddProtocol, canResumeProtocol } from '@/core/entitlement';
import type { Protocol } from '@/core/model';
import { countInjectionsLeft } from '@/core/protocol';
import { listPendingItems } from '@/db/doseItemQueries';
import { listProtocolSummaries } from '@/db/protocolQueries';
import { doseItems, protocols } from '@/db/schema';
import { getSettings } from '@/db/settingsQueries';

import { CommandRefusal, getProtocol, type CommandContext } from './context';
import { deleteFutureItems, generateItems, regenerateItems } from './generateItems';

export function hasFreeSlot({ db }: CommandContext): boolean {
  return canAddProtocol(listProtocolSummaries(db), getSettings(db).proActive);
}

function markPaused(
  context: CommandContext,
  protocol: Protocol,
  pauseReason: Protocol['pauseReason'],
): void {
  const pausedAt = context.now.dateTime;
  context.rows.update(protocols, protocol, { state: 'paused', pausedAt, pauseReason });
  deleteFutureItems(context, protocol.id);
}

function markActive(context: CommandContext, protocol: Protocol): void {
  context.rows.update(protocols, protocol, { state: 'active', pausedAt: null, pauseReason: null });
  regenerateItems(context, protocol.id, context.now.dateTime);
}

function markFinished(
  { db, rows, now }: CommandContext,
  protocol: Protocol,
  finishReason: Protocol['finishReason'],
): void {
  rows.update(protocols, protocol, { state: 'finished', finishedAt: now.dateTime, finishReason });
  rows.delete(doseItems, listPendingItems(db, protocol.id));
}

function reopenProtocol(context: CommandContext, protocol: Protocol): void {
  const wasActive = protocol.pausedAt === null;
  context.rows.update(protocols, protocol, { finishedAt: null, finishReason: null });
  if (wasActive && hasFreeSlot(context)) markActive(context, protocol);
  else markPaused(context, protocol, 'user');
}

export function pauseProtocol(
  context: CommandContext,
  protocolId: string,
  pauseReason: Protocol['pauseReason'] = 'user',
): void {
  const protocol = getProtocol(context, protocolId);
  if (protocol.state === 'active') markPaused(context, protocol, pauseReason);
}

export function resumeProtocol(context: CommandContext, protocolId: string): void {
  const protocol = getProtocol(context, protocolId);
  if (protocol.state !== 'paused') return;
  if (!canResumeProtocol(listProtocolSummaries(context.db), getSettings(context.db).proActive)) {
    throw new CommandRefusal('proRequired', `Resuming ${protocolId} exceeds the free limit.`);
  }
  markActive(context, protocol);
}

export function finishProtocol(context: CommandContext, protocolId: string): void {
  const protocol = getProtocol(context, protocolId);
  if (protocol.state !== 'finished') markFinished(context, protocol, 'user');
}

/** Follows a change to a protocol's items or target count: finishes, reopens or extends it. */
export function applyInjectionCount(context: CommandContext, protocolId: string): void {
  const protocol = getProtocol(context, protocolId);
  const isCountReached = countInjectionsLeft(protocol) <= 0;
  if (protocol.state === 'finished') {
    if (protocol.finishReason === 'countReached' && !isCountReached) {
      reopenProtocol(context, protocol);
    }
  } else if (isCountReached) {
    markFinished(context, protocol, 'countReached');
  } else {
    generateItems(context, protocol);
  }
}
