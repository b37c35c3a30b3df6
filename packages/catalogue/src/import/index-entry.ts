import { isFitToSuggest } from '@skinscan/domain/collection/recommend';
import { readLabel } from '@skinscan/domain/ingredients/read-label';
import { rulesOf, type LabelReading } from '@skinscan/domain/ingredients/reading';
import type { IngredientRule } from '@skinscan/domain/ingredients/rule';
import { titleKeys } from '@skinscan/domain/products/match-product';
import { searchableWords } from '@skinscan/domain/products/words';
import { hashTitle } from '../format.ts';
import { UNNAMED, type CleanRow } from './clean-row.ts';

/** What is worked out from a row, once for both files. */
export interface IndexEntry {
  row: CleanRow;
  words: string[];
  titleHashes: number[];
  reading: LabelReading | null;
  /** Each rule once, by key. */
  held: Map<string, { rule: IngredientRule; mayContain: boolean }>;
  canBeSuggested: boolean;
}

export function toIndexEntry(row: CleanRow): IndexEntry {
  const [name, brand] = [row.name === UNNAMED ? '' : row.name, row.brand ?? ''];
  const titleHashes = titleKeys({ name, brand }).map(hashTitle);
  const reading = row.ingredientsText === '' ? null : readLabel(row.ingredientsText);

  const held: IndexEntry['held'] = new Map();
  for (const entry of reading?.entries ?? []) {
    for (const rule of rulesOf(entry)) {
      if (!entry.mayContain || !held.has(rule.key))
        held.set(rule.key, { rule, mayContain: entry.mayContain });
    }
  }
  // With no title it is "Cream", or only a brand, and nobody could find it in a shop.
  const canBeSuggested = titleHashes.length > 0 && reading !== null && isFitToSuggest(brand, reading);
  return {
    row,
    words: searchableWords(`${brand} ${row.brands} ${name}`),
    titleHashes,
    reading,
    held,
    canBeSuggested,
  };
}
