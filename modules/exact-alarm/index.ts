import { requireNativeModule } from 'expo';

interface ExactAlarmModule {
  canScheduleExactAlarms(): boolean;
  /** Opens the app's "Alarms & reminders" setting, which exists from Android 12. */
  openSettings(): Promise<void>;
}

/** Android only. */
export function getExactAlarmModule(): ExactAlarmModule {
  return requireNativeModule<ExactAlarmModule>('ExactAlarm');
}
