// Today's message and the coming ones, kept on the device so that Today and the notification work offline.
import { create } from 'zustand';
import { api } from '@/shared/api';
import { useClock } from '@/shared/hooks/useClock';
import { perAccount, readKept, writeKept } from '@/storage';

export const KEPT_MESSAGES = 'daily-messages';
const DAYS_AHEAD = 14;

/** `messages` are `{ date, text }`, oldest first, or null until the disk has been read. */
export const useDailyMessages = perAccount(create(() => ({ messages: null, fetchedOn: null, fetching: false })));

/** The date's own message, or else the most recent earlier one. */
export const messageOn = (messages, date) => messages?.findLast((message) => message.date <= date)?.text;

export async function loadDailyMessages() {
  const kept = (await readKept(KEPT_MESSAGES)) ?? [];
  useDailyMessages.setState(({ messages }) => ({ messages: messages ?? kept }));
}

/** Fetches once a launch and once a day. After a failure the kept messages stand until the next call. */
export async function refreshDailyMessages(signal) {
  const { today } = useClock.getState();
  if (useDailyMessages.getState().fetchedOn === today) return;
  useDailyMessages.setState({ fetchedOn: today, fetching: true });
  try {
    const { message, upcoming } = await api.get('/daily-message', {
      params: { date: today, days: DAYS_AHEAD },
      signal,
    });
    const messages = message ? [{ ...message, date: today }, ...upcoming] : [];
    useDailyMessages.setState({ messages });
    await writeKept(KEPT_MESSAGES, messages);
  } catch {
    useDailyMessages.setState({ fetchedOn: null });
  } finally {
    useDailyMessages.setState({ fetching: false });
  }
}
