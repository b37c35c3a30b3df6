import type { ReactNode } from 'react';
import { ActivityIndicator, StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { GUTTER, useColours } from './theme';

interface Props {
  icon: IconName;
  title: string;
  message: string;
  /** Buttons that lead on. */
  children?: ReactNode;
}

/** An empty or failed state, which says what to do next. */
export function EmptyState({ icon, title, message, children }: Props) {
  return (
    <View style={styles.state}>
      <View style={[styles.tile, { backgroundColor: useColours().wash }]}>
        <Icon name={icon} size={32} />
      </View>
      <Text variant="heading" role="heading" aria-level={2}>
        {title}
      </Text>
      <Text colour="muted">{message}</Text>
      {children ? <View style={styles.actions}>{children}</View> : null}
    </View>
  );
}

export function Loading({ label }: { label: string }) {
  return (
    <View role="progressbar" aria-label={label} style={styles.loading}>
      <ActivityIndicator aria-hidden color={useColours().ink} />
      <Text variant="small" colour="muted">
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  state: { gap: 8, paddingHorizontal: GUTTER, paddingVertical: 24 },
  tile: { width: 64, height: 64, alignItems: 'center', justifyContent: 'center', marginBottom: 8 },
  actions: { gap: 10, marginTop: 12 },
  loading: { alignItems: 'center', gap: 12, padding: 32 },
});
