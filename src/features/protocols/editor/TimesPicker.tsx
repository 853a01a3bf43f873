import type { ReactNode } from 'react';

import { toDateTime, toTime, type LocalTime } from '@/core/calendar';
import { Button, IconButton } from '@/design/Button';
import { Row } from '@/design/Layout';
import { createThemedStyles } from '@/design/theme';
import { radius, spacing } from '@/design/tokens';
import { text } from '@/i18n/text';
import { useFormatter, useToday } from '@/store/hooks';

import { useDateTimePicker } from '../../forms/useDateTimePicker';

const editorText = text.protocols.editor;
const PICKER_START_TIME = '12:00';

interface TimesPickerProps {
  value: LocalTime[];
  onChange(times: LocalTime[]): void;
}

export function TimesPicker({ value, onChange }: TimesPickerProps): ReactNode {
  const styles = useStyles();
  const { formatTime } = useFormatter();
  const today = useToday();
  const [picker, openPicker] = useDateTimePicker();
  const omitTime = (omitted: LocalTime | null): LocalTime[] =>
    value.filter((time) => time !== omitted);

  function pickTime(replacedTime: LocalTime | null): void {
    openPicker({
      title: editorText.timeOfDay,
      mode: 'time',
      value: toDateTime(today, replacedTime ?? PICKER_START_TIME),
      onConfirm: (picked) =>
        onChange([...new Set([...omitTime(replacedTime), toTime(picked)])].sort()),
    });
  }

  return (
    <Row wraps>
      {value.map((time) => (
        <Row key={time} style={styles.time}>
          <Button
            variant="link"
            color="textPrimary"
            label={formatTime(time)}
            accessibilityLabel={editorText.changeTime(formatTime(time))}
            onPress={() => pickTime(time)}
          />
          <IconButton
            icon="x"
            variant="quiet"
            label={editorText.removeTime(formatTime(time))}
            onPress={() => onChange(omitTime(time))}
          />
        </Row>
      ))}
      <Button
        variant="link"
        icon="plus"
        label={editorText.addTime}
        onPress={() => pickTime(null)}
      />
      {picker}
    </Row>
  );
}

const useStyles = createThemedStyles(({ colors }) => ({
  time: {
    gap: 0,
    paddingLeft: spacing.sm,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.outline,
  },
}));
