import { dayStatus, habitStats, localDate, weekDates } from '../../core/index.js';

const sum = (rows, amountOf) => rows.reduce((total, row) => total + amountOf(row), 0);

/** The week so far, counted as the habit screens count it. What is dated after today is left out. */
export function summariseWeek({ tracked, sessionLogs, workoutLogs, today, timeZone, weekStartsOn }) {
  const sessions = sessionLogs.map((log) => ({ ...log, date: localDate(Date.parse(log.at), timeZone) }));

  const days = weekDates(today, weekStartsOn).map((date) => {
    const on = (logs) => logs.filter((log) => log.date === date && date <= today);
    const due = tracked.map(({ habit, log }) => dayStatus(habit, log, date)).filter((day) => day.due && date <= today);
    return {
      date,
      completed: due.filter((day) => day.done).length,
      scheduled: due.length,
      mindfulSeconds: sum(on(sessions), (log) => log.secondsPlayed),
      workouts: on(workoutLogs).length,
    };
  });

  const habits = tracked
    .map(({ id, habit, log }) => {
      const { weekCompleted, weekScheduled } = habitStats(habit, log, today, weekStartsOn);
      return { id, name: habit.name, icon: habit.icon, completed: weekCompleted, scheduled: weekScheduled };
    })
    .filter(({ scheduled }) => scheduled > 0)
    .sort((a, b) => b.completed / b.scheduled - a.completed / a.scheduled || a.name.localeCompare(b.name, 'en'));

  const completed = sum(habits, (habit) => habit.completed);
  const scheduled = sum(habits, (habit) => habit.scheduled);
  return {
    today,
    completed,
    scheduled,
    completionRate: scheduled > 0 ? completed / scheduled : null,
    mindfulMinutes: Math.round(sum(days, (day) => day.mindfulSeconds) / 60),
    workouts: sum(days, (day) => day.workouts),
    days,
    habits,
  };
}
