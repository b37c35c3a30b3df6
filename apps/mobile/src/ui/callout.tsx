import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { Icon, type IconName } from './icon';
import { Text } from './text';
import { GUTTER, useFills, washOf, type Tone } from './theme';

const ICONS = {
  good: 'check-bold',
  fair: 'alert-outline',
  poor: 'alert-octagon',
  neutral: 'information-outline',
} as const;

interface Props {
  tone: Tone;
  title?: string;
  message: string;
  icon?: IconName;
  /** Link buttons, under the message. */
  children?: ReactNode;
}

/** An edge-to-edge message: a banner, a warning or a note. */
export function Callout({ tone, title, message, icon, children }: Props) {
  const colour = tone === 'neutral' ? 'ink' : tone;
  return (
    <View role={tone === 'poor' ? 'alert' : undefined} style={[styles.callout, useFills()[washOf(tone)]]}>
      <Icon name={icon ?? ICONS[tone]} colour={colour} />
      <View style={styles.words}>
        {title ? (
          <Text variant="strong" colour={colour}>
            {title}
          </Text>
        ) : null}
        <Text variant="small">{message}</Text>
        {children ? <View style={styles.actions}>{children}</View> : null}
      </View>
    </View>
  );
}

export function Badge({ tone, label }: { tone: Tone; label: string }) {
  const colour = tone === 'neutral' ? 'ink' : tone;
  return (
    <View style={[styles.badge, useFills()[washOf(tone)]]}>
      {tone !== 'neutral' && <Icon name={ICONS[tone]} size={14} colour={colour} />}
      <Text variant="smallStrong" colour={colour} style={styles.badgeLabel}>
        {label}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  callout: { flexDirection: 'row', gap: 12, paddingHorizontal: GUTTER, paddingVertical: 12, marginBottom: 2 },
  words: { flex: 1, gap: 2 },
  actions: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 20, marginBottom: -8 },
  badge: {
    flexDirection: 'row',
    alignItems: 'center',
    alignSelf: 'flex-start',
    gap: 4,
    maxWidth: '100%',
    paddingHorizontal: 6,
    paddingVertical: 1,
  },
  badgeLabel: { flexShrink: 1, fontSize: 13 },
});
