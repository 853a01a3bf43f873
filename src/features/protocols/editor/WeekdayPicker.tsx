import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

import { Chip } from '@/design/Chip';
import { Row } from '@/design/Layout';
import { getWeekdayName, listWeekdays } from '@/i18n/describeSchedule';
import { useAppState } from '@/store/hooks';

interface WeekdayPickerProps {
  value: number[];
  onChange(weekdays: number[]): void;
}

export function WeekdayPicker({ value, onChange }: WeekdayPickerProps): ReactNode {
  const firstWeekday = useAppState((state) => state.locale.firstWeekday);
  return (
    <Row gap="xs">
      {listWeekdays(firstWeekday).map((weekday) => {
        const isSelected = value.includes(weekday);
        const others = value.filter((selected) => selected !== weekday);
        return (
          <Chip
            key={weekday}
            role="checkbox"
            aria-checked={isSelected}
            aria-label={getWeekdayName(weekday)}
            label={getWeekdayName(weekday).charAt(0)}
            isSelected={isSelected}
            onPress={() => onChange(isSelected ? others : [...others, weekday].sort())}
            style={styles.weekday}
          />
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  weekday: { flex: 1, minWidth: 0, paddingHorizontal: 0 },
});
