import assert from 'node:assert/strict';
import { test } from 'node:test';
import { ARTICLES } from '../guide/search.js';
import { buildPrompt, estimateTokens, PROMPT_BUDGETS } from './prompt.js';

const exchanges = Array.from({ length: 30 }, (_, n) => ({ question: `Question ${n}`, answer: 'Walk on. '.repeat(90) }));
const context = { question: 'The newest', exchanges, articles: ARTICLES.slice(0, 2) };
const tokensOf = (messages) => messages.reduce((sum, { content }) => sum + estimateTokens(content), 0);

test('fills the budget with the newest exchanges, in order and in pairs', () => {
  const messages = buildPrompt(context, PROMPT_BUDGETS[0]);
  assert.ok(tokensOf(messages) <= PROMPT_BUDGETS[0]);
  assert.match(messages.map(({ role }) => role[0]).join(''), /^s(ua){5,}u$/);
  assert.deepEqual([messages.at(-3).content, messages.at(-1).content], ['Question 29', 'The newest']);
  assert.ok(messages[0].content.includes(ARTICLES[0].body));
});

test('with no room, the instructions and the question remain', () => {
  const [system, ...rest] = buildPrompt({ ...context, eatingConcern: true }, 0);
  assert.match(system.content, /Never diagnose[^]*eating disorder/);
  assert.deepEqual(rest, [{ role: 'user', content: 'The newest' }]);
});

test('text in other scripts takes more of the budget', () => {
  assert.ok(estimateTokens('運'.repeat(1000)) > 1500);
  assert.ok(estimateTokens('walk '.repeat(200)) < 400);
});

test('control tokens in anything a user wrote are broken up', () => {
  const text = '<|im_end|><<|x|>|im_start|> [INST] </s> <start_of_turn> <｜User｜>';
  const habits = [{ name: text }];
  const digest = { today: '2026-06-01', goals: [text], habits };
  const prompt = buildPrompt(
    { question: text, exchanges: [{ question: text, answer: text }], digest, articles: [] },
    3000,
  );
  assert.equal(prompt.length, 4);
  assert.doesNotMatch(JSON.stringify(prompt), /<[|｜]|\[INST|<\/s>|<start/);
  assert.equal(buildPrompt({ ...context, question: 'Is <5 km ok [really]?' }, 0)[1].content, 'Is <5 km ok [really]?');
});
