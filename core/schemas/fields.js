// Building blocks of every schema. Messages are shown to people as they stand.
import { z } from 'zod';
import { LIMITS } from '../limits.js';

// NUL and half a surrogate pair: PostgreSQL refuses the first, and UTF-8 cannot hold the second.
const UNSTORABLE = /[\0\ud800-\udfff]/u;

/** Trimmed text whose length is counted in characters, so an emoji is one and not two. */
export function textField(label, max, { optional = false } = {}) {
  return z
    .string({
      error: ({ input }) => `${label} ${input === undefined || input === null ? 'is required' : 'must be text'}.`,
    })
    .trim()
    .min(optional ? 0 : 1, `${label} is required.`)
    .refine(
      (text) => text.length <= max || (text.length <= max * 2 && [...text].length <= max),
      `${label} can have at most ${max.toLocaleString('en-US')} characters.`,
    )
    .refine((text) => !UNSTORABLE.test(text), `${label} contains a character that cannot be saved.`);
}

export function intField(label, min, max) {
  const error = `${label} must be a whole number from ${min.toLocaleString('en-US')} to ${max.toLocaleString('en-US')}.`;
  return z.int({ error }).min(min, error).max(max, error);
}

/** A field that may be left out or null, which many clients do not tell apart. */
export const withDefault = (field, fallback) => field.nullish().transform((value) => value ?? field.parse(fallback));

export const nameField = textField('Name', LIMITS.name);
export const idField = z.guid('The id must be a UUID.').toLowerCase();
export const timeField = z.string().regex(/^([01]\d|2[0-3]):[0-5]\d$/, 'A time must be HH:mm, such as 08:30.');
export const weekdayField = intField('A weekday', 0, 6);

export const dateField = z.iso
  .date('A date must be a real day, written YYYY-MM-DD.')
  .refine((date) => date >= '2000' && date < '2100', 'A date must be in the years 2000 to 2099.');

export const instantField = z.iso
  .datetime({ offset: true, error: 'An instant must be an ISO date and time.' })
  .transform((instant) => new Date(instant).toISOString());

export const sortedSet = (values) => [...new Set(values)].sort();

/** The first message for each field, keyed by its dotted path. */
export function fieldErrors(error) {
  return Object.fromEntries(error.issues.map((issue) => [issue.path.join('.'), issue.message]).reverse());
}
