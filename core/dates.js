// A date is 'YYYY-MM-DD'; a day is the count of days since 1970-01-01. Loops use days, which cost
// nothing on Hermes. Nothing here depends on the clock or the process's time zone.
import { startOfWeek } from 'date-fns/startOfWeek';

export const MINUTE_MS = 60_000;
export const DAY_MS = 86_400_000;
export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

export const toDay = (date) => Date.UTC(+date.slice(0, 4), date.slice(5, 7) - 1, +date.slice(8, 10)) / DAY_MS;
export const toDate = (day) => new Date(day * DAY_MS).toISOString().slice(0, 10);
export const shiftDate = (date, days) => toDate(toDay(date) + days);
export const weekdayOf = (day) => (day + 4) % 7;

/**
 * The form that date-fns takes. It is written and read through the same local fields, so the zone cancels
 * out. @date-fns/utc is no help: under a test's fake clock it quietly falls back to local time.
 */
export const calendarDate = (date) => new Date(+date.slice(0, 4), date.slice(5, 7) - 1, +date.slice(8, 10), 12);

export function firstDayOfWeek(date, weekStartsOn) {
  const first = startOfWeek(calendarDate(date), { weekStartsOn });
  return Date.UTC(first.getFullYear(), first.getMonth(), first.getDate()) / DAY_MS;
}

export function weekDates(date, weekStartsOn) {
  const first = firstDayOfWeek(date, weekStartsOn);
  return EVERY_DAY.map((offset) => toDate(first + offset));
}

export const weekdaysFrom = (weekStartsOn) => EVERY_DAY.map((offset) => (weekStartsOn + offset) % 7);
