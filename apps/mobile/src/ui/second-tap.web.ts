import type { GestureResponderEvent } from 'react-native';

/** A browser counts the clicks in a row itself. */
export const isSecondTap = ({ nativeEvent }: GestureResponderEvent): boolean =>
  nativeEvent instanceof MouseEvent && nativeEvent.detail === 2;
