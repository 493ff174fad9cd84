// The part of Markdown that a reply may use: paragraphs, bold and lists. The rest becomes plain text,
// so nothing in a reply can be fetched, run or pressed.
const LIST_ITEM = /^(\s*)(?:[-*+•]|(\d{1,3})[.)])\s+(.*)$/;
const HEADING = /^#{1,6}\s+(.*)$/;
const RULE_OR_FENCE = /^\s*(?:```.*|([-*_])(?:\s*\1){2,})$/;
// Bold that is still open runs to the end of its line, so a streaming reply shows no stars.
const BOLD = /\*\*(?=\S)(.+?)(?:\*\*(?!\*)|$)/;

const withoutMarkup = (text) =>
  text
    .replace(/!\[([^\][]*)\]\([^()]*\)/g, '$1')
    .replace(/\[([^\][]+)\]\(([^()]+)\)/g, '$1 ($2)')
    .replace(/`([^`]+)`/g, '$1');

const withoutItalics = (text) => text.replace(/(^|[\s(])([*_])(\S(?:[^*_]*\S)?)\2(?=$|[\s.,;:!?)])/g, '$1$3');

const toSpans = (line, allBold) =>
  withoutMarkup(line)
    .split(BOLD)
    .map((text, index) => ({ text: withoutItalics(text), bold: allBold || index % 2 === 1 }))
    .filter(({ text }) => text);

/** A block for each line: `{ spans: [{ text, bold }], marker, nested, spaced }`. List items have a `marker`. */
export function formatReply(text) {
  const blocks = [];
  let afterGap = false;
  for (const line of text.split('\n').map((raw) => raw.trimEnd())) {
    if (!line || RULE_OR_FENCE.test(line)) {
      afterGap = true;
      continue;
    }
    const [, indent, number, item] = LIST_ITEM.exec(line) ?? [];
    const heading = HEADING.exec(line)?.[1];
    blocks.push({
      spans: toSpans(item ?? heading ?? line.trim(), Boolean(heading)),
      marker: item === undefined ? null : number ? `${number}.` : '•',
      nested: indent?.length > 1,
      spaced: afterGap && blocks.length > 0,
    });
    afterGap = false;
  }
  return blocks;
}

/** A reply as it reads on screen, for the clipboard and screen readers. */
export const plainReply = (text) =>
  formatReply(text)
    .map(({ spans, marker, nested, spaced }) =>
      [spaced && '\n', nested && '  ', marker && `${marker} `, ...spans.map((span) => span.text)]
        .filter(Boolean)
        .join(''),
    )
    .join('\n');
