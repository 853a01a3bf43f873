import { useState, type ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { countDaysBetween } from '@/core/calendar';
import type { ProtocolOverview, Vial } from '@/core/model';
import { getVialForecast } from '@/core/vialForecast';
import { getVialWarning } from '@/core/vialWarning';
import { Badge } from '@/design/Badge';
import { Banner } from '@/design/Banner';
import { Button } from '@/design/Button';
import { Card } from '@/design/Card';
import { Cell, Column, Row } from '@/design/Layout';
import { Caption, Text } from '@/design/Text';
import { spacing } from '@/design/tokens';
import { text } from '@/i18n/text';
import { useActions, useFormatter, useToday } from '@/store/hooks';

import { WholeNumberDialog } from '../forms/WholeNumberDialog';
import { describeForecast } from './describeForecast';
import { VialLevel } from './VialLevel';
import { VialTimeline } from './VialTimeline';
import { VialWarningBanner } from './VialWarningBanner';

const vialText = text.vials;

function VialFacts({ vial, isUseBySoon }: { vial: Vial; isUseBySoon: boolean }): ReactNode {
  const { formatDate } = useFormatter();
  const daysLeft = countDaysBetween(useToday(), vial.useBy);
  return (
    <Cell minWidth={140} gap="sm" align="flex-start">
      <Column accessible>
        <Text variant="display">
          {vial.dosesRemaining}
          <Text variant="heading" color="textSecondary">
            {` ${vialText.ofTotal(vial.totalDoses)}`}
          </Text>
        </Text>
        <Text variant="strong">{vialText.dosesLeftCaption}</Text>
      </Column>
      <Column>
        <Caption>{vialText.opened(formatDate(vial.openedAt))}</Caption>
        <Caption>{vialText.useBy(formatDate(vial.useBy))}</Caption>
        {vial.lot !== '' && <Caption>{vialText.lot(vial.lot)}</Caption>}
      </Column>
      {daysLeft < 0 ? (
        <Badge tone="error" icon="circleAlert" label={vialText.expired} />
      ) : (
        <Badge
          tone={isUseBySoon ? 'warning' : 'neutral'}
          icon="hourglass"
          label={vialText.daysToUseBy(daysLeft)}
        />
      )}
    </Cell>
  );
}

interface OpenVialCardProps {
  protocol: ProtocolOverview;
  vial: Vial;
  onStartVial(): void;
}

export function OpenVialCard({ protocol, vial, onStartVial }: OpenVialCardProps): ReactNode {
  const { updateVial } = useActions();
  const today = useToday();
  const [isCorrecting, setIsCorrecting] = useState(false);
  const forecast = getVialForecast(protocol, today);
  const warning = getVialWarning(protocol, today);
  const forecastSentence = describeForecast(protocol, forecast, useFormatter());
  const hasLeftover = forecast !== null && forecast.dosesLeftAtUseBy > 0;

  return (
    <Card>
      <Row wraps gap="lg" style={styles.summary}>
        <VialLevel vial={vial} color={protocol.color} height={152} />
        <VialFacts vial={vial} isUseBySoon={warning?.kind === 'useBySoon'} />
      </Row>
      {forecast && <VialTimeline vial={vial} forecast={forecast} color={protocol.color} />}
      {warning && <VialWarningBanner warning={warning} />}
      {forecastSentence !== null && (
        <Banner
          icon="calendarClock"
          tone={hasLeftover && !warning ? 'warning' : 'neutral'}
          message={forecastSentence}
        />
      )}
      <Row wraps>
        <Cell minWidth={150}>
          <Button
            variant="tonal"
            label={vialText.correctCount}
            onPress={() => setIsCorrecting(true)}
          />
        </Cell>
        <Cell minWidth={150}>
          <Button label={vialText.startNew} onPress={onStartVial} />
        </Cell>
      </Row>
      {isCorrecting && (
        <WholeNumberDialog
          title={vialText.correctCount}
          message={vialText.correctCountMessage(vial.totalDoses)}
          label={vialText.editor.dosesRemaining}
          value={vial.dosesRemaining}
          range={{ min: 0, max: vial.totalDoses }}
          onSave={(dosesRemaining) => updateVial(vial.id, { dosesRemaining })}
          onClose={() => setIsCorrecting(false)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  summary: { paddingLeft: spacing.sm, paddingTop: spacing.xs },
});
