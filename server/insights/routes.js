import { instantAt, localDate, weekDates } from '../../core/index.js';
import { requirePro } from '../accounts/guards.js';
import { iso } from '../platform/time.js';
import { loadTrackedHabits } from '../sync/trackedHabits.js';
import { logsSince } from './logs.js';
import { summariseWeek } from './week.js';

export async function insightRoutes(app) {
  const schema = { summary: "This week's habit completion, mindfulness minutes and workouts (Pro)" };

  app.get('/insights', { preHandler: requirePro, schema }, async ({ user }) => {
    const { id, timeZone } = user;
    const weekStartsOn = user.weekStartsOn ?? 1;
    const today = localDate(app.now(), timeZone);
    const [firstDate] = weekDates(today, weekStartsOn);
    const [tracked, sessionLogs, workoutLogs] = await Promise.all([
      loadTrackedHabits(app.db, id),
      logsSince(app.db, id, 'sessionLog', iso(instantAt(firstDate, '00:00', timeZone))),
      logsSince(app.db, id, 'workoutLog', firstDate),
    ]);
    return summariseWeek({ tracked, sessionLogs, workoutLogs, today, timeZone, weekStartsOn });
  });
}
