// Builds the figures of the Home screen, within the user's scope.
import { fillStageCounts, FINAL_STAGE, sumStageCounts } from '@cellhaul/domain';
import { loadDashboardState } from './queries.js';

const MAX_SITE_COUNT = 20;

export async function getDashboard(database, { user }) {
  const { totals, sitePage } = await loadDashboardState(database, { user, limit: MAX_SITE_COUNT });
  const stageCounts = fillStageCounts(Object.fromEntries(totals.map((total) => [total.stage, total.unitCount])));

  return {
    stageCounts,
    unitCount: sumStageCounts(stageCounts),
    totalCapacityKwh: totals.reduce((sum, total) => sum + total.capacityKwh, 0),
    operatingCapacityKwh: totals.find(({ stage }) => stage === FINAL_STAGE)?.capacityKwh ?? 0,
    sites: sitePage.items,
    hasMoreSites: sitePage.nextCursor !== null,
  };
}
