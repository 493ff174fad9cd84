import { button, openFromMore, openTab, press, see, type } from '../support/actions.js';
import { ask, onSend, proMember, seedThread, setPro } from '../support/chat.js';
import { seedShowcase } from '../support/seed.js';

async function newlyPro({ world, open, show }) {
  const person = await world.member({ goals: ['fitness', 'calm'] });
  await seedShowcase(person);
  await setPro(person);
  await seedThread(person, ['What is a quick breakfast?']);
  await seedThread(person, ['How long does a habit take to form, if I keep missing weekends?']);
  const page = await open({ person });
  await openTab(page, 'Chat');
  await see(page, 'Your week');
  await show('chat', page);
  await press(page, /Change$/);
  await show('chat-about', page);
  await press(page, 'Close');
  await press(page, /How is my week going/);
  await see(page, 'Built-in guide');
  await show('chat-week', page);
  await ask(page, 'Teach me a breathing exercise');
  await see(page, 'Suggested habit');
  await show('chat-reply', page);
  await press(page, 'Add habit');
  await button(page, 'Report reply').last().click();
  await show('chat-report', page);
  await press(page, 'Close');
  await ask(page, 'I have chest pain after my run');
  await see(page, 'For your safety');
  await show('chat-safety', page);

  const sending = new Promise((resolve) => onSend(page, resolve));
  await ask(page, 'How should I warm up?');
  await show('chat-writing', page);
  await (await sending).abort();
  await see(page, 'Try again');
  await type(page, 'Message', 'I would like a plan for the week. '.repeat(60));
  await show('chat-failed-and-too-long', page);
  await type(page, 'Message', 'And for cycling?');
  await page.context().setOffline(true);
  await show('chat-offline', page);
  await page.context().setOffline(false);
  await press(page, 'Back');
  await press(page, 'History');
  await show('chat-history', page);
  await openFromMore(page, 'Profile');
  await button(page, 'Cancel Pro').scrollIntoViewIfNeeded();
  await show('profile-pro', page);
}

async function atTheLimit({ world, open, show }) {
  const person = await proMember(world);
  await seedThread(person, Array(50).fill('How can I sleep better?'));
  const page = await open({ person });
  await openTab(page, 'Chat');
  await ask(page, 'One more question');
  await see(page, /^Not sent/);
  await show('chat-limit', page);
  await press(page, 'Back');
  await press(page, /^How can I sleep better\?\s*Today/);
  await setPro(person, 'expired');
  await ask(page, 'What about naps?');
  await see(page, 'Chat is part of Pro');
  await show('chat-lapsed', page);
}

async function free({ world, open, show }) {
  const page = await open({ person: await world.member() });
  await openTab(page, 'Chat');
  await see(page, /^Test subscription/);
  await show('chat-upgrade', page);
}

export async function tour(stage) {
  await free(stage);
  await newlyPro(stage);
  await atTheLimit(stage);
}
