// The cart, kept on the device. `orderId` names an order that was sent and whose outcome is not yet known.
import { readKept, useKept, writeKept } from '@/storage';
import { adjusted } from '../utils/cartRules';

const KEY = 'cart';
const EMPTY = { lines: [], orderId: null };

/** undefined while it is being read. */
export function useCart() {
  const cart = useKept(KEY);
  return cart === null ? EMPTY : cart;
}

export const readCart = async () => (await readKept(KEY)) ?? EMPTY;

/** `change(cart)` gives the fields to replace. */
export async function updateCart(change) {
  const cart = await readCart();
  await writeKept(KEY, { ...cart, ...change(cart) });
}

export const adjustCart = ({ sku, name, variant }, qty) =>
  updateCart(({ lines }) => ({ lines: adjusted(lines, [{ sku, name, variant, qty }]) }));
