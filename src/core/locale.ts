/** The phone's regional preferences. */
export interface LocaleSettings {
  /** BCP 47, such as `en-US`. */
  languageTag: string;
  decimalSeparator: string;
  uses24HourClock: boolean;
  /** 0 is Sunday. */
  firstWeekday: number;
}
