import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startMockModel } from '../../testing/mockModel.js';
import { createModelClient } from './client.js';

const model = await startMockModel();
after(model.close);

async function call(script, settings) {
  if (script) model.next(script);
  const complete = createModelClient({ url: model.url, name: 'tiny', waitMs: 5000, ...settings });
  const pieces = [];
  const listener = { signal: new AbortController().signal, onText: (text) => pieces.push(text) };
  const ending = await complete([{ role: 'user', content: 'Hello' }], listener);
  return { ending, text: pieces.join('') };
}

test('streams the text with the model’s name and key', async () => {
  assert.deepEqual(await call('Walk on.', { key: 'secret' }), { ending: 'stop', text: 'Walk on.' });
  const { body, headers } = model.requests.at(-1);
  assert.deepEqual([body.model, headers.authorization], ['tiny', 'Bearer secret']);
});

test('refuses an empty address, and ignores OPENAI_ settings', async (t) => {
  assert.throws(() => createModelClient({ url: '' }), /needs an address/);
  const names = ['OPENAI_API_KEY', 'OPENAI_ORG_ID', 'OPENAI_CUSTOM_HEADERS'];
  for (const name of names) process.env[name] = 'x-token: for-another-program';
  t.after(() => names.forEach((name) => delete process.env[name]));
  await call('Fine.');
  assert.doesNotMatch(JSON.stringify(model.requests.at(-1).headers), /for-another-program/);
});

test('does not follow a redirect, or try again by itself', async () => {
  const before = model.requests.length;
  await assert.rejects(call({ status: 307, headers: { location: `${model.url}/chat/completions` } }), {
    kind: 'failed',
  });
  await assert.rejects(call({ status: 503 }), { message: 'the model server answered 503' });
  assert.equal(model.requests.length, before + 2);
});

test('a closed port fails, naming the cause', async () => {
  const gone = await startMockModel();
  await gone.close();
  await assert.rejects(call(null, { url: gone.url }), { kind: 'failed', message: /ECONNREFUSED/ });
});

test('reasoning is progress, but empty chunks are not', async () => {
  const repeat = (delta) => Array.from({ length: 30 }, () => [delta, 30]).flat();
  const settings = { waitMs: 600 };
  assert.equal((await call({ steps: [...repeat({ reasoning: 'Hmm' }), 'Yes.'] }, settings)).text, 'Yes.');
  await assert.rejects(call({ steps: [...repeat({}), 'Yes.'] }, settings), { kind: 'timeout', message: /no progress/ });
});

test('a reply that trickles on for ever is ended, and its call closed', async () => {
  const steps = Array.from({ length: 500 }, () => ['on ', 20]).flat();
  await assert.rejects(call({ steps }, { totalMs: 400 }), { kind: 'timeout', message: /did not finish/ });
  await model.requests.at(-1).closed;
});

test('a server that ignores the length cap is cut off', async () => {
  const { ending, text } = await call({ steps: Array(9).fill('on '.repeat(1000)), ending: 'hang' });
  assert.deepEqual([ending, text.length], ['length', 20_000]);
});
