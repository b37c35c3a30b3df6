import { MIN_QUERY_LENGTH, SEARCH_PAGE_SIZE } from '@skinscan/domain/limits';
import type { Product } from '@skinscan/domain/schemas/product';
import equal from 'fast-deep-equal';
import { createStore } from 'zustand/vanilla';
import { FIRST_PAGE, type Search, type SearchCursor } from './search.ts';

/** Each keystroke gets the rows that fit above a keyboard. The rest, and the server, wait for a pause. */
export const PAUSE_MS = 600;
export const ROWS_WHILE_TYPING = 4;

export interface SearchView {
  /** What the products were found for, which trails the typing. Null while too little is typed. */
  answered: string | null;
  products: readonly Product[];
  status: 'typing' | 'loading' | 'has more' | 'complete' | 'phone only' | 'failed';
}

const IDLE: SearchView = { answered: null, products: [], status: 'complete' };

/** The results of one search field. A keystroke starts its query at once, and changes nothing until it is answered. */
export function startSearchSession(search: Search) {
  const store = createStore<SearchView>(() => IDLE);
  let current = { query: '', hasPaused: true, attempt: new AbortController() };
  let fetched: { products: Product[]; next: SearchCursor | null; phoneOnly: boolean } | null = null;
  let isFetching = false;
  let pause: ReturnType<typeof setTimeout> | undefined;

  function show() {
    if (!fetched) return;
    const { products, next, phoneOnly } = fetched;
    const answered = current.query;
    if (!current.hasPaused)
      return store.setState({ answered, products: products.slice(0, ROWS_WHILE_TYPING), status: 'typing' });
    const isPageShort = next !== null && products.length < SEARCH_PAGE_SIZE;
    const settled = next ? 'has more' : phoneOnly ? 'phone only' : 'complete';
    store.setState({ answered, products, status: isPageShort ? 'loading' : settled });
    if (isPageShort) void fetchPage(next);
  }

  async function fetchPage(cursor: SearchCursor) {
    const { query, attempt } = current;
    isFetching = true;
    const page = await search(query, cursor, attempt.signal).catch(() => null);
    if (attempt.signal.aborted) return;
    isFetching = false;
    if (!page)
      return store.setState({ answered: query, products: fetched?.products ?? [], status: 'failed' });
    // A row whose product is the same object is not drawn again.
    const shown = store.getState().products;
    const items = page.items.map(
      (item) => shown.find((old) => old.id === item.id && equal(old, item)) ?? item,
    );
    fetched = { ...page, products: [...(fetched?.products ?? []), ...items] };
    show();
  }

  function stop() {
    current.attempt.abort();
    clearTimeout(pause);
  }

  function start(query: string, hasPaused: boolean) {
    stop();
    current = { query, hasPaused, attempt: new AbortController() };
    fetched = null;
    if (query.length < MIN_QUERY_LENGTH) return store.setState(IDLE);
    void fetchPage(FIRST_PAGE);
    if (hasPaused) return;
    pause = setTimeout(() => {
      current.hasPaused = true;
      show();
    }, PAUSE_MS);
  }

  return {
    store,
    stop,
    type(text: string) {
      if (text.trim() !== current.query) start(text.trim(), false);
    },
    /** After a failure, or a change in what there is to find. */
    searchAgain: () => start(current.query, true),
    loadMore() {
      if (isFetching || !fetched?.next || !current.hasPaused) return;
      store.setState({ status: 'loading' });
      void fetchPage(fetched.next);
    },
  };
}
export type SearchSession = ReturnType<typeof startSearchSession>;
