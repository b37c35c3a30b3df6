import MaterialCommunityIcons from '@expo/vector-icons/MaterialCommunityIcons';
import { useColours, type Colours } from './theme';

export type IconName = keyof typeof MaterialCommunityIcons.glyphMap;

interface Props {
  name: IconName;
  size?: number;
  colour?: keyof Colours;
}

/** Decoration only: whatever an icon means is also in a label. */
export function Icon({ name, size = 22, colour = 'ink' }: Props) {
  return <MaterialCommunityIcons name={name} size={size} color={useColours()[colour]} aria-hidden />;
}
