// Throwaway PostgreSQL clusters and databases, for tests and benchmarks.
import { execFile } from 'node:child_process';
import { randomBytes } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readdirSync, realpathSync } from 'node:fs';
import { chown, mkdtemp, rm } from 'node:fs/promises';
import { createServer } from 'node:net';
import { tmpdir } from 'node:os';
import { delimiter, dirname, join } from 'node:path';
import { promisify } from 'node:util';
import pg from 'pg';
import which from 'which';

const run = promisify(execFile);
const DEBIAN = '/usr/lib/postgresql';

/** The folder of PostgreSQL's programs, or null. */
export function findPostgres() {
  const versions = existsSync(DEBIAN) ? readdirSync(DEBIAN).sort((a, b) => b - a) : [];
  const path = [process.env.PATH, ...versions.map((version) => join(DEBIAN, version, 'bin'))].join(delimiter);
  const initdb = which.sync('initdb', { path, nothrow: true });
  return initdb && dirname(realpathSync(initdb));
}

async function freePort() {
  const server = createServer().listen(0, '127.0.0.1');
  await once(server, 'listening');
  const { port } = server.address();
  await once(server.close(), 'close');
  return port;
}

// PostgreSQL refuses to run as root.
async function unprivileged(folder) {
  if (process.getuid?.() !== 0) return {};
  const [uid, gid] = await Promise.all(['-u', '-g'].map(async (id) => +(await run('id', [id, 'nobody'])).stdout));
  await chown(folder, uid, gid);
  return { uid, gid };
}

/** `halt()` and `resume()` make an outage. Only a `durable` cluster waits for the disk, as a real one does. */
export async function startPostgres({ durable = false } = {}) {
  const bin = findPostgres();
  const folder = await mkdtemp(join(tmpdir(), 'wellness-postgres-'));
  const options = { cwd: folder, ...(await unprivileged(folder)) };
  const tool = (name, ...args) => run(join(bin, name), ['-D', join(folder, 'data'), ...args], options);
  await tool('initdb', '-U', 'postgres', '-A', 'trust', '-E', 'UTF8', '--no-locale', '--no-sync');

  const port = await freePort();
  const settings = `-p ${port} -h 127.0.0.1 -k ${folder} -N 300 -c fsync=${durable ? 'on' : 'off'}`;
  let running = false;
  async function resume() {
    await tool('pg_ctl', 'start', '-l', join(folder, 'log'), '-o', settings);
    running = true;
  }
  async function halt(mode = 'fast') {
    if (running) await tool('pg_ctl', 'stop', '-m', mode);
    running = false;
  }
  async function stop() {
    await halt('immediate');
    await rm(folder, { recursive: true });
  }
  await resume();
  return { url: `postgres://postgres@127.0.0.1:${port}/postgres`, halt, resume, stop };
}

/** A new, empty database in the cluster at `clusterUrl`. */
export async function createDatabase(clusterUrl) {
  async function execute(statement) {
    const client = new pg.Client(clusterUrl);
    await client.connect();
    await client.query(statement).finally(() => client.end());
  }
  const name = `test_${randomBytes(8).toString('hex')}`;
  await execute(`create database ${name}`);
  const url = Object.assign(new URL(clusterUrl), { pathname: name }).href;
  return { url, drop: () => execute(`drop database ${name} with (force)`) };
}
