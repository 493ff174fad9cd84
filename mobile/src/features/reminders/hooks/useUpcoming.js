import { useMemo } from 'react';
import { useShallow } from 'zustand/react/shallow';
import { useClock } from '@/shared/hooks/useClock';
import { useRecords, useSynced } from '@/storage';
import { doneHabitIds, habitsOf, mealsOf } from '../utils/subjects';
import { nextReminders } from '../utils/times';
import { reminderNames } from '../utils/wording';

/** The next reminders as `{ date, time, names }`. A check-off changes them only if it finishes a habit. */
export function useUpcoming(count) {
  const clock = useClock();
  const habitsById = useRecords('habit');
  const routines = useRecords('routine');
  const doneToday = useSynced(useShallow((synced) => doneHabitIds(synced, clock.today)));

  return useMemo(() => {
    const meals = mealsOf(routines);
    return nextReminders({ habits: habitsOf(habitsById), meals, doneToday }, clock, count).map((reminder) => ({
      ...reminder,
      names: reminderNames(reminder, habitsById, meals),
    }));
  }, [habitsById, routines, doneToday, clock, count]);
}
