import type { ReactNode } from 'react';

import type { ScheduledItem } from '@/core/model';
import { Button } from '@/design/Button';
import { Row } from '@/design/Layout';
import { text } from '@/i18n/text';
import { useActions, useFormatter } from '@/store/hooks';

import { useLogHaptics } from './useLogHaptics';

interface PendingControlsProps {
  item: ScheduledItem;
  name: string;
  isPrimary: boolean;
}

export function PendingControls({ item, name, isPrimary }: PendingControlsProps): ReactNode {
  const { logDose, skipDose } = useActions();
  const playHaptics = useLogHaptics();
  const time = useFormatter().formatDayAndTime(item.scheduledAt);
  return (
    <Row gap="xs">
      <Button
        variant="quiet"
        label={text.doses.skip}
        accessibilityLabel={text.doses.skipLabel(name, time)}
        onPress={() => skipDose(item.id)}
      />
      <Button
        variant={isPrimary ? 'primary' : 'tonal'}
        label={text.doses.log}
        accessibilityLabel={text.doses.logLabel(name, time)}
        onPress={() => playHaptics(logDose(item.id))}
      />
    </Row>
  );
}
