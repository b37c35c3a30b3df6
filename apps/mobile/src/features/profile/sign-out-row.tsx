import { useState } from 'react';
import { useAccount, useClient } from '@/features/account/context';
import { Row } from '@/ui/row';
import { ConfirmSheet } from '@/ui/sheet';
import { count } from '@/ui/words';

export function SignOutRow() {
  const { signOut } = useClient();
  const { unsentWork } = useAccount();
  const [unsent, setUnsent] = useState(0);

  async function signOutUnlessUnsent() {
    const waiting = await unsentWork();
    if (waiting === 0) await signOut();
    else setUnsent(waiting);
  }

  return (
    <>
      <Row icon="logout" title="Sign out" trailing={null} onPress={signOutUnlessUnsent} />
      {unsent > 0 && (
        <ConfirmSheet
          title="Sign out and lose changes?"
          message={`${count(unsent, 'change or photo has', 'changes or photos have')} not reached the server yet. Signing out clears this phone, so go online first to keep ${unsent === 1 ? 'it' : 'them'}.`}
          confirmLabel="Sign out anyway"
          cancelLabel="Stay signed in"
          onConfirm={() => signOut()}
          onClose={() => setUnsent(0)}
        />
      )}
    </>
  );
}
