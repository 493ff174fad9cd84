// The guide's answer to "how is my week going?", written from the digest.
const plural = (count, noun) => `${count} ${noun}${count === 1 ? '' : 's'}`;
const plain = ({ name }) => name.replace(/[*\s]+/g, ' ').trim();

/** Today is still open, so it is not a miss. */
const missedDays = (habit) => habit.weekScheduled - habit.weekCompleted - (habit.dueToday && !habit.doneToday ? 1 : 0);

function todayLine(habits) {
  const due = habits.filter((habit) => habit.dueToday);
  const open = due.filter((habit) => !habit.doneToday);
  if (open.length === 0) return due.length > 0 ? 'everything is done' : 'nothing is due';
  const named = open.slice(0, 3).map((habit) => `${plain(habit)} (${habit.count}/${habit.target})`);
  return `${named.join(', ')}${open.length > 3 ? ` and ${open.length - 3} more` : ''} still to do`;
}

export function summariseWeek(digest) {
  if (!digest) return 'I can’t see your progress, because sharing it with the chat is switched off.';
  const { habits, weekCompleted, weekScheduled } = digest;
  if (habits.length === 0) {
    return 'You have no active habits, so there is nothing to sum up yet. Ask me how to start a habit that sticks.';
  }

  const [longest] = habits;
  const hardest = habits.reduce((worst, habit) => (missedDays(habit) > missedDays(worst) ? habit : worst));
  const rate = Math.round((100 * weekCompleted) / weekScheduled);
  const opening =
    weekScheduled > 0
      ? `So far this week you have completed **${weekCompleted} of ${plural(weekScheduled, 'scheduled habit day')}** (${rate}%).`
      : 'Nothing has been due yet this week.';
  const points = [
    longest.currentStreak > 0 && `- **Longest streak:** ${plain(longest)}, ${plural(longest.currentStreak, 'day')}`,
    missedDays(hardest) > 0 &&
      `- **Hardest to fit in:** ${plain(hardest)}, missed on ${plural(missedDays(hardest), 'day')}`,
    `- **Today:** ${todayLine(habits)}`,
  ];
  const advice =
    missedDays(hardest) > 0
      ? 'A missed day undoes nothing. If one habit keeps slipping, try a smaller target or a different time.'
      : 'You have not missed a day this week.';
  return [opening, points.filter(Boolean).join('\n'), advice].join('\n\n');
}
