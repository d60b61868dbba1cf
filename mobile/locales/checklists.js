// Text for checklists, their photos and their templates.
import { canMarkNotApplicable, STAGE_NAMES } from '@cellhaul/domain';
import { formatDateTime, formatNumber, formatQuantity, joinDetails } from '../utils/formatting.js';
import { formatCount } from './common.js';

function describeLimits({ minimum, maximum, unitSymbol }) {
  if (minimum != null && maximum != null) return `${formatNumber(minimum)} to ${formatQuantity(maximum, unitSymbol)}`;
  if (minimum != null) return `At least ${formatQuantity(minimum, unitSymbol)}`;
  return maximum != null ? `At most ${formatQuantity(maximum, unitSymbol)}` : null;
}

export const checklistText = {
  title: 'Checklist',
  sectionTitle: 'Checklists',
  progress: (completeCount, itemCount) => `${completeCount} of ${itemCount} done`,
  openItems: (count) => formatCount(count, 'open item'),
  empty: { title: 'Nothing to check', message: 'This stage has no checklist items.' },
  blocked: (count) => `Finish ${formatCount(count, 'highlighted item')} before advancing`,
  readOnly: "Your role can read this stage's checklist, but not fill it in",
  stageLeft: 'The unit has left this stage. You can add to its checklist, but not remove from it.',
  problems: {
    failedReading: 'Reading failed',
    missingReading: 'Reading needed',
    missingPhoto: 'Photo needed',
    notTicked: 'Not ticked',
  },
  itemTitle: 'Checklist item',
  itemActions: 'Note, photo and more',
  addNote: 'Add note',
  editNote: 'Edit note',
  earlierNote: 'Earlier note',
  notApplicable: 'Not applicable',
  markNotApplicable: 'Mark not applicable',
  markApplicable: 'Mark as applicable again',
  history: 'Before the checklist was reset',
  resetAt: (time) => `Reset ${formatDateTime(time)}`,
};

export const readingText = {
  add: 'Add reading',
  retest: 'Retest',
  field: 'Reading',
  save: 'Save reading',
  limits: describeLimits,
  passed: 'Passed',
  failed: 'Failed',
  outsideLimits: 'Reading saved. It is outside the limits.',
  defectDescription: (item, value) =>
    `${item.text}: ${formatQuantity(value, item.measurement.unitSymbol)}. Required: ${describeLimits(item.measurement)}.`,
};

export const photoText = {
  takePhoto: 'Take photo',
  chooseFromLibrary: 'Choose from library',
  position: (index, count) => `Photo ${index + 1} of ${count}`,
  previous: 'Previous photo',
  next: 'Next photo',
  remove: 'Remove photo',
  loadFailed: "The full-size photo couldn't be loaded. It needs a connection.",
  removeQuestion: {
    title: 'Remove this photo?',
    message: 'It will no longer count as evidence.',
    confirmLabel: 'Remove',
  },
};

export const templateText = {
  title: 'Checklist templates',
  hint: 'What is checked at each stage',
  itemCount: (count) => formatCount(count, 'item'),
  requirements: (item) =>
    joinDetails(
      item.photoRequired && 'Photo',
      item.measurement && (describeLimits(item.measurement) ?? `Reading in ${item.measurement.unitSymbol}`),
      canMarkNotApplicable(item) && 'Can be not applicable',
    ),
  historyNotice: 'Changes apply to work that is still to do. Completed entries keep their text and limits.',
  add: 'Add item',
  addTo: (stage) => `New ${STAGE_NAMES[stage]} item`,
  edit: 'Edit item',
  moveUp: (text) => `Move up: ${text}`,
  moveDown: (text) => `Move down: ${text}`,
  text: 'What must be checked',
  photoRequired: 'Needs a photo',
  allowsNotApplicable: 'Can be marked not applicable',
  allowsNotApplicableHint: 'A reason then completes the item.',
  hasMeasurement: 'Needs a reading',
  unitSymbol: 'Unit of measurement',
  unitSymbolHint: 'Such as MΩ, N·m or %',
  minimum: 'Minimum',
  maximum: 'Maximum',
  retire: 'Retire item',
  retired: 'Item retired',
  retireQuestion: {
    title: 'Retire this item?',
    message: "It leaves the checklist for every unit. Existing entries are kept. This can't be undone.",
    confirmLabel: 'Retire',
  },
};
