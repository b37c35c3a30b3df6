import { openCatalogueFile } from './catalogue-file.ts';
import type { Catalogue } from './catalogue.ts';
import { toProduct, type ProductRow } from './format.ts';
import { best } from './ranking/best.ts';
import { openReadings } from './ranking/readings.ts';
import { similar } from './ranking/similar.ts';
import { createSearch } from './search/search.ts';
import type { Sql } from './sql.ts';

const BY_KEYS = `
  SELECT products.* FROM json_each(?) AS wanted
  CROSS JOIN barcodes ON gtin = wanted.value
  CROSS JOIN products USING (rank)
  ORDER BY wanted.key`;

/** Rejects if the file is damaged or of a format that this version does not know. The caller then closes `sql`. */
export async function openCatalogue(sql: Sql): Promise<Catalogue> {
  const file = await openCatalogueFile(sql);
  const readings = openReadings(file);

  async function findAll(keys: readonly string[]) {
    const gtins = keys.filter((key) => /^\d{14}$/.test(key)).map(Number);
    const rows = await sql.all<ProductRow>(BY_KEYS, [JSON.stringify(gtins)]);
    return rows.map((row) => toProduct(row, file.info));
  }

  return {
    info: file.info,
    find: async (keys) => (await findAll(keys))[0] ?? null,
    findMany: findAll,
    search: createSearch(file),
    best: (query) => best(file, readings, query),
    similar: (product, limit) => similar(file, readings, product, limit),
    prevalence: readings.prevalence,
    close: () => sql.close(),
  };
}
