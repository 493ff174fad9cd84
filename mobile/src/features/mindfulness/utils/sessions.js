import { SESSION_TYPES } from '@wellness/core/mindfulness';

const minutesOf = (session) => Math.round(session.lengthSec / 60);

export const TYPE_FILTERS = [
  { label: 'All', matches: () => true },
  ...SESSION_TYPES.map(({ id, label }) => ({ label, matches: (session) => session.type === id })),
];

const between = (label, min, max) => ({
  label,
  matches: (session) => minutesOf(session) >= min && minutesOf(session) <= max,
});

export const LENGTH_FILTERS = [
  between('Any', 0, Infinity),
  between('1–3 min', 1, 3),
  between('4–9 min', 4, 9),
  between('10–20 min', 10, 20),
];

export const sessionFacts = (session) =>
  `${SESSION_TYPES.find(({ id }) => id === session.type).label} · ${minutesOf(session)} min`;

export const clockLabel = (seconds) =>
  `${Math.floor(seconds / 60)}:${String(Math.floor(seconds % 60)).padStart(2, '0')}`;
