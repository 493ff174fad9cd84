import { openFromMore, press, see } from '../support/actions.js';
import { choices, playMemory, turnCard } from '../support/games.js';
import { change, push } from '../support/seed.js';

export async function tour({ world, open, show }) {
  const person = await world.member();
  await push(person, [change('gameScore', { game: 'focus', score: 64, at: new Date().toISOString() })]);
  const page = await open({ person });
  await openFromMore(page, 'Games');
  await show('games', page);

  await press(page, /^Colour focus/);
  await show('game-rules', page);
  await press(page, 'Start');
  await show('game-focus', page);
  await press(page, 'Close');

  await press(page, /^Number logic/);
  await press(page, 'Start');
  await choices(page).first().click();
  await show('game-logic', page);
  await press(page, 'Close');

  await press(page, /^Memory match/);
  await press(page, 'Start');
  await playMemory(page);
  await see(page, 'New personal best');
  await show('game-score', page);
  await press(page, 'Play again');
  await turnCard(page, 6);
  await show('game-memory', page);
}
