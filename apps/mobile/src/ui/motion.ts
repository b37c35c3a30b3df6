import { useEffect, useState } from 'react';
import { AccessibilityInfo } from 'react-native';

/** How a stack changes screens. iOS slides them even under Reduce Motion, unless a second setting is on too. */
export function useScreenAnimation() {
  const [isReduced, setIsReduced] = useState(false);
  useEffect(() => {
    void AccessibilityInfo.isReduceMotionEnabled().then(setIsReduced);
    const subscription = AccessibilityInfo.addEventListener('reduceMotionChanged', setIsReduced);
    return () => subscription.remove();
  }, []);
  return isReduced ? 'fade' : 'default';
}
