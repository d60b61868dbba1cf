// Text for the unit screens.
import { getNextStage, getPreviousStage, getStageIndex, STAGE_NAMES, STAGES } from '@cellhaul/domain';
import { userText } from './accounts.js';
import { formatCount } from './common.js';

export const unitListText = {
  title: 'Units',
  search: 'Search serial, model or site',
  stage: 'Stage',
  allStages: 'All stages',
  allSites: 'All sites',
  archived: 'Archived',
  empty: 'No units yet',
  emptyAtStage: (stage) => `No units at ${STAGE_NAMES[stage]}`,
  emptyHint: "Scan a unit's label or type in its details.",
  emptyHintWithoutPermission: 'Units appear here once they are registered.',
  emptyHintForEngineer: 'Units appear here once they are assigned to you.',
};

export const unitText = {
  title: 'Unit',
  fields: {
    serial: 'Serial number',
    qrCode: 'Label code',
    model: 'Model',
    capacityKwh: 'Capacity',
    powerKw: 'Power',
    chemistry: 'Chemistry',
    manufactureDate: 'Manufacture date',
    siteName: 'Site',
    sitePosition: 'Position on site',
    assignedEngineerName: 'Engineer',
  },
  newUnit: 'New unit',
  register: 'Register unit',
  registered: (serial) => `${serial} registered`,
  edit: 'Edit unit',
  scanLabel: 'Scan label',
  labelScanned: 'Label scanned',
  notUnitLabel: "This label doesn't identify a single unit, so it isn't stored",
  serialAsCode: 'Same as the serial number',
  labelCodeHint: 'Scanning this code opens the unit. Tap to scan a label.',
  sitePositionHint: 'As on the drawings, such as Pad B-07',
  specifications: 'Specifications',
  passport: 'Battery passport',
  deployment: 'Deployment',
  noSite: 'No site',
  setSite: 'Set site',
  siteChanged: 'Site changed',
  unassigned: 'No engineer',
  sitePrompt: 'This unit has been dispatched without a site',
  engineerPrompt: 'This unit has been dispatched without an engineer',
  archive: 'Archive unit',
  archiveExplanation:
    "It leaves all lists and counts, and its serial becomes free. Its history is kept. This can't be undone.",
  archived: (serial) => `${serial} archived`,
  archivedNotice: (reason) => `Archived: ${reason}`,
};

export const stageText = {
  history: 'Stage history',
  position: (stage) => `Stage ${getStageIndex(stage) + 1} of ${STAGES.length}`,
  advance: (stage) => `Advance to ${STAGE_NAMES[getNextStage(stage)]}`,
  advanceExplanation: ({ serial, stage }) => `${serial} leaves ${STAGE_NAMES[stage]}. Only a manager can step it back.`,
  confirmAdvance: 'Advance stage',
  moved: (serial, stage) => `${serial} moved to ${STAGE_NAMES[stage]}`,
  revert: (stage) => `Step back to ${STAGE_NAMES[getPreviousStage(stage)]}`,
  confirmRevert: 'Step back',
  resetChecklist: "Reset that stage's checklist",
  resetChecklistHint: 'For work that must be redone. The old entries stay as history.',
  steppedBack: (stage) => `Stepped back to ${STAGE_NAMES[stage]}`,
  movedWithShipment: (reference) => `With shipment ${reference}`,
  itemsLeftOpen: (count) => `${formatCount(count, 'checklist item')} open at the time`,
};

export const assignmentText = {
  action: 'Assign',
  title: 'Assign engineer',
  search: 'Search engineers',
  empty: { title: 'No engineers yet', message: 'An admin can invite them from Profile.' },
  assigned: (name) => (name ? `Assigned to ${name}` : 'Assignment removed'),
  reassignmentWarning: ({ name, lastActiveAt }, currentTime) =>
    `${name} has this unit. ${userText.lastSynced(lastActiveAt, currentTime)}. If you reassign it, any unsent work waits on their phone until it is assigned back.`,
};

export const auditText = {
  title: 'Change history',
  empty: {
    title: 'No changes yet',
    message: 'Edits, assignments, checklist entries and document decisions appear here.',
  },
  actions: {
    'unit.update': 'Unit edited',
    'unit.assign': 'Assignment changed',
    'unit.archive': 'Unit archived',
    'checklist.update': 'Checklist item changed',
    'checklist.reset': 'Checklist reset',
    'photo.add': 'Photo added',
    'photo.remove': 'Photo removed',
    'document.upload': 'Document added',
    'document.review': 'Document reviewed',
    'defect.report': 'Defect reported',
    'defect.update': 'Defect changed',
    'acceptance.sign': 'Accepted by the client',
  },
  fields: {
    ...unitText.fields,
    archiveReason: 'Reason',
    stage: 'Stage',
    done: 'Ticked',
    note: 'Note',
    notApplicableReason: 'Not applicable',
    measuredValue: 'Reading',
    type: 'Type',
    status: 'Status',
    rejectReason: 'Reason',
    isBlocking: 'Blocking',
    resolutionNote: 'Resolution',
  },
  values: { true: 'yes', false: 'no', null: 'none' },
};
