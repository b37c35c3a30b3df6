import { queryWords, titleKey } from '@skinscan/domain/products/match-product';
import { SEARCH_PAGE_SIZE } from '@skinscan/domain/limits';
import type { SearchPage } from '@skinscan/domain/schemas/product';
import type { CatalogueFile } from '../catalogue-file.ts';
import { hashTitle } from '../format.ts';
import { once } from '../once.ts';
import { createPlanner } from './plan.ts';

/** Results end here, so that a page costs little however many products match. */
const MAX_RESULTS = 5000;

// Rows are stored best first, so nothing is scored or sorted, and each query stops at its limit.
const BY_TITLE =
  'SELECT DISTINCT rank FROM titles WHERE hash IN (SELECT value FROM json_each(?)) ORDER BY rank LIMIT ?';
const BY_WORDS = 'SELECT rowid AS rank FROM search WHERE search MATCH ? ORDER BY rowid LIMIT ?';

export function createSearch(file: CatalogueFile) {
  const planner = once(async () => createPlanner((await file.meta<string>('vocabulary')).split(' ')));

  async function bestRanks(words: readonly string[], limit: number): Promise<number[]> {
    const plan = (await planner())(words);
    if (!plan) return [];
    const ranksOf = async (query: string, param: string) =>
      (await file.sql.all<{ rank: number }>(query, [param, limit])).map(({ rank }) => rank);

    // Each tier finds all that a stricter one does, so a query is skipped where it can add nothing.
    const strict = await ranksOf(BY_WORDS, plan.strict);
    const loose =
      strict.length < limit && plan.loose !== plan.strict ? await ranksOf(BY_WORDS, plan.loose) : [];
    const hasPrefixTier =
      loose.length > strict.length && plan.prefix !== plan.strict && plan.prefix !== plan.loose;
    const prefix = hasPrefixTier ? await ranksOf(BY_WORDS, plan.prefix) : [];
    const hashes = strict.length > 1 ? plan.titles.map((title) => hashTitle(titleKey(title))) : [];
    const titled = hashes.length > 0 ? await ranksOf(BY_TITLE, JSON.stringify(hashes)) : [];
    return [...new Set([...titled, ...strict, ...prefix, ...loose])];
  }

  return async function search(
    query: string,
    page: number,
    pageSize = SEARCH_PAGE_SIZE,
  ): Promise<SearchPage> {
    const words = queryWords(query);
    const start = (page - 1) * pageSize;
    if (words.length === 0 || start < 0 || start >= MAX_RESULTS) return { items: [], page, hasMore: false };
    const end = Math.min(start + pageSize, MAX_RESULTS);
    const ranks = await bestRanks(words, end + 1);
    const items = await file.productsAt(ranks.slice(start, end));
    return { items, page, hasMore: ranks.length > end && end < MAX_RESULTS };
  };
}
