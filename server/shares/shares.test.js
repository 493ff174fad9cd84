import assert from 'node:assert/strict';
import { test } from 'node:test';
import { MINUTE_MS } from '../platform/time.js';
import { testApp } from '../testing/app.js';
import { diet, shareRoutine, workout } from '../testing/routines.js';
import { deletion, Device } from '../testing/sync.js';

async function twoPeople(t, options) {
  const api = await testApp(t, options);
  return { api, ana: await api.signUp({ displayName: 'Ana' }), ben: await api.signUp() };
}

function assertUnavailable({ status, body }) {
  assert.deepEqual([status, body.error.message], [404, 'This share is no longer available.']);
}

test('a share keeps its snapshot through an edit and a deletion', async (t) => {
  const { ana, ben } = await twoPeople(t);
  const { routine, code } = await shareRoutine(ana, workout({ importedFromShareId: 'earlier' }));
  const listed = async () => (await ana.get('/shares')).body.shares.map((share) => [share.link, share.current]);
  const link = `http://localhost/link/share/${code}`;
  assert.match(code, /^[A-Z0-9]{10}$/);
  assert.deepEqual(await listed(), [[link, true]]);

  const edit = { ...routine, updatedAt: '2026-06-01T09:00:00.000Z', data: workout({ name: 'Changed' }) };
  for (const change of [edit, deletion(routine)]) {
    await new Device(ana).push(change);
    const { snapshot, from } = (await ben.get(`/shares/${code.toLowerCase()}`)).body;
    assert.deepEqual([snapshot, from], [workout(), 'Ana']);
    assert.deepEqual(await listed(), [[link, false]]);
  }
  assert.equal((await ana.post('/shares', { routineId: routine.id })).status, 404);
});

test('only its owner can share a routine, or list, show or revoke the share', async (t) => {
  const { api, ana, ben } = await twoPeople(t);
  const { routine, code } = await shareRoutine(ana, diet());
  assert.equal((await ben.post('/shares', { routineId: routine.id })).status, 404);
  assert.deepEqual((await ben.get('/shares')).body.shares, []);
  assertUnavailable(await ben.patch(`/shares/${code}`, { showToFriends: true }));
  assertUnavailable(await ben.delete(`/shares/${code}`));
  assert.equal((await api.get(`/shares/${code}`)).status, 401);
  assert.deepEqual((await ben.get(`/shares/${code}`)).body.snapshot, diet());
});

test('a revoked, unknown or malformed code gives the same answer', async (t) => {
  const { ana, ben } = await twoPeople(t);
  const { code } = await shareRoutine(ana);
  const revoke = async () => (await ana.delete(`/shares/${code.toLowerCase()}`)).status;
  assert.deepEqual([await revoke(), await revoke()], [200, 200]);
  for (const text of [code, 'ABCDEFGHJK', 'short', '%00']) assertUnavailable(await ben.get(`/shares/${text}`));
  assert.deepEqual((await ana.get('/shares')).body.shares, []);
});

test("a deletion request stops the account's shares at once", async (t) => {
  const { ana, ben } = await twoPeople(t);
  const { code } = await shareRoutine(ana);
  await ana.delete('/me');
  assertUnavailable(await ben.get(`/shares/${code}`));
});

test('twenty wrong codes of either kind pause an account, and right ones are not counted', async (t) => {
  const { api, ana, ben } = await twoPeople(t, { env: { RATE_LIMITS: undefined } });
  const { code } = await shareRoutine(ana);
  for (let round = 0; round < 10; round++) {
    assert.equal((await ben.get(`/shares/${code}`)).status, 200);
    assert.equal((await ben.get('/shares/ABCDEFGHJK')).status, 404);
    assert.equal((await ben.post('/invites/accept', { code: 'ABCDEFGH' })).status, 404);
  }
  assert.equal((await ben.get(`/shares/${code}`)).body.error.code, 'rate_limited');
  assert.equal((await ana.get(`/shares/${code}`)).status, 200);
  api.clock.advance(15 * MINUTE_MS);
  assert.equal((await ben.get(`/shares/${code}`)).status, 200);
});
