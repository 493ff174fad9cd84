// Backs up a running server and restores it, by the steps in docs/deploying.md.
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { copyFileSync, rmSync } from 'node:fs';
import { join } from 'node:path';
import { test } from 'node:test';
import Sqlite from 'better-sqlite3';
import { findPostgres } from '../testing/postgres.js';
import { testStorage } from '../testing/process.js';
import { Device, habitChange, logChange } from '../testing/sync.js';

function backupSteps({ DATA_DIR, DATABASE_URL }) {
  const [live, copy] = [join(DATA_DIR, 'wellness.sqlite'), join(DATA_DIR, 'backup')];
  if (DATABASE_URL) {
    const run = (tool, ...args) => execFileSync(join(findPostgres(), tool), [...args, '--dbname', DATABASE_URL]);
    return {
      backUp: () => run('pg_dump', '--format=custom', '--file', copy),
      restore: () => run('pg_restore', '--clean', '--if-exists', '--single-transaction', copy),
    };
  }
  return {
    backUp: () => new Sqlite(live).exec(`vacuum into '${copy}'`).close(),
    restore() {
      for (const ending of ['-wal', '-shm']) rmSync(live + ending, { force: true });
      copyFileSync(copy, live);
    },
  };
}

test('after a restore the data is back, and a cursor from the lost time forces a full pull', async (t) => {
  const storage = await testStorage(t);
  const { backUp, restore } = backupSteps(storage.env);
  const before = await storage.spawn();
  const [person, habit] = [await before.signUp(), habitChange()];
  const [ahead, behind] = [new Device(person), new Device(person)];
  await behind.push(habit, logChange(habit.id));
  backUp();
  await ahead.push(habitChange({ name: 'Lost' }));
  await before.stop();

  restore();
  ahead.person = behind.person = (await storage.spawn()).as(person);
  // The counter comes to rest on the very value that the first device holds, then passes it.
  for (let count = 0; count < 2; count++) assert.equal((await behind.push(logChange(habit.id))).reset, undefined);
  const [first] = await ahead.pull();
  assert.deepEqual([first.reset, first.changes, ahead.total(habit.id)], [true, [habit], 3]);
});
