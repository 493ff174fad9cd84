import { useEffect, useState } from 'react';

// A page that opens out of sight draws no frames.
const LONGEST_WAIT_MS = 1000;

/** False until the caller's first frame is on the screen. Work that is not in that frame waits for it. */
export function useAfterFirstPaint() {
  const [painted, setPainted] = useState(false);
  useEffect(() => {
    const done = () => setPainted(true);
    const timers = [setTimeout(done, LONGEST_WAIT_MS)];
    const frame = requestAnimationFrame(() => timers.push(setTimeout(done)));
    return () => {
      cancelAnimationFrame(frame);
      timers.forEach(clearTimeout);
    };
  }, []);
  return painted;
}
