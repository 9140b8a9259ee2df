import { differenceInCalendarDays, format, isSameDay, isSameYear } from 'date-fns';
import { millisecondsInMinute, minutesInHour } from 'date-fns/constants';
import type { i18n } from 'i18next';

import { toDate, type DateValue } from '../utils/dates';
import { resolveLanguage } from './languages';

/** Formats in the phone's time zone. The examples are English with the 24-hour clock. */
export interface Formatter {
  /** `19:00` */
  formatTime: (value: DateValue) => string;
  /** `Sat 13 Mar` */
  formatDate: (value: DateValue) => string;
  /** `Saturday 13 March 2027` */
  formatFullDate: (value: DateValue) => string;
  /** `Sat 13 Mar, 19:00` */
  formatDateTime: (value: DateValue) => string;
  /** `Saturday 13` */
  formatDay: (value: DateValue) => string;
  /** `March 2027` */
  formatMonth: (value: DateValue) => string;
  /** `Sat` */
  formatWeekday: (value: DateValue) => string;
  /** `Sat 13 Mar, 19:00 – Sun 14 Mar, 02:00` */
  formatDateTimeRange: (start: DateValue, end: DateValue) => string;
  /** `19:00 – 02:00 Sun`. A time that is not on `day`, by default the start's day, names its weekday. */
  formatTimeRange: (start: DateValue, end: DateValue, day?: DateValue) => string;
  /** `just now`, `09:14`, `yesterday, 09:14`, `Thu 11 Mar, 09:14` or, in another year, `11 Mar 2026`. */
  formatRecent: (value: DateValue, nowMs: number) => string;
  /** `6 h 42 min`, rounded down to the minute. */
  formatDuration: (durationMs: number) => string;
  /** `1,240` */
  formatNumber: (value: number) => string;
}

/** Spanish and Portuguese write weekdays and months in lower case, except at the start of a heading. */
function capitalize(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function createFormatter({ language, t }: i18n, uses24HourClock: boolean): Formatter {
  const locale = resolveLanguage([language]).dateLocale;
  const numberFormat = new Intl.NumberFormat(language);

  const createDateFormat = (pattern: string) => (value: DateValue) =>
    format(toDate(value), pattern, { locale });
  const createHeadingFormat = (pattern: string) => (value: DateValue) =>
    capitalize(createDateFormat(pattern)(value));
  const formatTime = createDateFormat(uses24HourClock ? 'HH:mm' : 'h:mm a');
  const formatDate = createDateFormat(t('datePatterns.date'));
  const formatFullDate = createDateFormat(t('datePatterns.fullDate'));
  const formatDateWithYear = createDateFormat(t('datePatterns.dateWithYear'));
  const formatWeekday = createDateFormat(t('datePatterns.weekday'));
  const formatDateTime = (value: DateValue): string => `${formatDate(value)}, ${formatTime(value)}`;

  function formatDateTimeRange(start: DateValue, end: DateValue): string {
    const formatEnd = isSameDay(toDate(start), toDate(end)) ? formatTime : formatDateTime;
    return `${formatDateTime(start)} – ${formatEnd(end)}`;
  }

  function formatTimeRange(start: DateValue, end: DateValue, day: DateValue = start): string {
    const formatBound = (value: DateValue): string =>
      isSameDay(toDate(value), toDate(day))
        ? formatTime(value)
        : `${formatTime(value)} ${formatWeekday(value)}`;
    return `${formatBound(start)} – ${formatBound(end)}`;
  }

  function formatRecent(value: DateValue, nowMs: number): string {
    const date = toDate(value);
    if (Math.abs(nowMs - date.getTime()) < millisecondsInMinute) return t('time.justNow');
    const dayCount = differenceInCalendarDays(nowMs, date);
    if (dayCount === 0) return formatTime(date);
    if (dayCount === 1) return t('time.yesterdayAt', { time: formatTime(date) });
    return isSameYear(date, nowMs) ? formatDateTime(date) : formatDateWithYear(date);
  }

  function formatDuration(durationMs: number): string {
    const totalMinutes = Math.floor(durationMs / millisecondsInMinute);
    const hours = Math.floor(totalMinutes / minutesInHour);
    const minutes = totalMinutes % minutesInHour;
    return t('time.hoursAndMinutes', { hours, minutes: String(minutes).padStart(2, '0') });
  }

  return {
    formatTime,
    formatDate,
    formatFullDate,
    formatDateTime,
    formatDay: createHeadingFormat(t('datePatterns.day')),
    formatMonth: createHeadingFormat(t('datePatterns.month')),
    formatWeekday,
    formatDateTimeRange,
    formatTimeRange,
    formatRecent,
    formatDuration,
    formatNumber: (value) => numberFormat.format(value),
  };
}
