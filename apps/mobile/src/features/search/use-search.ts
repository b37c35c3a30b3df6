import { SEARCH_PAGE_SIZE } from '@skinscan/domain/schemas/product';
import { keepPreviousData, useInfiniteQuery } from '@tanstack/react-query';
import { useEffect, useMemo } from 'react';
import { FIRST_PAGE } from '@/client/products/search';
import { useAccount, useUserState } from '@/features/account/context';
import { useCatalogueVersion } from '@/features/product/use-products';

/** The phone answers every keystroke; the server is asked once typing pauses. */
const PAUSE_MS = 250;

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

  const products = useMemo(() => data?.pages.flatMap(({ items }) => items) ?? [], [data]);
  const canLoadMore = hasNextPage && !isFetching && !isPlaceholderData && !isError;
  const isPageShort = canLoadMore && products.length < SEARCH_PAGE_SIZE;

  useEffect(() => {
    if (!isPageShort) return;
    const timer = setTimeout(fetchNextPage, PAUSE_MS);
    return () => clearTimeout(timer);
  }, [isPageShort, query, fetchNextPage]);

  return {
    products,
    /** What `products` were found for, which trails the typing. */
    answered: data?.pages[0]?.query,
    phoneOnly: data?.pages.at(-1)?.phoneOnly ?? false,
    isSearching: isFetching || isPageShort,
    isError,
    hasMore: hasNextPage,
    loadMore: () => void (canLoadMore && !isPageShort && fetchNextPage()),
    retry: () => void refetch(),
  };
}
