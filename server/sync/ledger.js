// The rules of a push, applied in memory to the rows of one account that the push touches.
import { addCount, DAY_MS, localDate, mergeHabits } from '../../core/index.js';
import { iso } from '../platform/time.js';
import { rejection } from './changes.js';

export const recordKey = ({ type, id }) => `${type} ${id}`;
export const dayKey = ({ habitId, date }) => `${habitId} ${date}`;

const habitKey = (id) => recordKey({ type: 'habit', id });

// A clock that is years ahead must not freeze a record against every later edit.
function believableStamp(updatedAt, stored, now) {
  if (Date.parse(updatedAt) <= now + DAY_MS) return updatedAt;
  return iso(stored ? Math.max(now, Date.parse(stored.updatedAt) + 1) : now);
}

/** The `{ updatedAt, data }` that stands once a change meets the stored row. */
function settle(stored, change, { timeZone, now }) {
  const updatedAt = believableStamp(change.updatedAt, stored, now);
  const incoming = { updatedAt, data: change.deleted ? null : JSON.stringify(change.data) };
  if (!stored) return incoming;

  const wins = change.deleted ? updatedAt >= stored.updatedAt : updatedAt > stored.updatedAt;
  const [winner, loser] = wins ? [incoming, stored] : [stored, incoming];
  if (change.type !== 'habit') return winner;
  if (stored.data === null) return stored;
  if (incoming.data === null) return winner;
  const merged = mergeHabits(JSON.parse(winner.data), JSON.parse(loser.data), localDate(now, timeZone));
  return { updatedAt: winner.updatedAt, data: JSON.stringify(merged) };
}

export class Ledger {
  records = new Map();
  days = new Map();
  logIds = new Set();
  /** Each day's logs in order, for the days that an undo touches. */
  logsByDay = new Map();
  /** What has to be saved. */
  changed = { records: new Map(), days: new Map(), logs: [] };
  /** Pages read at this head, by cursor position, for pushes of one commit to share. */
  pages = new Map();

  constructor(userId, head) {
    this.userId = userId;
    this.startSeq = head.seq;
    this.head = { ...head };
  }

  /** Records go first, so a log may arrive with its habit. Gives the logs that were refused. */
  apply(push) {
    for (const change of push.records) this.#applyRecord(change, push);
    const orphans = [];
    for (const log of push.logs) {
      if (this.records.has(habitKey(log.data.habitId))) this.#applyLog(log, push);
      else orphans.push(rejection(log, 'unknown_habit', 'This check-off belongs to a habit that was never saved.'));
    }
    return orphans;
  }

  /** The winner or total for everything in a push, whether or not it changed anything. */
  outcomeOf({ records, logs }) {
    const outcome = { records: records.map((change) => this.records.get(recordKey(change))), days: [] };
    for (const { data } of logs) {
      const habit = this.records.get(habitKey(data.habitId));
      if (habit?.data === null) outcome.records.push(habit);
      else if (habit) outcome.days.push(this.days.get(dayKey(data)) ?? { ...data, count: 0 });
    }
    return outcome;
  }

  #applyRecord(change, push) {
    const key = recordKey(change);
    const stored = this.records.get(key);
    const { updatedAt, data } = settle(stored, change, push);
    if (updatedAt === stored?.updatedAt && data === stored.data) return;

    this.head.recordSeq = ++this.head.seq;
    const row = { userId: this.userId, type: change.type, id: change.id, updatedAt, data, seq: this.head.seq };
    this.records.set(key, row);
    this.changed.records.set(key, row);
    if (change.type === 'habit' && data === null) this.#forgetDays(change.id);
  }

  #forgetDays(habitId) {
    this.changed.logs = this.changed.logs.filter((log) => log.habitId !== habitId);
    for (const [key, day] of this.changed.days) if (day.habitId === habitId) this.changed.days.delete(key);
  }

  #applyLog({ id, data }, push) {
    if (this.logIds.has(id) || this.records.get(habitKey(data.habitId)).data === null) return;
    const key = dayKey(data);
    const total = this.days.get(key)?.count ?? 0;
    const floor = data.count < 0 ? Math.min(total, this.#unseenTaps(key, push)) : 0;
    const day = { userId: this.userId, ...data, seq: ++this.head.seq };
    const log = { ...day, id, device: push.device ?? null };
    day.count = Math.max(floor, addCount(total, data.count));

    this.logIds.add(id);
    this.logsByDay.get(key)?.push(log);
    this.changed.logs.push(log);
    this.days.set(key, day);
    this.changed.days.set(key, day);
  }

  // An undo takes back a tap that its device had seen, never one that landed from elsewhere since.
  #unseenTaps(key, { device, cursor }) {
    if (!device || !cursor) return 0;
    return this.logsByDay
      .get(key)
      .filter((log) => log.seq > cursor.since && log.device !== device)
      .reduce((taps, log) => addCount(taps, log.count), 0);
  }
}
