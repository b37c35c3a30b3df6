import type { Edit } from '@skinscan/domain/commands/command';
import { useCallback } from 'react';
import { toast } from 'sonner-native';
import { useAccount } from './context';

/** Makes an edit and resolves to whether it was made. If it was not, the user has been told why. */
export function useEdit() {
  const { records } = useAccount();
  return useCallback(
    async (edit: Edit): Promise<boolean> => {
      try {
        const refusal = await records.edit(edit);
        if (refusal) toast.error(refusal.message);
        return refusal === null;
      } catch {
        toast.error('That was not saved. Your phone may be out of space: free some and try again.');
        return false;
      }
    },
    [records],
  );
}
