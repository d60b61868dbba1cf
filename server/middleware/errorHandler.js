// Responds to every error with `{ code, message, details }`.
import { ApiError } from '@cellhaul/domain';
import { translateDatabaseError } from '../database/errors.js';

function toApiError(error) {
  if (error instanceof ApiError) return error;
  // Express and its body parsers set `status` on the errors that the request caused.
  if (error.status === 413) return new ApiError('BODY_TOO_LARGE');
  if (error.status >= 400 && error.status < 500) {
    return new ApiError('MALFORMED_REQUEST', { message: `The request could not be read: ${error.message}` });
  }
  return translateDatabaseError(error) ?? new ApiError('INTERNAL_ERROR');
}

export function rejectUnknownRoute() {
  throw new ApiError('ROUTE_NOT_FOUND');
}

export function handleError(error, request, response, _next) {
  const apiError = toApiError(error);
  response.locals.errorCode = apiError.code;
  if (apiError.status >= 500) request.log.error({ err: error }, 'Request failed');
  // Closing the connection is the only way to tell the client that a streamed response is incomplete.
  if (response.headersSent) return response.destroy();

  if (apiError.status === 429) response.set('Retry-After', String(apiError.details.retryAfterSeconds));
  // A download can fail after it has set its headers.
  response.removeHeader('Content-Disposition');
  response.status(apiError.status).type('json').json(apiError);
}
