// What the mindfulness player and the games record.
import { z } from 'zod';
import { completesSession, SESSION_SECONDS } from '../mindfulness.js';
import { instantField, intField, nameField, textField } from './fields.js';

/** The title and length are the session's when it was played, so that an editor's change leaves history alone. */
export const sessionLogSchema = z
  .object({
    sessionId: textField('Session', 60),
    title: nameField,
    lengthSec: intField('The length', SESSION_SECONDS.min, SESSION_SECONDS.max),
    secondsPlayed: intField('The seconds played', 0, SESSION_SECONDS.max),
    at: instantField,
  })
  .refine((log) => log.secondsPlayed <= log.lengthSec, 'A session cannot play for longer than its length.')
  .transform((log) => ({ ...log, completed: completesSession(log.secondsPlayed, log.lengthSec) }));

export const gameScoreSchema = z.object({
  game: z.enum(['memory', 'logic', 'focus'], 'The game must be memory, logic or focus.'),
  score: intField('The score', 0, 10_000),
  at: instantField,
});
