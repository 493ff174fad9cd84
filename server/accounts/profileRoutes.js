import { z } from 'zod';
import { newPasswordField, profileSchema } from '../../core/index.js';
import { withAccountLock } from '../database/transactions.js';
import { HOUR_MS, iso } from '../platform/time.js';
import { hashPassword } from './passwords.js';
import { isSessionOpen, revokeSessions, signedOut } from './sessions.js';
import { updateUser } from './users.js';

const PASSWORD_CHANGES = { name: 'password-change', max: 10, windowMs: HOUR_MS };

const toColumns = ({ goals, chatSeesProgress, ...plain }) => ({
  ...plain,
  ...(goals && { goals: JSON.stringify(goals) }),
  ...(chatSeesProgress !== undefined && { chatSeesProgress: Number(chatSeesProgress) }),
});

export async function profileRoutes(app) {
  const { db, now } = app;

  // The session is checked again under the lock: the address's owner may have just ended it.
  const changeAccess = ({ user, sessionId }, columns, revocation) =>
    withAccountLock(db, user.id, async (trx) => {
      if (!(await isSessionOpen(trx, { userId: user.id, sessionId }))) throw signedOut();
      await revokeSessions(trx, user.id, revocation);
      return { user: await updateUser(trx, user.id, columns) };
    });

  app.get('/me', { schema: { summary: 'The signed-in user' } }, async ({ user }) => ({ user }));

  app.patch('/me', { schema: { summary: 'Change the profile', body: profileSchema } }, async ({ user, body }) => ({
    user: Object.keys(body).length > 0 ? await updateUser(db, user.id, toColumns(body)) : user,
  }));

  app.post(
    '/me/password',
    {
      schema: { summary: 'Set a password and end the other sessions', body: z.object({ password: newPasswordField }) },
    },
    async (request) => {
      await app.limiter.spend(PASSWORD_CHANGES, request.user.id);
      const passwordHash = await hashPassword(request.body.password);
      return changeAccess(request, { passwordHash }, { except: request.sessionId });
    },
  );

  app.delete('/me', { schema: { summary: 'Ask for the account to be deleted, and end every session' } }, (request) =>
    changeAccess(request, { deletionRequestedAt: iso(now()), pushToken: null }),
  );
}
