import type { ReactNode } from 'react';

import { createMoment } from '@/core/moment';
import { ListCard, SectionHeading } from '@/design/Card';
import { IconTile } from '@/design/Icon';
import { ItemRow } from '@/design/ItemRow';
import { text } from '@/i18n/text';
import { useActions, useAppState, useFormatter } from '@/store/hooks';

import { ReminderBanner } from '../today/ReminderBanner';
import { ShowNamesSwitch } from './ShowNamesSwitch';

const remindersText = text.settings.reminders;

export function RemindersSection(): ReactNode {
  const { sendTestReminder } = useActions();
  const { formatDayAndTime } = useFormatter();
  const zone = useAppState((state) => state.now.zone);
  const { permission, coveredUntilMs, hasFailed } = useAppState((state) => state.reminderStatus);
  const isWorking = permission === 'granted' && !hasFailed;
  const coverage =
    coveredUntilMs === null
      ? remindersText.nothingScheduled
      : remindersText.coveredUntil(formatDayAndTime(createMoment(coveredUntilMs, zone).dateTime));

  return (
    <>
      <SectionHeading>{remindersText.title}</SectionHeading>
      <ReminderBanner />
      <ListCard>
        {isWorking && (
          <ItemRow
            leading={<IconTile name="bellRing" color="success" />}
            title={remindersText.on}
            subtitle={coverage}
          />
        )}
        <ShowNamesSwitch />
        {isWorking && (
          <ItemRow
            title={remindersText.sendTest}
            titleVariant="body"
            titleColor="primary"
            onPress={sendTestReminder}
          />
        )}
      </ListCard>
    </>
  );
}
