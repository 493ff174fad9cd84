// After the server is restored from a backup, a device may hold more than the server does.
import { toDate } from '@wellness/core/dates';
import { countOn, EMPTY_LOG } from '@wellness/core/log';
import { createOverlay } from './overlay';
import { applyAnswer, EMPTY_COPY } from './serverCopy';

const hex = (number, digits) => number.toString(16).padStart(digits, '0').slice(-digits);

const ID_PREFIX = 24;
const isTopUp = ({ type, id, data }) => type === 'log' && id.startsWith(data.habitId.slice(0, ID_PREFIX));

/** The changes that give the server back what `copy` and the changes just `sent` hold and its full `answer` lacks. */
export function changesLostInRestore({ copy, sent }, answer, updatedAt) {
  const view = createOverlay()(
    copy,
    sent.filter((change) => !isTopUp(change)),
  );
  const server = applyAnswer(EMPTY_COPY, answer, () => {});
  const deleted = new Set(answer.changes.filter((change) => change.deleted).map((change) => change.id));
  const changes = [];

  for (const [type, records] of Object.entries(view.records)) {
    for (const { id, updatedAt: editedAt, ...data } of Object.values(records)) {
      const theirs = server.records[type]?.[id];
      if (!deleted.has(id) && !(theirs?.updatedAt >= editedAt)) changes.push({ type, id, updatedAt: editedAt, data });
    }
  }

  for (const [habitId, { first, counts }] of Object.entries(view.logs)) {
    if (deleted.has(habitId) || !view.records.habit?.[habitId]) continue;
    counts.forEach((total, index) => {
      const day = first + index;
      const count = total - countOn(server.logs[habitId] ?? EMPTY_LOG, day);
      // Devices that agree on a total derive the same id, so the server adds it once.
      const id = habitId.slice(0, ID_PREFIX) + hex(day, 6) + hex(total, 6);
      if (count > 0) changes.push({ type: 'log', id, updatedAt, data: { habitId, date: toDate(day), count } });
    });
  }
  return changes;
}
