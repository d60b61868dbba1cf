// Queries and mutations for a site's readiness, acceptances and handover package.
import { useAdapters } from '../contexts/AppContext.js';
import { useServices } from '../contexts/UserContext.js';
import { fetchAllPages, getRecordUrl, useScreenQuery, useWrite } from './queries.js';

/** The query's data is `{ site, units, acceptances }`, where each unit has its readiness. */
export function useSiteHandover(siteId) {
  const { api } = useServices();
  const siteUrl = getRecordUrl('/sites', siteId);

  async function fetchSiteHandover() {
    const [site, units, acceptances] = await Promise.all([
      api.get(siteUrl),
      fetchAllPages(api, `${siteUrl}/readiness`),
      fetchAllPages(api, `${siteUrl}/acceptances`),
    ]);
    return { site, units, acceptances };
  }
  return useScreenQuery({ queryKey: ['siteHandover', siteId], queryFn: fetchSiteHandover });
}

export function isAwaitingAcceptance({ isReady, isAccepted }) {
  return isReady && !isAccepted;
}

export function useAcceptanceMutations(site) {
  const sendWrite = useWrite();
  const { api } = useServices();
  const { sharing } = useAdapters();

  function signAcceptance(units, fields) {
    const handovers = units.map(({ id, handover }) => ({ unitId: id, sha256: handover.sha256 }));
    return sendWrite('post', `/sites/${site.id}/acceptances`, { ...fields, handovers });
  }

  async function exportPackage() {
    const name = `Handover package ${site.name}.zip`;
    await sharing.shareFile(
      await api.downloadFile({ url: `/sites/${site.id}/package`, name, mimeType: 'application/zip' }),
    );
  }

  return { signAcceptance, exportPackage };
}
