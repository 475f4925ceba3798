import { useEffect, useState } from 'react';
import { AccessibilityInfo, Animated, Easing, Platform } from 'react-native';

const ENTRANCE_MS = 220;

/** An animated value that goes from 0 to 1 on mount, at once if the user has reduced motion. */
export function useEntranceProgress() {
  const [progress] = useState(() => new Animated.Value(0));
  useEffect(() => {
    AccessibilityInfo.isReduceMotionEnabled().then((isReduced) =>
      Animated.timing(progress, {
        toValue: 1,
        duration: isReduced ? 0 : ENTRANCE_MS,
        easing: Easing.out(Easing.cubic),
        useNativeDriver: Platform.OS !== 'web',
      }).start(),
    );
    return () => progress.stopAnimation();
  }, [progress]);
  return progress;
}
