import { matchProduct } from '@skinscan/domain/products/match-product';
import { mergeResults } from '@skinscan/domain/products/merge-results';
import { SEARCH_PAGE_SIZE, type Product, type SearchPage } from '@skinscan/domain/schemas/product';
import type { Caller } from '../../http/route.ts';
import type { CatalogueService } from '../catalogue/service.ts';
import type { RecordsService } from '../records/service.ts';

/** The catalogue as one user sees it: with their own products added, and in place of any with the same id. */
export function createProductsService(catalogue: CatalogueService, records: RecordsService) {
  return {
    async find(caller: Caller, keys: readonly string[]): Promise<Product | null> {
      const listed = await catalogue.current().find(keys);
      // An eight-digit code can find a record whose id is the code's other reading.
      const ids = listed && !keys.includes(listed.id) ? [...keys, listed.id] : keys;
      const own = await records.rows(caller, 'ownProducts', ids);
      return own.sort((a, b) => ids.indexOf(a.id) - ids.indexOf(b.id))[0] ?? listed;
    },

    async search(caller: Caller, query: string, page: number): Promise<SearchPage> {
      const own = await records.rows(caller, 'ownProducts');
      const matches = own.filter((product) => matchProduct(query, product) !== null).length;
      if (matches === 0) return mergeResults(query, await catalogue.current().search(query, page), own);

      // Each of the user's matches moves later results along, so the pages are cut after merging from the start.
      const end = page * SEARCH_PAGE_SIZE;
      const { items, hasMore } = mergeResults(
        query,
        await catalogue.current().search(query, 1, end + matches),
        own,
      );
      return {
        items: items.slice(end - SEARCH_PAGE_SIZE, end),
        page,
        hasMore: hasMore || items.length > end,
      };
    },
  };
}

export type ProductsService = ReturnType<typeof createProductsService>;
