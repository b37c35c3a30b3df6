import type { GestureResponderEvent, NativeTouchEvent } from 'react-native';

const DOUBLE_TAP_MS = 300;
const DOUBLE_TAP_POINTS = 24;

let first: NativeTouchEvent | undefined;

/** Whether a press is the second half of a double tap, whichever control took the first. Ask once a press. */
export function isSecondTap({ nativeEvent }: GestureResponderEvent): boolean {
  // A press by a screen reader or a keyboard has no touch.
  const touch = (nativeEvent as Partial<NativeTouchEvent>).changedTouches?.[0];
  const isSecond =
    touch !== undefined &&
    first !== undefined &&
    touch.timestamp - first.timestamp < DOUBLE_TAP_MS &&
    Math.hypot(touch.pageX - first.pageX, touch.pageY - first.pageY) < DOUBLE_TAP_POINTS;
  first = isSecond ? undefined : touch;
  return isSecond;
}
