import { z } from 'zod';
import { CODE_LENGTHS, findCode } from '../codes.js';
import { LIMITS } from '../limits.js';

/** A form or body whose `code` may be a code, its link or the whole message. */
function codeSchema(kind) {
  const error = `Enter the ${CODE_LENGTHS[kind]}-character ${kind} code, or paste its link or message.`;
  const code = z
    .string({ error })
    .max(LIMITS.pastedText, error)
    .transform((text) => findCode(kind, text))
    .pipe(z.string({ error }));
  return z.object({ code });
}

export const inviteCodeSchema = codeSchema('invite');
export const shareCodeSchema = codeSchema('share');
