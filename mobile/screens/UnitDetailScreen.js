// Everything about one unit, and the actions that the user's role allows on it.
import { FINAL_STAGE, hasReachedStage } from '@cellhaul/domain';
import { useLocalSearchParams } from 'expo-router';
import { ChecklistSummary } from '../components/checklists/ChecklistSummary.js';
import { BlockingDefectNotice } from '../components/defects/BlockingDefectNotice.js';
import { DefectSection } from '../components/defects/DefectSection.js';
import { DocumentSection } from '../components/documents/DocumentSection.js';
import { Screen } from '../components/layout/Screen.js';
import { QueryContent } from '../components/layout/ScrollContent.js';
import { Notice } from '../components/ui/Notice.js';
import { DeploymentSection } from '../components/units/DeploymentSection.js';
import { SpecificationSection } from '../components/units/SpecificationSection.js';
import { StageTimeline } from '../components/units/StageTimeline.js';
import { UnitHeaderCard } from '../components/units/UnitHeaderCard.js';
import { UnitMenuSheet } from '../components/units/UnitMenuSheet.js';
import { useDeploymentEditor } from '../components/units/useDeploymentEditor.js';
import { usePermission } from '../contexts/UserContext.js';
import { useSheet } from '../hooks/sheets.js';
import { useUnit } from '../hooks/units.js';
import { commonText } from '../locales/common.js';
import { unitText } from '../locales/units.js';

function UnitDetail({ unit, templateItems }) {
  const { sheet, isSaving, editSite, editEngineer } = useDeploymentEditor(unit);
  const needsDeployment = !unit.archivedAt && hasReachedStage(unit, 'Dispatched') && unit.stage !== FINAL_STAGE;

  return (
    <>
      {unit.archivedAt && <Notice icon="archive" message={unitText.archivedNotice(unit.archiveReason)} />}
      <UnitHeaderCard unit={unit} templateItems={templateItems} onAssign={editEngineer} />
      <BlockingDefectNotice unit={unit} />
      {isSaving && <Notice tone="accent" icon="cloud-upload" message={commonText.saving} />}
      {needsDeployment && !unit.siteId && <Notice tone="warning" message={unitText.sitePrompt} onPress={editSite} />}
      {needsDeployment && !unit.assignedEngineerId && (
        <Notice tone="warning" message={unitText.engineerPrompt} onPress={editEngineer} />
      )}
      <ChecklistSummary unit={unit} templateItems={templateItems} />
      <DefectSection unit={unit} />
      <DeploymentSection unit={unit} onEditSite={editSite} onEditEngineer={editEngineer} />
      <DocumentSection unit={unit} />
      <SpecificationSection unit={unit} />
      <StageTimeline unit={unit} />
      {sheet}
    </>
  );
}

export function UnitDetailScreen() {
  const query = useUnit(useLocalSearchParams().unitId);
  const { sheet, openSheet } = useSheet();
  const canReadAuditTrail = usePermission('readAuditTrail');
  const unit = query.data?.unit;
  const hasMenu = unit && (!unit.archivedAt || canReadAuditTrail);
  const menuAction = {
    label: commonText.moreActions,
    icon: 'ellipsis-horizontal',
    onPress: () => openSheet(UnitMenuSheet, { unit, openSheet }),
  };

  return (
    <Screen title={unitText.title} updatedAt={query.updatedAt} actions={[hasMenu && menuAction]}>
      <QueryContent query={query}>{(data) => <UnitDetail {...data} />}</QueryContent>
      {sheet}
    </Screen>
  );
}
