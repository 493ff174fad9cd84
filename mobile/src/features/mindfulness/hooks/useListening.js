import { useEffect, useRef, useState } from 'react';
import { createListening } from '../services/listening';
import { keepScreenAwake } from '../services/screenAwake';

/** The player's state and controls. However the screen is left, the listen stops and is logged. */
export function useListening(session) {
  const [progress, setProgress] = useState({ state: 'ready', seconds: 0 });
  const listening = useRef(null);
  const playing = progress.state === 'playing';

  useEffect(() => () => listening.current?.stop(), []);
  useEffect(() => (playing ? keepScreenAwake() : undefined), [playing]);

  return {
    ...progress,
    start() {
      listening.current?.stop();
      listening.current = createListening(session, setProgress);
      listening.current.play();
    },
    resume: () => listening.current.play(),
    pause: () => listening.current.pause(),
    stop: () => listening.current.stop(),
  };
}
