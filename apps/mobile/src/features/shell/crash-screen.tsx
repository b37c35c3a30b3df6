import type { ErrorBoundaryProps } from 'expo-router';
import { StyleSheet, View } from 'react-native';
import { Button } from '@/ui/button';
import { EmptyState } from '@/ui/states';
import { useColours } from '@/ui/theme';

/** Shown in place of the whole app, so it cannot rely on the app's providers. */
export function CrashScreen({ retry }: ErrorBoundaryProps) {
  return (
    <View style={[styles.screen, { backgroundColor: useColours().ground }]}>
      <EmptyState
        icon="alert-outline"
        title="Something went wrong"
        message="Everything that you saved is still on this phone."
      >
        <Button kind="main" label="Start again" onPress={retry} />
      </EmptyState>
    </View>
  );
}

const styles = StyleSheet.create({ screen: { flex: 1, justifyContent: 'center' } });
