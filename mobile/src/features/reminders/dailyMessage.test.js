import { fireEvent, render, screen } from '@testing-library/react-native';
import { WEEKDAYS } from '@wellness/core/testing/accounts';
import { api } from '@/shared/api';
import { editProfile, getProfile } from '@/storage';
import { device } from '../../../testing/fakeNotifications';
import { addHabit, foreground, kill, launch, phoneForTests, settle, waitUntil } from '../../../testing/reminderPhone';
import { DailyMessageCard, ReminderSettings } from '.';
import { PushGateway } from './services/pushGateway';

phoneForTests('ios');

const messageFor = (day) => ({ date: `2026-06-0${day}`, text: `Message ${day}` });

async function fetchMessages(days) {
  api.get.mockResolvedValueOnce({ message: messageFor(1), upcoming: days.map(messageFor) });
  await foreground();
}

const switchOn = (dailyMessageTime) => settle(() => editProfile({ dailyMessageTime }));

test("with the app unopened, each day's message rings at the chosen time, or else the one before", async () => {
  await addHabit({});
  await fetchMessages([2, 3, 5, 6, 7, 8]);
  await switchOn('07:30');
  await kill();
  const rings = await waitUntil('06-08 12:00');
  expect(rings[0]).toBe('06-02 07:30 Your daily message');
  expect(device.shown.map(({ body }) => body)).toEqual([2, 3, 3, 5, 6, 7, 8].map((day) => `Message ${day}`));
});

test('the card says why it is empty, then works offline on a later day', async () => {
  render(<DailyMessageCard />);
  expect(screen.getByText(/No message yet/)).toBeVisible();
  await fetchMessages([2, 3]);
  expect(screen.getByText('Message 1')).toBeVisible();
  await kill();
  await waitUntil('06-03 09:00');
  await launch();
  expect(screen.getByText('Message 3')).toBeVisible();
});

test("Profile's switch gives the message seven of the 64 places, and takes them back", async () => {
  for (const hour of ['09', '10', '11']) {
    await addHabit({ id: hour, days: WEEKDAYS, reminderTimes: [1, 2, 3, 4, 5].map((minute) => `${hour}:0${minute}`) });
  }
  render(<ReminderSettings />);
  for (const [time, messages] of [
    ['08:00', 7],
    [null, 0],
  ]) {
    fireEvent.press(screen.getByRole('switch', { name: 'Daily message' }));
    await settle();
    const pending = [...device.pending.values()].map(({ content }) => content.data.kind);
    expect(getProfile().dailyMessageTime).toBe(time);
    expect([pending.length, pending.filter((kind) => kind === 'message').length]).toEqual([64, messages]);
  }
});

test('the gateway keeps one token for the server, and reports only messages', async () => {
  expect(getProfile().pushToken).toMatch(/^local:/);
  expect(await PushGateway.register()).toBe(getProfile().pushToken);

  const listener = jest.fn();
  const stop = PushGateway.onMessage(listener);
  await addHabit({ reminderTimes: ['08:01'] });
  await switchOn('08:02');
  expect(await waitUntil('06-01 08:03')).toHaveLength(2);
  stop();
  expect(listener).toHaveBeenCalledTimes(1);
});
