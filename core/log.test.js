import assert from 'node:assert/strict';
import { test } from 'node:test';
import { EMPTY_LOG, addCount, countOn, firstLoggedDay, logFromCounts, toDay, withRuns } from './index.js';

const FIRST = toDay('2026-06-01');
const countsFrom = (log, day, length) => Array.from({ length }, (_, offset) => countOn(log, day + offset));

test('a log holds totals given in any order, and zero elsewhere', () => {
  const log = logFromCounts({ '2026-06-03': 70_000, '2026-06-01': 2, '2026-06-04': -1 });
  assert.deepEqual(countsFrom(log, FIRST - 1, 6), [0, 2, 0, 70_000, 0, 0]);
});

test('withRuns grows a copy both ways and leaves the original alone', () => {
  const log = logFromCounts({ '2026-06-01': 1, '2026-06-02': 1 });
  const grown = withRuns(log, [
    { day: FIRST - 2, counts: [5] },
    { day: FIRST + 1, counts: [0, 7] },
  ]);
  assert.deepEqual(countsFrom(grown, FIRST - 2, 5), [5, 0, 1, 0, 7]);
  assert.deepEqual(countsFrom(log, FIRST - 2, 5), [0, 0, 1, 1, 0]);
});

test('a day undone to zero is not the first logged day', () => {
  assert.equal(firstLoggedDay(logFromCounts({ '2026-05-20': 0, '2026-06-01': 1 })), FIRST);
  assert.equal(firstLoggedDay(EMPTY_LOG), Infinity);
});

test('two undos of one tap leave zero, so the next tap counts', () => {
  assert.equal([1, -1, -1, 1].reduce(addCount, 0), 1);
});
