import { create } from 'zustand';
import { perAccount } from '@/storage';

// Remembers the day it was chosen on, so that a new day always opens on itself.
const usePaged = perAccount(create(() => ({ on: null, date: null })));

/** The date that Today's pager is on. */
export const useShownDate = (today) => usePaged(({ on, date }) => (on === today ? date : today));

export const showDate = (date, today) => usePaged.setState({ on: today, date });
export const showToday = () => usePaged.setState({ on: null });
