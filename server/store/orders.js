// Orders as the API shows them.
import { rowsBy } from '../database/rows.js';

const toOrder = (row, lines) => ({
  id: row.id,
  ownerId: row.userId,
  lines: lines.map(({ orderId, position, ...line }) => line),
  totalMinor: row.totalMinor,
  currency: row.currency,
  shipping: {
    name: row.shipName,
    line1: row.shipLine1,
    city: row.shipCity,
    postcode: row.shipPostcode,
    country: row.shipCountry,
  },
  status: row.status,
  paymentRef: row.paymentRef,
  failure: row.failure,
  createdAt: row.createdAt,
});

/** The orders whose columns equal `match`, newest first. */
export async function listOrders(db, match) {
  const matching = db.selectFrom('orders').where((where) => where.and(match));
  const rows = await matching.selectAll().orderBy('createdAt', 'desc').orderBy('id').execute();
  const lines = await db
    .selectFrom('orderLines')
    .selectAll()
    .where('orderId', 'in', matching.select('id'))
    .orderBy('position')
    .execute();
  const linesOf = rowsBy('orderId', lines);
  return rows.map((row) => toOrder(row, linesOf(row.id)));
}

export const findOrder = async (db, match) => (await listOrders(db, match))[0];
