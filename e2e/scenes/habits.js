import { openFromMore, openTab, press, see, type } from '../support/actions.js';
import { seedShowcase } from '../support/seed.js';

async function newcomer({ open, show }) {
  const page = await open();
  await see(page, 'Create account');
  await show('welcome', page);
  await type(page, 'E-mail', `new-${Date.now()}@example.com`);
  await type(page, 'Password', 'a long passphrase');
  await press(page, 'Create account');
  await type(page, 'Your name', 'Sam');
  await page.getByRole('checkbox', { name: 'Sleep better' }).click();
  await show('onboarding', page);
  await press(page, 'Get started');
  await see(page, 'Add your first habit');
  await show('today-empty', page);
  await press(page, 'Choose a template');
  await see(page, 'Hydration');
  await show('habit-templates', page);
  await press(page, /^Hydration/);
  await press(page, 'Add a reminder');
  await show('habit-editor', page);
}

async function regular({ world, open, show }) {
  const person = await world.member({ goals: ['habits', 'sleep'] });
  await seedShowcase(person);
  const page = await open({ person });
  await see(page, '5/8');
  await show('today', page);
  await openTab(page, 'Habits');
  await see(page, 'Your habits');
  await show('habits', page);
  await press(page, /^Hydration/);
  await press(page, 'Previous month');
  await show('habit', page);
  await press(page, 'Delete habit');
  await show('confirmation', page);
  await press(page, 'Cancel');
  await openTab(page, 'More');
  await show('more', page);
  await openFromMore(page, 'Profile');
  await show('profile', page);
  await openTab(page, 'Today');
  await page.context().setOffline(true);
  await press(page, 'Check off Hydration');
  await show('today-offline', page);
}

export async function tour(stage) {
  await newcomer(stage);
  await regular(stage);
}
