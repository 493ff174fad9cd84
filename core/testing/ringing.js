// Two slow, plain accounts of the coming days, to hold the planner against: what a phone would ring for a
// list of requests, and what the person should be reminded of.
import { shiftDate } from '../dates.js';
import { instantAt, localDate } from '../zones.js';

const twoDigits = (number) => String(number).padStart(2, '0');
const weekdayOn = (date) => new Date(`${date}T00:00Z`).getUTCDay();

function datesFrom({ now, timeZone }, days) {
  const today = localDate(now, timeZone);
  return Array.from({ length: days }, (_, offset) => shiftDate(today, offset));
}

/** Each ring as `{ at, request }`, in order. */
export function simulateRings(requests, { now, timeZone }, days) {
  const dates = datesFrom({ now, timeZone }, days);
  const end = instantAt(shiftDate(dates.at(-1), 1), '00:00', timeZone);
  const instantsOf = ({ type, date, weekday, hour, minute }) =>
    type === 'date'
      ? [date]
      : dates
          .filter((day) => type === 'daily' || weekdayOn(day) + 1 === weekday)
          .map((day) => instantAt(day, `${twoDigits(hour)}:${twoDigits(minute)}`, timeZone));
  return requests
    .flatMap((request) => instantsOf(request.trigger).map((at) => ({ at, request })))
    .filter(({ at }) => at > now && at < end)
    .sort((a, b) => a.at - b.at);
}

/** Each reminder owed as `{ at, time, ids }`, in order, with habits and meals together. */
export function owedReminders({ habits, meals, doneToday, now, timeZone }, days) {
  const times = new Set([...habits.flatMap((habit) => habit.reminderTimes), ...meals.map((meal) => meal.reminderTime)]);
  times.delete(null);
  const owed = datesFrom({ now, timeZone }, days).flatMap((date, offset) => {
    const due = habits.filter((habit) => {
      if (habit.paused || habit.archived || date < habit.startDate) return false;
      if (offset === 0 && doneToday.includes(habit.id)) return false;
      return (habit.history.find((rule) => date <= rule.until) ?? habit).days.includes(weekdayOn(date));
    });
    return [...times].flatMap((time) => {
      const ids = [
        ...due.filter((habit) => habit.reminderTimes.includes(time)),
        ...meals.filter((meal) => meal.reminderTime === time),
      ].map(({ id }) => id);
      return ids.length > 0 ? [{ at: instantAt(date, time, timeZone), time, ids }] : [];
    });
  });
  return owed.filter(({ at }) => at > now).sort((a, b) => a.at - b.at);
}
