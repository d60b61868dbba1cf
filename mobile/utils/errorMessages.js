// Turns an error into the words that a user sees.
import { ApiError } from '@cellhaul/domain';
import { PermissionDeniedError } from '../adapters/errors.js';
import { errorText } from '../locales/common.js';
import { NetworkError, StorageError } from '../services/errors.js';

export function getErrorMessage(error) {
  if (error instanceof ApiError) return error.message;
  if (error instanceof NetworkError) return errorText.needsConnection;
  if (error instanceof StorageError) return errorText.notSaved;
  if (error instanceof PermissionDeniedError) return errorText.permissionDenied[error.permission];
  console.error(error);
  return errorText.unexpected;
}

export function isRetryableError(error) {
  return error instanceof NetworkError || error.status >= 500;
}
