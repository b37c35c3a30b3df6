import { MIN_PASSWORD_LENGTH, PasswordChange } from '@skinscan/domain/schemas/auth';
import { router } from 'expo-router';
import { toast } from 'sonner-native';
import { useAccount, useCatalogue } from '@/features/account/context';
import { Button } from '@/ui/button';
import { FormError, PasswordField, useSchemaForm } from '@/ui/form';
import { Inset } from '@/ui/layout';
import { goBack, Screen } from '@/ui/screen';

export function PasswordScreen() {
  const { api, user } = useAccount();
  const canEmail = useCatalogue((view) => view.health?.emailSignIn);
  const { control, submitWith, formState } = useSchemaForm(PasswordChange, {
    currentPassword: '',
    password: '',
  });

  const save = submitWith(async ({ password, currentPassword }) => {
    await api.send('put', 'auth/password', {
      json: { password, currentPassword: currentPassword || undefined },
    });
    toast.success('Password changed. Your other devices are signed out.');
    goBack();
  });

  return (
    <Screen
      title="Change password"
      footer={<Button kind="main" label="Save password" busy={formState.isSubmitting} onPress={save} />}
    >
      <Inset gap={16}>
        <PasswordField
          control={control}
          name="currentPassword"
          label="Current password"
          hint="Leave it empty if you have just signed in by a link."
          autoComplete="current-password"
        />
        <PasswordField
          control={control}
          name="password"
          label="New password"
          hint={`At least ${MIN_PASSWORD_LENGTH} characters`}
          autoComplete="new-password"
          enterKeyHint="done"
          onSubmitEditing={save}
        />
        <FormError message={formState.errors.root?.message} />
        {canEmail && (
          <Button
            kind="link"
            label="Forgot it? Use an e-mail link"
            onPress={() => router.push({ pathname: '/email-sign-in', params: { email: user.email } })}
          />
        )}
      </Inset>
    </Screen>
  );
}
