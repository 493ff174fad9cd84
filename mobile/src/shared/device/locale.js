import { wallClock } from '@wellness/core/zones';
import { getCalendars } from 'expo-localization';

export function readClock() {
  const timeZone = getCalendars()[0].timeZone ?? 'UTC';
  const { date, time } = wallClock(Date.now(), timeZone);
  return { today: date, time, timeZone };
}

export const uses24HourClock = () => getCalendars()[0].uses24hourClock ?? true;

/** 0 is Sunday; the platforms count from Sunday = 1. */
export const localeWeekStart = () => (getCalendars()[0].firstWeekday ?? 2) - 1;
