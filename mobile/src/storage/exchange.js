// The conversation with POST /sync: push the outbox in order, and pull until nothing is left.
import { LIMITS } from '@wellness/core/limits';
import { changesLostInRestore } from './restore';

const BATCH_CHARACTERS = 200_000;

function nextBatch(entries) {
  let size = 0;
  const batch = [];
  for (const entry of entries.slice(0, LIMITS.syncChanges)) {
    size += JSON.stringify(entry.change).length;
    if (size > BATCH_CHARACTERS && batch.length > 0) break;
    batch.push(entry);
  }
  return batch;
}

// Small offsets are mostly the time the answer took.
function clockOffset(serverNow) {
  const seconds = Math.round((Date.parse(serverNow) - Date.now()) / 1000);
  return Math.abs(seconds) > 2 ? seconds * 1000 : 0;
}

async function wholeAnswer(first, post) {
  let answer = first;
  while (answer.more) {
    const page = await post({ cursor: answer.cursor, changes: [] });
    answer = { ...page, changes: answer.changes.concat(page.changes), days: answer.days.concat(page.days) };
  }
  // What the restored server refused for want of its habit is sent again with the rest.
  return { ...answer, reset: true, rejected: [] };
}

/** `post(body)` resolves to the server's answer. */
export async function exchange(replica, post) {
  for (;;) {
    const { copy, entries: waiting, cursor, device } = replica.snapshot();
    const entries = nextBatch(waiting);
    const changes = entries.map((entry) => entry.change);
    let answer = await post({ cursor, device, changes });

    if (answer.reset) {
      answer = await wholeAnswer(answer, post);
      await replica.add(changesLostInRestore({ copy, sent: changes }, answer, replica.stamp()), { first: true });
    }
    const rejected = answer.rejected.map(({ id, message }) => ({
      id,
      message,
      name: changes.find((change) => change.id === id)?.data?.name,
    }));
    const taken = await replica.receive(
      { ...answer, rejected, clockOffset: clockOffset(answer.now) },
      { cursor, entries },
    );
    if (taken && !answer.more && replica.snapshot().entries.length === 0) return;
  }
}
