import type { ReactNode } from 'react';

import { Button } from '@/design/Button';
import { Card, ListCard } from '@/design/Card';
import { lightColors } from '@/design/colors';
import { HeroIntro, MarkTile } from '@/design/HeroIntro';
import { Icon, IconTile } from '@/design/Icon';
import { ItemRow } from '@/design/ItemRow';
import { Column, Row } from '@/design/Layout';
import { Screen } from '@/design/Screen';
import { Caption, Text } from '@/design/Text';
import { createThemedStyles } from '@/design/theme';
import { radius, spacing } from '@/design/tokens';
import { text } from '@/i18n/text';
import { useActions, useAppState, useFormatter } from '@/store/hooks';

import { ShowNamesSwitch } from '../settings/ShowNamesSwitch';
import { AppMark } from './AppMark';

const { onboarding } = text;

function ReminderPreview(): ReactNode {
  const styles = useStyles();
  const showsNames = useAppState((state) => state.settings.showNamesInReminders);
  const time = useFormatter().formatTime('08:00');
  const { title, body } = text.reminders.dose;
  return (
    <Card>
      <Caption>{onboarding.previewLabel}</Caption>
      <Column gap="md" style={styles.notification}>
        <Row gap="md" align="flex-start">
          <AppMark size={40} />
          <Column fills aria-live="polite">
            <Text variant="strong">{title(showsNames ? onboarding.previewName : null)}</Text>
            <Text variant="note">{body(time, showsNames ? onboarding.previewDose : null)}</Text>
          </Column>
          <Caption>{onboarding.previewTime}</Caption>
        </Row>
        <Row justify="space-around" style={styles.notificationActions}>
          {[text.doses.log, text.doses.skip].map((label) => (
            <Text key={label} variant="label" color="textSecondary">
              {label}
            </Text>
          ))}
        </Row>
      </Column>
    </Card>
  );
}

export function RemindersStep(): ReactNode {
  const { requestNotificationPermission, updatePreferences } = useActions();
  const finishOnboarding = (): unknown => updatePreferences({ onboardingCompleted: true });
  const enableReminders = (): unknown => requestNotificationPermission().then(finishOnboarding);
  return (
    <Screen
      hero={
        <HeroIntro
          art={
            <MarkTile size={88}>
              <Icon name="bellRing" tint={lightColors.primary} size={42} />
            </MarkTile>
          }
          title={onboarding.remindersTitle}
          subtitle={onboarding.remindersTagline}
        />
      }
      footer={
        <>
          <Button size="large" label={onboarding.enable} onPress={enableReminders} />
          <Button variant="quiet" label={onboarding.later} onPress={finishOnboarding} />
        </>
      }
    >
      <ReminderPreview />
      <ListCard>
        <ShowNamesSwitch />
        <ItemRow
          leading={<IconTile name="alarmClock" />}
          title={onboarding.followUpFeature}
          subtitle={onboarding.followUpFeatureHint}
        />
      </ListCard>
    </Screen>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  notification: {
    padding: spacing.md,
    borderRadius: radius.banner,
    backgroundColor: colors.surfaceVariant,
  },
  notificationActions: {
    paddingTop: spacing.md,
    borderTopWidth: 1,
    borderColor: colors.outlineStrong,
  },
}));
