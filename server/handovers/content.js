// Selects what a handover prints from a unit's record. The hash of this content is the handover's revision.
import {
  findDraftReasons,
  getChecklistRows,
  getPhotoUrl,
  getStageIndex,
  hasFailedReading,
  isWithinLimits,
} from '@cellhaul/domain';

const PHOTOS_PER_ROW = 4;

const UNIT_FIELDS = ['serial', 'model', 'capacityKwh', 'powerKw', 'chemistry', 'manufactureDate', 'stage'];
const SITE_FIELDS = ['siteName', 'siteRegion', 'sitePosition', 'coordinates', 'assignedEngineerName'];
const DEFECT_FIELDS = ['description', 'isBlocking', 'status', 'resolutionNote'];
const DEFECT_HISTORY_FIELDS = [
  'reportedByName',
  'reportedAt',
  'resolvedByName',
  'resolvedAt',
  'closedByName',
  'closedAt',
];
const DOCUMENT_FIELDS = ['type', 'fileName', 'sha256', 'status', 'rejectReason'];
const DOCUMENT_HISTORY_FIELDS = ['uploadedByName', 'uploadedAt', 'reviewedByName', 'reviewedAt'];

const PROBLEM_NAMES = {
  failedReading: 'reading outside its limits',
  missingReading: 'no reading',
  missingPhoto: 'no photo',
  notTicked: 'not confirmed',
};

function pickFields(record, fieldNames) {
  return Object.fromEntries(fieldNames.map((fieldName) => [fieldName, record[fieldName]]));
}

/** Returns the elements of `unit.photos` that `photoUrls` name, in that order. */
export function findPhotos(unit, photoUrls) {
  return photoUrls.map((url) => unit.photos.find(({ id }) => getPhotoUrl(id) === url));
}

function buildPhotoRows(unit, photoUrls) {
  const photos = findPhotos(unit, photoUrls).map((photo) => pickFields(photo, ['thumbnailSha256', 'byUserName', 'at']));
  return Array.from({ length: Math.ceil(photos.length / PHOTOS_PER_ROW) }, (_, rowIndex) =>
    photos.slice(rowIndex * PHOTOS_PER_ROW, (rowIndex + 1) * PHOTOS_PER_ROW),
  );
}

function countChecks(rows) {
  const completeCount = rows.filter(({ problems }) => problems.length === 0).length;
  return { completeCount, totalCount: rows.length, hasOpenItems: completeCount < rows.length };
}

/** Omits the rows of items that are no longer required and were never completed, which must not read as done. */
function getPrintedRows(unit, templateItems, stage) {
  return getChecklistRows(unit, templateItems, stage).filter(
    ({ entry, problems }) => problems.length > 0 || entry.done || entry.notApplicableReason,
  );
}

function buildTimeline(unit, templateItems) {
  return unit.stageEvents.map((event) => {
    const isLastVisit = event === unit.stageEvents.findLast(({ toStage }) => toStage === event.toStage);
    const hasChecks = isLastVisit && event.toStage !== 'ActiveOperation';
    return {
      ...pickFields(event, ['toStage', 'byUserName', 'at', 'note']),
      isRevert: getStageIndex(event.toStage) < getStageIndex(event.fromStage),
      shipmentReference: unit.shipments.find(({ id }) => id === event.shipmentId)?.reference,
      checks: hasChecks ? countChecks(getPrintedRows(unit, templateItems, event.toStage)) : null,
    };
  });
}

function getCheckResult({ entry, problems }) {
  if (hasFailedReading(entry)) return 'Fail';
  if (problems.length > 0) return 'Open';
  return entry.notApplicableReason ? 'N/A' : 'Done';
}

function buildCheck(unit, { item, entry, problems }, index) {
  return {
    number: index + 1,
    text: item.text,
    result: getCheckResult({ entry, problems }),
    problemText: problems.map((problem) => PROBLEM_NAMES[problem]).join(', '),
    ...(entry && pickFields(entry, ['notes', 'notApplicableReason', 'byUserName', 'at'])),
    latestReading: entry?.readings.at(-1),
    photoRows: buildPhotoRows(unit, entry?.photoUrls ?? []),
  };
}

/** A reading with no limits has passed nothing, so it is only "Recorded". */
function getReadingResult({ value, measurement }) {
  if (measurement.minimum == null && measurement.maximum == null) return 'Recorded';
  return isWithinLimits(value, measurement) ? 'Pass' : 'Fail';
}

function buildMeasurement({ stage, item, notes, readings, supersededAt }) {
  return {
    stage,
    text: item.text,
    notes,
    supersededAt,
    readings: readings.map((reading, index) => ({
      ...pickFields(reading, ['value', 'measurement', 'byUserName', 'at']),
      result: getReadingResult(reading),
      isRetest: index > 0,
      isSuperseded: supersededAt !== null || index < readings.length - 1,
    })),
  };
}

function buildDefect(unit, templateItems, defect, index) {
  const entry = unit.checklistEntries.find(({ itemId }) => itemId === defect.itemId);
  const item = entry?.item ?? templateItems.find(({ id }) => id === defect.itemId);
  return {
    number: index + 1,
    ...pickFields(defect, [...DEFECT_FIELDS, ...DEFECT_HISTORY_FIELDS]),
    itemText: item?.text,
    photoRows: buildPhotoRows(unit, defect.photoUrls),
  };
}

function sortByTemplateOrder(entries, templateItems) {
  return templateItems.flatMap(({ id }) => entries.filter(({ itemId }) => itemId === id));
}

/** `unit` is a result of `findHandoverRecord`. Stored handovers are omitted, so that storing one changes nothing. */
export function buildHandoverContent(unit, templateItems) {
  const { isDraft, failedEntries, blockingDefects } = findDraftReasons(unit, templateItems);
  const checklistRows = getPrintedRows(unit, templateItems, 'Commissioning');
  const checks = checklistRows.map((row, index) => buildCheck(unit, row, index));
  const defects = unit.defects.map((defect, index) => buildDefect(unit, templateItems, defect, index));
  const punchList = defects.filter(({ isBlocking }) => !isBlocking);
  const documents = unit.documents.filter(({ type }) => type !== 'Handover').toReversed();
  const entries = sortByTemplateOrder([...unit.supersededEntries, ...unit.checklistEntries], templateItems);

  return {
    isDraft,
    unit: pickFields(unit, [...UNIT_FIELDS, ...SITE_FIELDS]),
    summary: {
      checks: countChecks(checklistRows),
      openPunchItemCount: punchList.filter(({ status }) => status !== 'Closed').length,
      verifiedDocumentCount: documents.filter(({ status }) => status === 'Verified').length,
    },
    openChecks: checks.filter(({ result }) => result === 'Open'),
    failedReadings: failedEntries.map((entry) => pickFields(entry, ['stage', 'item', 'measuredValue'])),
    unclosedDefects: blockingDefects.map((defect) => defects[unit.defects.indexOf(defect)]),
    timeline: buildTimeline(unit, templateItems),
    checks,
    measurements: entries.filter(({ readings }) => readings.length > 0).map(buildMeasurement),
    notApplicableEntries: entries
      .filter(({ notApplicableReason, supersededAt }) => notApplicableReason && !supersededAt)
      .map((entry) => pickFields(entry, ['stage', 'item', 'notApplicableReason', 'byUserName', 'at'])),
    blockingDefects: defects.filter(({ isBlocking }) => isBlocking),
    punchList,
    documents: documents.map((document) => pickFields(document, [...DOCUMENT_FIELDS, ...DOCUMENT_HISTORY_FIELDS])),
  };
}
