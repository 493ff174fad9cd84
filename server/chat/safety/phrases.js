// The notation that lexicons and rules are written in. It matches whole words of a text made by `toWords`.
//
//   a, b c     either phrase (a new line separates phrases too)
//   (a|b)      either, within a phrase or a word
//   [a|b] c    an optional word before c
//   ach*       any ending
//   a ~ b      up to three words between, in one sentence; ~~ allows eight
//   (?!a|b) c  c, unless it is or starts a or b; (?<!a|b) c is c unless it follows a or b
//
// Every gap is bounded, so matching takes time in proportion to the text.

const gap = (words) => `(?: [^ .]+){0,${words}} `;

const compile = (notation) =>
  notation
    .replace(/\s*[,\n]\s*/g, '|')
    .replace(/\[/g, '(?:(')
    .replace(/\] /g, ') )?')
    .replace(/\(\?!([^)]*)\) /g, '(?!(?:$1) )')
    .replace(/\(\?<!([^)]*)\) /g, '(?<! (?:$1) )')
    .replace(/\((?!\?)/g, '(?:')
    .replace(/\*/g, '[a-z]*')
    .replace(/ ~~ /g, gap(8))
    .replace(/ ~ /g, gap(3));

export function phrases(strings, ...parts) {
  const notation = strings
    .join('@')
    .trim()
    .replace(/,\s*\n/g, '\n');
  let next = 0;
  const source = `(?:${compile(notation).replace(/@/g, () => parts[next++].source)})`;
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
