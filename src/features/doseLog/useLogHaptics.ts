import { notificationAsync, NotificationFeedbackType } from 'expo-haptics';

import type { DoseItem } from '@/core/model';
import { useLogbook } from '@/store/hooks';
import type { ActionResult } from '@/store/runtime';

/** Returns a function that confirms an action's result with a haptic tap if it is an injection. */
export function useLogHaptics(): (result: ActionResult<DoseItem | null>) => void {
  const { reportError } = useLogbook().services;
  return (result) => {
    if (result.isOk && result.value?.status === 'injected') {
      notificationAsync(NotificationFeedbackType.Success).catch(reportError);
    }
  };
}
