import { router, useLocalSearchParams } from 'expo-router';
import { useEffect, useState, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Banner } from '@/design/Banner';
import { Button, IconButton } from '@/design/Button';
import { ListCard } from '@/design/Card';
import { navigateBack } from '@/design/Headers';
import { HeroIntro } from '@/design/HeroIntro';
import { Icon, IconTile } from '@/design/Icon';
import { ItemRow } from '@/design/ItemRow';
import { Row } from '@/design/Layout';
import { Screen } from '@/design/Screen';
import { Text } from '@/design/Text';
import { VialTrio } from '@/design/VialArt';
import { text } from '@/i18n/text';
import type { Offering } from '@/services/billing';
import type { PurchaseOutcome } from '@/store/actions/billingActions';
import { useActions, useAppState, useIsPro } from '@/store/hooks';

import { OfferingList, type OfferingsState } from './OfferingList';
import type { PaywallParams } from './openPaywall';

const paywallText = text.paywall;

function useOfferings(): [state: OfferingsState, retry: () => void] {
  const { loadOfferings } = useActions();
  const [state, setState] = useState<OfferingsState>('loading');
  useEffect(() => {
    if (state === 'loading')
      void loadOfferings().then((offerings) => setState(offerings ?? 'failed'));
  }, [state, loadOfferings]);
  return [state, () => setState('loading')];
}

function getPurchaseLabel({ priceString, period }: Offering): string {
  return period ? paywallText.subscribe(priceString, period) : paywallText.buy(priceString);
}

function OutcomeBanner({ outcome }: { outcome: PurchaseOutcome | null }): ReactNode {
  if (outcome === null || outcome === 'unlocked' || outcome === 'cancelled') return null;
  const message = paywallText.outcomes[outcome];
  if (outcome === 'pending') return <Banner icon="clock" tone="primary" message={message} />;
  return (
    <Banner
      icon="info"
      tone={outcome === 'nothingToRestore' ? 'warning' : 'error'}
      message={message}
    />
  );
}

export function PaywallScreen(): ReactNode {
  const actions = useActions();
  const {
    reason = 'general',
    next,
    resumeProtocolId,
    ...nextParams
  } = useLocalSearchParams<PaywallParams>();
  const isPro = useIsPro();
  const [wasPro] = useState(isPro);
  const isPurchasing = useAppState((state) => state.isPurchasing);
  const [offerings, retry] = useOfferings();
  const [selectedId, setSelectedId] = useState<string | null>(null);
  const [outcome, setOutcome] = useState<PurchaseOutcome | null>(null);
  const offering = Array.isArray(offerings)
    ? (offerings.find(({ id }) => id === selectedId) ?? offerings[0])
    : undefined;

  function showOutcome(operation: Promise<PurchaseOutcome | null>): void {
    setOutcome(null);
    void operation.then(setOutcome);
  }

  function continueAfterPurchase(): void {
    if (resumeProtocolId) actions.resumeProtocol(resumeProtocolId);
    // A link can set `next`, so only a route of this app is followed.
    if (next && /^\/\w/.test(next)) router.replace({ pathname: next, params: nextParams });
    else navigateBack();
  }

  const proIntro = wasPro ? paywallText.alreadyPro : paywallText.unlocked;
  const intro = isPro
    ? proIntro
    : {
        title: paywallText.title,
        subtitle: paywallText.reasons[reason] ?? paywallText.reasons.general,
      };
  const includedMark = isPro && <Icon name="circleCheck" color="success" />;
  const links = [
    { label: paywallText.restore, onPress: () => showOutcome(actions.restorePurchases()) },
    { label: paywallText.terms, onPress: () => router.push('/legal/terms') },
    { label: paywallText.privacy, onPress: () => router.push('/legal/privacy') },
  ];
  const purchaseFooter = (
    <>
      <OutcomeBanner outcome={outcome} />
      {offering && (
        <Button
          size="large"
          label={isPurchasing ? paywallText.waiting : getPurchaseLabel(offering)}
          isBusy={isPurchasing}
          onPress={() => showOutcome(actions.purchase(offering.id))}
        />
      )}
      <Row wraps justify="center" style={styles.links}>
        {links.map((link) => (
          <Button key={link.label} variant="quiet" size="small" {...link} />
        ))}
      </Row>
    </>
  );

  return (
    <Screen
      hero={
        <>
          <HeroIntro art={<VialTrio isOnHeader />} {...intro} />
          <View style={styles.close}>
            <IconButton
              icon="x"
              variant="header"
              label={text.common.close}
              onPress={navigateBack}
            />
          </View>
        </>
      }
      footer={
        isPro ? (
          <Button size="large" label={paywallText.continue} onPress={continueAfterPurchase} />
        ) : (
          purchaseFooter
        )
      }
    >
      <ListCard>
        <ItemRow
          leading={<IconTile name="infinity" />}
          title={paywallText.peptidesFeature}
          subtitle={paywallText.peptidesFeatureHint}
          trailing={includedMark}
        />
        <ItemRow
          leading={<IconTile name="hourglass" />}
          title={paywallText.vialsFeature}
          subtitle={paywallText.vialsFeatureHint}
          trailing={includedMark}
        />
      </ListCard>
      {!isPro && (
        <OfferingList
          offerings={offerings}
          selectedId={offering?.id}
          onSelect={setSelectedId}
          onRetry={retry}
        />
      )}
      {!isPro && offering?.period && (
        <Text variant="small" color="textSecondary" align="center">
          {paywallText.renewalTerms}
        </Text>
      )}
    </Screen>
  );
}

const styles = StyleSheet.create({
  close: { position: 'absolute', top: 12, right: 16 },
  links: { rowGap: 0 },
});
