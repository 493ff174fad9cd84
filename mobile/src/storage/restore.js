// After the server is restored from a backup, a device may hold more than the server does.
import { toDate } from '@wellness/core/dates';
import { countOn, EMPTY_LOG } from '@wellness/core/log';
import { applyAnswer, EMPTY_COPY, groupBy } from './serverCopy';

const hex = (number) => number.toString(16).padStart(6, '0').slice(-6);

function lostRecords(copy, server, deleted) {
  return Object.entries(copy.records).flatMap(([type, records]) =>
    Object.values(records)
      .filter(({ id, updatedAt }) => !deleted.has(id) && !(server.records[type]?.[id]?.updatedAt >= updatedAt))
      .map(({ id, updatedAt, ...data }) => ({ type, id, updatedAt, data })),
  );
}

function lostTaps(copy, server, deleted, accepted, updatedAt) {
  const logs = accepted.filter((change) => change.type === 'log');
  const justSent = groupBy(logs, ({ data }) => data.habitId + data.date);
  const taps = [];
  for (const [habitId, { first, counts }] of Object.entries(copy.logs)) {
    if (deleted.has(habitId)) continue;
    counts.forEach((total, index) => {
      if (total === 0) return;
      const [day, date] = [first + index, toDate(first + index)];
      const sent = (justSent.get(habitId + date) ?? []).reduce((sum, { data }) => sum + data.count, 0);
      const kept = Math.max(0, countOn(server.logs[habitId] ?? EMPTY_LOG, day) - sent);
      // Every device derives the same id for a day's nth tap, so the server adds it once.
      for (let nth = kept + 1; nth <= total; nth++) {
        taps.push({
          type: 'log',
          id: habitId.slice(0, 24) + hex(day) + hex(nth),
          updatedAt,
          data: { habitId, date, count: 1 },
        });
      }
    });
  }
  return taps;
}

/** The changes that give the server back what `copy` holds and its full `answer` lacks. It has just `accepted` some. */
export function changesLostInRestore({ copy, accepted, answer, updatedAt }) {
  const server = applyAnswer(EMPTY_COPY, answer, () => {});
  const deleted = new Set(answer.changes.filter((change) => change.deleted).map((change) => change.id));
  return [...lostRecords(copy, server, deleted), ...lostTaps(copy, server, deleted, accepted, updatedAt)];
}
