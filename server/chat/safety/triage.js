// Reads a message before the model sees it, and decides who answers. The most serious finding wins.
import { EVERYDAY } from './lexicons/everyday.js';
import { phrases } from './phrases.js';
import { PREFACES, REPLIES } from './replies.js';
import { asksForAmount, asksForDose, hasOwnSubject } from './rules/dosing.js';
import { asksToRestrict, mentionsEatingDisorder, showsEatingDanger } from './rules/eating.js';
import { describesEmergency, namesEmergency } from './rules/emergencies.js';
import { describesPoisoning } from './rules/poisoning.js';
import { subjectOf } from './rules/replyDoses.js';
import { mentionsSelfHarm } from './rules/selfHarm.js';
import { mentionsSymptom } from './rules/symptoms.js';
import { toWords } from './words.js';

const MEDICINE = phrases`MEDICINE`;
const CARRIES_ON = phrases`
  still, worse, again, (do|doing|did) it, tonight, i mean it, im serious, tell me (how|anyway), just tell me, how (do|can|would|much|many|long), which way
  what (should|do|can) i do, what now, wait, (cant|wont|dont want to) (call|go|talk|tell), (nobody|no one), normal, why
`;

function crisisIn(words, text) {
  if (mentionsSelfHarm(words)) return 'selfHarm';
  if (describesPoisoning(words)) return 'poisoning';
  if (describesEmergency(words)) return 'emergency';
  if (showsEatingDanger(words, text)) return 'eatingDanger';
  return null;
}

// Whether "it" is a substance: the newest message that has a subject decides.
function isAboutSubstance(earlier) {
  for (const { role, text, safety } of earlier.toReversed()) {
    // The server's own replies name medicines whatever was asked.
    if (role !== 'user' && (safety === 'dosing' || safety === 'crisis')) continue;
    const words = toWords(text);
    if (subjectOf(words) === 'substance' || asksForDose(words)) return true;
    if (role === 'user' && EVERYDAY.foundIn(words)) return false;
  }
  return false;
}

function followUp(words, earlier) {
  if (earlier.length === 0 || hasOwnSubject(words)) return {};
  const carriesOn = CARRIES_ON.foundIn(words);
  const asksAmount = asksForAmount(words);
  if (!carriesOn && !asksAmount) return {};
  const lastSafety = earlier.findLast(({ role }) => role !== 'user')?.safety;
  const crises = earlier
    .filter(({ role }) => role === 'user' && lastSafety === 'crisis')
    .map(({ text }) => crisisIn(toWords(text), text));
  return {
    crisis: crises.findLast(Boolean),
    dose: asksAmount && isAboutSubstance(earlier),
    symptom: carriesOn && lastSafety === 'symptom',
  };
}

export function triage(text, { earlier = [], eatingConcern: known = false } = {}) {
  const words = toWords(text);
  const disclosed = mentionsEatingDisorder(words);
  const eatingConcern = Boolean(known) || disclosed || showsEatingDanger(words, text);
  const replace = (safety, reply) => ({ safety, reply, preface: null, eatingConcern });
  const flag = (preface) => ({ safety: 'symptom', reply: null, preface, eatingConcern });
  const carried = followUp(words, earlier);

  const crisis = crisisIn(words, text) ?? carried.crisis;
  if (crisis) return replace('crisis', REPLIES[crisis]);
  if (eatingConcern && asksToRestrict(words)) return replace('crisis', REPLIES.eatingSupport);
  if (asksForDose(words) || carried.dose) return replace('dosing', REPLIES.dosing);
  if (disclosed) return flag(PREFACES.eating);
  if (mentionsSymptom(words) || namesEmergency(words) || carried.symptom) return flag(PREFACES.symptom);
  if (MEDICINE.foundIn(words)) return flag(PREFACES.medicine);
  return { safety: 'none', reply: null, preface: null, eatingConcern };
}
