// How the server's pages and turns, and this device's unsent messages, make one list.
export const isPending = (message) => message.status === 'pending';
export const isUnsent = (message) => 'after' in message;

/** Puts a question and its reply in place, or at the end if they are new. A sent message never changes. */
export function withTurn(messages, { message, reply }) {
  const index = messages.findIndex(({ id }) => id === message.id);
  const turn = reply ? [message, reply] : [message];
  if (index === -1) return [...messages, ...turn];
  if (messages[index + 1]?.role === 'assistant') return messages;
  return [...messages.slice(0, index), ...turn, ...messages.slice(index + 1)];
}

/** Takes the server's latest page, and keeps the earlier messages that join on to it. */
export function withLatestPage({ messages, more }, page) {
  const known = new Map(messages.map((message) => [message.id, message]));
  // An unchanged message keeps its identity, so that polling draws nothing again.
  const latest = page.messages.map((fresh) =>
    known.get(fresh.id)?.status === fresh.status ? known.get(fresh.id) : fresh,
  );
  const joinsAt = messages.findIndex(({ id }) => id === latest[0]?.id);
  const earlier = messages.slice(0, Math.max(0, joinsAt));
  // The latest page could never report how an earlier pending message ended.
  if (earlier.length === 0 || earlier.some(isPending)) return { messages: latest, more: page.more };
  return { messages: [...earlier, ...latest], more };
}

/** What the screen shows. An unsent message stays where it was written, `after` the message that it followed. */
export function shownMessages(stored, unsent, sendingId) {
  const shown = [...stored];
  for (const message of unsent.filter(({ id }) => !stored.some((other) => other.id === id))) {
    let index = shown.findIndex(({ id }) => id === message.after) + 1;
    while (index < shown.length && (shown[index].role === 'assistant' || isUnsent(shown[index]))) index++;
    shown.splice(message.id === sendingId ? shown.length : index, 0, message);
  }
  return shown.map((message) =>
    message.id === sendingId && message.status === 'failed' ? { ...message, status: 'pending' } : message,
  );
}

/** The newest messages that fit in `size` characters of JSON. */
export function newestWithin({ messages, more }, size) {
  let start = messages.length;
  let room = size;
  while (start > 0 && (room -= JSON.stringify(messages[start - 1]).length) >= 0) start--;
  return { messages: messages.slice(start), more: more || start > 0 };
}
