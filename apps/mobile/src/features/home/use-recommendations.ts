import { profileVersion } from '@skinscan/domain/collection/profile-version';
import { useQuery } from '@tanstack/react-query';
import { useIsFocused } from 'expo-router';
import { useEffect } from 'react';
import { useStore } from 'zustand';
import { useAccount, useProfile, useUserState } from '@/features/account/context';
import { useCatalogueVersion } from '@/features/product/use-products';

/** Ranks only while Home is in view, after it has been drawn. A result never outlives its profile. */
export function useRecommendations() {
  const { recommend, scans } = useAccount();
  const profile = useProfile();
  const query = useQuery({
    queryKey: ['recommendations', profileVersion(profile), useCatalogueVersion()],
    queryFn: () => recommend(profile),
    enabled: useIsFocused(),
    structuralSharing: false,
    gcTime: 0,
  });

  // A sync, or a queued scan that is answered, can change the candidates with Home in view.
  const saved = useUserState((state) => state.saved);
  const ownProducts = useUserState((state) => state.ownProducts);
  const notes = useUserState((state) => state.notes);
  const scanned = useStore(scans.store);
  const { refetch, isEnabled } = query;
  useEffect(() => {
    if (isEnabled) void refetch();
  }, [isEnabled, refetch, saved, ownProducts, notes, scanned]);

  return query;
}
