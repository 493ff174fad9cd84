import { z } from 'zod';
import { idField } from '../../core/index.js';

/** The `:id` of a path. A malformed one names nothing, and so answers 404 like any unknown one. */
export const idParams = z.object({ id: z.string().transform((text) => idField.safeParse(text).data ?? '') });
