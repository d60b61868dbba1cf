// Errors that adapters throw. This file imports no native module, so any layer may import it.

export class PermissionDeniedError extends Error {
  /** @param {'camera' | 'location'} permission */
  constructor(permission) {
    super(`The ${permission} permission is denied`);
    this.name = 'PermissionDeniedError';
    this.permission = permission;
  }
}

export class DownloadError extends Error {
  /** @param {number | null} status The non-2xx HTTP status, or null when the transfer itself failed. */
  constructor(status, options) {
    super(status === null ? 'The download did not complete' : `The download returned HTTP status ${status}`, options);
    this.name = 'DownloadError';
    this.status = status;
  }
}
