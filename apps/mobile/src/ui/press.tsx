import {
  Pressable,
  StyleSheet,
  type GestureResponderEvent,
  type PressableProps,
  type StyleProp,
  type ViewStyle,
} from 'react-native';
import { isSecondTap } from './second-tap';
import { TOUCH } from './theme';

export interface PressProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** For a control that is meant to be tapped quickly several times, such as a calendar's arrow. */
  repeats?: boolean;
}

/** Makes a double tap one press. Its second half would undo the first, or press whatever has come in its place. */
export const once = (onPress: PressProps['onPress']) => (event: GestureResponderEvent) => {
  if (!isSecondTap(event)) onPress?.(event);
};

/** The base of everything tappable: large enough for a thumb, and dimmed while pressed. */
export function Press({ style, role = 'button', disabled, repeats, onPress, ...props }: PressProps) {
  return (
    <Pressable
      {...props}
      role={role}
      disabled={disabled}
      onPress={repeats ? onPress : once(onPress)}
      style={({ pressed }) => [
        styles.target,
        style,
        (pressed || disabled) && { opacity: disabled ? 0.45 : 0.65 },
      ]}
    />
  );
}

const styles = StyleSheet.create({ target: { minHeight: TOUCH, minWidth: TOUCH } });
