// The selection of units for a bulk action, and the actions themselves.
import { useQueryClient } from '@tanstack/react-query';
import { router } from 'expo-router';
import { useAdapters } from '../contexts/AppContext.js';
import { useServices } from '../contexts/UserContext.js';
import { queryKeys } from '../services/cache/queryKeys.js';
import { queueAdvances, queueTicks } from '../services/queuedBulkActions.js';
import { useScreenQuery, useWrite } from './queries.js';
import { isUnsent, usePendingActionsAppliedToList } from './queue.js';

const SELECTION_KEY = ['unitSelection'];

/** Returns `unit` without the nested lists that a unit detail has. */
export function toUnitSummary(unit) {
  return Object.fromEntries(Object.entries(unit).filter(([, value]) => !Array.isArray(value)));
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
  const queryClient = useQueryClient();
  return function openSelection(units, navigate = router.push) {
    queryClient.setQueryData(SELECTION_KEY, units.map(toUnitSummary));
    navigate('/units/selection');
  };
}

/** The selected units are refetched like any list, so that each action starts from their current stages. */
export function useSelectedUnits() {
  const queryClient = useQueryClient();
  const resolveCodes = useCodeResolver();

  async function refetchUnits() {
    const serials = queryClient.getQueryData(SELECTION_KEY)?.map(({ serial }) => serial) ?? [];
    return serials.length > 0 ? (await resolveCodes(serials)).units : [];
  }

  const query = useScreenQuery({ queryKey: SELECTION_KEY, queryFn: refetchUnits });
  return { ...query, data: usePendingActionsAppliedToList(query.data, queryKeys.unit) };
}

/** Each action resolves with `{ succeededUnitIds, refusals }`. */
export function useBulkMutations(units) {
  const services = useServices();
  const sendWrite = useWrite();
  const unitIds = units.map(({ id }) => id);
  const mapUnitField = (fieldName) => Object.fromEntries(units.map((unit) => [unit.id, unit[fieldName]]));
  const sendAction = (name, fields) => sendWrite('post', `/bulk-actions/${name}`, { ...fields, unitIds });

  /** A request would overtake the units' unsent work, so ticks and advances then join the queue, as they do offline. */
  function isQueueNeeded() {
    const isSelected = ({ payload }) => unitIds.includes(payload.unitId);
    return !services.connection.isOnline() || services.queue.getActions().filter(isUnsent).some(isSelected);
  }

  function advanceUnits(note) {
    if (isQueueNeeded()) return queueAdvances(services, { units, note });
    return sendAction('advance', {
      note,
      fromStageByUnitId: mapUnitField('stage'),
      revertCountByUnitId: mapUnitField('revertCount'),
    });
  }

  function tickItems(itemIds) {
    return isQueueNeeded() ? queueTicks(services, { units, itemIds }) : sendAction('tick-items', { itemIds });
  }

  return {
    advanceUnits,
    tickItems,
    addToShipment: (shipmentId) => sendAction('add-to-shipment', { shipmentId }),
    setSite: (siteId) => sendAction('set-site', { siteId }),
    assignEngineer: (engineerId) => sendAction('assign-engineer', { engineerId }),
    deliverDirect: (reason) => sendAction('deliver-direct', { reason }),
    revertUnits: (fields) => sendAction('revert', { ...fields, fromStageByUnitId: mapUnitField('stage') }),
    archiveUnits: (reason) => sendAction('archive', { reason }),
    attachDocument: ({ type, file, onProgress }) =>
      services.api.uploadFile({
        url: '/bulk-actions/attach-document',
        data: { type, unitIds: JSON.stringify(unitIds) },
        file,
        onProgress,
      }),
  };
}

/** Returns `printLabels(units, paperSize)`, which ends in the system's print dialog. */
export function useLabelPrinter() {
  const { api } = useServices();
  const { printer } = useAdapters();
  return async function printLabels(units, paperSize) {
    const { html } = await postQuery(api, '/exports/label-sheets', { unitIds: units.map(({ id }) => id), paperSize });
    await printer.printPdf(await printer.renderPdf({ html, paperSize, marginMm: 0 }));
  };
}
