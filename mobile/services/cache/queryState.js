// Interprets the state of a cached query.
import { isAccessError } from '../errors.js';

/** Returns the query's data, unless the server has since refused the user access to it. */
export function getPermittedData({ data, error }) {
  return isAccessError(error) ? undefined : data;
}

/** Returns the list rows in a query's `data`: the items of a paged list, or the units of a shipment detail. */
export function listRows(data) {
  if (data?.pages) return data.pages.flatMap(({ items }) => items);
  return data?.checkpoints ? data.units : [];
}

/** Returns `data`, which has list rows, with each replaced by the result of `updateRow`. */
export function mapRows(data, updateRow) {
  if (!data.pages) return { ...data, units: data.units.map(updateRow) };
  return { ...data, pages: data.pages.map((page) => ({ ...page, items: page.items.map(updateRow) })) };
}
