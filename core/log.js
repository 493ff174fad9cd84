// A log is one habit's day totals as a dense array, so a streak is one pass over integers.
// Logs are never changed in place: screens compare them by identity.
import { toDay } from './dates.js';

export const EMPTY_LOG = { first: 0, counts: new Uint32Array(0) };

export const countOn = (log, day) => log.counts[day - log.first] ?? 0;

/** The one rule for applying a tap or an undo, on the server and on the device. */
export const addCount = (total, count) => Math.max(0, total + count);

/** A copy with runs written in; a run is `{ day, counts }`, the totals of consecutive days. */
export function withRuns(log, runs) {
  if (runs.length === 0) return log;
  const all = log.counts.length > 0 ? [{ day: log.first, counts: log.counts }, ...runs] : runs;
  let first = Infinity;
  let end = -Infinity;
  for (const run of all) {
    first = Math.min(first, run.day);
    end = Math.max(end, run.day + run.counts.length);
  }
  const counts = new Uint32Array(end - first);
  for (const run of all) counts.set(run.counts, run.day - first);
  return { first, counts };
}

export function logFromCounts(counts) {
  const runs = Object.entries(counts).map(([date, count]) => ({ day: toDay(date), counts: [Math.max(0, count)] }));
  return withRuns(EMPTY_LOG, runs);
}

export function firstLoggedDay({ first, counts }) {
  const index = counts.findIndex((count) => count > 0);
  return index < 0 ? Infinity : first + index;
}
