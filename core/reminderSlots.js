// Who should be reminded when. Everything at one time of day shares a slot, and so one notification.
import { toDay, weekdayOf } from './dates.js';
import { isActive } from './habitRules.js';

function habitEntry(habit, date, doneToday) {
  const today = toDay(date);
  const start = habit.startDate ? toDay(habit.startDate) : today;
  // An edit can take effect tomorrow, which leaves an earlier rule in force today.
  const rules = (habit.history ?? [])
    .filter((rule) => rule.until >= date)
    .map(({ until, days }) => ({ until: toDay(until), days }));
  const isDone = doneToday.has(habit.id);
  return {
    id: habit.id,
    days: habit.days,
    usualFrom: Math.max(today + 1, start, ...rules.map((rule) => rule.until + 1)),
    ringsOn: (day) =>
      day >= start &&
      !(isDone && day === today) &&
      (rules.find((rule) => rule.until >= day) ?? habit).days.includes(weekdayOf(day)),
  };
}

/**
 * Slots in order of time, as of `date`. `habitIdsOn(day)` is who is reminded on a given day, and from the day `usualFrom`
 * that is always `usualHabitIds(weekday)`. Meals ring every day.
 */
export function reminderSlots({ habits, meals = [], doneToday = [] }, date) {
  const byTime = new Map();
  const at = (time) => byTime.get(time) ?? byTime.set(time, { entries: [], mealIds: [] }).get(time);
  const done = new Set(doneToday);

  for (const habit of habits.filter(isActive)) {
    const entry = habitEntry(habit, date, done);
    for (const time of new Set(habit.reminderTimes)) at(time).entries.push(entry);
  }
  for (const meal of meals) if (meal.reminderTime) at(meal.reminderTime).mealIds.push(meal.id);

  return [...byTime.keys()].sort().map((time) => {
    const { entries, mealIds } = byTime.get(time);
    const idsWhere = (test) => entries.filter(test).map((entry) => entry.id);
    return {
      time,
      mealIds,
      allHabitIds: entries.map((entry) => entry.id),
      usualFrom: Math.max(toDay(date), ...entries.map((entry) => entry.usualFrom)),
      habitIdsOn: (day) => idsWhere((entry) => entry.ringsOn(day)),
      usualHabitIds: (weekday) => idsWhere((entry) => entry.days.includes(weekday)),
    };
  });
}
