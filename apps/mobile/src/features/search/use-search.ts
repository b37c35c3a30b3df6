import { useEffect, useState } from 'react';
import { startSearchSession, type SearchSession } from '@/client/products/search-session';
import { useAccount, useUserState } from '@/features/account/context';
import { useCatalogueVersion } from '@/features/product/use-products';

/** A search that follows the catalogue and the user's own products. */
export function useSearch(): SearchSession {
  const { search } = useAccount();
  const [session] = useState(() => startSearchSession(search));
  const ownProducts = useUserState((state) => state.ownProducts);
  const catalogueVersion = useCatalogueVersion();
  // A first query loads the catalogue's vocabulary, so one is made while the keyboard opens.
  useEffect(() => void search('cream').catch(() => undefined), [search, catalogueVersion]);
  useEffect(() => {
    session.searchAgain();
    return session.stop;
  }, [session, ownProducts, catalogueVersion]);
  return session;
}
