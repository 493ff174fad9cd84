import { isSqlite } from './open.js';

/** Runs `work(trx)` in a transaction, or in the one that `db` already is. Use only `trx` inside: SQLite has one connection. */
export const transact = (db, work) => (db.isTransaction ? work(db) : db.transaction().execute(work));

/** Holds accounts until the transaction ends, in id order so that two callers cannot deadlock. */
export async function lockAccounts(trx, userIds) {
  if (isSqlite(trx)) return; // Its transactions already run one at a time.
  await trx.selectFrom('users').select('id').where('id', 'in', userIds).orderBy('id').forNoKeyUpdate().execute();
}

/** A transaction that runs alone for one account, across every process. */
export const withAccountLock = (db, userId, work) =>
  transact(db, async (trx) => {
    await lockAccounts(trx, [userId]);
    return work(trx);
  });
