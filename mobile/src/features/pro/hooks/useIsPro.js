import { isPro } from '@wellness/core/pro';
import { useClock } from '@/shared/hooks/useClock';
import { useProfile } from '@/storage';

/** Decides what to show; the server decides what is allowed. Checked again at each tick of the clock. */
export function useIsPro() {
  const profile = useProfile();
  return useClock(() => isPro(profile, Date.now()));
}
