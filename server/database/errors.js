// Translates PostgreSQL errors into API errors.
import { ApiError, createFieldError } from '@cellhaul/domain';

const UNIQUE_VIOLATION = '23505';
// SQLSTATE classes: connection exception, transaction rollback, insufficient resources, operator intervention and
// system error. 25006 is a write to a read-only server, as during a failover.
const TRANSIENT_SQLSTATE = /^((08|40|53|57|58)\w{3}|25006)$/;
const CONNECTION_SYSCALLS = ['connect', 'getaddrinfo'];
const NETWORK_ERROR_CODES = ['ECONNREFUSED', 'ECONNRESET', 'EHOSTUNREACH', 'ENETUNREACH', 'EPIPE', 'ETIMEDOUT'];
// pg gives these errors no code.
const CONNECTION_ERROR_MESSAGE =
  /^Connection terminated|^timeout exceeded when trying to connect|^Query read timeout|is not queryable$/;

const ERROR_FACTORIES_BY_CONSTRAINT = {
  users_email_key: () => new ApiError('EMAIL_ALREADY_INVITED'),
  unit_codes_pkey: () => new ApiError('UNIT_ALREADY_REGISTERED'),
  shipments_reference_key: () => new ApiError('REFERENCE_IN_USE'),
  units_site_id_fkey: () => createFieldError({ siteId: "This site doesn't exist" }),
  shipments_destination_site_id_fkey: () => createFieldError({ destinationSiteId: "This site doesn't exist" }),
  defects_item_id_fkey: () => createFieldError({ itemId: "This checklist item doesn't exist" }),
};

/** Returns the ApiError for a constraint violation or an unavailable database, and null for any other `error`. */
export function translateDatabaseError(error) {
  const createError = ERROR_FACTORIES_BY_CONSTRAINT[error.constraint];
  if (createError) return createError();
  if (error.code === UNIQUE_VIOLATION && error.constraint.endsWith('_pkey')) return new ApiError('ID_IN_USE');

  const isUnavailable =
    TRANSIENT_SQLSTATE.test(error.code) ||
    CONNECTION_SYSCALLS.includes(error.syscall) ||
    NETWORK_ERROR_CODES.includes(error.code) ||
    CONNECTION_ERROR_MESSAGE.test(error.message);
  return isUnavailable ? new ApiError('DATABASE_UNAVAILABLE') : null;
}
