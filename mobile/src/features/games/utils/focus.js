// Colour focus. `tiles` holds colour names, and exactly one is the target.
import { between, oneOf } from './chance';

export const FOCUS_SECONDS = 60;
const COLOUR_NAMES = ['Red', 'Blue', 'Green', 'Yellow', 'Purple'];

const TILES = 9;

/** The target never stays where it was, so that tapping one spot earns nothing. */
function layTiles(random, target, lastPlace) {
  const others = COLOUR_NAMES.filter((name) => name !== target);
  const place = (lastPlace + between(random, 1, TILES - 1)) % TILES;
  return Array.from({ length: TILES }, (_, index) => (index === place ? target : oneOf(random, others)));
}

export function startFocus(random) {
  const target = oneOf(random, COLOUR_NAMES);
  return { target, tiles: layTiles(random, target, between(random, 0, TILES - 1)), hits: 0, misses: 0 };
}

export function tapTile(random, round, place) {
  if (round.tiles[place] !== round.target) return { ...round, misses: round.misses + 1 };
  return { ...round, hits: round.hits + 1, tiles: layTiles(random, round.target, place) };
}

export const focusScore = ({ hits, misses }) => Math.max(0, hits - misses);
