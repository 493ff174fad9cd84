/** Where a pattern stands `seconds` into the audio: its `cue`, whether the lungs end it `full`, and the time `left`. */
export function breathAt({ inhale, hold, exhale }, seconds) {
  const into = seconds % (inhale + hold + exhale);
  if (into < inhale) return { cue: 'Breathe in', full: true, left: inhale - into };
  if (into < inhale + hold) return { cue: 'Hold', full: true, left: inhale + hold - into };
  return { cue: 'Breathe out', full: false, left: inhale + hold + exhale - into };
}
