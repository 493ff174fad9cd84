import assert from 'node:assert/strict';
import { test } from 'node:test';
import { countOn, shiftDate, toDay } from '../../core/index.js';
import { testApp } from '../testing/app.js';
import { deletion, fillAccount, logChange } from '../testing/sync.js';
import { loadTrackedHabits } from './trackedHabits.js';

test('the packed copy follows later taps, undos and deletions', async (t) => {
  const api = await testApp(t);
  const [person, other] = [await api.signUp(), await api.signUp()];
  const dates = Array.from({ length: 300 }, (_, day) => shiftDate('2025-01-01', day));
  const { device, habitIds } = await fillAccount(person, 2, dates);
  await fillAccount(other, 1, ['2025-01-01']);
  const packedCopies = () => api.db.selectFrom('packedLogs').selectAll().execute();

  async function assertMatchesDevice() {
    const tracked = await loadTrackedHabits(api.db, person.id);
    assert.deepEqual(
      tracked.map(({ id }) => id).sort(),
      [...device.records.keys()].sort().filter((id) => !device.records.get(id).deleted),
    );
    for (const { id, log } of tracked) {
      for (const date of ['2024-05-05', ...dates, '2026-06-01'])
        assert.equal(countOn(log, toDay(date)), device.total(id, date));
    }
  }

  await assertMatchesDevice();
  assert.equal((await packedCopies()).length, 1);

  const [kept, dropped] = habitIds;
  await device.push(logChange(kept, '2024-05-05', 12), logChange(kept, dates[7], -1), logChange(dropped));
  await assertMatchesDevice();

  await device.push(deletion({ type: 'habit', id: dropped }));
  assert.deepEqual(await packedCopies(), []);
  await assertMatchesDevice();
});
