// Queries and mutations for shipments.
import { useStore } from 'zustand';
import { useServices } from '../contexts/UserContext.js';
import { queryKeys } from '../services/cache/queryKeys.js';
import { filterShipments, selectNewestCopies } from '../utils/listFilters.js';
import { getRecordUrl, useListQuery, useScreenQuery, useWrite } from './queries.js';
import { usePendingActionsApplied, usePendingActionsAppliedToList } from './queue.js';

/** Without a connection, the filters are applied to the shipments on the phone. */
export function useShipmentList(filters) {
  const { queryClient } = useServices();
  const query = useListQuery({
    url: '/shipments',
    filters,
    filterOffline(rows) {
      const details = queryClient.getQueriesData({ queryKey: queryKeys.allShipments }).map(([, shipment]) => shipment);
      return filterShipments(selectNewestCopies([...rows, ...details.filter(Boolean)]), filters);
    },
  });
  return { ...query, data: usePendingActionsAppliedToList(query.data, queryKeys.shipment) };
}

export function useShipment(shipmentId) {
  const options = { queryKey: queryKeys.shipment(shipmentId), url: getRecordUrl('/shipments', shipmentId) };
  const query = usePendingActionsApplied(useScreenQuery(options));
  const units = usePendingActionsAppliedToList(query.data?.units, queryKeys.unit);
  return { ...query, data: query.data && { ...query.data, units } };
}

/** Returns the `{ id, reference }` of the shipment that receives the phone's position, or null. */
export function useSharedShipment() {
  return useStore(useServices().positionSharing.store, ({ shipment }) => shipment);
}

export function useShipmentMutations() {
  const sendWrite = useWrite();
  const { queue } = useServices();

  function enqueueShipmentAction(kind, { id, reference }, fields) {
    return queue.enqueueAction({ kind, subject: reference, payload: { ...fields, shipmentId: id } });
  }

  return {
    addCheckpoint: (shipment, fields) => enqueueShipmentAction('addCheckpoint', shipment, fields),
    addReceipt: (shipment, fields) => enqueueShipmentAction('addReceipt', shipment, fields),
    createShipment: (fields) => sendWrite('post', '/shipments', fields),
    updateShipment: ({ id }, changes) => sendWrite('patch', `/shipments/${id}`, changes),
    addUnits: ({ id }, unitIds) => sendWrite('post', `/shipments/${id}/units`, { unitIds }),
    removeUnit: ({ id }, unitId) => sendWrite('delete', `/shipments/${id}/units/${unitId}`),
    changeStatus: ({ id }, status) => sendWrite('post', `/shipments/${id}/status`, { status }),
    createTrackingToken: ({ id }) => sendWrite('post', `/shipments/${id}/tracking-token`),
    revokeTrackingToken: ({ id }) => sendWrite('delete', `/shipments/${id}/tracking-token`),
  };
}
