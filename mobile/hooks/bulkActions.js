// The selection of units for a bulk action, and the actions themselves.
import { MAX_OFFLINE_BATCH_SIZE } from '@cellhaul/domain';
import { router } from 'expo-router';
import { useEffect } from 'react';
import { useAdapters } from '../contexts/AppContext.js';
import { useServices } from '../contexts/UserContext.js';
import { queryKeys } from '../services/cache/queryKeys.js';
import { listRows } from '../services/cache/queryState.js';
import { queueAdvances, queueTicks, sendOrQueue } from '../services/queuedBulkActions.js';
import { useIdempotentRequest, useScreenQuery, useWrite } from './queries.js';
import { usePendingActionsAppliedToList } from './queue.js';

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
    queryClient.setQueryDefaults(queryKeys.allUnitSelections, SELECTION_OPTIONS);
    queryClient.setQueryData(queryKeys.unitSelection(selectionId), createSelection(units), { updatedAt: 0 });
    navigate({ pathname: '/units/selection', params: { selectionId } });
  };
}

/** Omits the units that are archived or outside the user's scope. */
async function fetchUnitsById(api, unitIds) {
  const requests = [];
  for (let index = 0; index < unitIds.length; index += MAX_OFFLINE_BATCH_SIZE) {
    requests.push(api.get('/offline/units', { unitIds: unitIds.slice(index, index + MAX_OFFLINE_BATCH_SIZE).join() }));
  }
  return (await Promise.all(requests)).flatMap(({ items }) => items);
}

/** The selected units are refetched like any list. A unit leaves the selection when it is archived or reassigned. */
export function useSelectedUnits(selectionId) {
  const { api, queryClient } = useServices();
  const resolveCodes = useCodeResolver();
  const queryKey = queryKeys.unitSelection(selectionId);

  async function refetchSelection() {
    const selectedUnits = listRows(queryClient.getQueryData(queryKey));
    if (selectedUnits.length === 0) return createSelection([]);

    const { units } = await resolveCodes(selectedUnits.map(({ serial }) => serial));
    const unitsById = new Map(units.map((unit) => [unit.id, unit]));
    // A serial can have been corrected, or given to another unit.
    const missingIds = listIds(selectedUnits).filter((id) => !unitsById.has(id));
    for (const unit of await fetchUnitsById(api, missingIds)) unitsById.set(unit.id, unit);
    return createSelection(selectedUnits.flatMap(({ id }) => unitsById.get(id) ?? []));
  }

  const query = useScreenQuery({ ...SELECTION_OPTIONS, queryKey, queryFn: refetchSelection, select: listRows });
  useEffect(() => {
    return () => queryClient.removeQueries({ queryKey: queryKeys.unitSelection(selectionId) });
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
  const sendIdempotently = useIdempotentRequest();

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
    return sendIdempotently([data, file.name, file.sizeBytes], (headers) =>
      services.api.uploadFile({ url: '/bulk-actions/attach-document', data, file, headers, onProgress }),
    );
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
