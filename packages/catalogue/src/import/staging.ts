import { standing } from '@skinscan/domain/products/match-product';
import { chooseSpellings } from './brands.ts';
import { UNNAMED, type CleanRow } from './clean-row.ts';
import { openForBulkWrite } from './bulk-database.ts';

const COLUMNS = [
  'id',
  'otherKey',
  'barcode',
  'name',
  'brand',
  'brands',
  'quantity',
  'kind',
  'imageUrl',
  'ingredientsText',
] as const;

/** Holds rows on disk until all are read, so that memory does not grow with the source. */
export function openStaging(path: string) {
  const db = openForBulkWrite(path);
  db.exec(`CREATE TABLE staged (${COLUMNS.join()}, standing, UNIQUE (id))`);
  const values = `(${COLUMNS.map(() => '?').join()}, ?)`;
  const insert = db.prepare(`INSERT OR IGNORE INTO staged VALUES ${values}`);
  const replace = db.prepare(`REPLACE INTO staged VALUES ${values}`);
  const hasIngredients = db.prepare("SELECT 1 FROM staged WHERE id = ? AND ingredientsText != ''");

  return {
    /** False if the barcode was there already. The later row wins, unless only the earlier has ingredients. */
    add(row: CleanRow): boolean {
      const name = row.name === UNNAMED ? '' : row.name;
      const place = standing({ name, brand: row.brand ?? '', ingredientsText: row.ingredientsText });
      const staged = [...COLUMNS.map((column) => row[column]), place];
      if (insert.run(staged).changes > 0) return true;
      if (row.ingredientsText !== '' || !hasIngredients.get(row.id)) replace.run(staged);
      return false;
    },

    /** In the order of search results. */
    *bestFirst(): Generator<CleanRow> {
      const spell = chooseSpellings(
        db
          .prepare<[], { brand: string; uses: number }>(
            'SELECT brand, count(*) AS uses FROM staged WHERE brand NOT NULL GROUP BY brand',
          )
          .iterate(),
      );
      db.exec('CREATE INDEX best_first ON staged (standing, imageUrl IS NULL, id)');
      const rows = db.prepare<[], CleanRow>(
        `SELECT ${COLUMNS.join()} FROM staged ORDER BY standing, imageUrl IS NULL, id`,
      );
      for (const row of rows.iterate()) {
        row.brand &&= spell(row.brand);
        yield row;
      }
    },

    close: () => void db.close(),
  };
}

export type Staging = ReturnType<typeof openStaging>;
