// The selection of units for a bulk action, and the actions themselves.
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useAdapters } from '../contexts/AppContext.js';
import { useServices } from '../contexts/UserContext.js';
import { queryKeys } from '../services/cache/queryKeys.js';
import { listRows } from '../services/cache/queryState.js';
import { queueAdvances, queueTicks, sendOrQueue } from '../services/queuedBulkActions.js';
import { selectNewestCopies } from '../utils/listFilters.js';
import { useScreenQuery, useWrite } from './queries.js';
import { usePendingActionsAppliedToList } from './queue.js';

const SELECTION_RESOURCE = 'unitSelection';
// A selection ends with its screen, so it takes no space in the phone's storage.
const SELECTION_OPTIONS = { meta: { isVisible: true, isTransient: true } };

/** Returns `unit` without the nested lists that a unit detail has. */
export function toUnitSummary(unit) {
  return Object.fromEntries(Object.entries(unit).filter(([, value]) => !Array.isArray(value)));
}

/** A selection has the shape of a paged list, whose rows the cache updates when a queued advance is confirmed. */
function createSelection(units) {
  return { pages: [{ items: units.map(toUnitSummary) }] };
}

/** For a POST that changes nothing. The empty Idempotency-Key keeps the server from storing its response. */
function postQuery(api, url, data) {
  return api.sendRequest({ method: 'post', url, data, headers: { 'Idempotency-Key': '' } });
}

/** Returns a function from a list of codes to `{ units, notFoundCodes, notAssignedCodes }`. */
export function useCodeResolver() {
  const { api } = useServices();
  return (codes) => postQuery(api, '/bulk-actions/resolve-codes', { codes });
}

/** Returns `openSelection(units, navigate?)`, which shows the bulk actions for `units`. */
export function useSelectionOpener() {
  const { queryClient } = useServices();
  const { crypto } = useAdapters();
  return function openSelection(units, navigate = router.navigate) {
    const selectionId = crypto.createUuid();
    queryClient.setQueryDefaults([SELECTION_RESOURCE], SELECTION_OPTIONS);
    queryClient.setQueryData([SELECTION_RESOURCE, selectionId], createSelection(units), { updatedAt: 0 });
    navigate({ pathname: '/units/selection', params: { selectionId } });
  };
}

/** The selected units are refetched like any list. A unit leaves the selection when it is archived or reassigned. */
export function useSelectedUnits(selectionId) {
  const { queryClient } = useServices();
  const resolveCodes = useCodeResolver();
  const queryKey = [SELECTION_RESOURCE, selectionId];

  function getLatestSerial(unit) {
    const detail = queryClient.getQueryData(queryKeys.unit(unit.id));
    return selectNewestCopies([detail ?? unit, unit])[0].serial;
  }

  async function refetchSelection() {
    const selectedUnits = listRows(queryClient.getQueryData(queryKey));
    if (selectedUnits.length === 0) return createSelection([]);

    const { units } = await resolveCodes(selectedUnits.map(getLatestSerial));
    // The serial of an archived unit can have been given to another unit.
    const selectedIds = new Set(selectedUnits.map(({ id }) => id));
    return createSelection(units.filter(({ id }) => selectedIds.has(id)));
  }

  const query = useScreenQuery({ ...SELECTION_OPTIONS, queryKey, queryFn: refetchSelection, select: listRows });
  useEffect(() => {
    return () => queryClient.removeQueries({ queryKey: [SELECTION_RESOURCE, selectionId] });
  }, [queryClient, selectionId]);
  return { ...query, data: usePendingActionsAppliedToList(query.data, queryKeys.unit) };
}

function listIds(units) {
  return units.map(({ id }) => id);
}

function mapFieldByUnitId(units, fieldName) {
  return Object.fromEntries(units.map((unit) => [unit.id, unit[fieldName]]));
}

/** Each action takes the units first, and resolves with `{ succeededUnitIds, refusals }`. */
export function useBulkMutations() {
  const services = useServices();
  const sendWrite = useWrite();

  async function sendAction(name, units, fields) {
    const result = await sendWrite('post', `/bulk-actions/${name}`, { ...fields, unitIds: listIds(units) });
    // The next action may be offline, where it is checked against the downloaded units.
    services.refresher.scheduleRefresh({ resources: queryKeys.offlineManifest });
    return result;
  }

  function sendStageChange(name, units, fields) {
    return sendAction(name, units, { ...fields, fromStageByUnitId: mapFieldByUnitId(units, 'stage') });
  }

  function advanceUnits(allUnits, note) {
    return sendOrQueue(services, allUnits, {
      sendRequest: (units) =>
        sendStageChange('advance', units, { note, revertCountByUnitId: mapFieldByUnitId(units, 'revertCount') }),
      queueActions: (units) => queueAdvances(services, { units, note }),
    });
  }

  function tickItems(allUnits, itemIds) {
    return sendOrQueue(services, allUnits, {
      sendRequest: (units) => sendAction('tick-items', units, { itemIds }),
      queueActions: (units) => queueTicks(services, { units, itemIds }),
    });
  }

  function attachDocument(units, { type, file, onProgress }) {
    const data = { type, unitIds: JSON.stringify(listIds(units)) };
    return services.api.uploadFile({ url: '/bulk-actions/attach-document', data, file, onProgress });
  }

  return {
    advanceUnits,
    tickItems,
    attachDocument,
    addToShipment: (units, shipmentId) => sendAction('add-to-shipment', units, { shipmentId }),
    setSite: (units, siteId) => sendAction('set-site', units, { siteId }),
    assignEngineer: (units, engineerId) => sendAction('assign-engineer', units, { engineerId }),
    deliverDirect: (units, reason) => sendAction('deliver-direct', units, { reason }),
    revertUnits: (units, fields) => sendStageChange('revert', units, fields),
    archiveUnits: (units, reason) => sendAction('archive', units, { reason }),
  };
}

/** Returns `printLabels(units, paperSize)`, which ends in the system's print dialog. */
export function useLabelPrinter() {
  const { api } = useServices();
  const { printer } = useAdapters();
  return async function printLabels(units, paperSize) {
    const { html } = await postQuery(api, '/exports/label-sheets', { unitIds: listIds(units), paperSize });
    await printer.printPdf(await printer.renderPdf({ html, paperSize, marginMm: 0 }));
  };
}
