// In a browser reanimated adds 650 KB, part of it to start-up, and its worklets fail under inline requires.
import { useCallback, useState } from 'react';
import { Animated, Easing } from 'react-native';

export const useReducedMotion = () => useState(() => matchMedia('(prefers-reduced-motion: reduce)').matches)[0];
export const ScaledView = Animated.View;

export function useScale(initial) {
  const [scale] = useState(() => new Animated.Value(initial));
  const moveTo = useCallback(
    (toValue, duration) => {
      Animated.timing(scale, { toValue, duration, easing: Easing.inOut(Easing.sin), useNativeDriver: false }).start();
      return () => scale.stopAnimation();
    },
    [scale],
  );
  return { style: { transform: [{ scale }] }, moveTo };
}
