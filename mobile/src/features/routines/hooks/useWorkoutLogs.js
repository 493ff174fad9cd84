import { useMemo } from 'react';
import { useRecords } from '@/storage';

/** The workouts marked done between two dates, inclusive. */
export function useWorkoutLogs(from, to = from) {
  const logs = useRecords('workoutLog');
  return useMemo(() => Object.values(logs).filter(({ date }) => date >= from && date <= to), [logs, from, to]);
}
