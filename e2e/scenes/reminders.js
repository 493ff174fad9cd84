import { openFromMore, see, text } from '../support/actions.js';
import { seedShowcase } from '../support/seed.js';

export async function tour({ world, open, show }) {
  const person = await world.member();
  await seedShowcase(person);
  const page = await open({ person, permissions: [] });
  await see(page, 'Reminders will not fire');
  await see(page, '5/8');
  await show('reminders-off', page);
  await text(page, /only while this page is open/).scrollIntoViewIfNeeded();
  await show('reminders-upcoming', page);
  await openFromMore(page, 'Profile');
  await text(page, /only while this page is open/).scrollIntoViewIfNeeded();
  await show('reminder-settings', page);
}
