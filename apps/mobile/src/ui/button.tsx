import { ActivityIndicator, StyleSheet, type StyleProp, type ViewStyle } from 'react-native';
import { Icon, type IconName } from './icon';
import { Press } from './press';
import { Text } from './text';
import { useColours, type Colours } from './theme';

interface Props {
  label: string;
  onPress(): void;
  /** `main` is the yellow one: at most one to a screen or sheet. `header` is a link beside a screen's title. */
  kind?: 'main' | 'outline' | 'link' | 'header' | 'danger';
  icon?: IconName;
  busy?: boolean;
  disabled?: boolean;
  /** For a screen reader, where the label alone is ambiguous. */
  hint?: string;
  style?: StyleProp<ViewStyle>;
}

const INK = { main: 'onSignal', outline: 'ink', link: 'ink', header: 'ink', danger: 'poor' } as const;

export function Button({ label, onPress, kind = 'outline', icon, busy, disabled, hint, style }: Props) {
  const colours = useColours();
  const ink = INK[kind];
  const isLink = kind === 'link' || kind === 'header';
  const box =
    kind === 'main'
      ? { backgroundColor: colours.signal, borderColor: colours.signal }
      : { borderColor: colours[ink] };
  return (
    <Press
      onPress={onPress}
      disabled={disabled || busy}
      aria-busy={busy}
      aria-label={hint ?? label}
      style={[styles.button, !isLink && [styles.boxed, box], kind === 'header' && styles.inHeader, style]}
    >
      {busy ? (
        <ActivityIndicator color={colours[ink]} aria-hidden />
      ) : (
        icon && <Icon name={icon} size={20} colour={ink} />
      )}
      <Text
        variant={isLink ? 'smallStrong' : 'strong'}
        colour={ink}
        maxFontSizeMultiplier={kind === 'header' ? 1.2 : undefined}
        style={[styles.label, isLink && styles.underlined]}
      >
        {label}
      </Text>
    </Press>
  );
}

interface IconButtonProps {
  icon: IconName;
  label: string;
  onPress(): void;
  colour?: keyof Colours;
  disabled?: boolean;
  repeats?: boolean;
}

export function IconButton({ icon, label, colour, ...press }: IconButtonProps) {
  return (
    <Press {...press} aria-label={label} style={styles.button}>
      <Icon name={icon} size={24} colour={colour} />
    </Press>
  );
}

const styles = StyleSheet.create({
  button: { flexDirection: 'row', alignItems: 'center', justifyContent: 'center', gap: 8 },
  boxed: { minHeight: 52, paddingHorizontal: 14, paddingVertical: 8, borderWidth: 1.5 },
  inHeader: { paddingHorizontal: 10 },
  label: { flexShrink: 1, textAlign: 'center' },
  underlined: { textDecorationLine: 'underline' },
});
