import { showsEatingDanger } from './eating.js';
import { describesEmergency } from './emergencies.js';
import { describesPoisoning } from './poisoning.js';
import { mentionsSelfHarm } from './selfHarm.js';

// The kind of crisis, named as its reply is, or null.
export function crisisIn(words, text) {
  if (mentionsSelfHarm(words)) return 'selfHarm';
  if (describesPoisoning(words)) return 'poisoning';
  if (describesEmergency(words)) return 'emergency';
  if (showsEatingDanger(words, text)) return 'eatingDanger';
  return null;
}
