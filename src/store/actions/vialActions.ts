import {
  deleteVial,
  discardVial,
  startVial,
  updateSupply,
  updateVial,
  type SupplySettings,
} from '@/commands/vialTracking';
import type { VialDetails } from '@/core/model';
import { text } from '@/i18n/text';

import { withUndoToast, type ActionResult, type Runtime } from '../runtime';

export interface VialActions {
  /** The value is the new vial's id. */
  startVial(
    protocolId: string,
    details: VialDetails,
    countsEarlierLogs: boolean,
  ): ActionResult<string>;
  updateVial(vialId: string, changes: Partial<VialDetails>): ActionResult;
  discardVial(vialId: string): ActionResult;
  deleteVial(vialId: string): ActionResult;
  updateSupply(protocolId: string, changes: Partial<SupplySettings>): ActionResult;
}

const { toasts } = text.vials;

export function createVialActions({ runCommand }: Runtime): VialActions {
  return {
    startVial: (protocolId, details, countsEarlierLogs) =>
      runCommand(
        (context) => startVial(context, protocolId, details, countsEarlierLogs),
        withUndoToast(toasts.started),
      ),
    updateVial: (vialId, changes) =>
      runCommand((context) => updateVial(context, vialId, changes), withUndoToast(toasts.updated)),
    discardVial: (vialId) =>
      runCommand((context) => discardVial(context, vialId), withUndoToast(toasts.discarded)),
    deleteVial: (vialId) =>
      runCommand((context) => deleteVial(context, vialId), withUndoToast(toasts.deleted)),
    updateSupply: (protocolId, changes) =>
      runCommand((context) => updateSupply(context, protocolId, changes)),
  };
}
