import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { Text } from './text';
import { GUTTER } from './theme';

/** Small print under a list or a table. */
export const Footnote = ({ children }: { children: ReactNode }) => (
  <Text variant="small" colour="muted" style={styles.footnote}>
    {children}
  </Text>
);

const styles = StyleSheet.create({ footnote: { paddingHorizontal: GUTTER, paddingTop: 12 } });
