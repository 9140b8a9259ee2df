import { eachDayOfInterval, endOfWeek, formatISO, parseISO, startOfWeek } from 'date-fns';

/** A `Date`, epoch milliseconds or an ISO 8601 string. A `YYYY-MM-DD` string means local midnight. */
export type DateValue = Date | number | string;

const SUNDAY_FIRST = { weekStartsOn: 0 } as const;

export function toDate(value: DateValue): Date {
  return typeof value === 'string' ? parseISO(value) : new Date(value);
}

/** Returns the local calendar day as `YYYY-MM-DD`. */
export function toDateKey(value: DateValue): string {
  return formatISO(toDate(value), { representation: 'date' });
}

/** Returns the date keys of the week that contains `value`, from Sunday to Saturday. */
export function listWeekDays(value: DateValue): string[] {
  const date = toDate(value);
  const week = { start: startOfWeek(date, SUNDAY_FIRST), end: endOfWeek(date, SUNDAY_FIRST) };
  return eachDayOfInterval(week).map(toDateKey);
}
