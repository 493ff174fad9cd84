// One Kysely handle over SQLite or PostgreSQL. Code says camelCase; the tables say snake_case.
import { mkdirSync } from 'node:fs';
import { dirname } from 'node:path';
import Sqlite from 'better-sqlite3';
import {
  CamelCasePlugin,
  CompiledQuery,
  Kysely,
  PostgresDialect,
  SqliteAdapter,
  SqliteDialect,
  SqliteDriver,
} from 'kysely';
import pg from 'pg';

// SQLite waits for a lock on the only thread, so a long wait would stall every request.
const SQLITE_WAIT_MS = 250;

class WriterFirstDriver extends SqliteDriver {
  // A plain BEGIN fails at its first write if a console has written since its first read.
  async beginTransaction(connection) {
    await connection.executeQuery(CompiledQuery.raw('begin immediate'));
  }
}

// A start that is killed mid-migration must leave no half-made tables.
class AtomicMigrationAdapter extends SqliteAdapter {
  get supportsTransactionalDdl() {
    return true;
  }
}

function sqliteDialect(file) {
  mkdirSync(dirname(file), { recursive: true, mode: 0o700 });
  const database = new Sqlite(file, { timeout: SQLITE_WAIT_MS });
  for (const pragma of ['journal_mode = WAL', 'synchronous = FULL', 'foreign_keys = ON']) database.pragma(pragma);
  return Object.assign(new SqliteDialect({ database }), {
    createDriver: () => new WriterFirstDriver({ database }),
    createAdapter: () => new AtomicMigrationAdapter(),
  });
}

function postgresDialect(connectionString, log) {
  const types = new pg.TypeOverrides();
  types.setTypeParser(pg.types.builtins.INT8, Number);
  types.setTypeParser(pg.types.builtins.NUMERIC, Number);
  const pool = new pg.Pool({ connectionString, types, connectionTimeoutMillis: 5000, keepAlive: true });
  // Unheard, a lost connection ends the process. A client in use reports it through its next query.
  pool.on('connect', (client) => client.on('error', () => {}));
  pool.on('error', (err) => log.warn({ err }, 'Lost an idle database connection'));
  return new PostgresDialect({ pool });
}

export function openDatabase({ databaseUrl, sqliteFile }, log) {
  return new Kysely({
    dialect: databaseUrl ? postgresDialect(databaseUrl, log) : sqliteDialect(sqliteFile),
    plugins: [new CamelCasePlugin({ maintainNestedObjectKeys: true })],
  });
}

export const isSqlite = (db) => db.getExecutor().adapter instanceof SqliteAdapter;

// A stopped PostgreSQL takes its socket file with it, and a stopped container its name.
const UNREACHED = ['connect', 'getaddrinfo'];
const OUTAGE_CODES = /^(SQLITE_(BUSY|LOCKED|FULL|IOERR)|08...$|53...$|57P0.$|40P01$|55P03$|E(CONN|PIPE|TIMEDOUT|HOST))/;
const OUTAGE_MESSAGES = /^(Connection terminated|timeout exceeded when trying|Client has encountered a connection)/;

/** Whether the database is down, full or locked, so that the same request may work later. */
export const isOutage = (error) =>
  UNREACHED.includes(error.syscall) || OUTAGE_CODES.test(error.code) || OUTAGE_MESSAGES.test(error.message);
