import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';
import { routineContent, routineSchema } from '../../core/index.js';
import { testApp } from '../testing/app.js';
import { diet, workout } from '../testing/routines.js';
import { change, Device } from '../testing/sync.js';

test('routines and workout logs reach a second device as they were sent', async (t) => {
  const person = await (await testApp(t)).signUp();
  const log = change('workoutLog', { routineId: randomUUID(), name: 'Leg day', date: '2026-06-01' });
  const changes = [change('routine', workout()), change('routine', diet()), log];
  assert.deepEqual((await new Device(person).push(...changes)).rejected, []);

  const second = new Device(person);
  await second.pull();
  for (const sent of changes) assert.deepEqual(second.records.get(sent.id), sent);
});

test('a routine past a limit is refused with the reason', async (t) => {
  const device = new Device(await (await testApp(t)).signUp());
  const [squat] = workout().exercises;
  const [lunch] = diet().meals;
  const exercise = (fields) => workout({ exercises: [{ ...squat, ...fields }] });
  const meal = (fields) => diet({ meals: [{ ...lunch, ...fields }] });
  const cases = [
    [workout({ name: '  ' }), /Name is required/],
    [exercise({ sets: 0 }), /Sets .* 1 to 20/],
    [exercise({ sets: 21 }), /Sets .* 1 to 20/],
    [exercise({ reps: 101 }), /Reps .* 1 to 100/],
    [exercise({ reps: null, durationSec: 4 }), /5 to 3,600/],
    [exercise({ reps: null, durationSec: 3601 }), /5 to 3,600/],
    [exercise({ reps: null }), /either reps or a duration/],
    [exercise({ durationSec: 30 }), /either reps or a duration/],
    [workout({ exercises: Array(51).fill(squat) }), /at most 50 exercises/],
    [workout({ meals: [lunch] }), /only exercises/],
    [meal({ slot: 'brunch' }), /breakfast, lunch, dinner, snack/],
    [meal({ reminderTime: '25:00' }), /HH:mm/],
  ];
  for (const [data, reason] of cases) {
    assert.match((await device.push(change('routine', data))).rejected[0].message, reason);
  }
  const edges = [exercise({ sets: 20, reps: 100, restSec: 0 }), diet({ exercises: undefined })];
  assert.deepEqual((await device.push(...edges.map((data) => change('routine', data)))).rejected, []);
});

test('there are four or more templates of each kind, and each is a valid routine', async (t) => {
  const { routines } = (await (await testApp(t)).get('/templates')).body;
  for (const kind of ['workout', 'diet']) assert.ok(routines.filter((routine) => routine.kind === kind).length >= 4);
  for (const template of routines) assert.deepEqual(routineSchema.parse(template), routineContent(template));
});

test("the database refuses an editor's bad row, and a template shows once it has a part", async (t) => {
  const api = await testApp(t);
  const insert = (table, row) => api.db.insertInto(table).values(row).execute();
  const published = async () => (await api.get('/templates')).body.routines.find(({ id }) => id === 'new');
  const template = { id: 'new', kind: 'diet', name: 'Picnic', description: 'Outdoors.' };
  const part = { id: 'new-1', templateId: 'new', position: 1 };
  const exercise = { ...part, name: 'Squat', sets: 3, reps: 10, restSec: 30 };
  const meal = { ...part, slot: 'lunch', items: 'Bread;  Cheese; ' };

  await assert.rejects(insert('routineTemplates', { ...template, kind: 'yoga' }), /kind_is_workout_or_diet/);
  await insert('routineTemplates', template);
  await assert.rejects(insert('templateExercises', { ...exercise, sets: 21 }), /sets_is_1_to_20/);
  await assert.rejects(insert('templateExercises', { ...exercise, reps: null }), /has_either_reps/);
  await assert.rejects(insert('templateExercises', { ...exercise, position: 51 }), /position_is_1_to_50/);
  await assert.rejects(insert('templateMeals', { ...meal, slot: 'Lunch' }), /slot_is_breakfast/);
  await assert.rejects(insert('templateMeals', { ...meal, items: 'a;'.repeat(21) }), /items_lists_at_most_20/);

  await insert('templateExercises', exercise);
  assert.equal(await published(), undefined);
  await insert('templateMeals', meal);
  const meals = [{ slot: 'lunch', items: ['Bread', 'Cheese'], notes: null }];
  assert.deepEqual(await published(), { ...template, exercises: [], meals });
});
