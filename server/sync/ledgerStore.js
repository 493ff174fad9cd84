// Loads and saves the ledgers of many pushes at once, in a fixed number of statements.
import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import { isSqlite } from '../database/open.js';
import { dayKey, Ledger, recordKey } from './ledger.js';

/** Distinct rows as a table, whose columns both databases name column1, column2 and so on. */
function literalRows(rows) {
  const distinct = [...new Map(rows.map((row) => [row.join(), row])).values()];
  return sql`(values ${sql.join(distinct.map((row) => sql`(${sql.join(row)})`))}) as wanted`;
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
    from ${wanted}`.execute(db);
  const found = new Map(rows.map((row) => [`${row.userId} ${row.mark}`, row]));
  return pushes.map(({ userId, cursor }) => {
    const { seq, tag, recordSeq, markTag } = found.get(`${userId} ${cursor?.mark ?? 0}`);
    const known = cursor?.mark === 0 || cursor?.tag === markTag;
    return { head: { seq: seq ?? 0, tag: tag ?? '', recordSeq: recordSeq ?? 0 }, cursor: known ? cursor : undefined };
  });
}

// One row for each change: its record, or for a log its habit, its day and whether its id is known.
// A log needs only to know that its habit is not deleted, so the habit's data is left blank.
async function readTouchedRows(trx, pushes) {
  const wanted = pushes.flatMap(({ userId, records, logs }) => [
    ...records.map(({ type, id }) => [userId, type, id, '', '']),
    ...logs.map(({ id, data }) => [userId, 'habit', data.habitId, id, data.date]),
  ]);
  const { rows } = await sql`
    select column1 as user_id, column2 as type, column3 as id, column5 as date, records.updated_at,
      case when column4 = '' then records.data else substr(records.data, 1, 0) end as data,
      (select id from habit_logs where user_id = column1 and id = column4) as log_id,
      (select count from habit_days where user_id = column1 and date = column5 and habit_id = column3) as count
    from ${literalRows(wanted)}
    left join records on records.user_id = column1 and records.type = column2 and records.id = column3`.execute(trx);
  return rows;
}

async function loadUndoneDays(trx, pushes, ledgers) {
  const undos = pushes.flatMap(({ userId, logs, device }) =>
    logs.filter(({ data }) => device && data.count < 0).map(({ data }) => ({ userId, ...data })),
  );
  if (undos.length === 0) return;
  for (const undo of undos) ledgers.get(undo.userId).logsByDay.set(dayKey(undo), []);
  // A cross join keeps SQLite on the index.
  const { rows } = await sql`
    select habit_logs.* from ${literalRows(undos.map(({ userId, habitId, date }) => [userId, habitId, date]))}
    cross join habit_logs where user_id = column1 and habit_id = column2 and date = column3 order by seq`.execute(trx);
  for (const log of rows) ledgers.get(log.userId).logsByDay.get(dayKey(log)).push(log);
}

/** Gives a map from account id to ledger. Each push carries its `head`. */
export async function loadLedgers(trx, pushes) {
  const ledgers = new Map(pushes.map(({ userId, head }) => [userId, new Ledger(userId, head)]));
  for (const { userId, date, logId, count, ...record } of await readTouchedRows(trx, pushes)) {
    const { records, days, logIds } = ledgers.get(userId);
    if (record.updatedAt && !records.get(recordKey(record))?.data) records.set(recordKey(record), record);
    if (logId) logIds.add(logId);
    const day = { habitId: record.id, date, count };
    if (count !== null) days.set(dayKey(day), day);
  }
  await loadUndoneDays(trx, pushes, ledgers);
  return ledgers;
}

function upsert(trx, [table, rows, key, updated]) {
  const insert = trx.insertInto(table).values(rows);
  if (!key) return insert;
  const columns = Object.fromEntries(updated.map((column) => [column, sql.ref(`excluded.${column}`)]));
  return insert.onConflict((conflict) => conflict.columns(['userId', ...key]).doUpdateSet(columns));
}

async function writeAll(trx, writes) {
  const statements = writes.filter(([, rows]) => rows.length > 0).map((write) => upsert(trx, write));
  if (isSqlite(trx)) {
    for (const statement of statements) await statement.execute();
  } else if (statements.length > 0) {
    // One round trip, as the accounts stay locked meanwhile.
    const together = statements.reduce((query, statement, index) => query.with(`write${index}`, () => statement), trx);
    await together.selectNoFrom(sql`1`.as('done')).execute();
  }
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
  await writeAll(trx, [
    ['records', changed('records'), ['type', 'id'], ['updatedAt', 'data', 'seq']],
    ['habitLogs', changed('logs')],
    ['habitDays', changed('days'), ['date', 'habitId'], ['count', 'seq']],
    ['syncMarks', moved.map(({ userId, head }) => ({ userId, seq: head.seq, tag: head.tag }))],
  ]);
}
