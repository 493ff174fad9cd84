// Reads a replica from disk, keeping whatever is readable. The keys are described in docs/architecture.md.
import { isPart, readParts } from './serverCopy';

export const STATE = 'sync';
export const ANSWER = 'answer';
export const OUTBOX = 'outbox:';

export const isReplicaKey = (key) => key === STATE || key === ANSWER || key.startsWith(OUTBOX) || isPart(key);

const isChange = (change) => change.id && change.type && (change.type !== 'log' || change.data.date);
const isState = (state) => state.device && Array.isArray(state.rejected);
const isAnswer = ({ sent, changes, days, state }) => [sent, changes, days].every(Array.isArray) && isState(state);

export async function readReplica(disk) {
  const keys = (await disk.keys()).filter(isReplicaKey).sort();
  const texts = await disk.getMany(keys);
  // Another tab can remove a key between the two reads.
  const files = new Map(keys.map((key, index) => [key, texts[index]]).filter(([, text]) => text !== null));
  const { copy, unreadable } = readParts([...files].filter(([key]) => isPart(key)));

  function parse(key, isValid) {
    if (!files.has(key)) return null;
    try {
      const value = JSON.parse(files.get(key));
      if (isValid(value)) return value;
    } catch {
      // Listed below.
    }
    unreadable.push(key);
    return null;
  }

  const outbox = keys
    .filter((key) => key.startsWith(OUTBOX))
    .map((key) => ({ key, change: parse(key, isChange), saved: true }))
    .filter((entry) => entry.change);
  return {
    copy,
    outbox,
    state: parse(STATE, isState),
    stateText: files.get(STATE) ?? null,
    answer: parse(ANSWER, isAnswer),
    unreadable,
  };
}
