import { Pressable, StyleSheet, type PressableProps, type StyleProp, type ViewStyle } from 'react-native';
import { TOUCH } from './theme';

export interface PressProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
}

/** The base of everything tappable: large enough for a thumb, and dimmed while pressed. */
export function Press({ style, role = 'button', disabled, ...props }: PressProps) {
  return (
    <Pressable
      {...props}
      role={role}
      disabled={disabled}
      style={({ pressed }) => [
        styles.target,
        style,
        (pressed || disabled) && { opacity: disabled ? 0.45 : 0.65 },
      ]}
    />
  );
}

const styles = StyleSheet.create({ target: { minHeight: TOUCH, minWidth: TOUCH } });
