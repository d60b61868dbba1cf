// Imports the valid records of a parsed spreadsheet. A record that exists is counted and left unchanged.
import { createUnitListEvent } from '../events/events.js';
import { ALL_UNITS_ROOM } from '../events/rooms.js';
import { registerUnits } from '../units/service.js';
import { createSavepoint, insertSites, listSiteNames, lockImports, rollBackToSavepoint } from './queries.js';
import { createSiteIndex } from './siteIndex.js';
import { planUnitImport } from './unitPlan.js';

const MAX_ATTEMPT_COUNT = 3;

function createImportResult(spreadsheet, { createdCount, existingCount, errors = [] }) {
  return {
    ...spreadsheet.preview,
    createdCount,
    existingCount,
    rejectedCount: spreadsheet.preview.rowCount - createdCount - existingCount,
    errors: [...spreadsheet.errors, ...errors].sort((first, second) => first.rowNumber - second.rowNumber),
  };
}

/** Returns the plan that it applied. When someone registers one of the new units meanwhile, it plans again. */
async function applyUnitImport(transaction, planInput) {
  await lockImports(transaction);
  await createSavepoint(transaction);
  for (let attemptCount = 1; ; attemptCount += 1) {
    const plan = await planUnitImport(transaction, planInput);
    if (plan.unitFields.length === 0) return plan;
    try {
      await insertSites(transaction, plan.newSites);
      await registerUnits(transaction, { user: planInput.user, unitFields: plan.unitFields });
      // A new unit has no engineer, so only the users who read all units can see it.
      transaction.addEvent(createUnitListEvent([ALL_UNITS_ROOM]));
      return plan;
    } catch (error) {
      const isCodeConflict = error.constraint === 'unit_codes_pkey' || error.code === 'UNIT_ALREADY_REGISTERED';
      if (!isCodeConflict || attemptCount === MAX_ATTEMPT_COUNT) throw error;
      await rollBackToSavepoint(transaction);
    }
  }
}

export async function importUnits(transaction, { user, spreadsheet, dryRun, defaultSiteId }) {
  const planInput = { user, records: spreadsheet.records, defaultSiteId };
  const plan = dryRun ? await planUnitImport(transaction, planInput) : await applyUnitImport(transaction, planInput);
  return {
    ...createImportResult(spreadsheet, { ...plan, createdCount: plan.unitFields.length }),
    newSites: plan.newSites.map(({ name, region }) => ({ name, region })),
    unknownSites: plan.unknownSites,
  };
}

/** A site that the file repeats is created once, and its other rows count as existing. */
export async function importSites(transaction, { spreadsheet, dryRun }) {
  if (!dryRun) await lockImports(transaction);
  const siteIndex = createSiteIndex(await listSiteNames(transaction));
  for (const { fields } of spreadsheet.records) siteIndex.addNewSite(fields);
  if (!dryRun) {
    await insertSites(transaction, siteIndex.newSites);
    transaction.addEvent(createUnitListEvent([ALL_UNITS_ROOM]));
  }

  const createdCount = siteIndex.newSites.length;
  return createImportResult(spreadsheet, { createdCount, existingCount: spreadsheet.records.length - createdCount });
}
