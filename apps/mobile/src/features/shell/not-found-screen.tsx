import { router } from 'expo-router';
import { Button } from '@/ui/button';
import { Screen } from '@/ui/screen';
import { EmptyState } from '@/ui/states';

export const NotFoundScreen = () => (
  <Screen>
    <EmptyState
      icon="link-off"
      title="That link leads nowhere"
      message="It may be incomplete, or from another version of the app."
    >
      <Button kind="main" label="Go to Home" onPress={() => router.replace('/')} />
    </EmptyState>
  </Screen>
);
