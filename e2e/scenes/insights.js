import { randomUUID } from 'node:crypto';
import { DAY_MS, toDay, weekdayOf } from '../../core/index.js';
import { openFromMore, see } from '../support/actions.js';
import { change, daysAgo, push, seedShowcase } from '../support/seed.js';

export async function tour({ world, open, show }) {
  // A week that is six days old, whenever the tour is taken.
  const person = await world.member({ weekStartsOn: weekdayOf(toDay(daysAgo(5))) });
  const free = await open({ person });
  await openFromMore(free, 'Insights');
  await see(free, 'See your week');
  await show('insights-upgrade', free);

  await person.post('/billing/receipt', { platform: 'test', receipt: 'pro' });
  await seedShowcase(person);
  const scan = { sessionId: 'head-to-toe', title: 'Head to toe', lengthSec: 600 };
  await push(person, [
    ...[300, 600, 0, 180, 540].map((secondsPlayed, days) =>
      change('sessionLog', { ...scan, secondsPlayed, at: new Date(Date.now() - days * DAY_MS).toISOString() }),
    ),
    ...[1, 3, 5].map((days) => change('workoutLog', { routineId: randomUUID(), name: 'Legs', date: daysAgo(days) })),
  ]);
  const page = await open({ person });
  await openFromMore(page, 'Insights');
  await see(page, 'Habit completion');
  await show('insights', page);
  await page.getByRole('progressbar', { name: 'Gratitude' }).scrollIntoViewIfNeeded();
  await show('insights-habits', page);
}
