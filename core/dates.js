// A date is 'YYYY-MM-DD'; a day is the count of days since 1970-01-01. Loops use days, which cost
// nothing on Hermes. Nothing here reads the clock or the process's time zone.
import { UTCDateMini } from '@date-fns/utc/date/mini';
import { startOfWeek } from 'date-fns/startOfWeek';

export const DAY_MS = 86_400_000;
export const EVERY_DAY = [0, 1, 2, 3, 4, 5, 6];

export const toDay = (date) => Date.UTC(+date.slice(0, 4), date.slice(5, 7) - 1, +date.slice(8, 10)) / DAY_MS;
export const toDate = (day) => new Date(day * DAY_MS).toISOString().slice(0, 10);
export const shiftDate = (date, days) => toDate(toDay(date) + days);
export const weekdayOf = (day) => (day + 4) % 7;

/** The form that date-fns takes without consulting the process's zone. */
export const utcDate = (date) => new UTCDateMini(toDay(date) * DAY_MS);

export const firstDayOfWeek = (date, weekStartsOn) => startOfWeek(utcDate(date), { weekStartsOn }).getTime() / DAY_MS;

export function weekDates(date, weekStartsOn) {
  const first = firstDayOfWeek(date, weekStartsOn);
  return EVERY_DAY.map((offset) => toDate(first + offset));
}

export const weekdaysFrom = (weekStartsOn) => EVERY_DAY.map((offset) => (weekStartsOn + offset) % 7);
