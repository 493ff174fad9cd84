// What the screen shows: the server's copy with the unsent changes laid over it.
import { toDay } from '@wellness/core/dates';
import { addCount, countOn, EMPTY_LOG, withRuns } from '@wellness/core/log';
import { groupBy, withChanges } from './serverCopy';

function withTaps(log = EMPTY_LOG, taps) {
  const totals = new Map();
  for (const { data } of taps) {
    const day = toDay(data.date);
    totals.set(day, addCount(totals.get(day) ?? countOn(log, day), data.count));
  }
  return withRuns(
    log,
    [...totals].map(([day, count]) => ({ day, counts: [count] })),
  );
}

/** Applies each group of changes to its base, reusing the last result where neither has changed. */
function createLayer(apply) {
  let last = new Map();
  return (bases, groups) => {
    const results = { ...bases };
    const current = new Map();
    for (const [key, changes] of groups) {
      const known = last.get(key);
      const same =
        known &&
        known.base === bases[key] &&
        known.changes.length === changes.length &&
        known.changes.every((change, index) => change === changes[index]);
      current.set(key, same ? known : { base: bases[key], changes, result: apply(bases[key], changes) });
      results[key] = current.get(key).result;
    }
    last = current;
    return results;
  };
}

/** Untouched logs and record types keep their identity, so a tap re-renders only its own row. */
export function createOverlay() {
  const overRecords = createLayer(withChanges);
  const overLogs = createLayer(withTaps);
  return (copy, changes) => {
    const byType = groupBy(changes, (change) => change.type);
    const taps = byType.get('log') ?? [];
    byType.delete('log');
    return {
      records: overRecords(copy.records, byType),
      logs: overLogs(
        copy.logs,
        groupBy(taps, (tap) => tap.data.habitId),
      ),
    };
  };
}
