import type { Milestone } from '@/core/milestones';
import type { UndoStep } from '@/db/rowWriter';
import type { NotificationPermission, NotificationTarget } from '@/services/notifier';

import type { LogbookState } from './logbookState';
import type { Queries } from './queries';

export interface ToastMessage {
  tone: 'success' | 'error';
  message: string;
  detail?: string;
  /** Offers to start a new vial for this protocol. */
  newVialProtocolId?: string;
  /** Present while nothing else has changed since the command that the toast reports. */
  undoSteps?: UndoStep[];
}

/** With neither id, the sheet asks for the peptide. */
export interface LogSheetRequest {
  doseItemId?: string;
  protocolId?: string;
}

export interface ReminderStatus {
  /** Null until the system has answered. */
  permission: NotificationPermission | null;
  canScheduleExactAlarms: boolean;
  coveredUntilMs: number | null;
  hasFailed: boolean;
}

export interface SessionState {
  toast: ToastMessage | null;
  /** Reached by the last command and not yet celebrated. */
  milestones: Milestone[] | null;
  logSheet: LogSheetRequest | null;
  /** Set by a notification tap until the router has shown it. */
  navigationTarget: NotificationTarget | null;
  reminderStatus: ReminderStatus;
  testReminderAtMs: number | null;
  /** The last entitlement check of this launch failed. */
  isStoreUnreachable: boolean;
  isPurchasing: boolean;
}

export interface AppState extends LogbookState, SessionState {
  queries: Queries;
}

export const INITIAL_SESSION_STATE: SessionState = {
  toast: null,
  milestones: null,
  logSheet: null,
  navigationTarget: null,
  reminderStatus: {
    permission: null,
    canScheduleExactAlarms: true,
    coveredUntilMs: null,
    hasFailed: false,
  },
  testReminderAtMs: null,
  isStoreUnreachable: false,
  isPurchasing: false,
};
