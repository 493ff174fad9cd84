// Calls the API as the app would. Every call gives `{ status, body, headers }`.
import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

export const PASSWORD = 'correct horse battery';

const verbs = (call) =>
  Object.fromEntries(
    ['get', 'post', 'put', 'patch', 'delete'].map((verb) => [verb, (...args) => call(verb.toUpperCase(), ...args)]),
  );

/** `send({ method, url, payload, headers })` gives `{ status, text, headers }`. A string body goes as it is. */
export function createClient(send) {
  async function call(method, url, body, headers) {
    const payload = typeof body === 'string' ? body : JSON.stringify(body);
    const type = payload === undefined ? {} : { 'content-type': 'application/json' };
    const { text, ...answer } = await send({ method, url, payload, headers: { ...type, ...headers } });
    return { ...answer, body: text && /json/.test(answer.headers['content-type']) ? JSON.parse(text) : text };
  }

  /** The holder of a sign-in answer. It refreshes by itself when the test's clock outruns its token. */
  function as(signIn) {
    const person = { ...signIn, id: signIn.user.id, email: signIn.user.email };
    person.call = async (method, url, body, headers) => {
      const attempt = () => call(method, url, body, { authorization: `Bearer ${person.token}`, ...headers });
      const answer = await attempt();
      if (answer.body.error?.code !== 'token_expired') return answer;
      Object.assign(person, (await call('POST', '/auth/refresh', { refreshToken: person.refreshToken })).body);
      return attempt();
    };
    return Object.assign(person, verbs(person.call));
  }

  /** Other fields, such as `timeZone`, are set on the profile. */
  async function signUp({ email = `${randomUUID()}@example.com`, password = PASSWORD, ...profile } = {}) {
    const answer = await call('POST', '/auth/signup', { email, password });
    assert.equal(answer.status, 200, JSON.stringify(answer.body));
    const person = as(answer.body);
    if (Object.keys(profile).length > 0) person.user = (await person.patch('/me', profile)).body.user;
    return person;
  }

  return { call, ...verbs(call), as, signUp };
}

export const clientFor = (origin) =>
  createClient(async ({ url, payload, ...request }) => {
    const response = await fetch(origin + url, { ...request, body: payload });
    return { status: response.status, text: await response.text(), headers: Object.fromEntries(response.headers) };
  });

/** An error answer as `[status, code]`. */
export const refusal = ({ status, body }) => [status, body.error?.code];
