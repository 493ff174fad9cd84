// A rule is `{ days, targetPerDay }`. Each day is judged by the rule of its time: earlier rules sit in
// `history`, and a pause or archive is a rule with no days.
import { shiftDate, toDay, weekdayOf } from './dates.js';
import { countOn, firstLoggedDay } from './log.js';

export const isActive = (habit) => !habit.paused && !habit.archived;

export const currentRule = (habit) => ({ days: isActive(habit) ? habit.days : [], targetPerDay: habit.targetPerDay });

export const ruleOn = (habit, date) => habit.history?.find((rule) => rule.until >= date) ?? currentRule(habit);

export const sameRule = (a, b) =>
  a.targetPerDay === b.targetPerDay && a.days.length === b.days.length && a.days.every((day) => b.days.includes(day));

/** Filling in an earlier day moves the start back, without an edit that could lose to another device's. */
export const firstDay = (habit, log) => Math.min(toDay(habit.startDate), firstLoggedDay(log));

export function dayStatus(habit, log, date) {
  const day = toDay(date);
  const { days, targetPerDay } = ruleOn(habit, date);
  const count = countOn(log, day);
  const scheduled = days.includes(weekdayOf(day));
  return {
    count,
    target: targetPerDay,
    scheduled,
    due: scheduled && day >= firstDay(habit, log),
    done: count >= targetPerDay,
  };
}

/** Applies an edit from today, or from tomorrow if it would undo a finished today. */
export function editHabit(habit, changes, log, today) {
  const changed = { ...habit, ...changes, history: habit.history ?? [] };
  if (sameRule(currentRule(habit), currentRule(changed))) return changed;

  // A rule closed while the clock was ahead would hold this edit back until that date.
  const history = changed.history.filter((rule) => rule.until <= today);
  const edited = { ...changed, history };
  const finished = (status) => status.due && status.done;
  const undoesToday = finished(dayStatus(habit, log, today)) && !finished(dayStatus(edited, log, today));
  const until = undoesToday ? today : shiftDate(today, -1);
  const alreadyClosed = history.length > 0 && history.at(-1).until >= until;
  return alreadyClosed ? edited : { ...edited, history: [...history, { ...ruleOn(habit, until), until }] };
}
