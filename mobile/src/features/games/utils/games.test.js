import fc from 'fast-check';
import { focusScore, startFocus, tapTile } from './focus';
import { dealCards, isCleared, memoryScore, turnOver } from './memory';
import { makePuzzles } from './sequences';

const randoms = fc.infiniteStream(fc.noBias(fc.nat(9999))).map((stream) => () => stream.next().value / 10_000);
const taps = (places) => fc.array(fc.nat(places - 1), { maxLength: 120, size: 'max' });
const check = (...args) => fc.assert(fc.property(...args), { seed: 4, numRuns: 200 });

const gaps = (terms) => terms.slice(1).map((term, index) => term - terms[index]);
const allSame = (numbers) => new Set(numbers).size <= 1;

// Written apart from the generator, and wider than it, as a player's guesses would be.
const READINGS = [
  (terms) => allSame(gaps(gaps(terms))),
  (terms) => allSame(terms.slice(1).map((term, index) => term / terms[index])),
  (terms) => [0, 1].every((parity) => allSame(gaps(terms).filter((_, index) => index % 2 === parity))),
  (terms) => terms.slice(2).every((term, index) => term === terms[index] + terms[index + 1]),
];

describe('number logic', () => {
  test('each of ten sequences has exactly one right answer among four positive choices', () => {
    check(randoms, (random) => {
      const puzzles = makePuzzles(random);
      expect(puzzles).toHaveLength(10);
      for (const { terms, choices, answer } of puzzles) {
        expect(new Set(choices.filter((choice) => choice > 0 && choice < 1000)).size).toBe(4);
        expect(choices.filter((choice) => READINGS.some((fits) => fits([...terms, choice])))).toEqual([answer]);
      }
    });
  });

  test('neither its place nor its size gives the answer away', () => {
    const puzzles = fc.sample(randoms, { seed: 4, numRuns: 100 }).flatMap(makePuzzles);
    const places = puzzles.map(({ choices, answer }) => choices.indexOf(answer));
    const ranks = puzzles.map(({ choices, answer }) => choices.filter((choice) => choice < answer).length);
    for (const found of [places, ranks]) {
      for (const value of [0, 1, 2, 3]) expect(found.filter((other) => other === value).length).toBeGreaterThan(200);
    }
  });
});

describe('memory match', () => {
  const inPairs = ({ cards }) => [...cards.keys()].sort((a, b) => cards[a] - cards[b]);

  test('a deal is eight pairs, and clearing it with no miss scores 100', () => {
    check(randoms, (random) => {
      const board = dealCards(random);
      expect([...board.cards].sort().join('')).toBe('0011223344556677');
      const end = inPairs(board).reduce(turnOver, board);
      expect([isCleared(end), memoryScore(end)]).toEqual([true, 100]);
    });
  });

  test('whatever is tapped, only true pairs match, each once, and the board can still be cleared', () => {
    check(randoms, taps(16), (random, places) => {
      const board = places.reduce(turnOver, dealCards(random));
      const pictures = board.matched.map((place) => board.cards[place]);
      expect(pictures.every((picture, index) => picture === pictures[index ^ 1])).toBe(true);
      expect(new Set([...board.matched, ...board.open]).size).toBe(board.matched.length + board.open.length);
      const order = inPairs(board);
      const twinOfOpen = board.open.length === 1 ? [order[order.indexOf(board.open[0]) ^ 1]] : [];
      const end = [...twinOfOpen, ...order].reduce(turnOver, board);
      expect(isCleared(end) && memoryScore(end) > 0 && memoryScore(end) <= 100).toBe(true);
    });
  });

  test('a double tap on one card is no turn', () => {
    expect([3, 3].reduce(turnOver, dealCards(Math.random))).toMatchObject({ open: [3], matched: [], turns: 0 });
  });
});

describe('colour focus', () => {
  test('exactly one tile is the target, it moves after a hit, and the score is hits less misses', () => {
    check(randoms, taps(9), (random, places) => {
      let round = startFocus(random);
      let points = 0;
      for (const place of places.slice(0, 30)) {
        points += round.tiles[place] === round.target ? 1 : -1;
        round = tapTile(random, round, place);
        expect(round.tiles.filter((name) => name === round.target)).toHaveLength(1);
        expect(round.tiles[place]).not.toBe(round.target);
      }
      expect(focusScore(round)).toBe(Math.max(0, points));
    });
  });
});
