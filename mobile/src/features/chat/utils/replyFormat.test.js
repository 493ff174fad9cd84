import { formatReply, plainReply } from './replyFormat';

const bold = (text) =>
  formatReply(text).flatMap(({ spans }) => spans.filter((span) => span.bold).map((span) => span.text));

test('paragraphs and lists keep their shape and their own numbers', () => {
  const blocks = formatReply('Start slowly.\r\n\r\n* Walk\n  - briskly\n\n\n3) Rest');
  expect(blocks.map(({ marker, nested, spaced }) => [marker, nested, spaced])).toEqual([
    [null, false, false],
    ['•', false, true],
    ['•', true, false],
    ['3.', false, true],
  ]);
});

test.each([
  ['**Easy** then **hard**', ['Easy', 'hard']],
  ['### Day one', ['Day one']],
  ['Breathe **in. Then', ['in. Then']],
  ['***Really*** slow', ['Really']],
  ['2 ** 3 and 4 * 5', []],
])('bold in %j', (text, expected) => expect(bold(text)).toEqual(expected));

test.each([
  ['![a chart](https://example.com/a.png)', 'a chart'],
  ['See [this](https://example.com).', 'See this (https://example.com).'],
  ['<img src="x"><b>hi</b>', '<img src="x"><b>hi</b>'],
  ['Go *gently*, _not_ `fast`', 'Go gently, not fast'],
  ['3 * 10 or 3*10 of push_up_bar', '3 * 10 or 3*10 of push_up_bar'],
  ['One\n\n---\n\n```\nTwo\n```', 'One\n\nTwo'],
  ['-5 degrees, or 1.5 km', '-5 degrees, or 1.5 km'],
  ['', ''],
])('%j reads as %j', (text, expected) => expect(plainReply(text)).toBe(expected));
