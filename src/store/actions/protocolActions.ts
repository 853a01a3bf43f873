import { keepLapsedProtocolsPaused, resumeLapsedProtocols } from '@/commands/proStatus';
import { createProtocol, deleteProtocol, updateProtocol } from '@/commands/protocolEditing';
import { finishProtocol, pauseProtocol, resumeProtocol } from '@/commands/protocolState';
import type { ProtocolInput } from '@/core/protocolForm';
import type { ScheduleChangeAnswers, ScheduleChangeQuestion } from '@/core/scheduleChange';
import { text } from '@/i18n/text';

import { withToast, withUndoToast, type ActionResult, type Runtime } from '../runtime';

export interface ProtocolActions {
  /** The value is the new protocol's id. */
  createProtocol(input: ProtocolInput): ActionResult<string>;
  /** The value is null once saved, or else the question to answer first. */
  updateProtocol(
    protocolId: string,
    input: ProtocolInput,
    answers: ScheduleChangeAnswers,
  ): ActionResult<ScheduleChangeQuestion | null>;
  pauseProtocol(protocolId: string): ActionResult;
  resumeProtocol(protocolId: string): ActionResult;
  finishProtocol(protocolId: string): ActionResult;
  deleteProtocol(protocolId: string): ActionResult;
  resumeLapsedProtocols(): ActionResult;
  keepLapsedProtocolsPaused(): ActionResult;
}

const { toasts } = text.protocols;

export function createProtocolActions({ runCommand }: Runtime): ProtocolActions {
  return {
    createProtocol: (input) =>
      runCommand(
        (context) => createProtocol(context, input),
        withToast(toasts.created(input.name)),
      ),
    updateProtocol: (protocolId, input, answers) =>
      runCommand((context) => updateProtocol(context, protocolId, input, answers), {
        getToast: (question) => (question ? null : { message: toasts.updated, canUndo: false }),
      }),
    pauseProtocol: (protocolId) =>
      runCommand((context) => pauseProtocol(context, protocolId), withUndoToast(toasts.paused)),
    resumeProtocol: (protocolId) =>
      runCommand((context) => resumeProtocol(context, protocolId), withUndoToast(toasts.resumed)),
    finishProtocol: (protocolId) =>
      runCommand((context) => finishProtocol(context, protocolId), withUndoToast(toasts.finished)),
    deleteProtocol: (protocolId) =>
      runCommand((context) => deleteProtocol(context, protocolId), withToast(toasts.deleted)),
    resumeLapsedProtocols: () => runCommand(resumeLapsedProtocols, withUndoToast(toasts.resumed)),
    keepLapsedProtocolsPaused: () => runCommand(keepLapsedProtocolsPaused),
  };
}
