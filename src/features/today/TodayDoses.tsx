import type { ReactNode } from 'react';
import Animated, { LayoutAnimationConfig, ZoomIn } from 'react-native-reanimated';

import { toDate } from '@/core/calendar';
import { getEntryTime, isScheduledItem } from '@/core/doseItem';
import type { DoseItem } from '@/core/model';
import { ListCard } from '@/design/Card';
import { IconTile } from '@/design/Icon';
import { ItemRow } from '@/design/ItemRow';
import { Column } from '@/design/Layout';
import { Text } from '@/design/Text';
import { MOTION_MS } from '@/design/tokens';
import { joinDetails } from '@/i18n/format';
import { text } from '@/i18n/text';
import { useActions, useAppState, useFormatter, useProtocol, useToday } from '@/store/hooks';

import { describeDueDate } from '../doseLog/describeDueDate';
import { MissedControls } from '../doseLog/MissedControls';
import { OutcomeBadge } from '../doseLog/OutcomeBadge';
import { PendingControls } from '../doseLog/PendingControls';
import { ProtocolTile } from '../protocols/ProtocolTile';

function DoseRow({ item, isPrimary }: { item: DoseItem; isPrimary: boolean }): ReactNode {
  const { openLogSheet } = useActions();
  const formatter = useFormatter();
  const today = useToday();
  const protocol = useProtocol(item.protocolId);
  if (!protocol) return null;

  const time = getEntryTime(item);
  const isPending = item.status === 'pending' && isScheduledItem(item);
  const details = joinDetails(
    formatter.formatDose(item.amount, item.unit),
    toDate(time) === today ? formatter.formatTime(time) : formatter.formatDayAndTime(time),
  );
  const siteOffer = item.status === 'injected' && item.site === null && (
    <>
      {' · '}
      <Text variant="captionStrong" color="primary">
        {text.doses.addSite}
      </Text>
    </>
  );
  return (
    <Column>
      <ItemRow
        leading={<ProtocolTile color={protocol.color} />}
        isLeadingOptional
        title={protocol.name}
        footnote={describeDueDate(item, formatter)}
        subtitle={
          <>
            {details}
            {siteOffer}
          </>
        }
        trailing={
          !isPending && (
            <Animated.View entering={ZoomIn.duration(MOTION_MS.fade)}>
              <OutcomeBadge item={item} />
            </Animated.View>
          )
        }
        controls={
          isPending && <PendingControls item={item} name={protocol.name} isPrimary={isPrimary} />
        }
        onPress={() => openLogSheet({ doseItemId: item.id })}
      />
      {item.status === 'missed' && <MissedControls doseItemId={item.id} />}
    </Column>
  );
}

export function TodayDoses(): ReactNode {
  const items = useAppState((state) => state.todayItems);
  const firstPendingItem = items.find(({ status }) => status === 'pending');
  return (
    <LayoutAnimationConfig skipEntering>
      <ListCard>
        {items.length === 0 && (
          <ItemRow
            leading={<IconTile name="moon" />}
            title={text.today.noDoses}
            subtitle={text.today.noDosesHint}
          />
        )}
        {items.map((item) => (
          <DoseRow key={item.id} item={item} isPrimary={item === firstPendingItem} />
        ))}
      </ListCard>
    </LayoutAnimationConfig>
  );
}
