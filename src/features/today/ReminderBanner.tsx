import type { ReactNode } from 'react';

import { Banner } from '@/design/Banner';
import { text } from '@/i18n/text';
import { useActions, useAppState } from '@/store/hooks';

/** Says why reminders may not arrive, with the way to fix it. Renders nothing when they will. */
export function ReminderBanner(): ReactNode {
  const actions = useActions();
  const { permission, canScheduleExactAlarms, hasFailed } = useAppState(
    (state) => state.reminderStatus,
  );
  const { banners } = text.reminders;

  if (permission === 'denied' || permission === 'undetermined') {
    const action =
      permission === 'denied'
        ? { label: banners.openSettings, onPress: actions.openSystemSettings }
        : { label: banners.turnOn, onPress: actions.requestNotificationPermission };
    return <Banner icon="bellOff" message={banners.denied} actions={[action]} />;
  }
  if (hasFailed) {
    const action = { label: text.common.retry, onPress: actions.refresh };
    return <Banner icon="triangleAlert" message={banners.failed} actions={[action]} />;
  }
  if (!canScheduleExactAlarms) {
    const action = { label: banners.allowExact, onPress: actions.openExactAlarmSettings };
    return <Banner icon="alarmClock" message={banners.inexact} actions={[action]} />;
  }
  return null;
}
