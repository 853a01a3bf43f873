import type { LocalDate } from '@/core/calendar';
import type { Protocol, Vial, VialDetails } from '@/core/model';
import { listItemsFromVial, listUncountedLogs } from '@/db/doseItemQueries';
import { doseItems, protocols, vials } from '@/db/schema';
import { getSettings } from '@/db/settingsQueries';
import { findOpenVial, findVial, listVials } from '@/db/vialQueries';

import { CommandRefusal, getProtocol, requireRow, type CommandContext } from './context';

export type SupplySettings = Pick<Protocol, 'unopenedVialCount' | 'supplyLeadDays'>;

function requirePro({ db }: CommandContext): void {
  if (!getSettings(db).proActive) {
    throw new CommandRefusal('proRequired', 'Vial commands require settings.proActive.');
  }
}

function requireValidCount({ dosesRemaining, totalDoses }: VialDetails): void {
  if (!Number.isInteger(dosesRemaining) || dosesRemaining < 0 || dosesRemaining > totalDoses) {
    const message = `dosesRemaining ${dosesRemaining} is not an integer from 0 to ${totalDoses}.`;
    throw new CommandRefusal('invalidCount', message);
  }
}

function getUnlockedVial(context: CommandContext, vialId: string): Vial {
  requirePro(context);
  return requireRow(findVial(context.db, vialId), `Vial ${vialId}`);
}

function closeVial({ rows }: CommandContext, vial: Vial, closedAt: LocalDate): void {
  const closeReason = vial.dosesRemaining === 0 ? 'usedUp' : 'discarded';
  rows.update(vials, vial, { closedAt, closeReason });
}

/**
 * Opens a vial in place of the open one and returns its id. With `countsEarlierLogs`, the logs
 * since its opened date that no vial has counted each take one of its doses.
 */
export function startVial(
  context: CommandContext,
  protocolId: string,
  details: VialDetails,
  countsEarlierLogs: boolean,
): string {
  requirePro(context);
  requireValidCount(details);
  const { db, rows } = context;
  const protocol = getProtocol(context, protocolId);
  const openVial = findOpenVial(db, protocolId);
  if (openVial) closeVial(context, openVial, details.openedAt);

  const countedLogs = countsEarlierLogs
    ? listUncountedLogs(db, protocolId, details.openedAt).slice(0, details.dosesRemaining)
    : [];
  const id = context.createId();
  const dosesRemaining = details.dosesRemaining - countedLogs.length;
  rows.insert(vials, [{ ...details, id, protocolId, dosesRemaining }]);
  for (const log of countedLogs) rows.update(doseItems, log, { vialId: id });

  const unopenedVialCount = Math.max(0, protocol.unopenedVialCount - 1);
  rows.update(protocols, protocol, { unopenedVialCount });
  return id;
}

export function updateVial(
  context: CommandContext,
  vialId: string,
  changes: Partial<VialDetails>,
): void {
  const vial = getUnlockedVial(context, vialId);
  requireValidCount({ ...vial, ...changes });
  const replacedVial = listVials(context.db, vial.protocolId, 2).find(
    ({ id, closedAt }) => id !== vial.id && closedAt === vial.openedAt,
  );
  context.rows.update(vials, vial, changes);
  if (replacedVial && changes.openedAt) {
    context.rows.update(vials, replacedVial, { closedAt: changes.openedAt });
  }
}

export function discardVial(context: CommandContext, vialId: string): void {
  const vial = getUnlockedVial(context, vialId);
  if (vial.closedAt === null) closeVial(context, vial, context.now.date);
}

/** The vial's logs stay, with no vial recorded. */
export function deleteVial(context: CommandContext, vialId: string): void {
  const vial = getUnlockedVial(context, vialId);
  for (const log of listItemsFromVial(context.db, vialId)) {
    context.rows.update(doseItems, log, { vialId: null });
  }
  context.rows.delete(vials, [vial]);
}

export function updateSupply(
  context: CommandContext,
  protocolId: string,
  changes: Partial<SupplySettings>,
): void {
  requirePro(context);
  context.rows.update(protocols, getProtocol(context, protocolId), changes);
}
