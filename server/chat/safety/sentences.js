// Cuts streamed text into sentences and lines, keeping every character.

const LIST_NUMBER = /(?:^|\n) {0,8}\d{1,2}/;
const ABBREVIATION = /\b(?:e\.g|i\.e|i\.u|approx|vit|vs|st|dr)/;
const STOP = `(?<!${LIST_NUMBER.source}|${ABBREVIATION.source})[.!?…]`;

// A stop after a whole word needs no space to confirm it. One after a digit could be a decimal point.
const SENTENCE_END = new RegExp(`${STOP}["'”’)*_]{0,4}\\s+|\\n\\s*|(?<=[a-z]{2})${STOP}$`, 'gi');
const LONGEST_UNCONFIRMED_END = 5;

export function createSentenceSplitter() {
  let unread = '';
  return {
    push(chunk) {
      const sentences = [];
      SENTENCE_END.lastIndex = Math.max(0, unread.length - LONGEST_UNCONFIRMED_END);
      unread += chunk;
      let start = 0;
      while (SENTENCE_END.test(unread)) {
        sentences.push(unread.slice(start, SENTENCE_END.lastIndex));
        start = SENTENCE_END.lastIndex;
      }
      unread = unread.slice(start);
      return sentences;
    },
    end() {
      const rest = unread;
      unread = '';
      return rest;
    },
  };
}
