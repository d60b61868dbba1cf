// Interprets the state of a cached query.
import { isAccessError } from '../errors.js';

/** Returns the query's data, unless the server has since refused the user access to it. */
export function getPermittedData({ data, error }) {
  return isAccessError(error) ? undefined : data;
}
