// Sends bulk actions for the units of a test.
import { getIds } from '../support/assertions.js';
import { createPdfFile } from '../support/files.js';

/** The `stage` of each of `units` is sent as its fromStage. */
export function runBulkAction(client, actionName, units, fields) {
  const path = `/bulk-actions/${actionName}`;
  const unitIds = getIds(units);
  if (actionName === 'attach-document') {
    const defaults = { unitIds: JSON.stringify(unitIds), type: 'Certificate', file: createPdfFile() };
    return client.upload(path, { ...defaults, ...fields });
  }
  const fromStageByUnitId = Object.fromEntries(units.map(({ id, stage }) => [id, stage]));
  return client.post(path, { unitIds, fromStageByUnitId, ...fields });
}

/** Returns, for each of `units`, 'succeeded' or the code of its refusal. */
export function getOutcomes({ body }, units) {
  return units.map(({ id }) =>
    body.succeededUnitIds.includes(id) ? 'succeeded' : body.refusals.find(({ unitId }) => unitId === id).code,
  );
}
