import { useState, type ReactNode } from 'react';

import {
  fromWallClockMs,
  toDate,
  toDateTime,
  toTime,
  toWallClockMs,
  type LocalDateTime,
} from '@/core/calendar';
import { Dialog } from '@/design/Dialog';
import { TextField } from '@/design/TextField';
import { text } from '@/i18n/text';
import type { DateTimePickerProps } from '@/services/platformInputs';

function isValidDateTime(value: LocalDateTime): boolean {
  const wallClockMs = toWallClockMs(value);
  return !Number.isNaN(wallClockMs) && fromWallClockMs(wallClockMs) === value;
}

/** Stands in for the phone's picker in the browser and in tests. */
export function TypedDateTimePicker(props: DateTimePickerProps): ReactNode {
  const { title, mode, value, onConfirm, onCancel } = props;
  const [date, setDate] = useState(toDate(value));
  const [time, setTime] = useState(toTime(value));
  const [error, setError] = useState<string>();

  function confirmValue(): void {
    const dateTime = toDateTime(date.trim(), time.trim().padStart(5, '0'));
    if (isValidDateTime(dateTime)) onConfirm(dateTime);
    else setError('Use the format shown, such as 2027-03-01 and 08:00.');
  }

  return (
    <Dialog
      title={title}
      actions={[{ label: text.common.done, onPress: confirmValue }]}
      dismissLabel={text.common.cancel}
      onDismiss={onCancel}
    >
      {mode !== 'time' && (
        <TextField label="Date (YYYY-MM-DD)" value={date} error={error} onChangeText={setDate} />
      )}
      {mode !== 'date' && (
        <TextField label="Time (HH:mm)" value={time} error={error} onChangeText={setTime} />
      )}
    </Dialog>
  );
}
