import { z } from 'zod';
import { idField, LIMITS, withDefault } from '../../core/index.js';
import { iso } from '../platform/time.js';
import { readChanges } from './changes.js';
import { readCursor, writeCursor } from './cursor.js';
import { dayKey, recordKey } from './ledger.js';
import { pullPage } from './pull.js';
import { createPusher } from './push.js';
import { toChange } from './records.js';

const body = z.object({
  cursor: z.unknown().optional().describe('Null at first, then the cursor of the last answer'),
  changes: withDefault(
    z.array(z.unknown()).max(LIMITS.syncChanges, `A sync can carry at most ${LIMITS.syncChanges} changes.`),
    [],
  ),
  device: idField.nullish(),
});

const distinct = (rows, keyOf) => [...new Map(rows.map((row) => [keyOf(row), row])).values()];

export async function syncRoutes(app) {
  const applyPush = createPusher(app.db);
  const options = {
    // Helmet rebuilds the policy for each request, and JSON has no use for it.
    helmet: { contentSecurityPolicy: false },
    bodyLimit: 2 * 1024 * 1024,
    schema: { summary: 'Push changes and pull what is new', body },
  };

  app.post('/sync', options, async ({ user, body }) => {
    const push = {
      ...readChanges(body.changes),
      userId: user.id,
      timeZone: user.timeZone,
      device: body.device,
      cursor: readCursor(body.cursor),
      now: app.now(),
    };
    const { ledger, cursor, rejected } = await applyPush(push);
    const outcome = ledger.outcomeOf(push);
    const page = await pullPage(app.db, ledger, cursor);
    return {
      cursor: writeCursor(ledger.head, page.place),
      more: page.more,
      changes: distinct([...outcome.records, ...page.records], recordKey).map(toChange),
      days: distinct([...outcome.days, ...page.days], dayKey).map(({ habitId, date, count }) => ({
        habitId,
        date,
        count,
      })),
      rejected: [...push.rejected, ...rejected],
      now: iso(app.now()),
      progress: page.progress,
      reset: body.cursor && !cursor ? true : undefined,
    };
  });
}
