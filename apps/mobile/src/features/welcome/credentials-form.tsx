import { MIN_PASSWORD_LENGTH, SignIn, SignUp } from '@skinscan/domain/schemas/auth';
import { router } from 'expo-router';
import { useCatalogue, useClient } from '@/features/account/context';
import { Button } from '@/ui/button';
import { FormError, PasswordField, useSchemaForm } from '@/ui/form';
import { Inset } from '@/ui/layout';
import { EmailField } from './email-field';

export type Mode = 'sign up' | 'sign in';

export function CredentialsForm({ mode }: { mode: Mode }) {
  const client = useClient();
  const canEmail = useCatalogue((view) => view.health?.emailSignIn);
  const isNew = mode === 'sign up';
  const { control, submitWith, setFocus, getValues, formState } = useSchemaForm(isNew ? SignUp : SignIn, {
    email: '',
    password: '',
  });

  const submit = submitWith(isNew ? client.signUp : client.signIn);

  return (
    <Inset gap={16}>
      <EmailField
        control={control}
        name="email"
        enterKeyHint="next"
        onSubmitEditing={() => setFocus('password')}
      />
      <PasswordField
        control={control}
        name="password"
        label="Password"
        hint={isNew ? `At least ${MIN_PASSWORD_LENGTH} characters` : undefined}
        autoComplete={isNew ? 'new-password' : 'current-password'}
        enterKeyHint="go"
        onSubmitEditing={submit}
      />
      <FormError message={formState.errors.root?.message} />
      <Button
        kind="main"
        label={isNew ? 'Create account' : 'Sign in'}
        busy={formState.isSubmitting}
        onPress={submit}
      />
      {canEmail && (
        <Button
          kind="link"
          label={isNew ? 'Use an e-mail link instead' : 'Forgot it? Use an e-mail link'}
          onPress={() => router.push({ pathname: '/email-sign-in', params: { email: getValues('email') } })}
        />
      )}
    </Inset>
  );
}
