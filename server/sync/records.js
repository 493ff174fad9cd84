// How other features read what an account has synced.

/** A row of `records` as POST /sync shows it. */
export const toChange = ({ type, id, updatedAt, data }) =>
  data === null ? { type, id, updatedAt, deleted: true } : { type, id, updatedAt, data: JSON.parse(data) };

const liveRecords = (db, userId, type) =>
  db
    .selectFrom('records')
    .selectAll()
    .where((where) => where.and({ userId, type }))
    .where('data', 'is not', null);

/** `{ type, id, updatedAt, data }`, or nothing if it is unknown or deleted. */
export async function findRecord(db, userId, type, id) {
  const row = await liveRecords(db, userId, type).where('id', '=', id).executeTakeFirst();
  return row && toChange(row);
}

export const listRecords = async (db, userId, type) => (await liveRecords(db, userId, type).execute()).map(toChange);
