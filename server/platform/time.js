import { MINUTE_MS } from '../../core/index.js';

export { MINUTE_MS };
export const HOUR_MS = 60 * MINUTE_MS;

/** An instant as the database and the API write it. This form sorts as text. */
export const iso = (ms) => new Date(ms).toISOString();
