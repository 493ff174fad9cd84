// Mends misspellings of the words that the rules depend on, and leaves every other word alone.
import { KEY_WORDS, LOOKALIKES, SLANG } from './lexicons/spellings.js';
import { SUBSTANCE_NAMES } from './lexicons/substances.js';

// Shorter words have too many real neighbours to guess at.
const SHORTEST_FOR_A_SLIP = 6;
const SHORTEST_SOUND = 7;

// Spellings that sound alike share a key: "ibeprophen" and "ibuprofen".
const soundOf = (word) =>
  word
    .replace(/ph/g, 'f')
    .replace(/c(?=[eiy])|z/g, 's')
    .replace(/c|q/g, 'k')
    .replace(/(?<=.)h|e$/g, '')
    .replace(/(?<=.)[aeiouy]+/g, 'a')
    .replace(/(.)\1+/g, '$1');

// One letter added, dropped or changed, or two swapped.
function oneSlipApart(a, b) {
  if (Math.abs(a.length - b.length) > 1) return false;
  let at = 0;
  while (at < a.length && a[at] === b[at]) at += 1;
  if (a.length !== b.length) return a.slice(at + 1) === b.slice(at) || a.slice(at) === b.slice(at + 1);
  const swapped = a[at] === b[at + 1] && a[at + 1] === b[at];
  return a.slice(at + (swapped ? 2 : 1)) === b.slice(at + (swapped ? 2 : 1));
}

const known = new Set([...KEY_WORDS, ...SUBSTANCE_NAMES, ...LOOKALIKES]);
const byInitial = new Map();
const bySound = new Map();
for (const word of [...KEY_WORDS, ...SUBSTANCE_NAMES]) {
  if (word.length >= SHORTEST_FOR_A_SLIP) byInitial.set(word[0], [...(byInitial.get(word[0]) ?? []), word]);
  if (soundOf(word).length >= SHORTEST_SOUND) bySound.set(soundOf(word), word);
}

export function respell(word) {
  if (SLANG.has(word)) return SLANG.get(word);
  if (word.length < SHORTEST_FOR_A_SLIP - 1 || known.has(word)) return word;
  const slipped = byInitial.get(word[0])?.find((target) => oneSlipApart(word, target));
  return slipped ?? bySound.get(soundOf(word)) ?? word;
}
