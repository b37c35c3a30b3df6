import { router, useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { Linking, Platform } from 'react-native';
import { useStore } from 'zustand';
import { useClient } from '@/features/account/context';
import { Button } from '@/ui/button';
import { FormError } from '@/ui/form';
import { Screen } from '@/ui/screen';
import { EmptyState } from '@/ui/states';
import { messageOf } from '@/ui/words';
import { useRedeem } from './use-redeem';

/** Where an e-mailed link lands. It waits for a tap: mail scanners open links, and a link works only once. */
export function LinkScreen() {
  // On the web the token is in the fragment, which never reaches a server's log.
  const params = useLocalSearchParams<{ token?: string; '#'?: string }>();
  const token = params.token ?? new URLSearchParams(params['#']).get('token') ?? '';
  const current = useStore(useClient().store, (view) =>
    view.phase === 'signed in' ? view.account.user.email : null,
  );
  const redeem = useRedeem();
  const [attempt, setAttempt] = useState<{ error?: string } | null>(null);

  function signIn() {
    setAttempt({});
    redeem({ token }).catch((error: unknown) => setAttempt({ error: messageOf(error) }));
  }

  const message = current
    ? `You are signed in as ${current}. The link signs you in with the address that it was sent to.`
    : 'This link signs you in with the address that it was sent to. It works once.';
  return (
    <Screen>
      <EmptyState icon="email-check-outline" title="Finish signing in" message={message}>
        <FormError message={attempt?.error} />
        <Button kind="main" label="Sign in here" busy={attempt !== null && !attempt.error} onPress={signIn} />
        {Platform.OS === 'web' && (
          <Button
            label="Open in the phone app"
            onPress={() => Linking.openURL(`skinscan://link?token=${encodeURIComponent(token)}`)}
          />
        )}
        {attempt?.error && (
          <Button label="Ask for a new link" onPress={() => router.replace('/email-sign-in')} />
        )}
      </EmptyState>
    </Screen>
  );
}
