// Filters and orders cached records as the list endpoints do, for use without a connection.
import { sortItems } from './collections.js';

function isSearchMatch(record, fieldNames, search = '') {
  const searchKey = search.trim().toLowerCase();
  return fieldNames.some((name) => record[name]?.toLowerCase().includes(searchKey));
}

function isFilterMatch(record, fieldNames, filters) {
  return fieldNames.every((name) => !filters[name] || record[name] === filters[name]);
}

/** Returns one record for each id: the copy with the latest `updatedAt`, or the last of equal ones. */
export function selectNewestCopies(records) {
  const oldestFirst = sortItems(records, ({ updatedAt = '' }) => updatedAt);
  return [...new Map(oldestFirst.map((record) => [record.id, record])).values()];
}

function sortUnits(units) {
  return sortItems(units, ({ serial }) => serial.toLowerCase());
}

export function filterUnits(units, filters) {
  const isMatch = (unit) =>
    Boolean(unit.archivedAt) === Boolean(filters.archived) &&
    isFilterMatch(unit, ['stage', 'siteId', 'assignedEngineerId'], filters) &&
    isSearchMatch(unit, ['serial', 'model', 'sitePosition', 'siteName'], filters.search);
  return sortUnits(units.filter(isMatch));
}

export function filterShipments(shipments, filters) {
  const isMatch = (shipment) =>
    isFilterMatch(shipment, ['status'], filters) &&
    isSearchMatch(shipment, ['reference', 'origin', 'destination'], filters.search);
  return sortItems(shipments.filter(isMatch), ({ createdAt }) => createdAt).reverse();
}

export function filterSites(sites, { search }) {
  const matchingSites = sites.filter((site) => isSearchMatch(site, ['name', 'region'], search));
  return sortItems(matchingSites, ({ name }) => name.toLowerCase());
}
