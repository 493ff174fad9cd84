// The one module that imports reanimated.
import { useCallback } from 'react';
import Animated, {
  cancelAnimation,
  Easing,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

export { useReducedMotion } from 'react-native-reanimated';
export const ScaledView = Animated.View;

/** `style` is for a ScaledView. `moveTo` returns the way to halt where it has got to. */
export function useScale(initial) {
  const scale = useSharedValue(initial);
  const style = useAnimatedStyle(() => ({ transform: [{ scale: scale.value }] }));
  const moveTo = useCallback(
    (target, duration) => {
      scale.set(withTiming(target, { duration, easing: Easing.inOut(Easing.sin) }));
      return () => cancelAnimation(scale);
    },
    [scale],
  );
  return { style, moveTo };
}
