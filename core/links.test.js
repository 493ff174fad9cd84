import assert from 'node:assert/strict';
import { test } from 'node:test';
import { LINK_SCHEME, findLink, linkPath, publicLink } from './index.js';

test('each kind of link is found in its public, app and web forms, inside other text', () => {
  for (const link of [
    { kind: 'sign-in', code: 'aB3_x-9' },
    { kind: 'invite', code: 'ABCD2345' },
    { kind: 'share', code: 'ABCDE23456' },
  ]) {
    const path = linkPath(link.kind, link.code);
    const address = publicLink('https://wellness.example', link.kind, link.code);
    for (const form of [address, `${LINK_SCHEME}://${path}`, `https://wellness.example/?open=${path}`]) {
      assert.deepEqual(findLink(`Have a look: ${form}. See you!`), link);
    }
  }
});

test('codes ignore letter case and an escaped slash', () => {
  assert.deepEqual(findLink('/?open=Invite%2Fabcd2345'), { kind: 'invite', code: 'ABCD2345' });
});

test('other text holds no link', () => {
  assert.equal(findLink('https://wellness.example/habits, or share/this'), null);
});
