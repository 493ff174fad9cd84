// What a reminder says. It never holds a count, which a repeating notification would outlive.
import { REMINDER_CHANNEL } from '../constants';

const NAMES_SHOWN = 4;

const RENEW = {
  title: 'Open the app to keep your reminders',
  body: 'A reminder is due, and your phone has run through the ones it can hold. Opening the app sets the next ones.',
};
const NEUTRAL = { title: 'Time to check in', body: "See what's due now on Today." };

/** Each habit and meal of a reminder as `{ icon, name, detail }`. */
function subjectsOf({ habitIds, mealIds }, habitsById, meals) {
  const habits = habitIds.map((id) => {
    const { icon, name, targetPerDay } = habitsById[id];
    return { icon, name, detail: targetPerDay > 1 ? `Time for one of today's ${targetPerDay}.` : "It's time." };
  });
  const dishes = mealIds.map((id) => {
    const { slot, items } = meals.find((meal) => meal.id === id);
    return { icon: '🍽️', name: slot[0].toUpperCase() + slot.slice(1), detail: items.join(', ') || "It's time." };
  });
  return [...habits, ...dishes];
}

function listOf(subjects) {
  const names = subjects.slice(0, NAMES_SHOWN).map(({ icon, name }) => `${icon} ${name}`);
  return names.join(', ') + (subjects.length > NAMES_SHOWN ? ` and ${subjects.length - NAMES_SHOWN} more` : '');
}

export const reminderNames = (reminder, habitsById, meals) => listOf(subjectsOf(reminder, habitsById, meals));

/** A request of the plan as a notification. Only a single habit's has a `habitId`, and so the button. */
export function toNotification(request, habitsById, meals) {
  const { id, kind, trigger, time, neutral, habitIds } = request;
  const plain = { id, trigger, channel: REMINDER_CHANNEL, data: { kind, time } };
  if (kind === 'renew') return { ...plain, ...RENEW, data: { kind } };
  if (neutral) return { ...plain, ...NEUTRAL };

  const subjects = subjectsOf(request, habitsById, meals);
  if (subjects.length > 1) return { ...plain, title: `${subjects.length} reminders`, body: listOf(subjects) };
  const data = habitIds.length > 0 ? { kind, time, habitId: habitIds[0] } : plain.data;
  return { ...plain, title: listOf(subjects), body: subjects[0].detail, data };
}
