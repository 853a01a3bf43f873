import type { ReactNode } from 'react';

import { BackHeader } from '@/design/Headers';
import { MessageCard } from '@/design/MessageCard';
import { Screen } from '@/design/Screen';
import { VialTrio } from '@/design/VialArt';
import { text } from '@/i18n/text';
import { useIsPro } from '@/store/hooks';

import { openPaywall } from '../paywall/openPaywall';

/** Shows the locked screen in place of a vial screen without Pro. */
export function RequirePro({ children }: { children: ReactNode }): ReactNode {
  const { locked } = text.vials;
  if (useIsPro()) return children;
  return (
    <Screen header={<BackHeader title={locked.title} />}>
      <MessageCard
        art={<VialTrio />}
        title={locked.screenTitle}
        message={locked.screenMessage}
        action={{ label: locked.action, onPress: () => openPaywall({ reason: 'vial' }) }}
      />
    </Screen>
  );
}
