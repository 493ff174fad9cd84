import assert from 'node:assert/strict';
import { test } from 'node:test';
import { testApp } from '../testing/app.js';
import { diet, shareRoutine, workout } from '../testing/routines.js';

const accept = (person, inviter) => person.post('/invites/accept', { code: inviter.user.inviteCode });
const overview = async (person) => (await person.get('/friends')).body;
const names = async (person) => (await overview(person)).friends.map((friend) => friend.displayName);
const cheer = async (from, to) => (await from.post('/cheers', { toId: to.id })).status;

/** Ana and Ben are friends; Cy is a stranger. */
async function circle(t, options) {
  const api = await testApp(t, options);
  const member = (displayName) => api.signUp({ displayName, timeZone: 'America/Los_Angeles' });
  const [ana, ben, cy] = await Promise.all(['Ana', 'Ben', 'Cy'].map(member));
  await accept(ben, ana);
  return { api, ana, ben, cy };
}

async function assertAlone(person) {
  const { friends, cheers, routines } = await overview(person);
  assert.deepEqual([friends, cheers, routines], [[], [], []]);
}

test('an invite makes one friendship, however it is typed and however often', async (t) => {
  const { ana, ben, cy } = await circle(t);
  const { code, link } = (await overview(cy)).invite;
  const answers = await Promise.all([
    ana.post('/invites/accept', { code: ` ${code.slice(0, 4)} ${code.slice(4)} `.toLowerCase() }),
    ana.post('/invites/accept', { code: link }),
    accept(cy, ana),
  ]);
  assert.deepEqual(answers.map(({ body }) => body.isNew).sort(), [false, false, true]);
  assert.deepEqual(answers[0].body.friend, { id: cy.id, displayName: 'Cy' });
  assert.deepEqual(await Promise.all([ana, ben, cy].map(names)), [['Ben', 'Cy'], ['Ana'], ['Ana']]);
});

test("one's own, an unknown and an empty code are refused", async (t) => {
  const { cy } = await circle(t);
  assert.equal((await accept(cy, cy)).body.error.code, 'self_invite');
  assert.equal((await cy.post('/invites/accept', { code: 'ABCDEFGH' })).status, 404);
  assert.match((await cy.post('/invites/accept', { code: ' ' })).body.error.message, /8-character invite code/);
  await assertAlone(cy);
});

test("only a friend can cheer, once in each of the sender's days, and no address is shown", async (t) => {
  const { api, ana, ben, cy } = await circle(t, { now: '2026-06-01T23:00:00Z' });
  assert.deepEqual([await cheer(cy, ana), await cheer(ana, ana), await cheer(ben, ana)], [404, 404, 200]);
  api.clock.set('2026-06-02T06:59:00Z');
  assert.equal(await cheer(ben, ana), 200);
  assert.deepEqual((await overview(ben)).friends, [{ id: ana.id, displayName: 'Ana', cheeredToday: true }]);
  api.clock.set('2026-06-02T07:00:00Z');
  assert.equal((await overview(ben)).friends[0].cheeredToday, false);
  await cheer(ben, ana);

  const seen = await overview(ana);
  assert.deepEqual(
    seen.cheers.map(({ from, createdAt }) => `${from} ${createdAt}`),
    ['Ben 2026-06-02T07:00:00.000Z', 'Ben 2026-06-01T23:00:00.000Z'],
  );
  assert.doesNotMatch(JSON.stringify(seen), /@/);
  assert.deepEqual((await overview(ben)).cheers, []);
});

test('friends see only the shares marked for them, in one version', async (t) => {
  const { ana, ben, cy } = await circle(t);
  const shown = async () => (await overview(ben)).routines.map(({ code, from }) => `${from} ${code}`);
  const { routine, code } = await shareRoutine(ana, diet());
  assert.deepEqual(await shown(), []);
  await ana.patch(`/shares/${code}`, { showToFriends: true });
  assert.deepEqual(await shown(), [`Ana ${code}`]);
  await ana.patch(`/shares/${code}`, { showToFriends: false });
  assert.deepEqual(await shown(), []);

  await ana.patch(`/shares/${code}`, { showToFriends: true });
  const newer = (await ana.post('/shares', { routineId: routine.id, showToFriends: true })).body.code;
  assert.deepEqual(await shown(), [`Ana ${newer}`]);
  await assertAlone(cy);
  await ana.delete(`/shares/${newer}`);
  assert.deepEqual(await shown(), []);
});

test('removing a friend ends it for both, and a new code keeps them out', async (t) => {
  const { ana, ben, cy } = await circle(t);
  await shareRoutine(ana, workout(), { showToFriends: true });
  await cheer(ben, ana);
  assert.equal((await cy.delete(`/friends/${ben.id}`)).status, 404);
  assert.equal((await ana.delete(`/friends/${ben.id}`)).status, 200);
  await Promise.all([ana, ben].map(assertAlone));
  assert.equal(await cheer(ben, ana), 404);

  const renewed = (await ana.post('/invites/reset')).body;
  assert.equal((await accept(ben, ana)).status, 404);
  assert.equal((await accept(cy, renewed)).body.isNew, true);
});

test('someone who asked to be deleted vanishes at once, and their rows go with the account', async (t) => {
  const { api, ana, ben, cy } = await circle(t);
  await shareRoutine(ana, workout(), { showToFriends: true });
  await Promise.all([cheer(ana, ben), cheer(ben, ana)]);
  await ana.delete('/me');
  await assertAlone(ben);
  assert.deepEqual([await cheer(ben, ana), (await accept(cy, ana)).status], [404, 404]);

  await api.db.deleteFrom('users').where('id', '=', ana.id).execute();
  for (const table of ['shares', 'friendships', 'cheers']) {
    assert.deepEqual(await api.db.selectFrom(table).selectAll().execute(), []);
  }
});
