// A device's clock that is wrong, stopped, or back from sleep.
import assert from 'node:assert/strict';
import { test } from 'node:test';
import { instantAt } from '../core/index.js';
import { eventually, press, row, see, seeStreak } from './support/actions.js';
import { daysAgo, pull, seedHabit } from './support/seed.js';
import { worldForTests, ZONE } from './support/world.js';

const world = worldForTests();

test('a habit that was made on a later date, further east or by a wrong clock, can be checked off today', async () => {
  const person = await world.member();
  await seedHabit(person, { startDate: daysAgo(-400), reminderTimes: ['09:00'] });
  const page = await world.open({ person });
  await see(page, 'Upcoming reminders');
  await press(page, 'Check off Reading');
  await seeStreak(row(page, 'Reading'), 1);
});

test('the first tap after a night asleep, before any timer has run, logs the new day', async () => {
  const person = await world.member();
  await seedHabit(person, { startDate: daysAgo(1) });
  const page = await world.open({ person, now: instantAt(daysAgo(1), '22:00', ZONE) });
  await see(page, '0/1');
  await page.clock.setSystemTime(instantAt(daysAgo(0), '07:00', ZONE));
  await press(page, 'Check off Reading');
  await eventually(async () => assert.equal((await pull(person)).days[0]?.date, daysAgo(0)));
});

test('the first download waits for no timer', async () => {
  const person = await world.member();
  await seedHabit(person, {});
  const device = await world.device({ person, now: Date.now() });
  await device.clock.pauseAt(Date.now() + 60_000);
  const page = await device.newPage();
  await page.goto('/');
  await see(page, '0/1');
});
