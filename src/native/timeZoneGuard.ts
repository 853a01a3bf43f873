import { reloadAppAsync } from 'expo';
import { getCalendars } from 'expo-localization';

const getTimeZoneName = (): string | null => getCalendars()[0].timeZone;

const launchTimeZoneName = getTimeZoneName();

/**
 * Runs `callback`, or reloads the app when the phone's time zone is no longer the one at launch.
 * Hermes caches the zone for the life of the runtime (facebook/hermes#1751), so `callback` would
 * read and store wall-clock times of the previous zone.
 */
export function runInCurrentTimeZone(callback: () => void, beforeReload?: () => void): void {
  if (getTimeZoneName() === launchTimeZoneName) return callback();
  beforeReload?.();
  void reloadAppAsync('The time zone changed');
}
