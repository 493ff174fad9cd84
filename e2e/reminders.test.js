import assert from 'node:assert/strict';
import { test } from 'node:test';
import { instantAt } from '../core/index.js';
import { eventually, gone, openFromMore, openTab, press, see, type } from './support/actions.js';
import { daysAgo, seedHabit } from './support/seed.js';
import { ZONE, worldForTests } from './support/world.js';

const world = worldForTests();
const BANNER = 'Reminders will not fire';

// Headless Chromium has nowhere to show a notification, so the page gets a Notification that records them.
function recordNotifications({ permission, answer }) {
  window.shown = [];
  window.Notification = class {
    static permission = permission;
    static requestPermission = async () => (this.permission = answer);
    constructor(title, { body }) {
      window.shown.push(Object.assign(this, { title, body }));
    }
    close() {}
  };
}

/** Opens the app at 10:00 today. */
async function openAtTen(person, permission = 'granted', answer = permission) {
  const context = await world.device({ person, now: instantAt(daysAgo(0), '10:00', ZONE) });
  await context.addInitScript(recordNotifications, { permission, answer });
  const page = await context.newPage();
  await page.goto('/');
  return page;
}

/** Moves the clock on in steps of a minute, and returns the titles of all that has been shown. */
async function titlesAfter(page, minutes) {
  await page.clock.runFor(500);
  for (let minute = 0; minute < minutes; minute++) await page.clock.fastForward(60_000);
  return page.evaluate(() => window.shown.map(({ title }) => title));
}

test('a reminder one minute ahead appears while the device is offline, and opens Today', async () => {
  const page = await openAtTen(await world.member());
  await press(page, 'Choose a template');
  await press(page, /^Hydration/);
  await press(page, 'Add a reminder');
  await page.getByLabel('Reminder 1', { exact: true }).fill('10:01');
  await press(page, 'Save habit');
  await see(page, /only while this page is open/);
  await page.getByRole('list', { name: 'Upcoming reminders' }).getByText('10:01').first().waitFor();
  await openTab(page, 'More');

  await page.context().setOffline(true);
  assert.deepEqual(await titlesAfter(page, 0), []);
  assert.deepEqual(await titlesAfter(page, 1), ['💧 Hydration']);
  assert.deepEqual(await titlesAfter(page, 2), ['💧 Hydration']);
  await page.evaluate(() => window.shown[0].onclick());
  await see(page, 'Upcoming reminders');
});

test('a finished habit stays silent while the others ring', async () => {
  const person = await world.member();
  await seedHabit(person, { reminderTimes: ['10:02', '10:03'] });
  await seedHabit(person, { name: 'Walk', icon: '🚶', reminderTimes: ['10:03'] });
  const page = await openAtTen(person);
  await press(page, 'Check off Reading');
  assert.deepEqual(await titlesAfter(page, 4), ['🚶 Walk']);
});

test('denied permission shows a banner on Today, which clears when permission returns', async () => {
  const page = await world.open({ person: await world.member(), permissions: [] });
  await see(page, BANNER);

  const denied = await openAtTen(await world.member(), 'denied');
  await see(denied, BANNER);
  await press(denied, 'Open settings');
  await see(denied, /address bar/);
  await denied.evaluate(() => (window.Notification.permission = 'granted'));
  await press(denied, 'Check again');
  await gone(denied, BANNER);
});

test('onboarding asks for permission, and a refusal leads to the banner', async () => {
  const page = await openAtTen(await world.member({ displayName: undefined }), 'default', 'denied');
  await type(page, 'Your name', 'Sam');
  await press(page, 'Get started');
  await see(page, BANNER);
  assert.equal(await page.evaluate(() => window.Notification.permission), 'denied');
});

test("the daily message shows on Today and rings at Profile's time, and the server has the token", async () => {
  const person = await world.member();
  const { message } = (await person.get(`/daily-message?date=${daysAgo(0)}`)).body;
  const page = await openAtTen(person);
  await see(page, message.text);
  await openFromMore(page, 'Profile');
  await page.getByLabel('Daily message time').fill('10:02');
  assert.deepEqual(await titlesAfter(page, 2), ['Your daily message']);
  assert.equal(await page.evaluate(() => window.shown[0].body), message.text);
  await eventually(async () => {
    const { user } = (await person.get('/me')).body;
    assert.equal(user.dailyMessageTime, '10:02');
    assert.match(user.pushToken, /^local:/);
  });
});

test('nothing rings after signing out', async () => {
  const person = await world.member();
  await seedHabit(person, { reminderTimes: ['10:02'] });
  const page = await openAtTen(person);
  await see(page, 'Upcoming reminders');
  await openFromMore(page, 'Profile');
  await press(page, 'Sign out');
  await see(page, 'Create account');
  assert.deepEqual(await titlesAfter(page, 3), []);
});
