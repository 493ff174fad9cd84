import { sql } from 'kysely';
import { instantAt, localDate, weekDates } from '../../core/index.js';
import { requirePro } from '../accounts/guards.js';
import { isSqlite } from '../database/open.js';
import { iso } from '../platform/time.js';
import { loadTrackedHabits } from '../sync/trackedHabits.js';
import { summariseWeek } from './week.js';

// The database does the filtering, so that years of logs are not sent here to be dropped.
async function logsSince(db, userId, type, field, since) {
  const json = isSqlite(db) ? sql`data` : sql`cast(data as json)`;
  const rows = await db
    .selectFrom('records')
    .select('data')
    .where((where) => where.and({ userId, type }))
    .where(sql`${json} ->> ${sql.lit(field)}`, '>=', since)
    .execute();
  return rows.map(({ data }) => JSON.parse(data));
}

export async function insightRoutes(app) {
  const schema = { summary: "This week's habit completion, mindfulness minutes and workouts (Pro)" };

  app.get('/insights', { preHandler: requirePro, schema }, async ({ user }) => {
    const { id, timeZone } = user;
    const weekStartsOn = user.weekStartsOn ?? 1;
    const today = localDate(app.now(), timeZone);
    const [firstDate] = weekDates(today, weekStartsOn);
    const [tracked, sessionLogs, workoutLogs] = await Promise.all([
      loadTrackedHabits(app.db, id),
      logsSince(app.db, id, 'sessionLog', 'at', iso(instantAt(firstDate, '00:00', timeZone))),
      logsSince(app.db, id, 'workoutLog', 'date', firstDate),
    ]);
    return summariseWeek({ tracked, sessionLogs, workoutLogs, today, timeZone, weekStartsOn });
  });
}
