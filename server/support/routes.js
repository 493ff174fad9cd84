import { randomUUID } from 'node:crypto';
import { ticketSchema } from '../../core/index.js';
import { requirePro } from '../accounts/guards.js';
import { notFound } from '../http/errors.js';
import { HOUR_MS, iso } from '../platform/time.js';

const TICKETS = { name: 'ticket', max: 10, windowMs: HOUR_MS };

export async function supportRoutes(app) {
  app.post(
    '/support',
    { preHandler: requirePro, schema: { summary: 'Write to priority support (Pro)', body: ticketSchema } },
    async ({ user, body: { id, ...words } }) => {
      await app.limiter.spend(TICKETS, user.id);
      // After a lost answer the sender may have edited the form, so the later words stand.
      const ticket = await app.db
        .insertInto('supportTickets')
        .values({
          id: id ?? randomUUID(),
          userId: user.id,
          ...words,
          priority: 'high',
          status: 'open',
          createdAt: iso(app.now()),
        })
        .onConflict((conflict) => conflict.column('id').doUpdateSet(words).where('supportTickets.userId', '=', user.id))
        .returning(['id', 'userId as ownerId', 'subject', 'body', 'priority', 'status', 'createdAt'])
        .executeTakeFirst();
      if (!ticket) throw notFound(); // The id is another account's.
      return { ticket };
    },
  );
}
