import { rulesOf, type LabelReading } from '@skinscan/domain/ingredients/reading';
import { RULE_TABLE_VERSION } from '@skinscan/domain/ingredients/table-version';
import { titleKeys } from '@skinscan/domain/products/match-product';
import { PRODUCT_KINDS, type Product } from '@skinscan/domain/schemas/product';
import { isMostlyUnread } from '@skinscan/domain/scoring/score-reading';
import type { Database } from 'better-sqlite3';
import { NEVER_SUGGESTED, type Summaries } from '../format.ts';
import { UNNAMED, type CleanRow } from './clean-row.ts';

/** Lists are written out in parts, so that memory does not grow with the catalogue. */
const PRODUCTS_IN_A_PART = 30_000;

/** Nobody could find "Cream", or a product whose name is only its brand, in a shop. */
export const isNamed = (product: Pick<Product, 'name' | 'brand'>) =>
  product.name !== UNNAMED && titleKeys(product).length > 0;

/** Stores label readings, turned inside out: for each ingredient, the products that hold it. */
export function openReadingsWriter(db: Database) {
  const insert = db.prepare('INSERT INTO holders VALUES (?, ?, ?, ?)');
  const weightedKeys = new Set<string>();
  const summaries = {
    kinds: [NEVER_SUGGESTED],
    recognised: [0],
  };
  const certain = new Map<string, number[]>();
  const possible = new Map<string, number[]>();

  function flush() {
    for (const holders of [certain, possible]) {
      for (const [key, ranks] of holders) {
        const gaps = ranks.map((rank, index) => rank - (ranks[index - 1] ?? 0));
        insert.run(key, Number(holders === possible), ranks.length, JSON.stringify(gaps));
      }
      holders.clear();
    }
  }

  return {
    add({ name, brand, kind }: CleanRow, { entries, recognised }: LabelReading) {
      const rank = summaries.kinds.length;
      const isUnfit =
        !isNamed({ name, brand: brand ?? '' }) ||
        recognised === 0 ||
        isMostlyUnread(recognised, entries.length);
      summaries.kinds.push(isUnfit ? NEVER_SUGGESTED : PRODUCT_KINDS.indexOf(kind));
      summaries.recognised.push(recognised);

      const isCertain = new Map<string, boolean>();
      for (const entry of entries) {
        for (const { key, weights } of rulesOf(entry)) {
          isCertain.set(key, isCertain.get(key) || !entry.mayContain);
          if (Object.keys(weights).length > 0) weightedKeys.add(key);
        }
      }
      for (const [key, surely] of isCertain) {
        const holders = surely ? certain : possible;
        const ranks = holders.get(key);
        if (ranks) ranks.push(rank);
        else holders.set(key, [rank]);
      }
      if (rank % PRODUCTS_IN_A_PART === 0) flush();
    },

    finish(): Summaries {
      flush();
      return { ruleTableVersion: RULE_TABLE_VERSION, weightedKeys: [...weightedKeys], ...summaries };
    },
  };
}
