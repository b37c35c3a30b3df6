import { lazy } from '@skinscan/domain/lazy';
import { mergeResults } from '@skinscan/domain/products/merge-results';
import { SEARCH_PAGE_SIZE } from '@skinscan/domain/limits';
import { SearchPage, type Product } from '@skinscan/domain/schemas/product';
import { ApiError } from '../api.ts';
import { isCurrent, type ProductSources } from './products.ts';

const remotePage = lazy(() => SearchPage.onDeepUndeclaredKey('delete'));

export interface SearchCursor {
  from: 'phone' | 'server';
  page: number;
  /** The ids on earlier pages. */
  shown: readonly string[];
  /** Results already fetched that did not fit on the last page. */
  waiting: readonly Product[];
  exhausted: boolean;
}

export interface SearchResults {
  items: Product[];
  next: SearchCursor | null;
  /** The server could not be asked, so only what the phone holds was searched. */
  phoneOnly: boolean;
}

export const FIRST_PAGE: SearchCursor = { from: 'phone', page: 1, shown: [], waiting: [], exhausted: false };

/**
 * The phone answers first, so typing never waits for the network. What only the server has, which is mostly
 * products with no ingredient list, follows when the phone's results run out.
 */
export function createSearch({ api, network, records, catalogue, cache }: ProductSources) {
  const none = (page: number): SearchPage => ({ items: [], page, hasMore: false });
  const own = () => Object.values(records.store.getState().state.ownProducts);

  async function fromPhone(query: string, page: number): Promise<SearchPage> {
    const listed = await catalogue.read((pack) => pack.search(query, page));
    return mergeResults(query, listed ?? none(page), own());
  }

  async function fromServer(query: string, page: number, signal?: AbortSignal): Promise<SearchPage | null> {
    if (!network.isOnline()) return null;
    try {
      const found = await api.json('get', 'products/search', remotePage(), {
        searchParams: { q: query, page },
        signal,
      });
      // The phone's own products are the newer: an edit or a deletion may be waiting in the outbox.
      return mergeResults(
        query,
        { ...found, items: found.items.filter(({ source }) => source !== 'user') },
        own(),
      );
    } catch (error) {
      if (error instanceof ApiError) return null;
      throw error;
    }
  }

  async function fromCache(query: string): Promise<SearchPage> {
    const kept = [...Object.values(records.store.getState().state.copies), ...(await cache.all())];
    return mergeResults(query, none(1), [...kept.filter(isCurrent(catalogue)), ...own()]);
  }

  return async function search(
    query: string,
    cursor = FIRST_PAGE,
    signal?: AbortSignal,
  ): Promise<SearchResults> {
    let { from, page, exhausted } = cursor;
    let phoneOnly = false;
    const found = [...cursor.waiting];
    const seen = new Set([...cursor.shown, ...found.map(({ id }) => id)]);
    const room = SEARCH_PAGE_SIZE - (cursor.shown.length % SEARCH_PAGE_SIZE);

    while (found.length < room && !exhausted) {
      const answer = await (from === 'phone' ? fromPhone(query, page) : fromServer(query, page, signal));
      const { items, hasMore } = answer ?? (await fromCache(query));
      phoneOnly = answer === null;
      for (const product of items.filter(({ id }) => !seen.has(id))) {
        seen.add(product.id);
        found.push(product);
      }
      page++;
      if (hasMore) continue;
      exhausted = from === 'server';
      [from, page] = ['server', 1];
      // The phone's results are shown before the server is asked.
      break;
    }

    const items = found.splice(0, room);
    const shown = [...cursor.shown, ...items.map(({ id }) => id)];
    return {
      items,
      phoneOnly,
      next: exhausted && found.length === 0 ? null : { from, page, shown, waiting: found, exhausted },
    };
  };
}
export type Search = ReturnType<typeof createSearch>;
