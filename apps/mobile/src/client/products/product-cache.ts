import type { Sql } from '@skinscan/catalogue/sql';
import type { Product } from '@skinscan/domain/schemas/product';

const MAX_CACHED = 1000;

export const PRODUCT_CACHE_TABLES = [
  'CREATE TABLE cached_products (key TEXT PRIMARY KEY, product TEXT NOT NULL)',
];

/** Catalogue products that came from the server because the pack lacks them. */
export function createProductCache(sql: Sql) {
  const parse = (rows: { product: string }[]) => rows.map((row) => JSON.parse(row.product) as Product);

  return {
    find: async (keys: readonly string[]) =>
      parse(
        await sql.all(
          'SELECT product FROM json_each(?) AS wanted JOIN cached_products ON cached_products.key = wanted.value ORDER BY wanted.key',
          [JSON.stringify(keys)],
        ),
      ),

    all: async () => parse(await sql.all('SELECT DISTINCT product FROM cached_products')),

    /** `scannedKey` is the key that found it, which for an eight-digit code may not be its id. */
    put: (product: Product, scannedKey = product.id) =>
      sql.write([
        ...[product.id, scannedKey].map((key) => ({
          sql: 'INSERT OR REPLACE INTO cached_products (key, product) VALUES (?, ?)',
          params: [key, JSON.stringify(product)],
        })),
        {
          sql: `DELETE FROM cached_products WHERE rowid <= (SELECT rowid FROM cached_products ORDER BY rowid DESC LIMIT 1 OFFSET ${MAX_CACHED})`,
        },
      ]),
  };
}
export type ProductCache = ReturnType<typeof createProductCache>;
