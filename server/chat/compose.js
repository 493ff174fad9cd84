// Puts a reply together from an answerer's text, the safety rules' lines and a proposal.
//
// An answerer is `{ source, answer(context, { signal, onText }) }`. It passes text that is fit to show to
// `onText`, and resolves to `{ ending, habit }`, or to `{ blocked }` if the whole reply must be replaced.
import { randomUUID } from 'node:crypto';
import { proposalSchema } from '../../core/schemas/chat.js';
import { ModelError } from './model/client.js';

export const fixedReply = ({ safety, reply }) => ({ text: reply, safety, source: 'safety' });

const storable = (text) => text.toWellFormed().replaceAll('\0', '');

function proposalFor(habit, digest) {
  const { data } = proposalSchema.safeParse({
    id: randomUUID(),
    type: 'habit',
    habit: { ...habit, templateId: undefined },
  });
  const alreadyHas = digest?.habits.some(({ name }) => name.toLowerCase() === data?.habit.name.toLowerCase());
  return alreadyHas ? undefined : data;
}

/** `verdict` is triage's, for a question that it lets through. */
export async function composeReply(answerer, verdict, context, { signal, onText }) {
  let answer = '';
  const preface = verdict.preface ? `${verdict.preface}\n\n` : '';
  if (preface) onText(preface);

  const { blocked, ending, habit } = await answerer.answer(context, {
    signal,
    onText(piece) {
      const text = storable(answer ? piece : piece.trimStart());
      answer += text;
      if (text) onText(text);
    },
  });
  if (blocked) return fixedReply(blocked);

  // A habit offered in answer to a symptom would read as a treatment.
  const proposal = ending === 'stop' && verdict.safety === 'none' ? proposalFor(habit, context.digest) : undefined;
  if (proposal) answer ||= 'Here is a habit that you could try.';
  if (!answer && ending !== 'aborted') throw new ModelError('failed', 'the model wrote no text');

  return {
    text: (preface + answer).trimEnd(),
    safety: verdict.safety,
    source: answerer.source,
    ...(ending === 'aborted' && { stopped: true }),
    ...(ending === 'length' && { truncated: true }),
    proposal,
  };
}
