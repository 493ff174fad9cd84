import { DAY_MS, toDate, toDay } from '@wellness/core/dates';
import { DEFAULT_MESSAGE_TIME } from '@wellness/core/limits';
import { reminderSlots } from '@wellness/core/reminderSlots';
import { instantAt, localDate } from '@wellness/core/zones';

/** null means that the daily message is off. */
export const messageTimeOf = (profile) =>
  profile?.dailyMessageTime === undefined ? DEFAULT_MESSAGE_TIME : profile.dailyMessageTime;

/**
 * The date that a reminder set for `time` was about: the one whose `time` is nearest to its ring. That
 * holds when Android rings a 23:50 reminder after midnight, and after a flight. It is never in the future.
 */
export function reminderDate(rangAt, time, { today, timeZone }) {
  const rangOn = localDate(rangAt, timeZone);
  const daysOff = Math.round((rangAt - instantAt(rangOn, time, timeZone)) / DAY_MS);
  return toDate(Math.min(toDay(rangOn) + daysOff, toDay(today)));
}

/** Up to `count` of the coming week's reminders, soonest first, as `{ date, time, habitIds, mealIds }`. */
export function nextReminders(account, clock, count) {
  const slots = reminderSlots(account, clock.today);
  const today = toDay(clock.today);
  const found = [];
  for (let day = today; day <= today + 7 && found.length < count; day++) {
    for (const { time, mealIds, habitIdsOn } of slots) {
      if (day === today && time <= clock.time) continue;
      const habitIds = habitIdsOn(day);
      if (habitIds.length + mealIds.length > 0) found.push({ date: toDate(day), time, habitIds, mealIds });
    }
  }
  return found.slice(0, count);
}
