// Errors that the services throw, besides ApiError.
import { ApiError } from '@cellhaul/domain';

/** The request did not reach the API, or its response did not arrive. A write may or may not have been applied. */
export class NetworkError extends Error {
  constructor(options) {
    super('The API is unreachable', options);
    this.name = 'NetworkError';
  }
}

/** A write to the phone's storage failed, so nothing was saved. */
export class StorageError extends Error {
  constructor(options) {
    super('The write to device storage failed', options);
    this.name = 'StorageError';
  }
}

/** Whether `error` says that the record does not exist or is outside the user's scope. */
export function isAccessError(error) {
  return error instanceof ApiError && [403, 404].includes(error.status);
}

/** A `catch` handler for a storage operation. */
export function throwStorageError(cause) {
  throw new StorageError({ cause });
}

/** A `catch` handler for a request whose failure needs no handling. */
export function ignoreRequestError(error) {
  if (!(error instanceof ApiError || error instanceof NetworkError)) throw error;
}
