// Orders for POST /orders, and what the database then holds.
import { randomUUID } from 'node:crypto';

export const BOTTLE = 'BOTTLE-LAGOON';
export const JOURNAL = 'JOURNAL-MINT';

export const ADDRESS = {
  name: 'Sam Okafor',
  line1: '12 Orchard Lane',
  city: 'Leeds',
  postcode: 'LS1 4AB',
  country: 'United Kingdom',
};

export const card = (number = '4242 4242 4242 4242') => ({ number, expMonth: 12, expYear: 2060, cvc: '123' });
export const DECLINED = card('4000-0000-0000-0002');

/** `quantities` maps SKUs to how many. */
export const order = (quantities = { [BOTTLE]: 2 }, fields) => ({
  id: randomUUID(),
  lines: Object.entries(quantities).map(([sku, qty]) => ({ sku, qty })),
  shipping: ADDRESS,
  card: card(),
  ...fields,
});

export async function stockOf(client, sku = BOTTLE) {
  const { products } = (await client.get('/products')).body;
  return products.flatMap(({ variants }) => variants).find((variant) => variant.sku === sku).stock;
}

export const setVariant = (db, sku, columns) =>
  db.updateTable('productVariants').set(columns).where('sku', '=', sku).execute();

export const setStatus = (db, id, status) => db.updateTable('orders').set({ status }).where('id', '=', id).execute();

/** The amounts that the test gateway has taken. */
export async function amountsCharged(db) {
  const rows = await db.selectFrom('testCharges').select('amountMinor').where('paymentRef', 'is not', null).execute();
  return rows.map((row) => row.amountMinor);
}
