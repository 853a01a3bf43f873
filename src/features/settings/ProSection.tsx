import type { ReactNode } from 'react';
import { ActivityIndicator } from 'react-native';

import { ListCard } from '@/design/Card';
import { IconTile } from '@/design/Icon';
import { ItemRow } from '@/design/ItemRow';
import { text } from '@/i18n/text';
import { useActions, useAppState, useIsPro } from '@/store/hooks';

import { openPaywall } from '../paywall/openPaywall';

const proText = text.settings.pro;

export function ProSection(): ReactNode {
  const { restorePurchases, openSubscriptionManagement, showToast } = useActions();
  const isPro = useIsPro();
  const isPurchasing = useAppState((state) => state.isPurchasing);

  async function restorePro(): Promise<void> {
    const outcome = await restorePurchases();
    if (outcome === 'unlocked') showToast({ tone: 'success', message: proText.restored });
    if (outcome === 'nothingToRestore' || outcome === 'restoreFailed') {
      showToast({ tone: 'error', message: text.paywall.outcomes[outcome] });
    }
  }

  const linkProps = { titleVariant: 'body', titleColor: 'primary' } as const;
  return (
    <ListCard>
      <ItemRow
        leading={<IconTile name="crown" color={isPro ? 'success' : 'primary'} />}
        title={isPro ? proText.active : proText.free}
        subtitle={isPro ? proText.activeHint : proText.freeHint}
        hasChevron
        onPress={() => openPaywall({ reason: 'general' })}
      />
      <ItemRow
        {...linkProps}
        title={text.paywall.restore}
        trailing={isPurchasing && <ActivityIndicator aria-label={text.paywall.waiting} />}
        onPress={restorePro}
      />
      {isPro && (
        <ItemRow {...linkProps} title={proText.manage} onPress={openSubscriptionManagement} />
      )}
    </ListCard>
  );
}
