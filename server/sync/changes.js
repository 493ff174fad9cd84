// Sorts a push into records, logs and rejections. One bad change never holds up the rest.
import { z } from 'zod';
import { idField, instantField, logSchema } from '../../core/index.js';
import { describeIssue } from '../http/errors.js';
import { recordTypes } from './recordTypes.js';

const dataSchemas = { ...recordTypes, log: logSchema };
const types = Object.keys(dataSchemas);

const envelopeSchema = z
  .object({
    type: z.enum(types, `The type must be one of: ${types.join(', ')}.`),
    id: idField,
    updatedAt: instantField,
    deleted: z.boolean().nullish(),
  })
  .refine(({ type, deleted }) => !(type === 'log' && deleted), 'A log is undone by another with a negative count.');

const label = (value) => (typeof value === 'string' ? value.slice(0, 100) : null);

export const rejection = (change, code, message) => ({
  type: label(change?.type),
  id: label(change?.id),
  code,
  message,
});

function readChange(raw) {
  const envelope = envelopeSchema.safeParse(raw);
  if (envelope.error) return { issue: envelope.error.issues[0] };
  if (envelope.data.deleted) return { change: envelope.data };
  const { data, error } = dataSchemas[envelope.data.type].safeParse(raw.data);
  if (error) return { issue: { ...error.issues[0], path: ['data', ...error.issues[0].path] } };
  return { change: { ...envelope.data, data } };
}

export function readChanges(changes) {
  const sorted = { records: [], logs: [], rejected: [] };
  for (const raw of changes) {
    const { change, issue } = readChange(raw);
    if (issue) sorted.rejected.push(rejection(raw, 'invalid', describeIssue(issue.path.join('.'), issue.message)));
    else sorted[change.type === 'log' ? 'logs' : 'records'].push(change);
  }
  return sorted;
}
