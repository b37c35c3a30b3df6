import { ingredientNames } from '@skinscan/domain/products/ingredient-names';
import type { CatalogueInfo } from '../catalogue.ts';
import { FORMAT_VERSION, SCHEMA } from '../format.ts';
import { openForBulkWrite } from './bulk-database.ts';
import type { IndexEntry } from './index-entry.ts';
import { openReadingsWriter } from './readings-writer.ts';

/** Writes one catalogue file. Rows must be added best first. */
export function openFileWriter(path: string, { withIngredientNames = false } = {}) {
  const db = openForBulkWrite(path);
  db.exec(SCHEMA);
  // The index is written in parts of 16 MB rather than 1 MB, and merged once, at the end.
  db.exec("INSERT INTO search (search, rank) VALUES ('automerge', 0), ('hashsize', 16000000)");
  const addProduct = db.prepare('INSERT INTO products VALUES (?, ?, ?, ?, ?, ?, ?, ?, ?)');
  const addKey = db.prepare('REPLACE INTO barcodes VALUES (?, ?)');
  const addOtherKey = db.prepare('INSERT OR IGNORE INTO barcodes VALUES (?, ?)');
  const addTitle = db.prepare('INSERT OR IGNORE INTO titles VALUES (?, ?)');
  const addNames = db.prepare('INSERT INTO ingredientNames VALUES (?, ?)');
  const addWords = db.prepare('INSERT INTO search (rowid, words) VALUES (CAST(? AS INTEGER), ?)');
  const addMeta = db.prepare('INSERT INTO meta VALUES (?, ?)');
  const readings = openReadingsWriter(db);
  const vocabulary = new Set<string>();
  let products = 0;

  return {
    add(entry: IndexEntry) {
      const { row, words, titleHashes, reading } = entry;
      const rank = ++products;
      const { id, barcode, name, brand, quantity, kind, imageUrl, ingredientsText } = row;
      addProduct.run(rank, id, barcode, name, brand, quantity, kind, imageUrl, ingredientsText);
      addKey.run(Number(id), rank);
      if (reading) readings.add(entry);
      if (reading && withIngredientNames) addNames.run(rank, JSON.stringify(ingredientNames(reading)));
      if (row.otherKey) addOtherKey.run(Number(row.otherKey), rank);

      addWords.run(rank, words.join(' '));
      for (const word of words) vocabulary.add(word);
      for (const hash of titleHashes) addTitle.run(hash, rank);
    },

    finish(stamp: Omit<CatalogueInfo, 'products'>): CatalogueInfo {
      const info = { products, ...stamp };
      addMeta.run('info', JSON.stringify({ format: FORMAT_VERSION, ...info }));
      addMeta.run('summaries', JSON.stringify(readings.finish()));
      addMeta.run('vocabulary', [...vocabulary].sort().join(' '));
      db.exec("INSERT INTO search (search) VALUES ('optimize'); COMMIT; VACUUM");
      return info;
    },

    close: () => void db.close(),
  };
}
