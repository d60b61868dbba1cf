// The events on site that depart from the routine. Each occurs when half of a stage's checklist is complete.
import { completeItems, completeStage, getEntryKey, updateEntry } from '../checklists.js';
import { uploadInspectionReport } from '../documents.js';
import { ACCEPTANCE_RECORDS, EXAMPLE_RECORDS } from '../names.js';

/** Returns the id of the defect. */
async function reportDefect(demo, { login, unit }, { itemKey, photo, ...fields }) {
  const body = { ...getEntryKey(demo, unit, itemKey), ...fields };
  const { id: defectId } = await demo.callRoute(login, 'POST /units/:unitId/defects', body);
  await demo.callRoute(login, 'POST /defects/:defectId/photos', { defectId, file: demo.getPhoto(photo, unit) });
  return defectId;
}

function resolveDefect(demo, { login }, resolution) {
  return demo.callRoute(login, 'POST /defects/:defectId/resolve', resolution);
}

function reportPaintDamage(demo, context) {
  const description = 'Paint scratched to the primer on door 2. Needs touching up.';
  const defect = { itemKey: 'PreInstallation.1', photo: 'scratchedPaint', description, isBlocking: false };
  return reportDefect(demo, context, defect);
}

async function failInsulationTest(demo, { login, unit }) {
  const itemKey = 'DcInstallation.4';
  await updateEntry(demo, { login, unit, itemKey, measuredValue: 0.8 });
  const description = 'The positive cable of rack 4 reads 0.8 MΩ. Its sheath is cut at the duct entry.';
  return reportDefect(demo, { login, unit }, { itemKey, photo: 'damagedCable', description, isBlocking: true });
}

/** The routine completes the item on the next day, which is the retest. */
async function failAndRepairInsulation(demo, context) {
  const defectId = await failInsulationTest(demo, context);
  const note = 'Cable replaced and an edge guard fitted to the duct';
  await resolveDefect(demo, context, { defectId, note });
  await demo.callRoute('manager', 'POST /defects/:defectId/close', { defectId });
}

async function repairCoolantLeak(demo, context) {
  const description = 'Coolant drips from the return coupling of rack 7';
  const defect = { itemKey: 'Commissioning.3', photo: 'coolantLeak', description, isBlocking: true };
  const defectId = await reportDefect(demo, context, defect);
  const note = 'O-ring replaced. The circuit held 2.5 bar for 30 minutes.';
  await resolveDefect(demo, context, { defectId, note });
}

function rejectInspectionReport(demo, { unit }) {
  const rejection = { documentId: unit.inspectionReport.id, reason: 'It refers to the superseded protection study' };
  return demo.callRoute('manager', 'POST /documents/:documentId/reject', rejection);
}

async function replaceInspectionReport(demo, { login, unit }) {
  const { id: replacesDocumentId } = await rejectInspectionReport(demo, { unit });
  unit.inspectionReport = await uploadInspectionReport(demo, { login, unit, replacesDocumentId });
}

async function repeatDcInstallation(demo, { login, unit }) {
  const note = 'The torque wrench was out of calibration. Repeat the DC terminations.';
  const revert = { unitId: unit.id, fromStage: 'AcInstallation', note, resetChecklist: true };
  await demo.callRoute('manager', 'POST /units/:unitId/revert', revert);
  await completeStage(demo, { login, units: [unit], stage: 'DcInstallation', note: 'All terminals retorqued' });
}

async function omitAnchorPhoto(demo, { login, unit, remainingItemKeys }) {
  const itemKey = 'CivilInstallation.5';
  await completeItems(demo, { login, unit, itemKeys: remainingItemKeys.filter((key) => key !== itemKey) });
  await updateEntry(demo, { login, unit, itemKey, done: true, measuredValue: 350 });
}

function completeRemainingItems(demo, { login, unit, remainingItemKeys }) {
  return completeItems(demo, { login, unit, itemKeys: remainingItemKeys });
}

const INCIDENTS_BY_SERIAL = {
  [ACCEPTANCE_RECORDS.missingPhotoSerial]: { CivilInstallation: omitAnchorPhoto },
  [ACCEPTANCE_RECORDS.pendingCertificateSerial]: { Commissioning: completeRemainingItems },
  [EXAMPLE_RECORDS.handedOverSerial]: {
    PreInstallation: reportPaintDamage,
    DcInstallation: failAndRepairInsulation,
    Commissioning: replaceInspectionReport,
  },
  [EXAMPLE_RECORDS.resolvedDefectSerial]: { Commissioning: repairCoolantLeak },
  [EXAMPLE_RECORDS.rejectedDocumentSerial]: { Commissioning: rejectInspectionReport },
  [EXAMPLE_RECORDS.revertedSerial]: { AcInstallation: repeatDcInstallation },
  [EXAMPLE_RECORDS.punchListSerial]: { PreInstallation: reportPaintDamage },
  [EXAMPLE_RECORDS.blockedSerial]: { DcInstallation: failInsulationTest },
};

/** Returns `(demo, { login, unit, remainingItemKeys }) => Promise`, or undefined. */
export function findIncident(unit, stage) {
  return INCIDENTS_BY_SERIAL[unit.serial]?.[stage];
}
