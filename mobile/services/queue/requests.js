// The API request for each kind of pending action.
import { getPhotoUrl } from '@cellhaul/domain';

const ENDPOINTS_BY_KIND = {
  updateEntry: () => ['put', '/checklist-entries'],
  addChecklistPhoto: () => ['post', '/checklist-photos'],
  removePhoto: ({ photoId }) => ['delete', getPhotoUrl(photoId)],
  uploadDocument: ({ unitId }) => ['post', `/units/${unitId}/documents`],
  advanceUnit: ({ unitId }) => ['post', `/units/${unitId}/advance`],
  reportDefect: ({ unitId }) => ['post', `/units/${unitId}/defects`],
  addDefectPhoto: ({ defectId }) => ['post', `/defects/${defectId}/photos`],
  resolveDefect: ({ defectId }) => ['post', `/defects/${defectId}/resolve`],
  addCheckpoint: ({ shipmentId }) => ['post', `/shipments/${shipmentId}/checkpoints`],
  addReceipt: ({ shipmentId }) => ['post', `/shipments/${shipmentId}/receipts`],
};

/** The server stores the record under the action's id, with the time at which the work was done. */
export function createActionRequest({ id, kind, payload, createdAt, templateItem }) {
  const [method, url] = ENDPOINTS_BY_KIND[kind](payload);
  const idField = kind === 'updateEntry' ? 'readingId' : 'id';
  // The server refuses a reading whose item has changed to another unit of measurement since.
  const readingFields = payload.measuredValue != null && { unitSymbol: templateItem.measurement?.unitSymbol };
  const data = { [idField]: id, at: createdAt, itemUpdatedAt: templateItem?.updatedAt, ...readingFields, ...payload };
  return { method, url, data: method === 'delete' ? undefined : data, headers: { 'Idempotency-Key': id } };
}
