import { accents } from '@/shared/theme';
import { FocusGame } from '../components/FocusGame';
import { LogicGame } from '../components/LogicGame';
import { MemoryGame } from '../components/MemoryGame';

/** By the id that scores carry. `Play` calls `onFinish(score, summary)` when its game ends. */
export const GAMES = {
  memory: {
    title: 'Memory match',
    detail: 'Find eight pairs',
    rules: 'Turn over two cards at a time to find all eight pairs. The fewer turns you take, the higher you score.',
    icon: 'Copy',
    accent: accents.pink,
    Play: MemoryGame,
  },
  logic: {
    title: 'Number logic',
    detail: 'Complete ten sequences',
    rules: 'Work out the rule, and choose the number that comes next. There are ten sequences and no clock.',
    icon: 'Hash',
    accent: accents.blue,
    Play: LogicGame,
  },
  focus: {
    title: 'Colour focus',
    detail: 'One colour, 60 seconds',
    rules: 'For 60 seconds, tap only the target colour. Each hit scores a point, and each miss costs one.',
    icon: 'Target',
    accent: accents.mint,
    Play: FocusGame,
  },
};
