// Changes for POST /sync, and a device that keeps what it pulls.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { EVERY_DAY, shiftDate } from '../../core/index.js';

export const change = (type, data, { id = randomUUID(), updatedAt = '2026-06-01T08:00:00.000Z' } = {}) => ({
  type,
  id,
  updatedAt,
  data,
});

export function habitChange(data, envelope) {
  const base = { name: 'Hydration', icon: '💧', targetPerDay: 1, days: EVERY_DAY, startDate: '2026-06-01' };
  return change(
    'habit',
    { ...base, reminderTimes: [], paused: false, archived: false, history: [], ...data },
    envelope,
  );
}

export const logChange = (habitId, date = '2026-06-01', count = 1) => change('log', { habitId, date, count });

export const deletion = ({ type, id }, updatedAt = '2026-06-02T08:00:00.000Z') => ({
  type,
  id,
  updatedAt,
  deleted: true,
});

export class Device {
  id = randomUUID();
  cursor = null;
  records = new Map();
  days = new Map();

  constructor(person) {
    this.person = person;
  }

  /** One call. Gives its answer. */
  async push(...changes) {
    const { status, body } = await this.person.post('/sync', { cursor: this.cursor, changes, device: this.id });
    assert.equal(status, 200, JSON.stringify(body));
    if (body.reset) [this.records, this.days] = [new Map(), new Map()];
    for (const day of body.days) this.days.set(`${day.habitId} ${day.date}`, day.count);
    for (const record of body.changes) this.#keep(record);
    this.cursor = body.cursor;
    return body;
  }

  /** Calls until there is no more. Gives every answer. */
  async pull() {
    const pages = [await this.push()];
    while (pages.at(-1).more) pages.push(await this.push());
    return pages;
  }

  total = (habitId, date = '2026-06-01') => this.days.get(`${habitId} ${date}`) ?? 0;

  #keep(record) {
    this.records.set(record.id, record);
    if (record.deleted) for (const key of this.days.keys()) if (key.startsWith(record.id)) this.days.delete(key);
  }
}

export const datesUpTo = (last, count) =>
  Array.from({ length: count }, (_, index) => shiftDate(last, index + 1 - count));

/** Gives an account `habits` habits, each checked off on every one of `dates`. */
export async function fillAccount(person, habits, dates) {
  const device = new Device(person);
  const made = Array.from({ length: habits }, (_, index) => habitChange({ name: `Habit ${index + 1}` }));
  await device.push(...made);
  const logs = dates.flatMap((date) => made.map((habit) => logChange(habit.id, date)));
  for (let start = 0; start < logs.length; start += 500) await device.push(...logs.slice(start, start + 500));
  return { device, habitIds: made.map((habit) => habit.id) };
}
