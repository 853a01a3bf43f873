import { useState, type ReactNode } from 'react';
import { Keyboard } from 'react-native';

import type { DateTimePickerProps } from '@/services/platformInputs';
import { useAppState } from '@/store/hooks';

import { usePlatformInputs } from './platformInputs';

type PickerRequest = Omit<DateTimePickerProps, 'uses24HourClock' | 'onCancel'>;

/** Returns the element to render, and the function that opens the phone's picker in it. */
export function useDateTimePicker(): [picker: ReactNode, open: (request: PickerRequest) => void] {
  const { DateTimePicker } = usePlatformInputs();
  const uses24HourClock = useAppState((state) => state.locale.uses24HourClock);
  const [request, setRequest] = useState<PickerRequest | null>(null);

  const picker = request && (
    <DateTimePicker
      {...request}
      uses24HourClock={uses24HourClock}
      onCancel={() => setRequest(null)}
      onConfirm={(value) => {
        setRequest(null);
        request.onConfirm(value);
      }}
    />
  );
  function openPicker(newRequest: PickerRequest): void {
    Keyboard.dismiss();
    setRequest(newRequest);
  }
  return [picker, openPicker];
}
