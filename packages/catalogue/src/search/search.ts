import { queryWords, titleKey } from '@skinscan/domain/products/match-product';
import { SEARCH_PAGE_SIZE, type SearchPage } from '@skinscan/domain/schemas/product';
import type { CatalogueFile } from '../catalogue-file.ts';
import { hashTitle } from '../format.ts';
import { once } from '../once.ts';
import type { SqlValue } from '../sql.ts';
import { planQueries } from './plan.ts';

/** Results end here, so that a page costs little however many products match. */
const MAX_RESULTS = 5000;

// Rows are stored best first, so nothing is scored or sorted, and each query stops at its limit.
const BY_TITLE = 'SELECT rank FROM titles WHERE hash = ? ORDER BY rank LIMIT ?';
const BY_WORDS = 'SELECT rowid AS rank FROM search WHERE search MATCH ? ORDER BY rowid LIMIT ?';

export function createSearch(file: CatalogueFile) {
  const vocabulary = once(async () => (await file.meta<string>('vocabulary')).split(' '));

  async function bestRanks(words: readonly string[], limit: number) {
    const ranks = new Set<number>();
    async function add(query: string, param: SqlValue) {
      for (const { rank } of await file.sql.all<{ rank: number }>(query, [param, limit])) ranks.add(rank);
    }

    if (words.length > 1) await add(BY_TITLE, hashTitle(titleKey(words)));
    for (const query of planQueries(await vocabulary(), words)) {
      await add(BY_WORDS, query);
      if (ranks.size >= limit) break;
    }
    return [...ranks];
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
