// The notation that lexicons and rules are written in. It matches whole words of a text made by `toWords`.
//
//   a, b c             either phrase (a new line separates phrases too)
//   (a|b)              either, within a phrase or a word
//   [a|b] c            an optional word before c
//   ach*               any ending
//   a .                a, at the end of a sentence
//   a ~ b              up to three words between, in one sentence; ~~ allows eight
//   a not-before(b|c)  a, unless b or c comes next
//   not-after(a|b) c   c, unless a or b comes just before it
//
// Every gap is bounded, so matching takes time in proportion to the text.

const gap = (words) => `(?:[^ .]+ ){0,${words}}`;

const compile = (notation) =>
  notation
    .replace(/\s*[,\n]\s*/g, '|')
    .replace(/\./g, '\\.')
    .replace(/\[/g, '((')
    .replace(/\] /g, ') )?')
    .replace(/ not-before\(([^)]*)\)/g, '(?! ($1) )')
    .replace(/not-after\(([^)]*)\) /g, '(?<! ($1) )')
    .replace(/\((?!\?)/g, '(?:')
    .replace(/\*/g, '[a-z]*')
    .replace(/~~ /g, gap(8))
    .replace(/~ /g, gap(3));

export function phrases(strings, ...parts) {
  const source = `(?:${compile(strings.join('@').trim()).replace(/@/g, () => parts.shift().source)})`;
  const once = new RegExp(` ${source}(?= )`);
  const everywhere = new RegExp(once, 'g');
  return {
    source,
    foundIn: (words) => once.test(words),
    findAll: (words) => [...words.matchAll(everywhere)],
    replaceIn: (words, replacement) => words.replace(everywhere, ` ${replacement}`),
  };
}

export const wordList = ([text]) => text.trim().split(/\s+/);
