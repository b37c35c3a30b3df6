import { SEARCH_PAGE_SIZE } from '@skinscan/domain/schemas/product';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { FIRST_PAGE } from '@/client/products/search';
import { useAccount, useUserState } from '@/features/account/context';
import { useCatalogueVersion } from '@/features/product/use-products';
import { useSettled } from '@/ui/use-settled';

/** Each keystroke gets the rows that fit above a keyboard. The rest, and the server, wait for a pause. */
const PAUSE_MS = 300;
const ROWS_WHILE_TYPING = 5;

export function useSearch(query: string) {
  const { search } = useAccount();
  const ownProducts = useUserState((state) => state.ownProducts);
  const ownVersion = useMemo(
    () => Object.values(ownProducts).map(({ id, fetchedAt }) => id + fetchedAt),
    [ownProducts],
  );

  const { data, isFetching, isPlaceholderData, isError, hasNextPage, fetchNextPage, refetch } =
    useInfiniteQuery({
      queryKey: ['search', query, useCatalogueVersion(), ownVersion],
      queryFn: async ({ pageParam, signal }) => ({ query, ...(await search(query, pageParam, signal)) }),
      initialPageParam: FIRST_PAGE,
      getNextPageParam: ({ next }) => next,
      placeholderData: keepPreviousData,
      gcTime: 0,
    });

  const hasPaused = useSettled(query, PAUSE_MS);
  const found = useMemo(() => data?.pages.flatMap(({ items }) => items) ?? [], [data]);
  const products = useMemo(() => (hasPaused ? found : found.slice(0, ROWS_WHILE_TYPING)), [found, hasPaused]);
  const canLoadMore = hasPaused && hasNextPage && !isFetching && !isPlaceholderData && !isError;
  const isPageShort = canLoadMore && found.length < SEARCH_PAGE_SIZE;

  useEffect(() => {
    if (isPageShort) void fetchNextPage();
  }, [isPageShort, data, fetchNextPage]);

  return {
    products,
    /** What `products` were found for, which trails the typing. */
    answered: data?.pages[0]?.query,
    phoneOnly: data?.pages.at(-1)?.phoneOnly ?? false,
    isSearching: !hasPaused || isFetching || isPageShort,
    isError,
    hasMore: hasNextPage,
    loadMore: () => void (canLoadMore && !isPageShort && fetchNextPage()),
    retry: () => void refetch(),
  };
}
