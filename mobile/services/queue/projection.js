// Applies pending actions to a unit or shipment detail. An action that the record already contains has no effect.
import { applyEntryUpdate, getCheckpointStatus, getNextStage, getPhotoUrl } from '@cellhaul/domain';

function appendOnce(records, record) {
  return records.some(({ id }) => id === record.id) ? records : [...records, record];
}

function appendPhoto(record, photoId) {
  return { ...record, photoUrls: [...new Set([...record.photoUrls, getPhotoUrl(photoId)])] };
}

/** `getUpdatedEntry` receives undefined when the item has no entry yet. */
function replaceEntry(unit, { templateItem }, getUpdatedEntry) {
  const entry = unit.checklistEntries.find(({ itemId }) => itemId === templateItem.id);
  const otherEntries = unit.checklistEntries.filter((other) => other !== entry);
  return { ...unit, checklistEntries: [...otherEntries, getUpdatedEntry(entry)].filter(Boolean) };
}

function replaceDefect(unit, defectId, getUpdatedDefect) {
  return {
    ...unit,
    defects: unit.defects.map((defect) => (defect.id === defectId ? getUpdatedDefect(defect) : defect)),
  };
}

function createAttributedRecord({ id, createdAt, payload }, user) {
  return { id, byUserId: user.id, byUserName: user.name, at: createdAt, ...payload };
}

function applyActionToEntry(entry, { id, createdAt, payload, templateItem }, user) {
  return applyEntryUpdate({ user, templateItem, entry, update: { ...payload, readingId: id, at: createdAt } });
}

const PROJECTIONS_BY_KIND = {
  updateEntry: (unit, action, user) => replaceEntry(unit, action, (entry) => applyActionToEntry(entry, action, user)),

  addChecklistPhoto: (unit, action, user) =>
    replaceEntry(unit, action, (entry) => appendPhoto(applyActionToEntry(entry, action, user), action.id)),

  removePhoto(unit, action) {
    const isKept = (url) => url !== getPhotoUrl(action.payload.photoId);
    return replaceEntry(unit, action, (entry) => entry && { ...entry, photoUrls: entry.photoUrls.filter(isKept) });
  },

  uploadDocument(unit, { id, createdAt, payload, file }, user) {
    if (unit.documents.some((document) => document.id === id)) return unit;
    const document = {
      ...payload,
      id,
      status: 'Pending',
      fileUrl: `/documents/${id}/file`,
      fileName: file.name,
      contentType: file.mimeType,
      sizeBytes: file.sizeBytes,
      uploadedBy: user.id,
      uploadedByName: user.name,
      uploadedAt: createdAt,
    };
    return { ...unit, documents: [document, ...unit.documents] };
  },

  advanceUnit(unit, action, user) {
    const { fromStage, revertCount } = action.payload;
    if (unit.stage !== fromStage || unit.revertCount !== revertCount) return unit;

    const toStage = getNextStage(fromStage);
    const stageEvent = { ...createAttributedRecord(action, user), toStage, recordedAt: action.createdAt };
    return {
      ...unit,
      stage: toStage,
      stageEnteredAt: action.createdAt,
      stageEvents: [...unit.stageEvents, stageEvent],
    };
  },

  reportDefect(unit, { id, createdAt, payload }, user) {
    const defect = { ...payload, id, status: 'Open', photoUrls: [], reportedByName: user.name, reportedAt: createdAt };
    return { ...unit, defects: appendOnce(unit.defects, defect) };
  },

  addDefectPhoto: (unit, { id, payload }) => replaceDefect(unit, payload.defectId, (defect) => appendPhoto(defect, id)),

  resolveDefect(unit, { createdAt, payload }, user) {
    const changes = {
      status: 'Resolved',
      resolutionNote: payload.note,
      resolvedByName: user.name,
      resolvedAt: createdAt,
    };
    return replaceDefect(unit, payload.defectId, (defect) =>
      defect.status === 'Open' ? { ...defect, ...changes } : defect,
    );
  },

  addCheckpoint(shipment, action, user) {
    if (shipment.checkpoints.some(({ id }) => id === action.id)) return shipment;
    const status = getCheckpointStatus(shipment, action.payload);
    const checkpoint = { ...createAttributedRecord(action, user), status };
    const statusChange = status && { status, statusChangedAt: checkpoint.at };
    return { ...shipment, ...statusChange, checkpoints: [...shipment.checkpoints, checkpoint] };
  },

  addReceipt(shipment, action, user) {
    const receivedIds = new Set(action.payload.receivedUnitIds);
    const missingUnitIds = shipment.units.map(({ id }) => id).filter((id) => !receivedIds.has(id));
    const receipt = { ...createAttributedRecord(action, user), missingUnitIds };
    return { ...shipment, receipts: appendOnce(shipment.receipts, receipt) };
  },
};

/** Returns `record` as it will be once the server has applied `actions`, which `user` queued for it. */
export function applyPendingActions(record, actions, user) {
  return actions
    .filter(({ status }) => status !== 'conflict')
    .reduce((result, action) => PROJECTIONS_BY_KIND[action.kind](result, action, user), record);
}

const lastProjectionsByRecord = new WeakMap();

/**
 * Like `applyPendingActions`, but applies only the actions that were added since the last call for `record`.
 * A list row lacks the nested lists that a projection reads; its cached `detail` supplies them.
 */
export function projectRecord({ record, detail, actions, user }) {
  if (actions.length === 0) return record;
  const last = lastProjectionsByRecord.get(record);
  const isReusable =
    last?.user === user && last.detail === detail && last.actions.every((action, index) => action === actions[index]);
  const result = isReusable
    ? applyPendingActions(last.result, actions.slice(last.actions.length), user)
    : applyPendingActions({ ...detail, ...record }, actions, user);
  lastProjectionsByRecord.set(record, { detail, actions, user, result });
  return result;
}
