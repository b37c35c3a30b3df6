import { useMutation } from '@tanstack/react-query';
import { useState } from 'react';
import { useAccount, useClient } from '@/features/account/context';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';
import { FormError } from '@/ui/form';
import { Inset } from '@/ui/layout';
import { Row } from '@/ui/row';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';

const WORD = 'DELETE';

export function DeleteAccountRow() {
  const [asking, setAsking] = useState(false);
  return (
    <>
      <Row
        icon="trash-can-outline"
        colour="poor"
        title="Delete account and data"
        trailing={null}
        onPress={() => setAsking(true)}
      />
      {asking && <DeleteAccountSheet onClose={() => setAsking(false)} />}
    </>
  );
}

function DeleteAccountSheet({ onClose }: { onClose(): void }) {
  const { signOut } = useClient();
  const { api, user } = useAccount();
  const [typed, setTyped] = useState('');
  // If the reply is lost, the next request learns that the account is gone, and that clears the phone.
  const { mutate, isPending, error } = useMutation({
    mutationFn: () => api.send('delete', 'account').then(() => signOut('deleted')),
  });

  const footer = (
    <>
      <Button
        kind="danger"
        label="Delete everything"
        disabled={typed.trim().toUpperCase() !== WORD}
        busy={isPending}
        onPress={() => mutate()}
      />
      <Button label="Keep my account" disabled={isPending} onPress={onClose} />
    </>
  );
  return (
    <Sheet title="Delete your account?" onClose={onClose} footer={footer}>
      <FormError message={error?.message} />
      <Inset>
        <Text>
          This removes the skin profile, lists, routines, photos and added products of {user.email}, from the
          server and from this phone. It cannot be undone. To keep a copy, export your data first.
        </Text>
        <Field
          label={`Type ${WORD} to confirm`}
          value={typed}
          onChangeText={setTyped}
          autoCapitalize="characters"
          autoCorrect={false}
          autoComplete="off"
        />
      </Inset>
    </Sheet>
  );
}
