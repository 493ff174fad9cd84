const toSession = ({ inhale, hold, exhale, ...session }) => ({
  ...session,
  pattern: inhale === null ? null : { inhale, hold, exhale },
});

export async function mindfulnessRoutes(app) {
  const schema = { summary: 'The mindfulness sessions, shortest first' };

  app.get('/sessions', { config: { public: true }, schema }, async () => {
    const rows = await app.db.selectFrom('mindfulSessions').selectAll().orderBy('lengthSec').orderBy('id').execute();
    return { sessions: rows.map(toSession) };
  });
}
