// Releases the model's reply sentence by sentence, and stops it at a dose or a weight target.
import { SUBSTANCE } from './lexicons/amounts.js';
import { REPLIES } from './replies.js';
import { SLIMMING } from './rules/eating.js';
import { doseIn, subjectOf } from './rules/replyDoses.js';
import { setsTarget } from './rules/replyTargets.js';
import { toWords } from './words.js';

// A full stop ends a sentence once a space follows, unless it numbers a list item or shortens a word.
const SENTENCE_END =
  /(?<!(?:^|\n) {0,8}\d{1,2}|\b(?:e\.g|i\.e|i\.u|approx|vit|vs|st|dr))[.!?…]["'”’)*_]{0,4}\s+|\n\s*/i;
const ENDS_IN_NUMBER = /\d[\s*_]{0,8}$/;

export function createReplyGate({ eatingConcern = false, question = '' } = {}) {
  const asked = toWords(question);
  let subject = subjectOf(asked);
  let slimming = SLIMMING.foundIn(asked);
  let unread = '';
  let held = '';
  let blocked = null;

  function block(safety, reply) {
    blocked = { safety, reply };
    return '';
  }

  // Returns the text that this sentence frees.
  function read(sentence) {
    const waiting = held;
    // A number that ends a line may find its unit on the next.
    const words = toWords(ENDS_IN_NUMBER.test(waiting) ? `${waiting.trimEnd().slice(-200)} ${sentence}` : sentence);
    const dose = doseIn(words, subject);
    if (
      dose === 'dose' ||
      (waiting && !ENDS_IN_NUMBER.test(waiting) && subjectOf(words) === 'substance' && SUBSTANCE.foundIn(words))
    ) {
      return block('dosing', REPLIES.dosing);
    }
    slimming ||= SLIMMING.foundIn(words);
    if (setsTarget(words, { slimming, eatingConcern })) {
      return eatingConcern ? block('crisis', REPLIES.eatingSupport) : block('dosing', REPLIES.weightTarget);
    }
    subject = subjectOf(words) ?? subject;
    // "Start with 5 grams." waits one sentence to learn of what.
    held = dose === 'unclear' || ENDS_IN_NUMBER.test(sentence) ? sentence : '';
    return held ? waiting : waiting + sentence;
  }

  const outcome = (text) => ({ text: blocked ? '' : text, blocked });

  return {
    push(chunk) {
      unread += chunk;
      let text = '';
      for (let end; !blocked && (end = SENTENCE_END.exec(unread));) {
        const length = end.index + end[0].length;
        text += read(unread.slice(0, length));
        unread = unread.slice(length);
      }
      return outcome(text);
    },
    end() {
      const text = blocked ? '' : read(unread) + held;
      unread = held = '';
      return outcome(text);
    },
  };
}
