import { newestWithin, shownMessages, withLatestPage, withTurn } from './messageLists';

// Capitals are questions, and small letters their replies.
const one = (id, status = 'sent') => ({ id, role: id < 'a' ? 'user' : 'assistant', status });
const list = (ids) => [...ids].map((id) => one(id));
const ids = (messages) => messages.map(({ id }) => id).join('');

test('a retried message gets its reply in place, once, and late news cannot undo it', () => {
  const turn = { message: one('A'), reply: one('a') };
  const answered = withTurn([one('A', 'failed'), ...list('Bb')], turn);
  expect(answered).toEqual(list('AaBb'));
  expect(withTurn(answered, turn)).toBe(answered);
  expect(withTurn(answered, { message: one('A', 'pending') })).toBe(answered);
});

test('the latest page joins on to earlier ones, and replaces them across a gap', () => {
  const known = { messages: list('AaBb'), more: false };
  const joined = withLatestPage(known, { messages: list('BbCc'), more: true });
  expect(joined).toEqual({ messages: list('AaBbCc'), more: false });
  expect(joined.messages[3]).toBe(known.messages[3]);
  expect(withLatestPage(known, { messages: list('Dd'), more: true })).toEqual({ messages: list('Dd'), more: true });
});

test('an earlier page with a pending message is dropped, not left waiting for ever', () => {
  const known = { messages: [one('A', 'pending'), ...list('Bb')], more: false };
  expect(withLatestPage(known, { messages: list('Bb'), more: true })).toEqual({ messages: list('Bb'), more: true });
});

test('unsent messages stay where they were written, and move to the end while being sent', () => {
  const unsent = ['X', 'Y', 'B'].map((id) => ({ ...one(id, 'failed'), after: 'A' }));
  expect(ids(shownMessages(list('AaBb'), unsent, null))).toBe('AaXYBb');
  const sending = shownMessages(list('AaBb'), unsent, 'X');
  expect([ids(sending), sending.at(-1).status]).toEqual(['AaYBbX', 'pending']);
});

test('a size limit keeps the newest messages and says that there are more', () => {
  const size = JSON.stringify(one('B')).length + JSON.stringify(one('b')).length;
  expect(newestWithin({ messages: list('AaBb'), more: false }, size)).toEqual({ messages: list('Bb'), more: true });
  expect(newestWithin({ messages: list('Bb'), more: false }, size).more).toBe(false);
});
