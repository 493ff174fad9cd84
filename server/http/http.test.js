import assert from 'node:assert/strict';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { after, test } from 'node:test';
import { brotliCompressSync } from 'node:zlib';
import { startTestApp, testApp } from '../testing/app.js';
import { refusal } from '../testing/client.js';

const webDir = await mkdtemp(join(tmpdir(), 'wellness-web-'));
await mkdir(join(webDir, '_expo'));
await writeFile(join(webDir, 'index.html'), '<!doctype html>');
await writeFile(join(webDir, '_expo/app.js'), 'start()');
await writeFile(join(webDir, '_expo/app.js.br'), brotliCompressSync('start()'));
const api = await startTestApp({ config: { webDir } });
after(() => Promise.all([api.close(), rm(webDir, { recursive: true })]));

const linksOf = ({ body }) => [...body.matchAll(/href="(.*?)"/g)].map(([, link]) => link);

test('the page is always revalidated, and hashed files are immutable and precompressed', async () => {
  const page = await api.get('/?open=invite/ABCD2345');
  assert.deepEqual([page.body, page.headers['cache-control']], ['<!doctype html>', 'no-cache']);
  const { headers } = await api.get('/_expo/app.js', undefined, { 'accept-encoding': 'gzip, br' });
  assert.match(headers['cache-control'], /immutable/);
  assert.equal(headers['content-encoding'], 'br');
});

test('local mode does not push a browser to https', async () => {
  const { headers, body } = await api.get('/health');
  assert.deepEqual(body, { ok: true, local: true });
  assert.equal(headers['strict-transport-security'], undefined);
  assert.match(headers['content-security-policy'], /script-src 'self'/);
  assert.doesNotMatch(headers['content-security-policy'], /upgrade-insecure/);
});

test("the framework's own refusals have the API's error shape", async () => {
  assert.deepEqual(refusal(await api.get('/nowhere')), [404, 'not_found']);
  assert.deepEqual(refusal(await api.post('/nowhere', {})), [404, 'not_found']);
  assert.deepEqual(refusal(await api.get('/link/share/%E0%A4%A')), [400, 'bad_request']);
  assert.deepEqual(refusal(await api.post('/auth/login', '{"email":')), [400, 'bad_request']);
  assert.deepEqual(refusal(await api.post('/auth/login', 'a', { 'content-type': 'text/csv' })), [415, 'bad_request']);
});

test('another origin may send PATCH with a token', async () => {
  const asked = { 'access-control-request-method': 'PATCH', 'access-control-request-headers': 'authorization' };
  const { status, headers } = await api.call('OPTIONS', '/me', undefined, { origin: 'http://localhost', ...asked });
  assert.deepEqual([status, headers['access-control-allow-headers']], [204, 'authorization']);
  assert.match(headers['access-control-allow-methods'], /PATCH/);
});

test('the request ceiling counts the API and not the files', async (t) => {
  const limited = await testApp(t, { config: { webDir }, env: { RATE_LIMITS: 'on' } });
  for (let count = 0; count < 1200; count++) assert.equal((await limited.get('/me')).status, 401);
  assert.deepEqual(refusal(await limited.get('/me')), [429, 'rate_limited']);
  assert.equal((await limited.get('/')).status, 200);
});

test('a link page offers the app, and the browser when there is a web build', async (t) => {
  const withWeb = await api.get('/link/invite/abcd2345');
  assert.deepEqual(linksOf(withWeb), ['wellnesshabits://invite/ABCD2345', '/?open=invite/ABCD2345']);
  const bare = await testApp(t, { config: { webDir: join(webDir, 'missing') } });
  assert.deepEqual(linksOf(await bare.get('/link/sign-in')), ['wellnesshabits://sign-in#token=']);
});

test('a link page never repeats markup from its address', async () => {
  const { status, body } = await api.get(`/link/share/${encodeURIComponent('"><b>')}`);
  assert.equal(status, 404);
  assert.match(body, /incomplete/);
  assert.doesNotMatch(body, /<b>/i);
});
