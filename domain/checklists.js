// Checklist completion rules: which items apply to a unit, and what each still lacks.
import { getNextStage, hasLeftStage } from './stages.js';

/** The limits of `measurement` are inclusive, and each is optional. */
export function isWithinLimits(value, measurement) {
  return value >= (measurement?.minimum ?? -Infinity) && value <= (measurement?.maximum ?? Infinity);
}

export function hasFailedReading(entry) {
  return entry?.measuredValue != null && !isWithinLimits(entry.measuredValue, entry.item.measurement);
}

export function canMarkNotApplicable(item) {
  return item.allowsNotApplicable && !item.photoRequired;
}

/** Whether a tick alone completes `item`. */
export function isTickOnlyItem(item) {
  return !item.photoRequired && !item.measurement;
}

/** Returns the fields of `templateItem` that an entry stores, so that a template edit does not change history. */
export function createItemSnapshot({ text, photoRequired, measurement, allowsNotApplicable }) {
  return { text, photoRequired, measurement, allowsNotApplicable };
}

/** Whether `entry` holds a tick, a "not applicable" or a reading, rather than only a note or photos. */
export function hasResult(entry) {
  return Boolean(entry?.done || entry?.notApplicableReason) || entry?.measuredValue != null;
}

/** Returns `templateItem` with the text and requirements that applied when the result in `entry` was recorded. */
export function getEffectiveItem(templateItem, entry) {
  return hasResult(entry) ? { ...templateItem, ...entry.item } : templateItem;
}

/** Returns what the item lacks: any of 'failedReading', 'missingReading', 'missingPhoto' and 'notTicked'. */
export function findItemProblems(templateItem, entry) {
  const problems = hasFailedReading(entry) ? ['failedReading'] : [];
  // "Not applicable" waives the requirements, but never a reading that was taken and failed.
  if (entry?.notApplicableReason) return problems;

  const item = getEffectiveItem(templateItem, entry);
  if (item.measurement && entry?.measuredValue == null) problems.push('missingReading');
  if (item.photoRequired && !entry?.photoUrls.length) problems.push('missingPhoto');
  if (!entry?.done) problems.push('notTicked');
  return problems;
}

export function isItemComplete(templateItem, entry) {
  return findItemProblems(templateItem, entry).length === 0;
}

/** An item is not required once it is retired, or when it was added after the unit left its stage. */
function isItemRequired(unit, templateItem) {
  const { stage, retiredAt, createdAt } = templateItem;
  if (retiredAt) return false;
  if (!hasLeftStage(unit, stage)) return true;

  const exitEvent = unit.stageEvents.findLast(
    (event) => event.fromStage === stage && event.toStage === getNextStage(stage),
  );
  return !exitEvent || createdAt <= exitEvent.recordedAt;
}

/**
 * Returns one `{ item, templateItem, entry, problems }` row for each item of `stage` that `unit` requires or has an
 * entry for. `unit` needs `checklistEntries`, and `stageEvents` when it has left `stage`.
 */
export function getChecklistRows(unit, templateItems, stage = unit.stage) {
  return templateItems
    .filter((templateItem) => templateItem.stage === stage)
    .flatMap((templateItem) => {
      const entry = unit.checklistEntries.find(({ itemId }) => itemId === templateItem.id);
      const isRequired = isItemRequired(unit, templateItem);
      if (!isRequired && !entry) return [];

      const problems = isRequired ? findItemProblems(templateItem, entry) : [];
      return [{ item: getEffectiveItem(templateItem, entry), templateItem, entry, problems }];
    });
}

/** Returns the items of `stage` that `unit` has not completed. At its current stage, they block the advance. */
export function findIncompleteItems(unit, templateItems, stage = unit.stage) {
  return getChecklistRows(unit, templateItems, stage)
    .filter(({ problems }) => problems.length > 0)
    .map(({ item }) => item);
}
