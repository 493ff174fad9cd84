import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { EMPTY_LOG, EVERY_DAY, editHabit, habitStats, logFromCounts, mergeHabits, ruleOn, shiftDate } from './index.js';
import { habitWith } from './testing/accounts.js';

const june = (day) => shiftDate('2026-06-01', day - 1);
const edit = (habit, changes, day) => editHabit(habit, changes, EMPTY_LOG, june(day));
const logOf = (days) => logFromCounts(Object.fromEntries(days.map((day) => [june(day), 1])));
const streakOn = (habit, days, today) => habitStats(habit, logOf(days), june(today), 1).currentStreak;

const original = habitWith({});
const renamed = { ...original, name: 'Study' };
const paused = edit(original, { paused: true }, 4);

test('a rename from a long-offline device keeps a week of pause', () => {
  const merged = mergeHabits(renamed, edit(paused, { paused: false }, 11), june(12));
  assert.equal(merged.name, 'Study');
  assert.equal(streakOn(merged, [1, 2, 3, 11, 12], 12), 5);
});

test('a stale rename that ends a running pause keeps the paused days', () => {
  const merged = mergeHabits(renamed, paused, june(11));
  assert.deepEqual([merged.name, merged.paused], ['Study', false]);
  assert.equal(streakOn(merged, [1, 2, 3, 11], 11), 4);
});

test('a stale change of target keeps a pause that it never saw', () => {
  const merged = mergeHabits(edit(original, { targetPerDay: 2 }, 8), edit(paused, { paused: false }, 11), june(12));
  assert.deepEqual(
    [3, 4, 9, 10, 11].map((day) => ruleOn(merged, june(day)).days.length),
    [7, 0, 0, 0, 7],
  );
});

test('a stale rename keeps the days that a lower target governed', () => {
  const demanding = habitWith({ targetPerDay: 8 });
  const merged = mergeHabits({ ...demanding, name: 'Water' }, edit(demanding, { targetPerDay: 1 }, 4), june(8));
  assert.deepEqual(
    [3, 4, 7, 8].map((day) => ruleOn(merged, june(day)).targetPerDay),
    [8, 1, 1, 8],
  );
});

test('the earlier start wins', () => {
  assert.equal(mergeHabits(original, { ...original, startDate: '2026-05-20' }, june(2)).startDate, '2026-05-20');
});

test('one device editing in turn is never altered by merging with its own earlier copy', () => {
  const anyChanges = fc.record(
    { targetPerDay: fc.constantFrom(1, 2), days: fc.constantFrom(EVERY_DAY, [1, 3]), paused: fc.boolean() },
    { requiredKeys: [] },
  );
  const log = logOf([2, 3, 5, 8, 9, 13, 14]);
  fc.assert(
    fc.property(fc.array(fc.tuple(fc.nat(3), anyChanges, fc.boolean()), { maxLength: 8 }), (edits) => {
      let [device, server, day] = [original, original, 1];
      for (const [daysLater, changes, syncs] of edits) {
        day += daysLater;
        device = editHabit(device, changes, log, june(day));
        if (!syncs) continue;
        server = mergeHabits(device, server, june(day));
        assert.deepEqual(server, device);
      }
    }),
    { seed: 5, numRuns: 1000 },
  );
});

test('an edit made with the clock years ahead does not hold back a later pause', () => {
  const habit = { days: [0, 1, 2, 3, 4, 5, 6], targetPerDay: 1, startDate: '2026-06-01', history: [] };
  const log = logFromCounts({ '2026-06-01': 1, '2026-06-02': 1 });
  const ahead = editHabit(habit, { targetPerDay: 2 }, log, '2031-01-01');
  const paused = mergeHabits(editHabit(ahead, { paused: true }, log, '2026-06-03'), ahead, '2026-06-03');
  const { dueToday, currentStreak } = habitStats(paused, log, '2026-06-10', 1);
  assert.deepEqual({ dueToday, currentStreak }, { dueToday: false, currentStreak: 2 });
});
