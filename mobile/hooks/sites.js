// Queries and mutations for sites, and the dashboard that sums them.
import { filterSites, selectNewestCopies } from '../utils/listFilters.js';
import { getRecordUrl, useListQuery, useScreenQuery, useWrite } from './queries.js';

export function useSiteList(filters) {
  const filterOffline = (rows) => filterSites(selectNewestCopies(rows), filters);
  return useListQuery({ url: '/sites', filters, filterOffline });
}

export function useSite(siteId) {
  return useScreenQuery({ queryKey: ['site', siteId], url: getRecordUrl('/sites', siteId) });
}

export function useDashboard() {
  return useScreenQuery({ queryKey: ['dashboard'], url: '/dashboard' });
}

export function useSiteMutations() {
  const sendWrite = useWrite();
  return {
    createSite: (fields) => sendWrite('post', '/sites', fields),
    updateSite: ({ id }, changes) => sendWrite('patch', `/sites/${id}`, changes),
  };
}
