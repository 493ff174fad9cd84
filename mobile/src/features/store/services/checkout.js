// An order's id is saved before it is sent and reused until its outcome is known, so neither a lost answer
// nor a restart can charge twice. The card is never saved.
import { api } from '@/shared/api';
import { newId } from '@/shared/device/ids';
import { adjusted } from '../utils/cartRules';
import { readCart, updateCart } from './cart';

async function applyOutcome(order) {
  if (order.status === 'pending') return order;
  const bought = order.status === 'failed' ? [] : order.lines.map(({ sku, qty }) => ({ sku, qty: -qty }));
  await updateCart((cart) => cart.orderId === order.id && { orderId: null, lines: adjusted(cart.lines, bought) });
  return order;
}

export const wasPaid = (order) => Boolean(order?.paymentRef);

/** The order whose answer never came, or null if there is none or it never arrived. */
export async function findUnansweredOrder() {
  const { orderId } = await readCart();
  if (!orderId) return null;
  try {
    return await applyOutcome((await api.get(`/orders/${orderId}`)).order);
  } catch (error) {
    if (error.status === 404) return null;
    throw error;
  }
}

/** Resolves to the paid or failed order. If the total is no longer the quote's, it throws `price_changed`. */
export async function placeOrder({ lines, totalMinor, currency }, { shipping, card }) {
  const earlier = await findUnansweredOrder();
  if (wasPaid(earlier)) return earlier;

  const id = (await readCart()).orderId ?? newId();
  await updateCart(() => ({ orderId: id }));
  const { order } = await api.post('/orders', {
    id,
    lines: lines.map(({ sku, qty }) => ({ sku, qty })),
    shipping,
    card,
    expected: { totalMinor, currency },
  });
  return applyOutcome(order);
}
