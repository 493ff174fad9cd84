// The content editor's way in: a second connection to a running server's database.
import { sql } from 'kysely';
import { readConfig } from '../config.js';
import { isSqlite, openDatabase } from '../database/open.js';

/** `env` holds the server's DATA_DIR and DATABASE_URL. As in `sqlite3`, foreign keys are off. */
export async function openConsole(env) {
  const db = openDatabase(readConfig(env, { local: true }), { warn() {} });
  if (isSqlite(db)) await sql`pragma foreign_keys = off`.execute(db);
  return db;
}
