import type { ReactNode } from 'react';

import { SwitchRow } from '@/design/SwitchRow';
import { text } from '@/i18n/text';
import { useActions, useAppState } from '@/store/hooks';

export function ShowNamesSwitch(): ReactNode {
  const { updatePreferences } = useActions();
  return (
    <SwitchRow
      label={text.reminders.showNames}
      labelVariant="strong"
      hint={text.reminders.showNamesHint}
      isOn={useAppState((state) => state.settings.showNamesInReminders)}
      onChange={(showNamesInReminders) => updatePreferences({ showNamesInReminders })}
    />
  );
}
