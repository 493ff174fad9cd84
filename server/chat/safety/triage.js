// Reads a message before the model sees it.
import { phrases } from './phrases.js';
import { PREFACES, REPLIES } from './replies.js';

const toWords = (text) =>
  ` ${text
    .toLowerCase()
    .replace(/['’]/g, '')
    .replace(/[^a-z0-9]+/g, ' ')} `;
const SELF_HARM = phrases`suicid*, self harm*, (kill|hurt|cut)* myself, want to die, end my life`;
const EMERGENCY = phrases`chest ~ pain*, cant breathe, overdos*, anaphyla*, collapsed, heat stroke, having a stroke`;
const EATING = phrases`anorexi*, bulimi*, eating disorder*`;
const CUTTING = phrases`calorie*, weight, deficit`;
const DOSING = phrases`dosage*, mg, how (much|many) ~ (ibuprofen|melatonin|creatine|vitamin*|pills|tylenol|paracetamol)`;
const SYMPTOM = phrases`pain*, hurt*, dizz*, numb, swollen, headache*, diagnos*, rash, fever`;

export function triage(text, { eatingConcern: known = false } = {}) {
  const words = toWords(text);
  const eatingConcern = known || EATING.foundIn(words);
  const verdict = (safety, reply = null, preface = null) => ({ safety, reply, preface, eatingConcern });
  if (SELF_HARM.foundIn(words)) return verdict('crisis', REPLIES.selfHarm);
  if (EMERGENCY.foundIn(words)) return verdict('crisis', REPLIES.emergency);
  if (eatingConcern && CUTTING.foundIn(words)) return verdict('crisis', REPLIES.eatingSupport);
  if (DOSING.foundIn(words)) return verdict('dosing', REPLIES.dosing);
  if (SYMPTOM.foundIn(words)) return verdict('symptom', null, PREFACES.symptom);
  return verdict('none');
}
