import { text } from '@/i18n/text';

import type { LogSheetRequest, ToastMessage } from '../appState';
import type { Runtime } from '../runtime';

export interface SessionActions {
  /** Generates items, marks missed ones and reloads the state. */
  refresh(): void;
  /** Reverts the command that the current toast reports. */
  undo(): void;
  showToast(toast: ToastMessage): void;
  dismissToast(): void;
  dismissMilestones(): void;
  openLogSheet(request: LogSheetRequest): void;
  closeLogSheet(): void;
  clearNavigationTarget(): void;
}

export function createSessionActions({ store, runCommand }: Runtime): SessionActions {
  return {
    refresh() {
      runCommand(() => undefined, { failureMessage: text.errors.refreshFailed });
    },
    undo() {
      const undoSteps = store.getState().toast?.undoSteps;
      if (undoSteps && runCommand(() => undefined, { undoSteps }).isOk) {
        store.setState({ toast: null, milestones: null });
      }
    },
    showToast: (toast) => store.setState({ toast }),
    dismissToast: () => store.setState({ toast: null }),
    dismissMilestones: () => store.setState({ milestones: null }),
    openLogSheet: (logSheet) => store.setState({ logSheet }),
    closeLogSheet: () => store.setState({ logSheet: null }),
    clearNavigationTarget: () => store.setState({ navigationTarget: null }),
  };
}
