import { activateKeepAwakeAsync, deactivateKeepAwake } from 'expo-keep-awake';

const TAG = 'mindfulness';

/** Returns the way to let go. A browser may refuse, and the audio plays on regardless. */
export function keepScreenAwake() {
  const held = activateKeepAwakeAsync(TAG);
  held.catch(() => {});
  return () => void held.then(() => deactivateKeepAwake(TAG)).catch(() => {});
}
