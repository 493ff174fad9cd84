import assert from 'node:assert/strict';
import { test } from 'node:test';
import { findCode } from '../core/index.js';
import { diet, shareRoutine, workout } from '../server/testing/routines.js';
import { deletion } from '../server/testing/sync.js';
import { button, eventually, gone, openTab, press, see, type } from './support/actions.js';
import { choose, clipboardOf, storedData, storedRoutines } from './support/routines.js';
import { change, daysAgo, push } from './support/seed.js';
import { worldForTests } from './support/world.js';

const world = worldForTests();

async function openRoutines(person, options) {
  const page = await world.open({ person, ...options });
  await openTab(page, 'Routines');
  await see(page, 'Full-body basics');
  return page;
}

async function addExercise(page, name, numbers = {}) {
  await press(page, 'Add an exercise');
  await type(page, 'Exercise name', name);
  if ('Duration in seconds' in numbers) await choose(page, 'Timed');
  for (const [label, value] of Object.entries(numbers)) await type(page, label, String(value));
  await press(page, 'Add exercise');
}

async function preview(page, text) {
  await type(page, 'Share code', text);
  await press(page, 'Preview');
}

const expectRoutines = (person, routines) =>
  eventually(async () => assert.deepEqual(await storedRoutines(person), routines));

test('check 5: an imported workout is an identical copy that later edits do not reach', async () => {
  const [ana, ben] = await Promise.all([world.member({ displayName: 'Ana' }), world.member()]);
  const a = await openRoutines(ana);
  await press(a, 'New workout');
  await see(a, /Informational only/);
  await type(a, 'Name', ' Hill day ');
  await addExercise(a, 'Squat', { Sets: 4, Reps: 12 });
  await addExercise(a, 'Lunge');
  await addExercise(a, 'Plank', { 'Duration in seconds': 45, 'Rest in seconds': 0 });
  await press(a, 'Move Plank up');
  await press(a, 'Save and share');
  await press(a, 'Send code');
  await see(a, /^Copied/);
  const message = await clipboardOf(a);

  const b = await openRoutines(ben);
  await press(b, 'Import');
  await preview(b, message);
  await see(b, /shared by Ana/);
  await press(b, 'Add to Mine');
  await button(b, /^Hill day 3 exercises/).waitFor();
  const exercises = [
    { name: 'Squat', sets: 4, reps: 12, restSec: 60 },
    { name: 'Plank', sets: 3, durationSec: 45, restSec: 0 },
    { name: 'Lunge', sets: 3, reps: 10, restSec: 60 },
  ];
  const shared = workout({ name: 'Hill day', exercises });
  await Promise.all([ana, ben].map((person) => expectRoutines(person, [shared])));

  await press(a, 'Back');
  await press(a, /^Hill day/);
  await press(a, 'Edit');
  await press(a, /^Squat/);
  await press(a, 'Remove exercise');
  await press(a, 'Save workout');
  await expectRoutines(ana, [{ ...shared, exercises: exercises.slice(1) }]);
  await expectRoutines(ben, [shared]);
  assert.deepEqual((await ben.get(`/shares/${findCode('share', message)}`)).body.snapshot, shared);
});

test('check 6: a revoked share is no longer available, and importing waits for a connection', async () => {
  const [ana, ben] = await Promise.all([world.member(), world.member()]);
  const { code } = await shareRoutine(ana);
  const a = await openRoutines(ana);
  await press(a, /^Leg day/);
  await press(a, 'Share');
  await see(a, code);
  await press(a, 'Stop sharing');
  await press(a, 'Revoke');
  await see(a, 'Leg day is no longer shared.');

  const b = await openRoutines(ben);
  await press(b, 'Import');
  await preview(b, 'hello');
  await see(b, /Enter the 10-character share code/);
  await preview(b, `${code.slice(0, 5)} ${code.slice(5)}`.toLowerCase());
  await see(b, 'This share is no longer available.');
  await b.context().setOffline(true);
  await see(b, "You're offline");
  assert.equal(await button(b, 'Preview').isDisabled(), true);
});

