import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { TYPE, useInks, type Colours } from './theme';

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  colour?: keyof Colours;
}

export function Text({ variant = 'body', colour = 'ink', style, ...props }: Props) {
  return <NativeText {...props} style={[variants[variant], useInks()[colour], style]} />;
}

const variants = StyleSheet.create(TYPE);
