export const SESSION_TYPES = [
  { id: 'breathing', label: 'Breathing' },
  { id: 'bodyscan', label: 'Body scan' },
  { id: 'short', label: 'Short session' },
];

export const SESSION_SECONDS = { min: 60, max: 1200 };

export const COMPLETED_PERCENT = 80;

export const completesSession = (secondsPlayed, lengthSec) => secondsPlayed * 100 >= lengthSec * COMPLETED_PERCENT;
