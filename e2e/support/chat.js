// Steps that the chat's tests and its tour share.
import { randomUUID } from 'node:crypto';
import { press, type } from './actions.js';

export const setPro = (person, receipt = 'pro') => person.post('/billing/receipt', { platform: 'test', receipt });

export async function proMember(world, profile) {
  const person = await world.member(profile);
  await setPro(person);
  return person;
}

/** A thread in which each question has been answered. Returns its id. */
export async function seedThread(person, questions) {
  const { thread } = (await person.post('/chat/threads', {})).body;
  for (const text of questions) await person.post(`/chat/threads/${thread.id}/messages`, { id: randomUUID(), text });
  return thread.id;
}

export async function ask(page, question) {
  await type(page, 'Message', question);
  await press(page, 'Send');
}

/** Handles the posting of messages, and lets reading them through. */
export const onSend = (page, handle) =>
  page.route('**/chat/threads/*/messages', (route) =>
    route.request().method() === 'POST' ? handle(route) : route.fallback(),
  );
