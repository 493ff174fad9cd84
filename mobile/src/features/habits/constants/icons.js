import { accentFor, accents } from '@/shared/theme';

const { amber, blue, coral, mint, pink, teal, violet } = accents;

/** The editor's icons, each with the accent that suits it. */
export const ICON_ACCENTS = {
  '✅': mint,
  '💧': blue,
  '😴': violet,
  '📖': amber,
  '🙏': pink,
  '🧘': teal,
  '🚶': mint,
  '🏃': coral,
  '💪': amber,
  '🥗': mint,
  '🍎': coral,
  '☀️': amber,
  '✍️': violet,
  '🦷': teal,
  '📵': coral,
  '🎵': pink,
  '🧹': blue,
  '💬': teal,
};

export const habitAccent = ({ icon }) => ICON_ACCENTS[icon] ?? accentFor(icon);
