import { firstDayOfWeek, toDay, weekdayOf } from './dates.js';
import { currentRule, dayStatus, firstDay } from './habitRules.js';

const weekdayMask = (days) => days.reduce((mask, weekday) => mask | (1 << weekday), 0);

/** Everything a screen shows of a habit's progress, derived from its log in one pass. */
export function habitStats(habit, log, today, weekStartsOn = 1) {
  const { first, counts } = log;
  const lastDay = toDay(today);
  const weekStart = firstDayOfWeek(today, weekStartsOn);
  let [currentStreak, bestStreak, weekCompleted, weekScheduled] = [0, 0, 0, 0];

  let day = firstDay(habit, log);
  for (const rule of [...(habit.history ?? []), { ...currentRule(habit), until: today }]) {
    const end = Math.min(toDay(rule.until), lastDay);
    const mask = weekdayMask(rule.days);
    const target = rule.targetPerDay;
    for (let weekday = weekdayOf(day); day <= end; day++, weekday = weekday === 6 ? 0 : weekday + 1) {
      if ((mask & (1 << weekday)) === 0) continue;
      const index = day - first;
      const done = index >= 0 && index < counts.length && counts[index] >= target;
      if (done) {
        currentStreak++;
        if (currentStreak > bestStreak) bestStreak = currentStreak;
      } else if (day < lastDay) {
        currentStreak = 0; // An unfinished today breaks nothing.
      }
      if (day >= weekStart) {
        weekScheduled++;
        if (done) weekCompleted++;
      }
    }
  }

  const { due, done } = dayStatus(habit, log, today);
  return { dueToday: due, doneToday: done, currentStreak, bestStreak, weekCompleted, weekScheduled };
}
