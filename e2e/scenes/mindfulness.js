import { openFromMore, press, see } from '../support/actions.js';
import { listenUntil, openWithAudio } from '../support/listening.js';

export async function tour({ world, open, show }) {
  const page = await openWithAudio(open, { person: await world.member() });
  await page.getByRole('button', { name: /^Breathing break/ }).scrollIntoViewIfNeeded();
  await show('today-breathing', page);
  await openFromMore(page, 'Mindfulness');
  await press(page, /^One-minute breath/);
  await show('player-ready', page);
  await press(page, 'Download');
  await see(page, 'Remove download');
  await listenUntil(page, 12);
  await show('player', page);
  await press(page, 'Stop');
  await show('player-stopped', page);
  await press(page, 'Done');
  await press(page, /^One-minute breath/);
  await listenUntil(page, 50);
  await press(page, 'Stop');
  await show('player-completed', page);
  await press(page, 'Done');
  await show('mindfulness', page);
  await press(page, 'History');
  await show('mindfulness-history', page);
  await press(page, 'Back');
  await page.context().setOffline(true);
  await press(page, /^Desk scan/);
  await show('player-offline', page);
}
