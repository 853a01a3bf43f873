import type { ReactNode } from 'react';

import { Button } from '@/design/Button';
import { Card, ListCard } from '@/design/Card';
import { HeroIntro } from '@/design/HeroIntro';
import { Icon, IconTile } from '@/design/Icon';
import { ItemRow } from '@/design/ItemRow';
import { Row } from '@/design/Layout';
import { Screen } from '@/design/Screen';
import { Text } from '@/design/Text';
import { text } from '@/i18n/text';
import { useActions } from '@/store/hooks';

import { AppMark } from './AppMark';

export function DisclaimerStep(): ReactNode {
  const { updatePreferences } = useActions();
  const { onboarding, legal, common } = text;
  const acceptDisclaimer = (): unknown => updatePreferences({ disclaimerAccepted: true });
  return (
    <Screen
      hero={
        <HeroIntro
          art={<AppMark size={112} />}
          title={common.appName}
          subtitle={onboarding.tagline}
        />
      }
      footer={<Button size="large" label={onboarding.accept} onPress={acceptDisclaimer} />}
    >
      <ListCard>
        <ItemRow
          leading={<IconTile name="bellRing" />}
          title={onboarding.remindersFeature}
          subtitle={onboarding.remindersFeatureHint}
        />
        <ItemRow
          leading={<IconTile name="lock" />}
          title={onboarding.privacyFeature}
          subtitle={onboarding.privacyFeatureHint}
        />
      </ListCard>
      <Card>
        <Row>
          <Icon name="info" />
          <Text variant="strong" role="heading">
            {legal.disclaimer.heading}
          </Text>
        </Row>
        <Text color="textSecondary">{legal.disclaimer.body}</Text>
      </Card>
    </Screen>
  );
}
