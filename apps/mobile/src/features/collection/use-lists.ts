import { orderedLists } from '@skinscan/domain/commands/select';
import { savedId } from '@skinscan/domain/commands/ids';
import { useMemo } from 'react';
import { useUserState } from '@/features/account/context';

export function useLists() {
  const lists = useUserState((state) => state.lists);
  return useMemo(() => orderedLists({ lists }), [lists]);
}

export function useListsHolding(productId: string) {
  const saved = useUserState((state) => state.saved);
  return useLists().filter((list) => saved[savedId(list.id, productId)]);
}
