import { openFromMore, press, see, type } from '../support/actions.js';

export async function tour({ world, open, show }) {
  const page = await open({ person: await world.member({ email: 'sam.okafor@example.com' }) });
  await openFromMore(page, 'Profile');
  await press(page, /^Priority support/);
  await see(page, 'Test subscription. Nothing is charged.');
  await show('support-upgrade', page);
  await press(page.getByRole('dialog'), 'Upgrade to Pro');
  await type(page, 'Subject', 'Moving to a new phone');
  await type(page, 'Message', 'Will my reminders come with me when I sign in?');
  await show('support', page);
  await press(page, 'Send message');
  await press(page, 'Delete account');
  await show('delete-account', page);
  await press(page, 'Delete my account');
  await press(page, 'Delete');
  await see(page, /^Your account is closed/);
  await show('account-closed', page);
}
