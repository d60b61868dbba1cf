// Text for selecting many units and acting on them.
import { STAGE_NAMES } from '@cellhaul/domain';
import { formatNumber } from '../utils/formatting.js';
import { userText } from './accounts.js';
import { formatCount, formatShortList } from './common.js';

const MAX_LISTED_CODE_COUNT = 20;

export const selectionText = {
  title: (count) => `${formatCount(count, 'unit')} selected`,
  select: 'Select units',
  stopSelecting: 'Stop selecting',
  selectAll: 'Select all',
  tooManyUnits: (limit) => `More than ${formatNumber(limit)} units match. Narrow the filters first.`,
  proceed: (count) => `Continue with ${formatNumber(count)}`,
  paste: 'Paste serials',
  pasteField: 'Serial numbers',
  pasteHint: 'Separated by lines, spaces or commas',
  findUnits: 'Find units',
  unresolvedCodes: (codes) => `Not found among your units: ${formatShortList(codes, MAX_LISTED_CODE_COUNT)}`,
  empty: { title: 'No units selected', message: 'Select units in the Units list, or scan several.' },
};

export const bulkActionText = {
  action: 'Bulk actions',
  advance: 'Advance one stage',
  chooseStage: 'The selected units are at different stages. Choose which to move.',
  unitsAtStage: (count, stage) => `${formatCount(count, 'unit')} now at ${STAGE_NAMES[stage]}`,
  advanceExplanation: (stage) =>
    `Each selected unit at ${STAGE_NAMES[stage]} moves if its checklist is finished and nothing blocks it. Any that can't move are listed afterwards.`,
  confirmAdvance: (count) => `Advance ${formatCount(count, 'unit')}`,
  tickItems: 'Tick items',
  tickExplanation: 'Items that need a photo or a reading are done unit by unit.',
  confirmTicks: (count) => `Tick for ${formatCount(count, 'unit')}`,
  addToShipment: 'Add to shipment',
  noPlannedShipments: { title: 'No planned shipments', message: 'Create one, then choose it here.' },
  otherDestination: 'Goes to another site',
  reassignmentWarning: ({ name, lastActiveAt }, currentTime) =>
    `${name} has units in this selection. ${userText.lastSynced(lastActiveAt, currentTime)}. If you reassign them, any unsent work waits on that phone until they are assigned back.`,
  attachDocument: 'Attach document',
  deliverDirect: 'Delivered direct',
  deliverDirectExplanation:
    'For a load that goes by road straight to site. The transit, port and warehouse items are marked not applicable with your reason, and the units move to Dispatched.',
  confirmDeliverDirect: 'Mark as delivered direct',
  revert: 'Step back one stage',
  archive: 'Archive',
  archiveExplanation:
    "They leave all lists and counts, and their serials become free. Their history is kept. This can't be undone.",
  confirmArchive: (count) => `Archive ${formatCount(count, 'unit')}`,
  succeeded: (count) => `Done for ${formatCount(count, 'unit')}`,
  opened: 'Opened',
  refused: (count) => `${formatCount(count, 'unit')} refused`,
};

export const labelText = {
  print: 'Print labels',
  paperSizes: { A4: 'A4 sheets', Letter: 'US Letter sheets' },
  scaleHint: 'Print at 100% size, so that the labels line up.',
};

export const scanSessionText = {
  modes: { select: 'Select many', register: 'Register many' },
  hint: 'Scan one label after another',
  resumed: 'Continuing with your earlier scans',
  added: ({ label, isUnchecked }) => (isUnchecked ? `${label} added, to be checked when you finish` : `${label} added`),
  removed: (label) => `${label} removed`,
  repeated: (label) => `${label} was already scanned`,
  problem: (label, reason) => `${label}: ${reason}`,
  scanCount: (count) => `${formatNumber(count)} scanned`,
  undo: 'Undo',
  review: 'Review scans',
  removeScan: (label) => `Remove ${label}`,
  clear: 'Clear all scans',
  clearQuestion: {
    title: 'Clear all scans?',
    message: 'You would have to scan the units again.',
    confirmLabel: 'Clear',
  },
  noScans: 'Nothing scanned yet',
  finish: 'Finish',
  load: 'Scan to load',
  loadTitle: (reference) => `Load ${reference}`,
  alreadyRegistered: 'Already registered',
  noSerial: 'No valid serial number on this label',
  registerUnits: (count) => `Register ${formatCount(count, 'unit')}`,
  sharedFields: 'Shared details',
  sharedFieldsHint: 'These apply to every scanned unit. Where the labels differ, each keeps its own value.',
};

export const receiptText = {
  action: 'Receive',
  title: (reference) => `Receive ${reference}`,
  sectionTitle: 'Receipts',
  detailTitle: 'Receipt',
  notInShipment: 'Not in this shipment',
  receivedOf: (count, totalCount) => `${formatNumber(count)} of ${formatNumber(totalCount)} received`,
  received: (count) => `${formatNumber(count)} received`,
  missing: (count) => `${formatNumber(count)} missing`,
  unexpected: (count) => `${formatNumber(count)} unexpected`,
  save: 'Save receipt',
  saved: 'Receipt saved',
};
