import { localDay } from '@skinscan/domain/routines/days';
import { useSyncExternalStore } from 'react';
import { useClient } from '@/features/account/context';

/** The user's calendar day, read again at each render and when the app returns to the front. */
export function useToday() {
  const { ports } = useClient();
  return useSyncExternalStore(ports.network.onChange, () => localDay(ports.now()));
}
