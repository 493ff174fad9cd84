import { EVERY_DAY } from '@wellness/core/dates';
import { create } from 'zustand';
import { perAccount } from '@/storage';

/** The shell shows the editor while `habit` is set, so any screen can open it. */
export const useHabitEditor = perAccount(create(() => ({ habit: null, onSaved: null })));

const BLANK = { name: '', icon: '✅', targetPerDay: 1, days: EVERY_DAY, reminderTimes: [] };

/** With an `id` it edits that habit; without, `habit` prefills a new one. */
export const openHabitEditor = (habit, onSaved = null) =>
  useHabitEditor.setState({ habit: { ...BLANK, ...habit }, onSaved });

export const closeHabitEditor = () => useHabitEditor.setState({ habit: null, onSaved: null });
