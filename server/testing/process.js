// The real server as a child process, for tests that kill it, restart it or run two.
import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { clientFor } from './client.js';
import { createDatabase } from './postgres.js';

const CLI = join(import.meta.dirname, '../cli.js');

/** Storage that outlives a process: `{ env, remove }`, on PostgreSQL when there is a cluster. */
export async function createStorage(cluster = process.env.TEST_DATABASE_URL) {
  const folder = await mkdtemp(join(tmpdir(), 'wellness-data-'));
  const database = cluster ? await createDatabase(cluster) : undefined;
  return {
    env: { DATA_DIR: folder, DATABASE_URL: database?.url },
    async remove() {
      await rm(folder, { recursive: true });
      await database?.drop();
    },
  };
}

/**
 * Gives a client with `{ url, pid, output(), stop(signal) }`, or fails with what the server printed.
 * Without DATA_DIR in `env` it has storage of its own, removed when it stops.
 */
export async function spawnServer({ env, args = ['--local'], script = CLI } = {}) {
  const storage = env?.DATA_DIR ? undefined : await createStorage();
  const child = spawn(process.execPath, [script, ...args], {
    env: { PORT: '0', HOST: '127.0.0.1', ...storage?.env, ...env },
  });
  const ended = once(child, 'close').finally(() => storage?.remove());
  let output = '';
  const url = await new Promise((resolve, reject) => {
    for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => (output += chunk));
    child.stdout.once('data', function findAddress() {
      const address = / at (http:\S+)\n/.exec(output)?.[1];
      if (address) resolve(address);
      else child.stdout.once('data', findAddress);
    });
    ended.then(([code]) => reject(new Error(`The server ended with code ${code}:\n${output}`)), reject);
  });

  async function stop(signal = 'SIGTERM') {
    child.kill(signal);
    const [code] = await ended;
    return code;
  }
  return { ...clientFor(url), url, pid: child.pid, output: () => output, stop };
}

/** Storage for the test `t`, with `spawn({ env, args })` to start servers on it. All is gone when the test ends. */
export async function testStorage(t, cluster) {
  const storage = await createStorage(cluster);
  const servers = [];
  t.after(async () => {
    await Promise.all(servers.map((server) => server.stop('SIGKILL')));
    await storage.remove();
  });
  async function spawnHere({ env, args } = {}) {
    const server = await spawnServer({ env: { ...storage.env, ...env }, args });
    servers.push(server);
    return server;
  }
  return { env: storage.env, spawn: spawnHere };
}
