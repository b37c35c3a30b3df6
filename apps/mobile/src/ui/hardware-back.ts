import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** Takes Android's Back. The handler that was added last wins, so a new render must not add it again. */
export function useHardwareBack(onBack: () => void, enabled = true) {
  const handle = useEffectEvent(onBack);
  useEffect(() => {
    if (Platform.OS !== 'android' || !enabled) return;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      handle();
      return true;
    });
    return () => subscription.remove();
  }, [enabled]);
}
