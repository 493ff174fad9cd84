import { z } from 'zod';
import { LIMITS } from '../limits.js';
import { idField, textField, withDefault } from './fields.js';
import { habitDraftSchema } from './habit.js';

export const chatTextField = textField('A message', LIMITS.chatMessage);

/** The app makes the id, so that sending a message again cannot add a second one. */
export const chatMessageSchema = z.object({ id: idField, text: chatTextField });

export const chatReportSchema = z.object({ reason: withDefault(textField('The reason', 500, { optional: true }), '') });

/** The id becomes the new habit's id, so applying a card twice adds one habit. */
export const proposalSchema = z.object({ id: idField, type: z.literal('habit'), habit: habitDraftSchema });
