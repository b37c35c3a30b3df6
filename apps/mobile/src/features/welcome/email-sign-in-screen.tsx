import { LINK_CODE_LENGTH, LinkCode, LinkRequest } from '@skinscan/domain/schemas/auth';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useClient } from '@/features/account/context';
import { Button } from '@/ui/button';
import { FormError, FormField, useSchemaForm } from '@/ui/form';
import { Inset } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { EmailField } from './email-field';
import { useRedeem } from './use-redeem';

export function EmailSignInScreen() {
  const params = useLocalSearchParams<{ email?: string }>();
  const [email, setEmail] = useState(params.email ?? '');
  const [sent, setSent] = useState(false);

  function onSent(to: string) {
    setEmail(to.trim());
    setSent(true);
  }
  return (
    <Screen title="Sign in by e-mail">
      {sent ? (
        <CodeForm email={email} onRestart={() => setSent(false)} />
      ) : (
        <AddressForm email={email} onSent={onSent} />
      )}
    </Screen>
  );
}

function AddressForm({ email, onSent }: { email: string; onSent(email: string): void }) {
  const client = useClient();
  const { control, submitWith, formState } = useSchemaForm(LinkRequest, { email });
  const send = submitWith(async (values) => {
    await client.requestLink(values.email);
    onSent(values.email);
  });
  return (
    <Inset gap={16}>
      <Text colour="muted">
        We send you a link and a code. Either one signs you in, or makes your account if you are new.
      </Text>
      <EmailField control={control} name="email" enterKeyHint="send" onSubmitEditing={send} />
      <FormError message={formState.errors.root?.message} />
      <Button kind="main" label="Send the link" busy={formState.isSubmitting} onPress={send} />
    </Inset>
  );
}

function CodeForm({ email, onRestart }: { email: string; onRestart(): void }) {
  const { control, submitWith, formState } = useSchemaForm(LinkCode, { email, code: '' });
  const signIn = submitWith(useRedeem());
  return (
    <Inset gap={16}>
      <Text>{`We sent an e-mail to ${email}. Open its link on this phone, or type its ${LINK_CODE_LENGTH}-digit code here.`}</Text>
      <FormField
        control={control}
        name="code"
        label="Code"
        inputMode="numeric"
        autoComplete="one-time-code"
        enterKeyHint="go"
        onSubmitEditing={signIn}
      />
      <FormError message={formState.errors.root?.message} />
      <Button kind="main" label="Sign in" busy={formState.isSubmitting} onPress={signIn} />
      <Button kind="link" label="Send it again, or change the address" onPress={onRestart} />
    </Inset>
  );
}
