// Fits reminders into the few requests that a phone keeps, so they ring for as long as possible with the app
// unopened. A repeating trigger lasts for ever but cannot skip a day; a dated one is exact but rings once.
import { DAY_MS, EVERY_DAY, toDate, toDay, weekdayOf } from './dates.js';
import { reminderSlots } from './reminderSlots.js';
import { localDate, zoneCalendar } from './zones.js';

// Dated requests further out would cost a native call each at every check-off, for little gain.
const HORIZON_DAYS = 126;

// A plan that lasts this long is good enough to keep naming its habits.
const GOOD_COVER_MS = 14 * DAY_MS;

// When a slot may become one neutrally worded daily request, from the most exact plan to the longest.
const NEUTRAL_POLICIES = [
  () => false,
  (week) => week.every((run) => run.repeats && run.neverSilent),
  (week) => week.every((run) => run.neverSilent),
];

const sameIds = (a, b) => a.length === b.length && a.every((id, index) => id === b[index]);
const rings = (slot, habitIds) => habitIds.length > 0 || slot.mealIds.length > 0;

/** A slot's next seven days. Each starts a run of weekly recurrences, which `repeats` if all are alike. */
function weekOf(slot, { today, horizon, now, instantOn }) {
  const firstDay = instantOn(today, slot.time) > now ? today : today + 1;
  return EVERY_DAY.map((offset) => {
    const day = firstDay + offset;
    const habitIds = slot.usualHabitIds(weekdayOf(day));
    const run = { day, habitIds, repeats: true, neverSilent: rings(slot, habitIds) };
    for (let next = day; next < slot.usualFrom && next <= horizon; next += 7) {
      const actual = slot.habitIdsOn(next);
      run.repeats &&= sameIds(actual, habitIds);
      run.neverSilent &&= rings(slot, actual);
    }
    return run;
  });
}

/** The requests that would cover a slot, each with the day of its first ring. */
function needsOf({ slot, week }, mayBeNeutral, horizon) {
  const [first] = week;
  if (week.every((run) => run.repeats && run.neverSilent && sameIds(run.habitIds, first.habitIds))) {
    return [{ type: 'daily', slot, day: first.day, habitIds: first.habitIds }];
  }
  if (mayBeNeutral(week)) {
    return [{ type: 'daily', slot, day: first.day, habitIds: slot.allHabitIds, neutral: true }];
  }
  const needs = [];
  for (const run of week) {
    const isUsed = rings(slot, run.habitIds);
    if (run.repeats) {
      if (isUsed) needs.push({ type: 'weekly', slot, day: run.day, habitIds: run.habitIds });
      continue;
    }
    let day = run.day;
    for (; day <= horizon; day += 7) {
      const habitIds = day < slot.usualFrom ? slot.habitIdsOn(day) : run.habitIds;
      if (rings(slot, habitIds)) needs.push({ type: 'date', slot, day, habitIds });
    }
    if (isUsed) needs.push({ type: 'beyond', slot, day });
  }
  return needs;
}

/** Takes needs soonest first. If one is left over, the last place goes to the notice at that gap. */
function fit(needs, limit, instantOn) {
  for (const need of needs) need.at = instantOn(need.day, need.slot.time);
  needs.sort((a, b) => a.at - b.at);
  const beyond = needs.findIndex((need) => need.type === 'beyond');
  if (beyond < 0 && needs.length <= limit) return { taken: needs, until: Infinity };
  const count = Math.max(0, Math.min(limit - 1, beyond < 0 ? Infinity : beyond));
  return { taken: needs.slice(0, count), until: needs[count].at };
}

function toRequest({ type, slot, day, at, habitIds, neutral = false }) {
  const { time, mealIds } = slot;
  const [hour, minute] = time.split(':').map(Number);
  const request = { kind: 'reminder', habitIds, mealIds, time, neutral };
  if (type === 'daily') return { ...request, id: `daily-${time}`, trigger: { type, hour, minute } };
  if (type === 'date') return { ...request, id: `${toDate(day)}-${time}`, trigger: { type, date: at } };
  const weekday = weekdayOf(day) + 1; // expo-notifications counts from Sunday = 1.
  return { ...request, id: `weekly-${weekday}-${time}`, trigger: { type, weekday, hour, minute } };
}

/**
 * Requests come soonest first. Nothing is missed before `coveredUntil`, which is null if nothing ever is.
 * A `neutral` request lists everything that uses its time on some day, so its wording must name nothing.
 */
export function planReminders({ habits, meals, doneToday, now, timeZone, limit = 64 }) {
  const date = localDate(now, timeZone);
  const today = toDay(date);
  const calendar = { today, horizon: today + HORIZON_DAYS, now, instantOn: zoneCalendar(timeZone) };
  const slots = reminderSlots({ habits, meals, doneToday }, date).map((slot) => ({
    slot,
    week: weekOf(slot, calendar),
  }));

  let best;
  for (const mayBeNeutral of NEUTRAL_POLICIES) {
    const needs = slots.flatMap((slot) => needsOf(slot, mayBeNeutral, calendar.horizon));
    const plan = fit(needs, limit, calendar.instantOn);
    if (!best || plan.until > best.until) best = plan;
    if (best.until - now >= GOOD_COVER_MS) break;
  }

  const requests = best.taken.map(toRequest);
  if (best.until === Infinity) return { requests, coveredUntil: null };
  const notice = { id: 'renew', kind: 'renew', trigger: { type: 'date', date: best.until }, habitIds: [], mealIds: [] };
  return { requests: limit > 0 ? [...requests, notice] : requests, coveredUntil: best.until };
}
