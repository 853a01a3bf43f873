import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { Platform } from 'react-native';

import type { PlatformInputs } from '@/services/platformInputs';

import { AndroidDateTimePicker, IosDateTimePicker } from './NativeDateTimePicker';

export const nativeInputs: PlatformInputs = {
  DateTimePicker: Platform.OS === 'ios' ? IosDateTimePicker : AndroidDateTimePicker,
  SheetTextInput: BottomSheetTextInput,
};
