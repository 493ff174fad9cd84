import assert from 'node:assert/strict';
import { test } from 'node:test';
import fc from 'fast-check';
import { EVERY_DAY, editHabit, habitStats, instantAt, localDate, logFromCounts, shiftDate } from './index.js';
import { WEEKDAYS, habitWith } from './testing/accounts.js';

// 2026-06-01 is a Monday.
const june = (day) => shiftDate('2026-06-01', day - 1);
const doneInJune = (from, to, count = 1) =>
  Object.fromEntries(Array.from({ length: to - from + 1 }, (_, offset) => [june(from + offset), count]));
const statsOf = (habit, counts, today, weekStartsOn = 1) =>
  habitStats(habit, logFromCounts(counts), today, weekStartsOn);
const daily = habitWith({});

test('flying west in the evening leaves today done', () => {
  const today = localDate(instantAt(june(3), '20:00', 'Europe/London'), 'America/Los_Angeles');
  const { doneToday, currentStreak } = statsOf(daily, doneInJune(1, 3), today);
  assert.deepEqual([today, doneToday, currentStreak], [june(3), true, 3]);
});

test('a streak lost after midnight returns in a zone where it is still yesterday', () => {
  const now = instantAt(june(4), '00:30', 'America/New_York');
  const streakIn = (zone) => statsOf(daily, doneInJune(1, 2), localDate(now, zone)).currentStreak;
  assert.deepEqual([streakIn('America/New_York'), streakIn('America/Los_Angeles')], [0, 2]);
});

test('a 23-hour day counts like any other', () => {
  const today = localDate(Date.parse('2026-03-30T00:30+02:00'), 'Europe/Berlin');
  const counts = { '2026-03-27': 1, '2026-03-28': 1, '2026-03-29': 1 };
  assert.equal(statsOf(habitWith({ startDate: '2026-03-27' }), counts, today).currentStreak, 3);
});

test('midnight makes the habit due again and keeps the streak', () => {
  const { dueToday, doneToday, currentStreak } = statsOf(daily, doneInJune(1, 2), june(3));
  assert.deepEqual([dueToday, doneToday, currentStreak], [true, false, 2]);
});

test('raising the target leaves earlier days complete', () => {
  const counts = doneInJune(1, 10, 6);
  const raised = editHabit(habitWith({ targetPerDay: 6 }), { targetPerDay: 8 }, logFromCounts(counts), june(11));
  const streakAt = (count) => statsOf(raised, { ...counts, [june(11)]: count }, june(11)).currentStreak;
  assert.deepEqual([0, 6, 8].map(streakAt), [10, 10, 11]);
});

test('a weekday streak holds over the weekend and Monday morning', () => {
  const streakOn = (day) => statsOf(habitWith({ days: WEEKDAYS }), doneInJune(1, 5), june(day)).currentStreak;
  assert.deepEqual([6, 7, 8, 9].map(streakOn), [5, 5, 5, 0]);
});

test('a pause neither breaks a streak nor adds to it', () => {
  const counts = doneInJune(1, 10);
  const paused = editHabit(daily, { paused: true }, logFromCounts(counts), june(11));
  assert.equal(statsOf(paused, counts, june(12)).dueToday, false);
  const resumed = editHabit(paused, { paused: false }, logFromCounts(counts), june(14));
  assert.equal(statsOf(resumed, { ...counts, [june(14)]: 1 }, june(14)).currentStreak, 11);
});

test('filling in a forgotten day mends the streak, and future days count for nothing', () => {
  assert.equal(statsOf(daily, doneInJune(1, 2), june(4)).currentStreak, 0);
  assert.equal(statsOf(daily, doneInJune(1, 3), june(4)).currentStreak, 3);
  assert.equal(statsOf(daily, { ...doneInJune(1, 3), ...doneInJune(5, 20) }, june(4)).bestStreak, 3);
});

test('days filled in before the habit was made count', () => {
  assert.equal(statsOf(habitWith({ startDate: june(3) }), doneInJune(1, 3), june(3)).currentStreak, 3);
});

test('the weekly rate follows the first day of the week', () => {
  const rate = (weekStartsOn) => {
    const stats = statsOf(daily, { ...doneInJune(1, 5), [june(7)]: 1 }, june(7), weekStartsOn);
    return `${stats.weekCompleted} of ${stats.weekScheduled}`;
  };
  assert.deepEqual([rate(1), rate(0)], ['6 of 7', '1 of 1']);
});

function naiveStats(habit, counts, today, weekStartsOn) {
  const weekday = (date) => new Date(date).getUTCDay();
  const current = { ...habit, days: habit.paused ? [] : habit.days };
  const ruleFor = (date) => habit.history.find((rule) => date <= rule.until) ?? current;
  const isDone = (date) => (counts[date] ?? 0) >= ruleFor(date).targetPerDay;

  const scheduled = [];
  const [start] = [habit.startDate, ...Object.keys(counts).filter((date) => counts[date] > 0)].sort();
  for (let date = start; date <= today; date = shiftDate(date, 1)) {
    if (ruleFor(date).days.includes(weekday(date))) scheduled.push(date);
  }
  let weekStart = today;
  while (weekday(weekStart) !== weekStartsOn) weekStart = shiftDate(weekStart, -1);
  const week = scheduled.filter((date) => date >= weekStart);

  const marks = scheduled.map((date) => (isDone(date) ? 'x' : date === today ? '' : ' ')).join('');
  const runs = marks.split(' ').map((run) => run.length);
  return {
    dueToday: scheduled.includes(today),
    doneToday: isDone(today),
    currentStreak: runs.at(-1),
    bestStreak: Math.max(...runs),
    weekCompleted: week.filter(isDone).length,
    weekScheduled: week.length,
  };
}

test('habitStats agrees with a day-by-day count', () => {
  const anyDate = fc.integer({ min: -5, max: 70 }).map(june);
  const rule = {
    days: fc.oneof(fc.constant(EVERY_DAY), fc.subarray(EVERY_DAY)),
    targetPerDay: fc.constantFrom(1, 2, 3),
  };
  const anyHabit = fc.record({
    ...rule,
    startDate: anyDate,
    paused: fc.constantFrom(false, false, false, true),
    history: fc
      .uniqueArray(fc.record({ ...rule, until: anyDate }), { selector: ({ until }) => until, maxLength: 4 })
      .map((rules) => rules.toSorted((a, b) => a.until.localeCompare(b.until))),
  });
  const anyCounts = fc
    .tuple(fc.nat(20), fc.array(fc.constantFrom(0, 1, 2, 3, 3, 3, 3, 300), { maxLength: 60, size: 'max' }))
    .map(([first, counts]) => Object.fromEntries(counts.map((count, offset) => [june(first + offset), count])));

  fc.assert(
    fc.property(anyHabit, anyCounts, anyDate, fc.nat(6), (...input) => {
      assert.deepEqual(statsOf(...input), naiveStats(...input));
    }),
    { seed: 2026, numRuns: 1500 },
  );
});
