import { router } from 'expo-router';
import type { ReactNode } from 'react';

import { BackHeader } from '@/design/Headers';
import { IconTile } from '@/design/Icon';
import { MessageCard } from '@/design/MessageCard';
import { Screen } from '@/design/Screen';
import { text } from '@/i18n/text';

export function NotFoundScreen(): ReactNode {
  const { title, message, action } = text.errors.notFound;
  return (
    <Screen header={<BackHeader />}>
      <MessageCard
        art={<IconTile name="compass" />}
        title={title}
        message={message}
        action={{ label: action, onPress: () => router.dismissTo('/') }}
      />
    </Screen>
  );
}
