// Every error leaves as `{ error: { code, message } }`, with a message fit to show.
import { isOutage } from '../database/open.js';

/** Throw it from any route or hook. `extra` adds fields beside `error` in the answer. */
export class ApiError extends Error {
  constructor(statusCode, code, message, { headers, extra } = {}) {
    super(message);
    Object.assign(this, { statusCode, code, headers, extra });
  }
}

export const notFound = (message = 'There is nothing here.') => new ApiError(404, 'not_found', message);

/** The schemas' own messages are sentences that name their field; zod's stock ones need it added. */
export const describeIssue = (path, message) => (message.endsWith('.') ? message : `${path || 'The body'}: ${message}`);

export function toApiError(error, request) {
  if (error instanceof ApiError) return error;
  if (error.validation) {
    const [{ instancePath, message }] = error.validation;
    return new ApiError(400, 'invalid', describeIssue(instancePath.slice(1).replaceAll('/', '.'), message));
  }
  if (error.statusCode === 413) {
    return new ApiError(413, 'too_large', `The body can be at most ${request.routeOptions.bodyLimit / 1024} KB.`);
  }
  if (error.statusCode >= 400 && error.statusCode < 500) {
    return new ApiError(error.statusCode, 'bad_request', error.message);
  }
  request.log.error({ err: error, req: request }, 'A request failed');
  if (isOutage(error)) {
    const headers = { 'retry-after': 2 };
    return new ApiError(503, 'database_unavailable', 'The server is busy. Try again in a moment.', { headers });
  }
  return new ApiError(500, 'internal', 'Something went wrong on our side. Try again.');
}

export function answerError(error, request, reply) {
  const { statusCode, code, message, headers = {}, extra } = toApiError(error, request);
  reply
    .code(statusCode)
    .headers(headers)
    .send({ error: { code, message }, ...extra });
}
