import type { ComponentType } from 'react';
import type { TextInputProps } from 'react-native';

import type { LocalDateTime } from '@/core/calendar';

/** The picker is open while it is mounted, and calls exactly one of its two callbacks. */
export interface DateTimePickerProps {
  title: string;
  /** The part of `value` that the user can change. */
  mode: 'date' | 'time' | 'datetime';
  value: LocalDateTime;
  uses24HourClock: boolean;
  onConfirm(value: LocalDateTime): void;
  onCancel(): void;
}

/** Input components that only work on a phone. An entry point supplies them. */
export interface PlatformInputs {
  DateTimePicker: ComponentType<DateTimePickerProps>;
  SheetTextInput: ComponentType<TextInputProps>;
}
