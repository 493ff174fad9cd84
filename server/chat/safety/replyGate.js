// Releases the model's reply sentence by sentence, and stops at a dose.
import { REPLIES } from './replies.js';

export function createReplyGate() {
  let pending = '';
  let blocked = null;

  function release(length) {
    const text = pending.slice(0, length);
    pending = pending.slice(length);
    if (/\d\s*(mg|mcg|iu)\b/i.test(text)) blocked = { safety: 'dosing', reply: REPLIES.dosing };
    return { text: blocked ? '' : text, blocked };
  }

  return {
    push(chunk) {
      pending += chunk;
      return release(/^[^]*(?:[.!?]\s|\n)/.exec(pending)?.[0].length ?? 0);
    },
    end: () => release(pending.length),
  };
}
