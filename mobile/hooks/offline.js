// Keeps the offline cache filled, and reads units from it.
import { useQuery } from '@tanstack/react-query';
import { useEffect, useSyncExternalStore } from 'react';
import { useAppContext } from '../contexts/AppContext.js';
import { useServices } from '../contexts/UserContext.js';
import { downloadOfflineRecords } from '../services/cache/offlineDownload.js';
import { queryKeys } from '../services/cache/queryKeys.js';
import { useScreenQuery } from './queries.js';
import { useTemplateItems } from './templates.js';

const BACKGROUND_REFETCH_INTERVAL_MS = 5 * 60_000;

function useManifestOptions() {
  const services = useServices();
  return { queryKey: queryKeys.offlineManifest, queryFn: ({ signal }) => downloadOfflineRecords(services, signal) };
}

export function useOfflineManifest() {
  return useScreenQuery(useManifestOptions());
}

/** Subscribes to the queries that stay current whichever screen is open. */
export function useBackgroundQueries() {
  const { api } = useServices();
  const { sessionService } = useAppContext();
  useTemplateItems();
  useQuery({ ...useManifestOptions(), refetchInterval: BACKGROUND_REFETCH_INTERVAL_MS, notifyOnChangeProps: [] });

  const { data: user } = useQuery({
    queryKey: queryKeys.currentUser,
    queryFn: () => api.get('/me'),
    meta: { isTransient: true },
  });
  useEffect(() => {
    if (user) sessionService.updateUser(user);
  }, [user, sessionService]);
}

/** Returns every cached unit detail that is not archived, in no order. */
export function useCachedUnits() {
  const { cachedUnits } = useServices();
  return useSyncExternalStore(cachedUnits.subscribe, cachedUnits.listUnits);
}
