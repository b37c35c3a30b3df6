import type { Product } from '@skinscan/domain/schemas/product';
import type { CatalogueInfo } from './catalogue.ts';
import { FORMAT_VERSION, toProduct, type ProductRow } from './format.ts';
import type { Sql } from './sql.ts';

/** What search, ranking and look-up share of an open file. */
export interface CatalogueFile {
  sql: Sql;
  info: CatalogueInfo;
  meta<Value>(key: string): Promise<Value>;
  /** In the order asked for. */
  productsAt(ranks: readonly number[]): Promise<Product[]>;
}

export async function openCatalogueFile(sql: Sql): Promise<CatalogueFile> {
  async function meta<Value>(key: string) {
    const [row] = await sql.all<{ value: Value }>('SELECT value FROM meta WHERE key = ?', [key]);
    if (!row) throw new Error(`The catalogue is damaged: it has no ${key}.`);
    return row.value;
  }

  const { format, ...info }: CatalogueInfo & { format: number } = JSON.parse(await meta('info'));
  if (format !== FORMAT_VERSION) {
    throw new Error(`The catalogue has format ${format}, and this version reads format ${FORMAT_VERSION}.`);
  }

  async function productsAt(ranks: readonly number[]) {
    if (ranks.length === 0) return [];
    const rows = await sql.all<ProductRow>(
      'SELECT products.* FROM json_each(?) AS wanted CROSS JOIN products ON rank = wanted.value ORDER BY wanted.key',
      [JSON.stringify(ranks)],
    );
    return rows.map((row) => toProduct(row, info));
  }

  return { sql, info, meta, productsAt };
}
