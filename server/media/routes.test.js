import assert from 'node:assert/strict';
import { mkdir, mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { test } from 'node:test';
import { testApp } from '../testing/app.js';

async function withEditorFiles(t, files) {
  const folder = await mkdtemp(join(tmpdir(), 'wellness-media-'));
  t.after(() => rm(folder, { recursive: true }));
  await mkdir(join(folder, 'media/store'), { recursive: true });
  for (const [path, text] of Object.entries(files)) await writeFile(join(folder, path), text);
  return testApp(t, { env: { DATA_DIR: folder } });
}

test("an editor's file is served to anyone, whole or by range", async (t) => {
  const api = await withEditorFiles(t, { 'media/evening rain.m4a': '0123456789' });
  const whole = await api.get('/media/evening%20rain.m4a');
  assert.deepEqual([whole.status, whole.body], [200, '0123456789']);
  assert.match(whole.headers['content-type'], /^audio\//);
  const part = await api.get('/media/evening%20rain.m4a', undefined, { range: 'bytes=2-4' });
  assert.deepEqual([part.status, part.body, part.headers['content-range']], [206, '234', 'bytes 2-4/10']);
});

test('only the files of the media folder are served', async (t) => {
  const api = await withEditorFiles(t, { 'beside.txt': 'private', 'media/.hidden': 'private' });
  for (const path of ['missing.png', '', 'store', 'store/', '.hidden', '..%2Fbeside.txt', '%00']) {
    const { status, body } = await api.get(`/media/${path}`);
    assert.ok(status >= 400 && status < 500 && body.error.code, `${path}: ${status}`);
  }
});
