// Opens the sheets that change a unit's site and engineer.
import { useFeedback } from '../../contexts/FeedbackContext.js';
import { usePermission } from '../../contexts/UserContext.js';
import { useTask } from '../../hooks/queries.js';
import { useSheet } from '../../hooks/sheets.js';
import { useUnitMutations } from '../../hooks/units.js';
import { assignmentText, unitText } from '../../locales/units.js';
import { SiteSheet } from '../sites/SiteSheet.js';
import { EngineerSheet } from '../users/EngineerSheet.js';

/** Returns `{ sheet, isSaving, editSite, editEngineer }`. A function that the user may not call is undefined. */
export function useDeploymentEditor(unit) {
  const { sheet, openSheet } = useSheet();
  const { updateUnit, assignUnit } = useUnitMutations();
  const { showSuccess } = useFeedback();
  const canSetSite = usePermission('setUnitSite') && !unit.archivedAt;
  const canAssign = usePermission('assignEngineers') && !unit.archivedAt;

  const siteChange = useTask(async (site) => {
    await updateUnit(unit, { siteId: site?.id ?? null });
    showSuccess(unitText.siteChanged);
  });
  const assignment = useTask(async (engineer) => {
    await assignUnit(unit, engineer?.id ?? null);
    showSuccess(assignmentText.assigned(engineer?.name));
  });

  const editSite = () =>
    openSheet(SiteSheet, { selectedId: unit.siteId, noneLabel: unitText.noSite, onSelect: siteChange.run });
  const editEngineer = () =>
    openSheet(EngineerSheet, { selectedId: unit.assignedEngineerId, onSelect: assignment.run });
  const isSaving = siteChange.isRunning || assignment.isRunning;
  return {
    sheet,
    isSaving,
    editSite: canSetSite ? editSite : undefined,
    editEngineer: canAssign ? editEngineer : undefined,
  };
}
