// Between instants and wall clocks. Hermes keeps a stale zone in Date's local methods and lacks what
// @date-fns/tz needs, so this uses only Intl.DateTimeFormat.
import { DAY_MS, shiftDate, toDate, toDay } from './dates.js';

const formatters = new Map();

function formatterFor(timeZone) {
  const key = timeZone.toLowerCase();
  if (!formatters.has(key)) {
    const fields = ['year', 'month', 'day', 'hour', 'minute', 'second'].map((field) => [field, 'numeric']);
    formatters.set(
      key,
      new Intl.DateTimeFormat('en-US', { timeZone, hourCycle: 'h23', ...Object.fromEntries(fields) }),
    );
  }
  return formatters.get(key);
}

export function isTimeZone(name) {
  try {
    formatterFor(name);
    return true;
  } catch {
    return false;
  }
}

/** Milliseconds that the zone's clocks are ahead of UTC at an instant. */
export function zoneOffset(instant, timeZone) {
  const [month, day, year, hour, minute, second] = formatterFor(timeZone).format(instant).match(/\d+/g).map(Number);
  return Date.UTC(year, month - 1, day, hour % 24, minute, second) - Math.floor(instant / 1000) * 1000;
}

export function wallClock(instant, timeZone) {
  const shifted = instant + zoneOffset(instant, timeZone);
  return { date: toDate(Math.floor(shifted / DAY_MS)), time: new Date(shifted).toISOString().slice(11, 16) };
}

export const localDate = (instant, timeZone) => wallClock(instant, timeZone).date;

/** A time that the clocks skip moves forward by the gap; one that they repeat is its first passing. */
export function instantAt(date, time, timeZone) {
  const wall = toDay(date) * DAY_MS + (time.slice(0, 2) * 60 + +time.slice(3)) * 60_000;
  const before = zoneOffset(wall - DAY_MS, timeZone);
  if (zoneOffset(wall - before, timeZone) === before) return wall - before;
  const after = zoneOffset(wall + DAY_MS, timeZone);
  return zoneOffset(wall - after, timeZone) === after ? wall - after : wall - before;
}

export const nextMidnight = (instant, timeZone) =>
  instantAt(shiftDate(localDate(instant, timeZone), 1), '00:00', timeZone);
