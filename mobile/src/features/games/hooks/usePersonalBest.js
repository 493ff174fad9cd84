import { useMemo } from 'react';
import { useRecords } from '@/storage';

/** The highest score on any of the member's devices, or null before the first game. */
export function usePersonalBest(game) {
  const scores = useRecords('gameScore');
  return useMemo(
    () => Object.values(scores).reduce((best, row) => (row.game === game ? Math.max(best, row.score) : best), null),
    [scores, game],
  );
}
