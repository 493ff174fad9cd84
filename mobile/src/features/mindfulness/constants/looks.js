import { accents } from '@/shared/theme';

/** By session type. */
export const LOOKS = {
  breathing: { icon: 'Wind', accent: accents.teal },
  bodyscan: { icon: 'PersonStanding', accent: accents.violet },
  short: { icon: 'Sun', accent: accents.amber },
};
