import {
  addDays,
  countDaysBetween,
  MINUTES_PER_DAY,
  toWallClockMs,
  type LocalDate,
  type LocalDateTime,
  type LocalTime,
} from '@/core/calendar';
import type { LocaleSettings } from '@/core/locale';
import type { DoseUnit } from '@/core/model';

import { commonText } from './text/common';

const DATE_STYLES = {
  short: { month: 'short', day: 'numeric' },
  medium: { weekday: 'short', month: 'short', day: 'numeric' },
  long: { weekday: 'long', month: 'long', day: 'numeric' },
  month: { month: 'short' },
} satisfies Record<string, Intl.DateTimeFormatOptions>;

/** short: Jan 11. medium: Mon, Jan 11. long: Monday, January 11. month: Jan. */
export type DateStyle = keyof typeof DATE_STYLES;

/** Formats values as the phone's region does. Date parameters also accept a `LocalDateTime`. */
export interface Formatter {
  formatTime(value: LocalTime | LocalDateTime): string;
  /** Adds the year when it is not the current one. */
  formatDate(date: LocalDate, style?: DateStyle): string;
  /** Yesterday, Today, Tomorrow, or else the date. */
  formatDay(date: LocalDate, style?: DateStyle): string;
  formatDayAndTime(dateTime: LocalDateTime, style?: DateStyle): string;
  formatDaysAgo(date: LocalDate): string;
  formatAmount(amount: number): string;
  formatDose(amount: number, unit: DoseUnit): string;
  formatCount(count: number): string;
}

const NO_BREAK_SPACE = '\u00a0';
/** Within this many days, a date in another year needs no year to be understood. */
const NEARBY_DAY_COUNT = 120;

// Constructing an Intl formatter is slow on Hermes.
const dateFormats = new Map<string, Intl.DateTimeFormat>();

function getDateFormat(
  languageTag: string,
  style: DateStyle,
  hasYear: boolean,
): Intl.DateTimeFormat {
  const key = [languageTag, style, hasYear].join();
  const options: Intl.DateTimeFormatOptions = { ...DATE_STYLES[style], timeZone: 'UTC' };
  const dateFormat =
    dateFormats.get(key) ??
    new Intl.DateTimeFormat(languageTag, hasYear ? { ...options, year: 'numeric' } : options);
  dateFormats.set(key, dateFormat);
  return dateFormat;
}

export function createFormatter(locale: LocaleSettings, today: LocalDate): Formatter {
  const formatTime: Formatter['formatTime'] = (value) => {
    const time = value.slice(-5);
    if (locale.uses24HourClock) return time;
    const hour = Number(time.slice(0, 2));
    const period = hour < 12 ? commonText.am : commonText.pm;
    return `${hour % 12 || 12}${time.slice(2)}${NO_BREAK_SPACE}${period}`;
  };
  const formatDate: Formatter['formatDate'] = (date, style = 'medium') => {
    const hasYear =
      style !== 'month' &&
      date.slice(0, 4) !== today.slice(0, 4) &&
      Math.abs(countDaysBetween(today, date)) > NEARBY_DAY_COUNT;
    return getDateFormat(locale.languageTag, style, hasYear).format(toWallClockMs(date));
  };
  const dayNames = {
    [addDays(today, -1)]: commonText.yesterday,
    [today]: commonText.today,
    [addDays(today, 1)]: commonText.tomorrow,
  };
  const formatDay: Formatter['formatDay'] = (date, style) =>
    dayNames[date.slice(0, 10)] ?? formatDate(date, style);
  const formatAmount: Formatter['formatAmount'] = (amount) =>
    String(amount).replace('.', locale.decimalSeparator);

  return {
    formatTime,
    formatDate,
    formatDay,
    formatAmount,
    formatDayAndTime: (dateTime, style) => `${formatDay(dateTime, style)}, ${formatTime(dateTime)}`,
    formatDaysAgo: (date) =>
      dayNames[date.slice(0, 10)] ?? commonText.daysAgo(countDaysBetween(date, today)),
    formatDose: (amount, unit) => `${formatAmount(amount)}${NO_BREAK_SPACE}${unit}`,
    formatCount: (count) => count.toLocaleString(locale.languageTag),
  };
}

/** `rate` is from 0 to 1. Only a perfect rate reads 100%. */
export function formatPercent(rate: number | null): string {
  if (rate === null) return commonText.noValue;
  return `${Math.min(Math.round(rate * 100), rate < 1 ? 99 : 100)}%`;
}

/** The two largest units: 3d 4h, 2h 19m or 19m. */
export function formatDuration(minuteCount: number): string {
  const days = Math.floor(minuteCount / MINUTES_PER_DAY);
  const hours = Math.floor((minuteCount % MINUTES_PER_DAY) / 60);
  return commonText.duration(days, hours, minuteCount % 60);
}

export function joinDetails(...parts: (string | false | null | undefined)[]): string {
  return parts.filter(Boolean).join(' · ');
}
