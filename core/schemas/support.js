import { z } from 'zod';
import { idField, textField } from './fields.js';

/** With an `id`, sending a ticket again cannot add a second one. */
export const ticketSchema = z.object({
  id: idField.nullish(),
  subject: textField('Subject', 120),
  body: textField('Message', 5000),
});
