import { router } from 'expo-router';
import type { ReactNode } from 'react';

import type { ProtocolOverview } from '@/core/model';
import { getVialForecast } from '@/core/vialForecast';
import { getVialWarning } from '@/core/vialWarning';
import { Badge } from '@/design/Badge';
import { Banner } from '@/design/Banner';
import { Card } from '@/design/Card';
import { Icon } from '@/design/Icon';
import { Column, Row } from '@/design/Layout';
import { Caption, Text } from '@/design/Text';
import { Touchable } from '@/design/Touchable';
import { text } from '@/i18n/text';
import { useFormatter, useIsPro, useToday } from '@/store/hooks';

import { openPaywall } from '../paywall/openPaywall';
import { useFocusedQueries } from '../shell/useFocusedQueries';
import { VialLevel } from './VialLevel';
import { VialWarningBanner } from './VialWarningBanner';

const vialText = text.vials;

function VialStatus({ protocol }: { protocol: ProtocolOverview }): ReactNode {
  const today = useToday();
  const warning = getVialWarning(protocol, today);
  const leftoverCount = getVialForecast(protocol, today)?.dosesLeftAtUseBy ?? 0;
  return (
    <>
      {warning && <VialWarningBanner warning={warning} />}
      {leftoverCount > 0 && warning?.kind !== 'expired' && (
        <Banner
          icon="calendarClock"
          tone={warning ? 'neutral' : 'warning'}
          message={vialText.forecast.leftAtUseBy(leftoverCount)}
        />
      )}
      {protocol.state === 'paused' && (
        <Banner icon="pause" tone="neutral" message={vialText.forecast.paused} />
      )}
    </>
  );
}

export function VialCard({ protocol }: { protocol: ProtocolOverview }): ReactNode {
  const { formatDate } = useFormatter();
  const isPro = useIsPro();
  const hasVials = useFocusedQueries().listVials(protocol.id, 1).length > 0;
  if (protocol.state === 'finished' && !hasVials) return null;

  const vial = isPro ? protocol.openVial : null;
  const href = `/protocols/${protocol.id}/vial${hasVials ? '' : '/new'}`;
  const placeholder = isPro ? vialText.none : vialText.locked;
  return (
    <Touchable
      onPress={() => (isPro ? router.push(href) : openPaywall({ reason: 'vial', next: href }))}
    >
      <Card>
        <Row gap="lg">
          <VialLevel vial={vial} color={protocol.color} height={vial ? 84 : 56} />
          {vial ? (
            <Column fills>
              <Caption>{vialText.currentVial}</Caption>
              <Text variant="heading">
                {vialText.dosesLeftOf(vial.dosesRemaining, vial.totalDoses)}
              </Text>
              <Caption>{vialText.useBy(formatDate(vial.useBy))}</Caption>
            </Column>
          ) : (
            <Column fills>
              <Text variant="strong">{placeholder.title}</Text>
              <Caption>{placeholder.message}</Caption>
            </Column>
          )}
          {isPro ? (
            <Icon name="chevronRight" color="textSecondary" size={18} />
          ) : (
            <Badge tone="primary" icon="lock" label={vialText.locked.badge} />
          )}
        </Row>
        {vial && <VialStatus protocol={protocol} />}
      </Card>
    </Touchable>
  );
}
