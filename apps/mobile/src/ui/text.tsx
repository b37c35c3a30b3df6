import { Text as NativeText, type TextProps } from 'react-native';
import { TYPE, useColours, type Colours } from './theme';

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  colour?: keyof Colours;
}

export function Text({ variant = 'body', colour = 'ink', style, ...props }: Props) {
  const colours = useColours();
  return <NativeText {...props} style={[TYPE[variant], { color: colours[colour] }, style]} />;
}
