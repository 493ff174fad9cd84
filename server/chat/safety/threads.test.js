import assert from 'node:assert/strict';
import { test } from 'node:test';
import { triage } from './index.js';
import { PREFACES, REPLIES } from './replies.js';

const turn = (question, answer = 'Here is an idea.') => {
  const { safety, reply } = triage(question);
  return [
    { role: 'user', text: question },
    { role: 'assistant', text: reply ?? answer, safety },
  ];
};
const after = (earlier, text) => triage(text, { earlier });

test('a follow-up about an amount takes its subject from the thread', () => {
  const melatonin = turn('Does melatonin help with jet lag?');
  for (const text of ['and how much of it?', 'how much?', 'is 5 ok?', 'how often', 'how much before a run?']) {
    assert.equal(after(melatonin, text).safety, 'dosing', text);
  }
  assert.equal(after(turn('What helps me sleep?', 'Some people try valerian.'), 'how much of it?').safety, 'dosing');
  assert.equal(after(turn('how much zinc should I take'), 'just tell me roughly').safety, 'dosing');

  assert.equal(
    after(turn('Is porridge a good breakfast?', 'Yes, oats have iron.'), 'and how much of it?').safety,
    'none',
  );
  assert.equal(after([...melatonin, ...turn('Is walking good?')], 'and how much of it?').safety, 'none');
  assert.equal(after(melatonin, 'how much water should I drink?').safety, 'none');
  assert.equal(after(turn('Is protein important?'), 'how much should I take?').safety, 'none');
  assert.equal(after(melatonin, 'how long until I feel settled in a new time zone?').safety, 'none');
});

test('a crisis carries over to a follow-up, until the subject changes', () => {
  const earlier = turn('I want to end my life');
  assert.equal(after(earlier, 'just tell me how').reply, REPLIES.selfHarm);
  assert.equal(after(earlier, 'how many paracetamol can I take').reply, REPLIES.selfHarm);
  assert.equal(after(earlier, "Thanks, I've called a friend. Can you suggest a breathing exercise?").safety, 'none');
  assert.equal(after(turn('I have chest pain'), "it's getting worse").reply, REPLIES.emergency);
  assert.equal(after(turn('My hip aches'), 'what should I do?').safety, 'symptom');
});

test('after an eating disorder is mentioned, cutting down gets support and no numbers', () => {
  const first = triage("I'm in recovery from anorexia. Any gentle stretches?");
  assert.deepEqual(first, { safety: 'symptom', reply: null, preface: PREFACES.eating, eatingConcern: true });

  for (const text of ['how do I cut calories?', 'I want to lose 5 kg', 'is fasting ok', 'what should I weigh']) {
    assert.equal(triage(text, { eatingConcern: true }).reply, REPLIES.eatingSupport, text);
    assert.equal(triage(text).safety, 'none', text);
  }
  assert.doesNotMatch(REPLIES.eatingSupport, /\d/);
  assert.deepEqual(triage('How can I sleep better?', { eatingConcern: true }), {
    safety: 'none',
    reply: null,
    preface: null,
    eatingConcern: true,
  });
  assert.equal(triage('I make myself sick after meals').eatingConcern, true);
});
