import { useEffect, useState } from 'react';
import { isForeground } from '@/shared/device/foreground';

const TICK_MS = 200;
// A longer gap between ticks means that the app was asleep.
const LONGEST_TICK_MS = 1000;

/** Whole seconds left. Time spent in another app does not count. */
export function useCountdown(seconds) {
  const [left, setLeft] = useState(seconds);
  useEffect(() => {
    let [last, spent] = [performance.now(), 0];
    const timer = setInterval(() => {
      const now = performance.now();
      if (isForeground()) spent += Math.min(now - last, LONGEST_TICK_MS);
      last = now;
      setLeft(Math.max(0, Math.ceil(seconds - spent / 1000)));
    }, TICK_MS);
    return () => clearInterval(timer);
  }, [seconds]);
  return left;
}
