// Number logic. Five terms show, which is enough that no two of these rules agree on them and then part.
import { between, shuffled } from './chance';

const SHOWN = 5;
export const POINTS_EACH = 10;

// Each kind gives the first terms, `next(terms)`, and the rule in words.
function adding(random) {
  const step = between(random, 3, 12);
  return { first: [between(random, 1, 30)], next: (terms) => terms.at(-1) + step, rule: `Add ${step} each time.` };
}

function subtracting(random) {
  const step = between(random, 3, 13);
  const first = [between(random, 80, 120)];
  return { first, next: (terms) => terms.at(-1) - step, rule: `Take away ${step} each time.` };
}

function multiplying(random) {
  const factor = between(random, 2, 3);
  const first = [between(random, 1, factor === 2 ? 12 : 4)];
  return { first, next: (terms) => terms.at(-1) * factor, rule: `Multiply by ${factor} each time.` };
}

function widening(random) {
  const [gap, growth] = [between(random, 1, 6), between(random, 1, 4)];
  return {
    first: [between(random, 1, 20)],
    next: (terms) => terms.at(-1) + gap + growth * (terms.length - 1),
    rule: `The gap starts at ${gap} and grows by ${growth} each time.`,
  };
}

function alternating(random) {
  const [up, down] = [between(random, 6, 14), between(random, 1, 5)];
  return {
    first: [between(random, 5, 30)],
    next: (terms) => terms.at(-1) + (terms.length % 2 ? up : -down),
    rule: `Add ${up}, then take away ${down}, in turn.`,
  };
}

function summing(random) {
  const first = [between(random, 1, 5), between(random, 5, 10)];
  return { first, next: (terms) => terms.at(-1) + terms.at(-2), rule: 'Add the two numbers before.' };
}

const EASY_TO_HARD = [
  adding,
  subtracting,
  multiplying,
  alternating,
  widening,
  subtracting,
  summing,
  alternating,
  multiplying,
  widening,
];

function makePuzzle(random, kind) {
  const { first, next, rule } = kind(random);
  const terms = [...first];
  while (terms.length < SHOWN) terms.push(next(terms));
  const answer = next(terms);
  // Evenly spaced, with the answer at any rank, so that the choices give nothing away.
  const [spacing, rank] = [between(random, 1, 3), between(random, 0, 3)];
  const choices = [0, 1, 2, 3].map((place) => answer + (place - rank) * spacing);
  return { terms, answer, rule, choices: shuffled(random, choices) };
}

export const makePuzzles = (random) => EASY_TO_HARD.map((kind) => makePuzzle(random, kind));
