// A signed-in Pro member on the phone's code path, against the real server and its built-in guide.
import { setSigner } from '@/shared/api';
import { closeAccount, openAccount } from '@/storage';
import { routeApiTo, startRealServer } from './realServer';

export const asEvent = (name, data) => `event: ${name}\ndata: ${JSON.stringify(data)}\n\n`;
export const isSend = ({ method, url }) => method === 'post' && url.endsWith('/messages');

/** `network(config, pass)` may be replaced by a test, to lose, delay or rewrite a call. */
export function chatForTests() {
  const chat = {};

  // The turn is fetched as JSON and dressed as its events. The browser tests cover the real stream.
  async function pass(config) {
    const query = new URLSearchParams(JSON.parse(JSON.stringify(config.params ?? {})));
    const headers = { ...config.headers, Accept: 'application/json' };
    const answer = await chat.server.send({ ...config, url: `${config.url}?${query}`, headers });
    if (!isSend(config) || answer.status !== 200) return answer;
    const { message, quota } = answer.data;
    const accepted = asEvent('accepted', { message: { ...message, status: 'pending' }, quota });
    return { status: 200, data: accepted + asEvent('done', answer.data) };
  }

  chat.signIn = async (receipt = 'pro') => {
    await closeAccount({ erase: true });
    const person = await chat.server.signUp();
    await person.call('patch', '/me', { displayName: 'Sam' });
    const { user } = await person.call('post', '/billing/receipt', { platform: 'test', receipt });
    setSigner({ token: () => person.token });
    await openAccount(user);
    return Object.assign(person, { user });
  };

  beforeAll(async () => {
    chat.server = await startRealServer();
    routeApiTo((config) => chat.network(config, () => pass(config)));
  });
  beforeEach(() => {
    chat.network = (_, pass) => pass();
  });
  afterAll(async () => {
    await closeAccount({ erase: true });
    await chat.server.stop();
  });
  return chat;
}
