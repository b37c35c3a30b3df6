import { profileVersion } from '@skinscan/domain/collection/profile-version';
import { reactedTo } from '@skinscan/domain/insights/marks';
import type { Product } from '@skinscan/domain/schemas/product';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { betterProducts, similarProducts } from '@/client/insights/alternatives';
import { useClient, useProfile, useUserState } from '@/features/account/context';
import { useCatalogueVersion } from '@/features/product/use-products';
import { useMarks } from '@/features/suspects/use-suspects';

const FINDERS = { better: betterProducts, similar: similarProducts };
export type Relation = keyof typeof FINDERS;

const stamp = ({ id, fetchedAt }: Product) => id + fetchedAt;

/** Ranks only for the screen in view, after it is drawn. The data is null while the phone has no catalogue. */
export function useAlternatives(product: Product, relation: Relation, wanted = true) {
  const { catalogue } = useClient();
  const profile = useProfile();
  const own = Object.values(useUserState((state) => state.ownProducts));
  const reacted = reactedTo(useMarks()).filter(({ id }) => id !== product.id);
  return useQuery({
    queryKey: [
      'alternatives',
      relation,
      stamp(product),
      profileVersion(profile),
      useCatalogueVersion(),
      own.map(stamp),
      reacted.map(stamp),
    ],
    queryFn: async () =>
      (await catalogue.read((pack) => FINDERS[relation](pack, { product, profile, own, reacted }))) ?? null,
    enabled: useIsFocused() && wanted,
    staleTime: Infinity,
  });
}
