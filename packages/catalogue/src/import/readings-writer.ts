import { RULE_TABLE_VERSION } from '@skinscan/domain/ingredients/table-version';
import { PRODUCT_KINDS } from '@skinscan/domain/choices';
import type { Database } from 'better-sqlite3';
import { NEVER_SUGGESTED, type Summaries } from '../format.ts';
import type { IndexEntry } from './index-entry.ts';

/** Lists are written out in parts, so that memory does not grow with the catalogue. */
const PRODUCTS_IN_A_PART = 30_000;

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
    add({ row, reading, held, canBeSuggested }: IndexEntry) {
      const rank = summaries.kinds.length;
      summaries.kinds.push(canBeSuggested ? PRODUCT_KINDS.indexOf(row.kind) : NEVER_SUGGESTED);
      summaries.recognised.push(reading?.recognised ?? 0);

      for (const [key, { rule, mayContain }] of held) {
        const holders = mayContain ? possible : certain;
        const ranks = holders.get(key);
        if (ranks) ranks.push(rank);
        else holders.set(key, [rank]);
        if (!ranks && Object.keys(rule.weights).length > 0) weightedKeys.add(key);
      }
      if (rank % PRODUCTS_IN_A_PART === 0) flush();
    },

    finish(): Summaries {
      flush();
      return { ruleTableVersion: RULE_TABLE_VERSION, weightedKeys: [...weightedKeys], ...summaries };
    },
  };
}
