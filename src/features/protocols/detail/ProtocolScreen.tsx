import { router } from 'expo-router';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import type { ProtocolOverview } from '@/core/model';
import { Button, IconButton } from '@/design/Button';
import { ListCard } from '@/design/Card';
import { BackHeader } from '@/design/Headers';
import { IconTile } from '@/design/Icon';
import { ItemRow } from '@/design/ItemRow';
import { Cell, Column, Row } from '@/design/Layout';
import { ScreenFrame } from '@/design/Screen';
import { Text } from '@/design/Text';
import { spacing } from '@/design/tokens';
import { describeSchedule } from '@/i18n/describeSchedule';
import { joinDetails } from '@/i18n/format';
import { text } from '@/i18n/text';
import { useActions, useAppState, useFormatter } from '@/store/hooks';

import { EntryList } from '../../history/EntryList';
import { VialCard } from '../../vials/VialCard';
import { PhaseBadge } from '../PhaseBadge';
import { WithRouteProtocol } from '../WithRouteProtocol';
import { ProtocolActions } from './ProtocolActions';
import { ScheduleCard } from './ScheduleCard';

const detailText = text.protocols.detail;
const SHORT_NAME_LENGTH = 30;

function ProtocolSummary({ protocol }: { protocol: ProtocolOverview }): ReactNode {
  const { openLogSheet } = useActions();
  const formatter = useFormatter();
  const firstWeekday = useAppState((state) => state.locale.firstWeekday);
  return (
    <Column gap="md">
      <Column style={styles.heading}>
        <Row wraps>
          <Cell minWidth={170}>
            <Text
              variant={protocol.name.length > SHORT_NAME_LENGTH ? 'heading' : 'title'}
              role="heading"
            >
              {protocol.name}
            </Text>
          </Cell>
          <PhaseBadge protocol={protocol} />
        </Row>
        <Text color="textSecondary">
          {joinDetails(
            formatter.formatDose(protocol.doseAmount, protocol.doseUnit),
            describeSchedule(protocol, firstWeekday, formatter),
          )}
        </Text>
      </Column>
      <ScheduleCard protocol={protocol} />
      <VialCard protocol={protocol} />
      <ProtocolActions protocol={protocol} />
      <Row wraps justify="space-between">
        <Text variant="strong" role="heading" style={styles.heading}>
          {detailText.history}
        </Text>
        <Button
          variant="link"
          size="small"
          icon="plus"
          label={detailText.logDose}
          onPress={() => openLogSheet({ protocolId: protocol.id })}
        />
      </Row>
    </Column>
  );
}

function ProtocolDetail({ protocol }: { protocol: ProtocolOverview }): ReactNode {
  const editButton = (
    <IconButton
      icon="pencil"
      label={detailText.edit}
      onPress={() => router.push(`/protocols/${protocol.id}/edit`)}
    />
  );
  return (
    <ScreenFrame header={<BackHeader action={editButton} />}>
      <EntryList
        filter={{ protocolIds: [protocol.id] }}
        layout="singleProtocol"
        header={<ProtocolSummary protocol={protocol} />}
        emptyContent={
          <ListCard>
            <ItemRow
              leading={<IconTile name="history" color="textSecondary" />}
              title={text.history.empty.title}
              subtitle={text.history.empty.message}
            />
          </ListCard>
        }
      />
    </ScreenFrame>
  );
}

export function ProtocolScreen(): ReactNode {
  return (
    <WithRouteProtocol>{(protocol) => <ProtocolDetail protocol={protocol} />}</WithRouteProtocol>
  );
}

const styles = StyleSheet.create({
  heading: { paddingHorizontal: spacing.xs },
});
