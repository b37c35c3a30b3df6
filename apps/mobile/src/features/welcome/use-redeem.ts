import type { LinkProof } from '@skinscan/domain/schemas/auth';
import { router } from 'expo-router';
import { toast } from 'sonner-native';
import { useClient } from '@/features/account/context';

/** Signs in with a link or code, and offers a new password, since the old one may be forgotten. */
export function useRedeem() {
  const client = useClient();
  return async (proof: LinkProof) => {
    await client.redeemLink(proof);
    router.dismissTo('/');
    toast.success('You are signed in. You can now set a password in Profile.', { duration: 6000 });
  };
}
