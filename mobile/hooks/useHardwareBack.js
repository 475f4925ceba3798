import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import { BackHandler, Platform } from 'react-native';

/** While `isEnabled`, Android's back button calls `listener` instead of leaving the screen. */
export function useHardwareBack(isEnabled, listener) {
  const isActive = useIsFocused() && isEnabled && Platform.OS === 'android';
  const onBack = useEffectEvent(listener);
  useEffect(() => {
    if (!isActive) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      onBack();
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);
}
