// The real server inside the test's process: on in-memory SQLite, or on a new PostgreSQL database when
// TEST_DATABASE_URL names a cluster.
import { buildApp } from '../app.js';
import { readConfig } from '../config.js';
import { createClient } from './client.js';
import { createDatabase } from './postgres.js';

export const LIVE_SETTINGS = { PUBLIC_URL: 'https://habits.example.com', SMTP_URL: 'smtp://127.0.0.1:1' };
const LOCAL_SETTINGS = { PUBLIC_URL: 'http://localhost', RATE_LIMITS: 'off' };
// So that no test depends on whether the checkout has built the web app.
const NO_WEB_BUILD = import.meta.dirname;

/** Follows the real time until it is set or advanced, and stands still from then on. */
function createClock(start) {
  let fixed = start === undefined ? undefined : +new Date(start);
  const now = () => fixed ?? Date.now();
  return { now, set: (instant) => (fixed = +new Date(instant)), advance: (ms) => (fixed = now() + ms) };
}

/**
 * Gives `{ app, db, clock, mail, logs, signUp, get, post, ..., listen, close }`. `env` holds settings (rate
 * limits are off unless it turns them on), `config` overrides the parsed ones, and the rest goes to buildApp.
 */
export async function startTestApp({ env, local = true, now, config: overrides, ...options } = {}) {
  const cluster = process.env.TEST_DATABASE_URL;
  const database = cluster && !env?.DATABASE_URL ? await createDatabase(cluster) : undefined;
  const settings = { ...(local ? LOCAL_SETTINGS : LIVE_SETTINGS), DATABASE_URL: database?.url, ...env };
  const config = { ...readConfig(settings, { local }), sqliteFile: ':memory:', webDir: NO_WEB_BUILD, ...overrides };
  const [clock, mail, logs] = [createClock(now), [], []];
  const app = await buildApp({
    config,
    now: clock.now,
    mailer: { send: async (message) => mail.push(message) },
    logger: { stream: { write: (line) => logs.push(line) } },
    ...options,
  });

  const client = createClient(async (request) => {
    const { statusCode: status, body: text, headers } = await app.inject(request);
    if (status === 500) console.error(logs.at(-1));
    return { status, text, headers };
  });
  return {
    ...client,
    app,
    db: app.db,
    clock,
    mail,
    logs,
    listen: () => app.listen({ port: 0, host: '127.0.0.1' }),
    async close() {
      await app.close();
      await database?.drop();
    },
  };
}

/** A test app that closes when the test `t` ends. */
export async function testApp(t, options) {
  const api = await startTestApp(options);
  t.after(api.close);
  return api;
}
