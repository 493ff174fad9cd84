import assert from 'node:assert/strict';
import { test } from 'node:test';
import { codeMessage, findCode } from './codes.js';
import { publicLink } from './links.js';

const CODE = 'AB23CD45EF';
const link = publicLink('https://habits.example.com', 'share', CODE);

test('a code is found however it was typed or pasted', () => {
  const message = codeMessage('Try "Code: EVERYTHING /share/SOMETHINGS".', CODE, link);
  const typed = [CODE, ' ab23 cd45 ef\n', 'AB23C-D45EF', '“ab23cd45ef”.', 'ab23cd45ef\u200b'];
  const pasted = [link, `(${link}).`, `wellnesshabits://share/${CODE}`, message, message.replaceAll('\n', ' ')];
  const retold = [
    codeMessage('Try "Code: EVERYTHING".', CODE, ''),
    'the code is ab23cd45ef, enjoy',
    `Stretching routine: ${CODE}`,
  ];
  for (const text of [...typed, ...pasted, ...retold]) assert.equal(findCode('share', text), CODE, text);
});

test('other text, and the other kind of code, is not mistaken for one', () => {
  for (const text of ['', 'AB23CD45', `${CODE}G`, 'try this stretching routine', link.slice(0, -1)]) {
    assert.equal(findCode('share', text), null, text);
  }
  assert.equal(findCode('invite', codeMessage('Try this.', CODE, link)), null);
  assert.equal(findCode('invite', 'ab23 cd45'), 'AB23CD45');
});
