// Text for unsent work.
import { DOCUMENT_TYPE_NAMES, getNextStage, STAGE_NAMES } from '@cellhaul/domain';
import { formatPercent, formatQuantity, joinDetails } from '../utils/formatting.js';
import { formatCount } from './common.js';

function describeEntryUpdate({ payload: { done, note, measuredValue, notApplicableReason }, templateItem }) {
  if (measuredValue !== undefined)
    return `Reading: ${formatQuantity(measuredValue, templateItem.measurement.unitSymbol)}`;
  if (notApplicableReason) return `Not applicable: ${notApplicableReason}`;
  if (notApplicableReason === null) return 'Marked as applicable';
  if (note !== undefined) return note ? `Note: ${note}` : 'Note removed';
  return done ? 'Ticked' : 'Tick removed';
}

const DESCRIBERS_BY_KIND = {
  updateEntry: describeEntryUpdate,
  addChecklistPhoto: () => 'Photo',
  removePhoto: () => 'Photo removed',
  uploadDocument: ({ payload, file }) => `${DOCUMENT_TYPE_NAMES[payload.type]}: ${file.name}`,
  advanceUnit: ({ payload }) => joinDetails(`Advance to ${STAGE_NAMES[getNextStage(payload.fromStage)]}`, payload.note),
  reportDefect: ({ payload }) => `Defect: ${payload.description}`,
  addDefectPhoto: () => 'Photo of a defect',
  resolveDefect: ({ payload }) => `Defect resolved: ${payload.note}`,
  addCheckpoint: ({ payload }) => joinDetails(`Checkpoint: ${payload.location}`, payload.note),
  addReceipt: ({ payload }) => `Receipt of ${formatCount(payload.receivedUnitIds.length, 'unit')}`,
};

export const queueText = {
  title: 'Unsent work',
  describeAction: (action) => DESCRIBERS_BY_KIND[action.kind](action),
  unsentCount: (count) => `${count} unsent`,
  summary({ unsentCount, failedCount, hasLoadFailed }) {
    if (hasLoadFailed) return queueText.unreadable.title;
    if (failedCount > 0) return `${formatCount(failedCount, 'change')} couldn't be sent`;
    return unsentCount > 0 ? 'Sends by itself when you have a signal' : 'Everything has been sent';
  },
  empty: {
    title: 'Everything has been sent',
    message: 'Work that you do without a signal waits here until it can be sent.',
  },
  unreadable: { title: "Couldn't be read", message: 'Try again, or close Cellhaul and open it again.' },
  waiting: 'Waiting to send',
  sending: 'Sending',
  uploading: (fraction) => `Uploading ${formatPercent(fraction)}`,
  notSent: 'Not sent',
  blocked: "Waits for an earlier change that wasn't sent",
  retrying: "The server didn't take it. Trying again by itself.",
  interrupted: 'The connection keeps dropping while this is sent. Trying again by itself.',
  fileMissing: 'The file is no longer on this phone',
  sendFailed: "This phone couldn't send it. Try again.",
  retryAll: 'Retry all',
  discard: 'Discard',
  discardQuestion: {
    title: 'Discard this change?',
    message: "It is deleted from this phone, with any photo or file, and won't be sent. This can't be undone.",
    confirmLabel: 'Discard change',
  },
  loadFailed: "Your unsent work couldn't be read. Nothing has been deleted.",
  conflict: (serial, fromStage, reason) =>
    `${serial} wasn't moved to ${STAGE_NAMES[getNextStage(fromStage)]}. ${reason}`,
};
