import { useMemo } from 'react';
import { useRecords } from '@/storage';

/** By game, the highest score on any of the member's devices. A game never played has no entry. */
export function usePersonalBests() {
  const scores = useRecords('gameScore');
  return useMemo(() => {
    const bests = {};
    for (const { game, score } of Object.values(scores)) bests[game] = Math.max(bests[game] ?? 0, score);
    return bests;
  }, [scores]);
}
