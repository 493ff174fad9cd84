import assert from 'node:assert/strict';
import { test } from 'node:test';
import { digestText, EVERY_DAY, logFromCounts, progressDigest } from './index.js';

const track = (name, counts, changes) => ({
  habit: { name, targetPerDay: 1, days: EVERY_DAY, startDate: '2026-06-01', ...changes },
  log: logFromCounts(counts),
});
const digestOf = (tracked, goals = []) => progressDigest({ goals, tracked, today: '2026-06-03', weekStartsOn: 1 });

test('states goals, the week and each active habit, longest streak first', () => {
  const digest = digestOf(
    [
      track('Gym', {}, { days: [1] }),
      track('Water', { '2026-06-01': 8, '2026-06-02': 8, '2026-06-03': 3 }, { targetPerDay: 8 }),
      track('Old', { '2026-06-01': 1 }, { archived: true }),
      track('Resting', {}, { paused: true }),
    ],
    ['sleep', 'Run a 5k'],
  );
  assert.deepEqual(digestText(digest).split('\n'), [
    'Today: 2026-06-03',
    'Goals: Sleep better, Run a 5k',
    'This week: 2 of 4 scheduled habit days completed',
    'Habits:',
    '- Water: streak 2 (best 2), week 2/3, today 3/8',
    '- Gym: streak 0 (best 0), week 0/1, not due today',
  ]);
});

test('says so when there are no habits', () => {
  assert.equal(digestText(digestOf([])), 'Today: 2026-06-03\nNo active habits.');
});

test('lists twelve of fifty habits, one line each, and counts them all', () => {
  const text = digestText(digestOf(Array.from({ length: 50 }, (_, n) => track(`Habit\n${n}`, { '2026-06-01': 1 }))));
  assert.match(text, /50 of 150 scheduled/);
  assert.match(text, /- and 38 more$/);
  assert.equal(text.split('\n').length, 16);
});
