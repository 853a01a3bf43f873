import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState, type ReactNode } from 'react';
import { useWindowDimensions } from 'react-native';

import { fromWallClockMs, toWallClockMs } from '@/core/calendar';
import { createMoment, toEpochMs, type TimeZone } from '@/core/moment';
import { Dialog } from '@/design/Dialog';
import { Column } from '@/design/Layout';
import { spacing } from '@/design/tokens';
import { text } from '@/i18n/text';
import type { DateTimePickerProps } from '@/services/platformInputs';

import { systemTimeZone } from './systemClock';

/** The pickers edit wall-clock values, and this zone skips and repeats no time. */
const UTC_NAME = 'UTC';
const UTC: TimeZone = { getOffsetMinutes: () => 0 };

/** The iOS picker has this intrinsic width and does not shrink. */
const IOS_PICKER_WIDTH = 330;

export function IosDateTimePicker({
  title,
  mode,
  value,
  onConfirm,
  onCancel,
}: DateTimePickerProps): ReactNode {
  // iOS decides which day is "Today" in the picker's zone, so a date needs the phone's own zone.
  const zone = mode === 'time' ? UTC : systemTimeZone;
  const [date, setDate] = useState(() => new Date(toEpochMs(value, zone)));
  const dialogWidth = useWindowDimensions().width - 2 * spacing.lg;
  const confirmValue = (): void => onConfirm(createMoment(date.getTime(), zone).dateTime);
  return (
    <Dialog
      title={title}
      actions={[{ label: text.common.done, onPress: confirmValue }]}
      dismissLabel={text.common.cancel}
      onDismiss={onCancel}
    >
      <Column align="center">
        <DateTimePicker
          mode={mode}
          display={mode === 'date' ? 'inline' : 'spinner'}
          timeZoneName={mode === 'time' ? UTC_NAME : undefined}
          value={date}
          style={{ transform: [{ scale: Math.min(1, dialogWidth / IOS_PICKER_WIDTH) }] }}
          onValueChange={(_event, newDate) => setDate(newDate)}
        />
      </Column>
    </Dialog>
  );
}

/**
 * Android has no combined picker, so `datetime` opens the date dialog and then the time dialog.
 * This uses the imperative API: the library's component resets the user's selection whenever a
 * callback prop changes identity.
 */
export function AndroidDateTimePicker({
  mode,
  value,
  uses24HourClock,
  onConfirm,
  onCancel,
}: DateTimePickerProps): null {
  const [step, setStep] = useState(() => ({
    mode: mode === 'time' ? ('time' as const) : ('date' as const),
    date: new Date(toWallClockMs(value)),
  }));
  const cancel = useEffectEvent(() => onCancel());
  const completeStep = useEffectEvent((date: Date) => {
    if (mode === 'datetime' && step.mode === 'date') setStep({ mode: 'time', date });
    else onConfirm(fromWallClockMs(date.getTime()));
  });

  useEffect(() => {
    DateTimePickerAndroid.open({
      mode: step.mode,
      value: step.date,
      is24Hour: uses24HourClock,
      timeZoneName: UTC_NAME,
      onValueChange: (_event, date) => completeStep(date),
      onDismiss: () => cancel(),
      onError: (error) => {
        console.error('DateTimePickerAndroid.open failed.', error);
        cancel();
      },
    });
    return () => void DateTimePickerAndroid.dismiss(step.mode);
  }, [step, uses24HourClock]);

  return null;
}
