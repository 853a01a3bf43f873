import { addMinutes, type LocalDateTime } from '@/core/calendar';
import { MISSED_AFTER_MINUTES } from '@/core/doseItem';
import { canAddProtocol, canResumeProtocol } from '@/core/entitlement';
import type { Protocol } from '@/core/model';
import { countInjectionsLeft } from '@/core/protocol';
import { listPendingItems } from '@/db/doseItemQueries';
import { listProtocolSummaries } from '@/db/protocolQueries';
import { protocols } from '@/db/schema';
import { getSettings } from '@/db/settingsQueries';

import { CommandRefusal, getProtocol, type CommandContext } from './context';
import {
  generateItems,
  regenerateItems,
  withdrawFutureItems,
  withdrawItems,
} from './generateItems';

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
  withdrawFutureItems(context, protocol.id);
}

/** No dose before `earliestAt` is generated. */
function markActive(context: CommandContext, protocol: Protocol, earliestAt: LocalDateTime): void {
  context.rows.update(protocols, protocol, { state: 'active', pausedAt: null, pauseReason: null });
  const { id, generatedUntil } = protocol;
  regenerateItems(context, id, generatedUntil > earliestAt ? generatedUntil : earliestAt);
}

function markFinished(
  context: CommandContext,
  protocol: Protocol,
  finishReason: Protocol['finishReason'],
): void {
  const { db, rows, now } = context;
  rows.update(protocols, protocol, { state: 'finished', finishedAt: now.dateTime, finishReason });
  withdrawItems(context, protocol.id, listPendingItems(db, protocol.id));
}

function reopenProtocol(context: CommandContext, protocol: Protocol): void {
  const wasActive = protocol.pausedAt === null;
  context.rows.update(protocols, protocol, { finishedAt: null, finishReason: null });
  // A dose that finishing removed returns unless it would already be missed.
  const earliestAt = addMinutes(context.now.dateTime, 1 - MISSED_AFTER_MINUTES);
  if (wasActive && hasFreeSlot(context)) markActive(context, protocol, earliestAt);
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
  markActive(context, protocol, context.now.dateTime);
}

export function finishProtocol(context: CommandContext, protocolId: string): void {
  const protocol = getProtocol(context, protocolId);
  if (protocol.state !== 'finished') markFinished(context, protocol, 'user');
}

/**
 * Follows a change to a protocol's items or target count: finishes, reopens or extends it.
 * `canReopen` says whether the change takes back what finished the protocol.
 */
export function applyInjectionCount(
  context: CommandContext,
  protocolId: string,
  canReopen: (protocol: Protocol) => boolean,
): void {
  const protocol = getProtocol(context, protocolId);
  const isCountReached = countInjectionsLeft(protocol) <= 0;
  if (protocol.state === 'finished') {
    if (protocol.finishReason === 'countReached' && !isCountReached && canReopen(protocol)) {
      reopenProtocol(context, protocol);
    }
  } else if (isCountReached) {
    markFinished(context, protocol, 'countReached');
  } else {
    generateItems(context, protocol);
  }
}
