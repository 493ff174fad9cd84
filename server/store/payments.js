// The second half of a checkout: a pending order becomes paid or failed. A trigger returns a failed one's stock.
//
// A card gateway has two methods. Each resolves to an outcome, `{ paymentRef }` or `{ failure }` with a
// sentence for the buyer, and throws if it cannot tell. An order's first outcome is its only one.
//   charge({ orderId, amountMinor, currency, card })   charges the card, unless the order has an outcome
//   conclude(orderId)                                  fails the order, unless it has an outcome
import { ApiError } from '../http/errors.js';
import { iso, MINUTE_MS } from '../platform/time.js';
import { findOrder } from './orders.js';

export const PENDING_LIFE_MS = 2 * MINUTE_MS;

// A gateway's own error may quote the card, so only its code is passed on to the log.
const unconfirmed = (log) => (error) => {
  log.error({ code: error.code }, 'The card gateway did not answer');
  const message = 'We could not confirm the payment. Try again; you will not be charged twice.';
  throw new ApiError(503, 'payment_unconfirmed', message);
};

const recordOutcome = (db, id, { paymentRef = null, failure = null }) =>
  db
    .updateTable('orders')
    .set({ status: paymentRef ? 'paid' : 'failed', paymentRef, failure })
    .where('id', '=', id)
    .where('status', '=', 'pending')
    .execute();

export async function chargeOrder({ db, log }, gateway, { id, totalMinor, currency }, card) {
  const charge = { orderId: id, amountMinor: totalMinor, currency, card };
  await recordOutcome(db, id, await gateway.charge(charge).catch(unconfirmed(log)));
  return findOrder(db, { id });
}

/** Ends the orders that a crash or an outage left pending. */
export async function concludeStaleOrders({ db, log, now, inBackground }, gateway) {
  const stale = await db
    .selectFrom('orders')
    .select('id')
    .where('status', '=', 'pending')
    .where('createdAt', '<=', iso(now() - PENDING_LIFE_MS))
    .execute();
  for (const { id } of stale) {
    const outcome = gateway.conclude(id).catch(unconfirmed(log));
    await inBackground(
      `Concluding order ${id}`,
      outcome.then((known) => recordOutcome(db, id, known)),
    );
  }
}
