// Stands in for expo-av. Like the real one, a sound loads paused and refuses commands once it is unloaded.
export const InterruptionModeIOS = { DoNotMix: 1 };
export const InterruptionModeAndroid = { DoNotMix: 1 };

/** `sounds` holds each one loaded, newest last. `loading` is what a load waits for. */
export const speaker = { sounds: [], mode: null, loading: null };

function createSound(uri, positionMillis, listener) {
  let status = { isLoaded: true, isPlaying: false, shouldPlay: false, isBuffering: false, positionMillis };
  const report = (changes) => listener((status = { ...status, ...changes }));
  const command = (changes) => async () => {
    if (!status.isLoaded) throw new Error('Cannot complete operation because sound is not loaded.');
    report(changes);
  };
  return {
    uri,
    status: () => status,
    /** What the system does to it. */
    report,
    playAsync: command({ isPlaying: true, shouldPlay: true }),
    pauseAsync: command({ isPlaying: false, shouldPlay: false }),
    unloadAsync: async () => listener((status = { isLoaded: false })),
  };
}

export const Audio = {
  setAudioModeAsync: async (mode) => void (speaker.mode = mode),
  Sound: {
    async createAsync({ uri }, { positionMillis }, listener) {
      await speaker.loading;
      const sound = createSound(uri, positionMillis, listener);
      speaker.sounds.push(sound);
      sound.report({});
      return { sound };
    },
  },
};
