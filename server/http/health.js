import { sql } from 'kysely';

export async function healthRoutes(app) {
  const schema = { summary: 'Whether the server and its database are up' };
  app.get('/health', { config: { public: true }, schema }, async () => {
    await sql`select 1`.execute(app.db);
    return { ok: true, local: app.config.local };
  });
}
