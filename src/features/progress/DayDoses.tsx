import type { ReactNode } from 'react';

import type { LocalDate } from '@/core/calendar';
import { DividedList, Divider } from '@/design/Card';
import { Column } from '@/design/Layout';
import { Caption, Text } from '@/design/Text';
import { text } from '@/i18n/text';
import { useActions, useFormatter } from '@/store/hooks';

import { EntryRow } from '../history/EntryRow';
import { useFocusedQueries } from '../shell/useFocusedQueries';

export function DayDoses({ date }: { date: LocalDate }): ReactNode {
  const { openLogSheet } = useActions();
  const { formatDay } = useFormatter();
  const items = useFocusedQueries().listDayItems(date);
  return (
    <>
      <Divider />
      <Column>
        <Text variant="strong" role="heading">
          {formatDay(date, 'long')}
        </Text>
        {items.length === 0 && <Caption>{text.progress.activity.noDoses}</Caption>}
        <DividedList>
          {items.map((item) => (
            <EntryRow
              key={item.id}
              item={item}
              onPress={() => openLogSheet({ doseItemId: item.id })}
            />
          ))}
        </DividedList>
      </Column>
    </>
  );
}
