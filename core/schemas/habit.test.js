import assert from 'node:assert/strict';
import { test } from 'node:test';
import { fieldErrors, habitSchema, logSchema } from '../index.js';
import { habitWith } from '../testing/accounts.js';

const errorsOf = (schema, value) => {
  const { error } = schema.safeParse(value);
  return error ? fieldErrors(error) : {};
};

test('a habit is trimmed, and its days, times and history are put in order', () => {
  const history = ['2026-06-09', '2026-06-03'].map((until) => ({ until, days: [], targetPerDay: 1 }));
  const reminderTimes = ['22:30', '07:00', '22:30'];
  const habit = habitSchema.parse(habitWith({ name: '  Read ', days: [5, 1, 5], reminderTimes, history }));
  assert.deepEqual([habit.name, habit.days, habit.reminderTimes], ['Read', [1, 5], ['07:00', '22:30']]);
  assert.deepEqual(habit.history, history.toReversed());
});

test('values at the limits pass, counting an emoji as one character', () => {
  const reminderTimes = ['00:00', '06:00', '12:00', '18:00', '23:59'];
  for (const icon of ['💧', '🧘🏽‍♀️', '🇳🇴', '1️⃣']) {
    assert.deepEqual(
      errorsOf(habitSchema, habitWith({ name: '💧'.repeat(60), targetPerDay: 20, reminderTimes, icon })),
      {},
    );
  }
});

test('values past the limits are refused with the cause', () => {
  for (const [fields, message] of [
    [{ name: '   ' }, /required/],
    [{ name: 'a'.repeat(61) }, /at most 60/],
    [{ name: 'a\0b' }, /cannot be saved/],
    [{ name: 'a\ud83d' }, /cannot be saved/],
    [{ icon: 'x' }, /emoji/],
    [{ targetPerDay: 0 }, /1 to 20/],
    [{ targetPerDay: 21 }, /1 to 20/],
    [{ targetPerDay: 1.5 }, /whole number/],
    [{ days: [] }, /at least one day/],
    [{ days: [7] }, /0 to 6/],
    [{ reminderTimes: ['24:00'] }, /HH:mm/],
    [{ reminderTimes: ['01:00', '02:00', '03:00', '04:00', '05:00', '06:00'] }, /at most 5/],
    [{ startDate: '2026-02-30' }, /real day/],
    [{ startDate: '0001-01-01' }, /2000 to 2099/],
  ]) {
    assert.match(Object.values(errorsOf(habitSchema, habitWith(fields))).join(), message);
  }
});

test('a log takes a signed count and a UUID in either case', () => {
  const habitId = '0B9E6A52-6A0C-4F0B-9A55-3C1F1B6F7E11';
  assert.equal(logSchema.parse({ habitId, date: '2026-06-01', count: -1 }).habitId, habitId.toLowerCase());
  const errors = errorsOf(logSchema, { habitId: 'water', date: '2026-06-01', count: '1' });
  assert.deepEqual(Object.keys(errors).sort(), ['count', 'habitId']);
});
