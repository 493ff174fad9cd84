// Plays the games from what is on the screen.
import { button, press, text } from './actions.js';

const card = (page, place) => button(page, new RegExp(`^Card ${place},`));

/** Turns a card, and gives its picture. */
export async function turnCard(page, place) {
  await card(page, place).click();
  return (await card(page, place).getAttribute('aria-label')).split(', ')[1];
}

/** Looks at every card, then clears the pairs that are left. Gives the number of turns. */
export async function playMemory(page) {
  const places = new Map();
  // The last two are left unseen, because turning them might end the game.
  for (let place = 1; place <= 14; place++) {
    const picture = await turnCard(page, place);
    places.set(picture, [...(places.get(picture) ?? []), place]);
  }
  const known = [...places.values()];
  const apart = known.filter(([first, second]) => second && !(first % 2 === 1 && second === first + 1));
  for (const place of apart.flat()) await card(page, place).click();
  const twin = places.get(await turnCard(page, 15))?.[0];
  const rest = twin ? [twin, 16, known.find((seen) => seen.length === 1 && seen[0] !== twin)[0]] : [16];
  for (const place of rest) await card(page, place).click();
  return 7 + apart.length + (twin ? 2 : 1);
}

export const choices = (page) => page.getByRole('button', { name: /^\d+$/ });

/** Takes the first choice each time. Gives how many were right. */
export async function playLogic(page) {
  let right = 0;
  for (let question = 1; question <= 10; question++) {
    await choices(page).first().click();
    if ((await text(page, /^(Right|It was \d+)$/).textContent()) === 'Right') right++;
    await press(page, question < 10 ? 'Next' : 'See score');
  }
  return right;
}

export const targetColour = async (page) => (await text(page, /^Tap only /).textContent()).split(' ')[2];
