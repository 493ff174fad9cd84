import { createEventReader } from './eventReader';

const TEXT = 'One\n\ntwo\u2028event: done 🙂';
const STREAM = `event: accepted\ndata: {}\n\n: waiting\n\nevent: text\ndata: ${JSON.stringify({ text: TEXT })}\n\nevent: done\ndata: {"cu`;

test('each whole event is read once, wherever the stream is split', () => {
  for (let split = 0; split <= STREAM.length; split++) {
    const onEvent = jest.fn();
    [STREAM.slice(0, split), STREAM, STREAM].forEach(createEventReader(onEvent));
    expect(onEvent.mock.calls).toEqual([
      ['accepted', {}],
      ['text', { text: TEXT }],
    ]);
  }
});