test('a template edited and marked done offline syncs, and is shared on reconnecting', async () => {
  const person = await world.member();
  const page = await openRoutines(person);
  await page.context().setOffline(true);
  await press(page, /^Steady core/);
  await press(page, 'Use this template');
  await type(page, 'Name', 'My core');
  await press(page, 'Save and share');
  await see(page, "You're offline");
  await press(page, 'Back');
  await press(page, /^My core/);
  for (const step of ['Mark done', 'Undo', 'Mark done', 'Share']) await press(page, step);
  await see(page, "You're offline");
  assert.deepEqual(await storedRoutines(person), []);

  await page.context().setOffline(false);
  await see(page, 'Send code');
  const [share, ...others] = (await person.get('/shares')).body.shares;
  assert.deepEqual([share.name, share.showToFriends, others], ['My core', false, []]);
  assert.equal((await storedData(person, 'routine'))[0].sourceTemplateId, 'steady-core');
  assert.deepEqual(await storedData(person, 'workoutLog'), [
    { routineId: share.routineId, name: 'My core', date: daysAgo(0) },
  ]);
});

test('the editor names what is wrong, and loses nothing unasked', async () => {
  const person = await world.member();
  const routine = change('routine', workout());
  await push(person, [routine]);
  const page = await openRoutines(person);
  await press(page, /^Leg day/);
  await press(page, 'Edit');
  await addExercise(page, ' ', { Sets: 21, Reps: '' });
  for (const error of [/^Name is required/, /^Sets .* 1 to 20/, /^Reps .* 1 to 100/]) await see(page, error);
  await page.keyboard.press('Escape');
  await press(page, 'Discard');
  await type(page, 'Name', 'Legs');
  await press(page, 'Back');
  await press(page, 'Keep editing');

  await push(person, [deletion(routine, new Date().toISOString())]);
  for (const offline of [true, false]) await page.context().setOffline(offline);
  await page.getByText('This routine has been deleted').waitFor({ state: 'attached' });
  await press(page, 'Save workout');
  await see(page, 'Mark done');
  await expectRoutines(person, [workout({ name: 'Legs' })]);
});

test("a meal's reminder shows on Today, and goes with its routine", async () => {
  const person = await world.member();
  const page = await openRoutines(person, { now: new Date(`${daysAgo(0)}T06:00:00Z`) });
  await choose(page, 'Diet');
  await press(page, 'New diet');
  await type(page, 'Name', 'Office days');
  await press(page, 'Add a meal');
  await choose(page, 'Lunch');
  await type(page, 'Items', ' Lentil soup\n\nRye bread\n');
  await type(page, 'Notes', 'Take the flask.');
  await page.getByRole('switch', { name: 'Remind me every day' }).click();
  await page.getByLabel('Reminder time').fill('13:15');
  await press(page, 'Add meal');
  await press(page, 'Save diet');
  await expectRoutines(person, [diet({ meals: [{ ...diet().meals[0], reminderTime: '13:15' }] })]);
  await openTab(page, 'Today');
  await see(page, /13:15/);
  await see(page, /Lunch/);

  await openTab(page, 'Routines');
  await press(page, /^Office days/);
  await press(page, 'Delete diet');
  await press(page, 'Delete');
  await openTab(page, 'Today');
  await gone(page, /13:15/);
});

test('the code of a deleted routine can still be revoked', async () => {
  const person = await world.member();
  const { routine, code } = await shareRoutine(person);
  await push(person, [deletion(routine)]);
  const page = await openRoutines(person);
  await press(page, 'Shared by you');
  await press(page, `Revoke Leg day, code ${code}`);
  await press(page, 'Revoke');
  await see(page, 'Nothing is shared');
  assert.equal((await person.get(`/shares/${code}`)).status, 404);
});
