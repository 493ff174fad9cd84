// Commits pushes. Those that arrive together share one transaction, and so one wait for the disk;
// none is answered before its commit.
import { batched } from '../database/batched.js';
import { isOutage, isSqlite } from '../database/open.js';
import { lockAccounts, transact } from '../database/transactions.js';
import { Ledger } from './ledger.js';
import { loadLedgers, locate, saveLedgers } from './ledgerStore.js';

// Keeps every statement well inside SQLite's 32,766 parameters.
const CHANGES_PER_COMMIT = 1000;

const sizeOf = (push) => push.records.length + push.logs.length;

function commit(db, requested) {
  return transact(db, async (trx) => {
    await lockAccounts(trx, [...new Set(requested.map((push) => push.userId))]);
    const places = await locate(trx, requested);
    const pushes = requested.map((push, index) => ({ ...push, ...places[index] }));
    const ledgers = await loadLedgers(trx, pushes);
    const results = pushes.map((push) => {
      const ledger = ledgers.get(push.userId);
      return { ledger, cursor: push.cursor, rejected: ledger.apply(push) };
    });
    await saveLedgers(trx, ledgers);
    return results;
  });
}

async function commitTogether(db, pushes) {
  try {
    return await commit(db, pushes);
  } catch (error) {
    if (pushes.length === 1 || isOutage(error)) throw error;
    // One account's fault must not fail the others.
    return pushes.map(async (push) => (await commit(db, [push]))[0]);
  }
}

// With nothing to write there is no lock to take, so reading goes on while a console holds the database.
async function lookOnly(db, pushes) {
  const places = await locate(db, pushes);
  return places.map(({ head, cursor }, index) => ({
    ledger: new Ledger(pushes[index].userId, head),
    cursor,
    rejected: [],
  }));
}

/** Gives a function from a push to `{ ledger, cursor, rejected }`, where `cursor` is kept only if it is valid. */
export function createPusher(db) {
  const lanes = isSqlite(db) ? 1 : 2;
  const write = batched((pushes) => commitTogether(db, pushes), {
    lanes,
    maxWeight: CHANGES_PER_COMMIT,
    weigh: sizeOf,
  });
  const look = batched((pushes) => lookOnly(db, pushes));
  return (push) => (sizeOf(push) > 0 ? write(push) : look(push));
}
