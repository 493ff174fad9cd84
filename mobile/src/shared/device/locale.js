import { getCalendars } from 'expo-localization';

export const deviceTimeZone = () => getCalendars()[0].timeZone ?? 'UTC';
export const uses24HourClock = () => getCalendars()[0].uses24hourClock ?? true;

/** 0 is Sunday; the platforms count from Sunday = 1. */
export const localeWeekStart = () => (getCalendars()[0].firstWeekday ?? 2) - 1;
