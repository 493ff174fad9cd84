import assert from 'node:assert/strict';
import { test } from 'node:test';
import { testApp } from '../testing/app.js';
import { change, Device } from '../testing/sync.js';

const AT = '2026-06-01T08:00:00.000Z';
const RAIN = { id: 'rain', title: 'Rain', type: 'short', lengthSec: 90, audioUrl: 'https://cdn.example.com/rain.mp3' };

/** From an MP4 file's movie header. */
function secondsOf(file) {
  const header = file.indexOf('mvhd');
  return file.readUInt32BE(header + 20) / file.readUInt32BE(header + 16);
}

test('the starter library has every type, from one minute to twenty', async (t) => {
  const { sessions } = (await (await testApp(t)).get('/sessions')).body;
  assert.ok(sessions.length >= 8);
  assert.deepEqual(new Set(sessions.map(({ type }) => type)), new Set(['breathing', 'bodyscan', 'short']));
  const [first, last] = [sessions[0], sessions.at(-1)];
  assert.deepEqual([first.type, first.lengthSec, first.pattern], ['breathing', 60, { inhale: 4, hold: 0, exhale: 6 }]);
  assert.deepEqual([last.lengthSec, last.pattern], [1200, null]);
});

test('each starter session has audio of its length, served by range, and all fit in 8 MB', async (t) => {
  const api = await testApp(t);
  let bytes = 0;
  for (const { audioUrl, lengthSec } of (await api.get('/sessions')).body.sessions) {
    const { rawPayload } = await api.app.inject(audioUrl);
    assert.equal(Math.round(secondsOf(rawPayload)), lengthSec, audioUrl);
    const part = await api.get(audioUrl, undefined, { range: 'bytes=0-1', 'accept-encoding': 'gzip' });
    assert.deepEqual([part.status, part.headers['content-range']], [206, `bytes 0-1/${rawPayload.length}`]);
    bytes += rawPayload.length;
  }
  assert.ok(bytes < 8e6, `${bytes} bytes`);
});

test("an editor's session is listed at once", async (t) => {
  const api = await testApp(t);
  await api.db.insertInto('mindfulSessions').values(RAIN).execute();
  assert.deepEqual((await api.get('/sessions')).body.sessions[1], { ...RAIN, description: null, pattern: null });
});

test('the database refuses a session that breaks a rule, and names the rule', async (t) => {
  const { db } = await testApp(t);
  const breaks = [
    [{ title: ' ' }, /title_has/],
    [{ description: 'x'.repeat(201) }, /description_has/],
    [{ type: 'Body scan' }, /type_is/],
    [{ lengthSec: 59 }, /length_sec_is/],
    [{ lengthSec: 1201 }, /length_sec_is/],
    [{ audioUrl: 'http://cdn.example.com/rain.mp3' }, /audio_url_is/],
    [{ audioUrl: 'rain.mp3' }, /audio_url_is/],
    [{ audioUrl: '/media/evening rain.mp3' }, /audio_url_is/],
    [{ inhale: 4, exhale: 6 }, /all_set_or_all_null/],
    [{ inhale: 0, hold: 0, exhale: 6 }, /inhale_is/],
  ];
  for (const [fields, rule] of breaks) {
    const insert = db.insertInto('mindfulSessions').values({ ...RAIN, ...fields });
    await assert.rejects(insert.execute(), rule);
  }
});

test('the server decides whether a logged session was completed', async (t) => {
  const device = new Device(await (await testApp(t)).signUp());
  const push = (secondsPlayed, completed) =>
    device.push(
      change('sessionLog', { sessionId: 'rain', title: 'Rain', lengthSec: 60, secondsPlayed, completed, at: AT }),
    );
  assert.equal((await push(47, true)).changes[0].data.completed, false);
  assert.equal((await push(48, false)).changes[0].data.completed, true);
  assert.match((await push(61, true)).rejected[0].message, /longer than its length/);
});

test('a game score reaches another device, and an impossible one is refused', async (t) => {
  const person = await (await testApp(t)).signUp();
  const score = { game: 'logic', score: 70, at: AT };
  const changes = [score, { ...score, game: 'chess' }, { ...score, score: -1 }].map((data) =>
    change('gameScore', data),
  );
  assert.equal((await new Device(person).push(...changes)).rejected.length, 2);
  assert.deepEqual((await new Device(person).push()).changes, [changes[0]]);
});
