// Memory match. `cards` holds each place's picture; `open` and `matched` hold places.
import { shuffled } from './chance';

export const PAIRS = 8;

export function dealCards(random) {
  const pictures = Array.from({ length: PAIRS * 2 }, (_, place) => place % PAIRS);
  return { cards: shuffled(random, pictures), open: [], matched: [], turns: 0 };
}

export const hideMiss = (board) => (board.open.length === 2 ? { ...board, open: [] } : board);

/** A tap while a miss still shows hides it, so that a quick player never waits. */
export function turnOver(before, place) {
  if (before.matched.includes(place)) return before;
  const board = hideMiss(before);
  const [first] = board.open;
  if (first === place) return board;
  if (first === undefined) return { ...board, open: [place] };
  const turns = board.turns + 1;
  return board.cards[first] === board.cards[place]
    ? { ...board, turns, open: [], matched: [...board.matched, first, place] }
    : { ...board, turns, open: [first, place] };
}

export const isCleared = (board) => board.matched.length === board.cards.length;

/** 100 for a game with no miss. */
export const memoryScore = ({ turns }) => Math.round((100 * PAIRS) / turns);
