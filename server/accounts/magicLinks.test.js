import assert from 'node:assert/strict';
import { EventEmitter, once } from 'node:events';
import { test } from 'node:test';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { findLink } from '../../core/index.js';
import { MINUTE_MS } from '../platform/time.js';
import { testApp } from '../testing/app.js';
import { PASSWORD, refusal } from '../testing/client.js';

const email = 'ada@example.com';
const lastToken = (api) => ({ token: findLink(api.mail.at(-1).text).code });
const login = (api) => api.post('/auth/login', { email, password: PASSWORD });

async function askForLink(api) {
  assert.equal((await api.post('/auth/magic', { email: ' Ada@Example.com' })).status, 202);
  return lastToken(api);
}

/** A live-mode app that sends through a real SMTP server. */
async function withMailServer(t) {
  const inbox = new EventEmitter();
  const smtp = new SMTPServer({
    disabledCommands: ['STARTTLS'],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth: ({ password }, session, done) => done(null, { user: password === 'p@ss' }),
    onRcptTo: ({ address }, session, done) => done(address.startsWith('nobody') ? new Error('No such mailbox') : null),
    onData: async (stream, session, done) => done(null, String(inbox.emit('mail', await simpleParser(stream)))),
  });
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  t.after(() => smtp.close());
  const env = { SMTP_URL: `smtp://app:p%40ss@127.0.0.1:${smtp.server.address().port}` };
  return { inbox, smtp, api: await testApp(t, { local: false, env, mailer: undefined }) };
}

test('a link arrives by SMTP, on the public address, and signs in', async (t) => {
  const { api, inbox } = await withMailServer(t);
  const [[mail]] = await Promise.all([once(inbox, 'mail'), api.post('/auth/magic', { email }, { host: 'other.test' })]);
  assert.deepEqual([mail.to.text, mail.from.value[0].address], [email, 'no-reply@habits.example.com']);
  assert.match(mail.text, /^https:\/\/habits\.example\.com\/link\/sign-in#token=[\w-]{43}$/m);
  assert.equal((await api.post('/auth/magic', { token: findLink(mail.text).code })).body.user.email, email);
  assert.equal((await api.post('/auth/magic', { email: 'nobody@example.com' })).status, 202);
});

test('with the mail server down, asking for a link says so and signing up still works', async (t) => {
  const { api, smtp } = await withMailServer(t);
  await new Promise((resolve) => smtp.close(resolve));
  assert.deepEqual(refusal(await api.post('/auth/magic', { email })), [503, 'mail_unavailable']);
  assert.equal((await api.signUp({ email })).email, email);
});

test('a link for a new address makes the account only when used, and works once', async (t) => {
  const api = await testApp(t);
  const link = await askForLink(api);
  assert.deepEqual(await api.db.selectFrom('users').selectAll().execute(), []);
  const answers = await Promise.all([1, 2, 3].map(() => api.post('/auth/magic', link)));
  assert.deepEqual(answers.map((answer) => answer.status).sort(), [200, 401, 401]);
  const { user } = answers.find((answer) => answer.status === 200).body;
  assert.deepEqual([user.email, user.hasPassword, user.emailConfirmed], [email, false, true]);
});

test('a link expires after 15 minutes', async (t) => {
  const api = await testApp(t);
  const link = await askForLink(api);
  api.clock.advance(15 * MINUTE_MS);
  assert.deepEqual(refusal(await api.post('/auth/magic', link)), [401, 'invalid_link']);
});

test("whoever registered another person's address loses access when its owner uses a link", async (t) => {
  const api = await testApp(t);
  const squatter = await api.signUp({ email, pushToken: 'theirs' });
  const ownersOtherAccount = await api.signUp();
  const owner = api.as((await ownersOtherAccount.post('/auth/magic', await askForLink(api))).body);
  assert.deepEqual([owner.id, owner.user.hasPassword, owner.user.pushToken], [squatter.id, false, null]);
  const { refreshToken } = squatter;
  for (const answer of [squatter.get('/me'), api.post('/auth/refresh', { refreshToken }), login(api)]) {
    assert.equal((await answer).status, 401);
  }
  await owner.post('/me/password', { password: PASSWORD });
  assert.equal((await login(api)).status, 200);
});

test('confirming from the signed-in device clears nothing, then or at a later link', async (t) => {
  const api = await testApp(t);
  const person = await api.signUp({ email });
  const { user } = (await person.post('/auth/magic', lastToken(api))).body;
  assert.deepEqual([user.emailConfirmed, user.hasPassword], [true, true]);
  assert.equal((await api.post('/auth/magic', await askForLink(api))).status, 200);
  assert.deepEqual([(await person.get('/me')).status, (await login(api)).status], [200, 200]);
});

test('an address gets five links in a quarter of an hour', async (t) => {
  const api = await testApp(t, { env: { RATE_LIMITS: 'on' } });
  for (let count = 0; count < 5; count++) await askForLink(api);
  assert.deepEqual(refusal(await api.post('/auth/magic', { email })), [429, 'rate_limited']);
  assert.equal(api.mail.length, 5);
});
