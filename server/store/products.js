import { rowsBy } from '../database/rows.js';

/** The listed products that have a variant. */
export async function listProducts(db) {
  const inOrder = (table, key) => db.selectFrom(table).selectAll().orderBy('position').orderBy(key);
  const products = await inOrder('products', 'name').where('listed', '=', 1).execute();
  const imagesOf = rowsBy('productId', await inOrder('productImages', 'url').execute());
  const variantsOf = rowsBy('productId', await inOrder('productVariants', 'sku').execute());

  return products
    .filter(({ id }) => variantsOf(id).length > 0)
    .map(({ id, name, description }) => ({
      id,
      name,
      description,
      images: imagesOf(id).map(({ url }) => url),
      variants: variantsOf(id).map(({ productId, position, ...variant }) => ({
        ...variant,
        image: (imagesOf(id).find(({ colour }) => colour === variant.colour) ?? imagesOf(id)[0])?.url ?? null,
      })),
    }));
}
