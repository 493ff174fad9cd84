import { copy } from '../copy';

/** `code` is the server's, or `offline`, `timeout`, `cancelled` or `unexpected`; `message` can be shown. */
export class ApiError extends Error {
  constructor(code, message, { status = 0, body = null } = {}) {
    super(message);
    Object.assign(this, { code, status, body });
  }
}

// A streamed call asks for text, so its errors arrive unparsed; a proxy's error page is not JSON at all.
function parsed(data) {
  try {
    return typeof data === 'string' ? JSON.parse(data) : data;
  } catch {
    return null;
  }
}

export function toApiError({ code, response }) {
  if (code === 'ERR_CANCELED') return new ApiError('cancelled', 'Cancelled.');
  if (code === 'ETIMEDOUT') return new ApiError('timeout', copy.timedOut);
  if (!response?.status) return new ApiError('offline', copy.offline);
  const body = parsed(response.data);
  const details = { status: response.status, body };
  if (body?.error?.code) return new ApiError(body.error.code, body.error.message, details);
  // A proxy answers so for a server that is down.
  if (response.status >= 502) return new ApiError('offline', copy.offline, details);
  return new ApiError('unexpected', copy.unexpected, details);
}
