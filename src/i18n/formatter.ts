import { format } from 'date-fns/format';
import { enUS } from 'date-fns/locale/en-US';
import { ja } from 'date-fns/locale/ja';

import { addDays, createInstant, getLocalDate, getLocalTime } from '../../server/src/domain/dates';
import type { LocalDate, LocalTime, Timestamp } from '../../server/src/domain/records';
import { resources, type Language } from './resources';

const DATE_LOCALES = { en: enUS, ja };

export type DateStyle = keyof (typeof resources)['en']['common']['datePatterns'];

export interface Formatter {
  formatDate(date: LocalDate, style: DateStyle): string;
  /** "Today", "Yesterday", or the date, with the year when it is not the current one. */
  formatDay(date: LocalDate): string;
  /** `7:10` for `07:10`. */
  formatTime(time: LocalTime): string;
  /** The day and the time of day as recorded. */
  formatDayAndTime(timestamp: Timestamp): string;
  formatDateRange(from: LocalDate, to: LocalDate): string;
  /** With thousands separators and exactly `fractionDigits` decimals, or at most 2 by default. */
  formatNumber(value: number, fractionDigits?: number): string;
}

export function formatNumber(value: number, fractionDigits?: number): string {
  // Both languages write numbers alike, and Intl.NumberFormat is slow on Hermes for Android.
  const text =
    fractionDigits === undefined ? String(Number(value.toFixed(2))) : value.toFixed(fractionDigits);
  return text.replace(/\d+/, (digits) => digits.replace(/\B(?=(\d{3})+$)/g, ','));
}

export function formatTime(time: LocalTime): string {
  return time.replace(/^0/, '');
}

export function createFormatter(language: Language, today: LocalDate): Formatter {
  const { datePatterns, dates } = resources[language].common;
  const isThisYear = (date: LocalDate): boolean => date.slice(0, 4) === today.slice(0, 4);

  function formatDate(date: LocalDate, style: DateStyle): string {
    const locale = DATE_LOCALES[language];
    return format(createInstant(date, '12:00'), datePatterns[style], { locale });
  }

  function formatDay(date: LocalDate): string {
    if (date === today) return dates.today;
    if (date === addDays(today, -1)) return dates.yesterday;
    return formatDate(date, isThisYear(date) ? 'dayWithWeekday' : 'full');
  }

  return {
    formatDate,
    formatDay,
    formatTime,
    formatNumber,
    formatDayAndTime: (timestamp) =>
      [formatDay(getLocalDate(timestamp)), formatTime(getLocalTime(timestamp))].join(
        dates.timeSeparator,
      ),
    formatDateRange: (from, to) =>
      [
        formatDate(from, isThisYear(from) ? 'day' : 'full'),
        formatDate(to, from.slice(0, 4) === to.slice(0, 4) || isThisYear(to) ? 'day' : 'full'),
      ].join(dates.rangeSeparator),
  };
}
