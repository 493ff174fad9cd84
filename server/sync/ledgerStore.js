// Loads and saves the ledgers of many pushes at once, in a fixed number of statements.
import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { dayKey, Ledger, recordKey } from './ledger.js';

/** A table expression of literal rows, whose columns both databases name column1, column2 and so on. */
const literalRows = (rows) => sql`(values ${sql.join(rows.map((row) => sql`(${sql.join(row)})`))})`;

/** The rows of `table` whose `columns` equal one of `keys`. A cross join keeps SQLite on the table's index. */
async function findAll(db, table, columns, keys) {
  if (keys.length === 0) return [];
  const distinct = [...new Map(keys.map((key) => [key.join(), key])).values()];
  const matches = columns.map((column, index) => sql.raw(`found.${column} = wanted.column${index + 1}`));
  const query = sql`select found.* from ${literalRows(distinct)} as wanted cross join ${sql.raw(table)} as found
    where ${sql.join(matches, sql` and `)} order by found.seq`;
  return (await query.execute(db)).rows;
}

/** For each push: where its account's counter stands, and its cursor if that comes from this history. */
export async function locate(db, pushes) {
  const wanted = literalRows(pushes.map(({ userId, cursor }) => [userId, cursor?.mark ?? 0]));
  const { rows } = await sql`
    select column1 as user_id, cast(column2 as bigint) as mark,
      (select max(seq) from sync_marks where user_id = column1) as seq,
      (select tag from sync_marks where user_id = column1 order by seq desc limit 1) as tag,
      (select max(seq) from records where user_id = column1) as record_seq,
      (select tag from sync_marks where user_id = column1 and seq = cast(column2 as bigint)) as mark_tag
    from ${wanted} as wanted`.execute(db);
  const found = new Map(rows.map((row) => [`${row.userId} ${row.mark}`, row]));
  return pushes.map(({ userId, cursor }) => {
    const { seq, tag, recordSeq, markTag } = found.get(`${userId} ${cursor?.mark ?? 0}`);
    const known = cursor?.mark === 0 || cursor?.tag === markTag;
    return { head: { seq: seq ?? 0, tag: tag ?? '', recordSeq: recordSeq ?? 0 }, cursor: known ? cursor : undefined };
  });
}

/** Gives a map from account id to ledger. Each push carries its `head`. */
export async function loadLedgers(trx, pushes) {
  const ledgers = new Map(pushes.map(({ userId, head }) => [userId, new Ledger(userId, head)]));
  const of = (row) => ledgers.get(row.userId);
  const logs = pushes.flatMap(({ userId, logs }) => logs.map(({ id, data }) => ({ userId, id, ...data })));
  const undos = logs.filter((log) => log.count < 0);
  const dayColumns = ['user_id', 'habit_id', 'date'];
  const dayOf = (log) => [log.userId, log.habitId, log.date];

  const recordKeys = [
    ...pushes.flatMap(({ userId, records }) => records.map(({ type, id }) => [userId, type, id])),
    ...logs.map((log) => [log.userId, 'habit', log.habitId]),
  ];
  for (const row of await findAll(trx, 'records', ['user_id', 'type', 'id'], recordKeys)) {
    of(row).records.set(recordKey(row), row);
  }
  const logKeys = logs.map((log) => [log.userId, log.id]);
  for (const row of await findAll(trx, 'habit_logs', ['user_id', 'id'], logKeys)) of(row).logIds.add(row.id);
  for (const row of await findAll(trx, 'habit_days', dayColumns, logs.map(dayOf))) of(row).days.set(dayKey(row), row);
  for (const undo of undos) of(undo).logsByDay.set(dayKey(undo), []);
  for (const row of await findAll(trx, 'habit_logs', dayColumns, undos.map(dayOf))) {
    of(row).logsByDay.get(dayKey(row)).push(row);
  }
  return ledgers;
}

async function write(trx, table, rows, key, updated) {
  if (rows.length === 0) return;
  const insert = trx.insertInto(table).values(rows);
  if (!key) return insert.execute();
  const columns = Object.fromEntries(updated.map((column) => [column, sql.ref(`excluded.${column}`)]));
  return insert.onConflict((conflict) => conflict.columns(['userId', ...key]).doUpdateSet(columns)).execute();
}

async function eraseDeletedHabits(trx, { userId, changed }) {
  const ids = [...changed.records.values()].filter((row) => row.type === 'habit' && !row.data).map((row) => row.id);
  if (ids.length === 0) return;
  for (const table of ['habitLogs', 'habitDays']) {
    await trx.deleteFrom(table).where('userId', '=', userId).where('habitId', 'in', ids).execute();
  }
  await trx.deleteFrom('packedLogs').where('userId', '=', userId).execute();
}

export async function saveLedgers(trx, ledgers) {
  const moved = [...ledgers.values()].filter((ledger) => ledger.head.seq > ledger.startSeq);
  const changed = (kind) => moved.flatMap((ledger) => [...ledger.changed[kind].values()]);
  for (const ledger of moved) {
    ledger.head.tag = randomUUID().slice(-12);
    await eraseDeletedHabits(trx, ledger);
  }
  await write(trx, 'records', changed('records'), ['type', 'id'], ['updatedAt', 'data', 'seq']);
  await write(trx, 'habitLogs', changed('logs'));
  await write(trx, 'habitDays', changed('days'), ['date', 'habitId'], ['count', 'seq']);
  const marks = moved.map(({ userId, head }) => ({ userId, seq: head.seq, tag: head.tag }));
  await write(trx, 'syncMarks', marks);
}
