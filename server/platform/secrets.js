import { hash, randomBytes, randomInt } from 'node:crypto';

// No 0, 1, I, L or O, which people misread when they copy a code.
const CODE_LETTERS = '23456789ABCDEFGHJKMNPQRSTUVWXYZ';

export const randomCode = (length) =>
  Array.from({ length }, () => CODE_LETTERS[randomInt(CODE_LETTERS.length)]).join('');

export const randomToken = () => randomBytes(32).toString('base64url');

/** What the database keeps in place of a token. */
export const fingerprint = (secret) => hash('sha256', secret, 'base64url');
