// The less frequent actions on a unit, each shown only to the roles that have it.
import { getPreviousStage, hasPermission } from '@cellhaul/domain';
import { router } from 'expo-router';
import { useFeedback } from '../../contexts/FeedbackContext.js';
import { useCurrentUser } from '../../contexts/UserContext.js';
import { useUnitMutations } from '../../hooks/units.js';
import { labelText } from '../../locales/bulkActions.js';
import { defectText } from '../../locales/defects.js';
import { auditText, stageText, unitText } from '../../locales/units.js';
import { LabelSheet } from '../bulk/LabelSheet.js';
import { MenuSheet } from '../feedback/MenuSheet.js';
import { ReasonSheet } from '../forms/ReasonSheet.js';
import { RevertSheet } from './RevertSheet.js';

function ArchiveSheet({ unit, onClose }) {
  const { archiveUnit } = useUnitMutations();
  const { showSuccess } = useFeedback();

  async function submitArchival(reason) {
    await archiveUnit(unit, reason);
    showSuccess(unitText.archived(unit.serial));
  }

  return (
    <ReasonSheet
      title={unit.serial}
      message={unitText.archiveExplanation}
      submitLabel={unitText.archive}
      submitTone="danger"
      onSubmit={submitArchival}
      onClose={onClose}
    />
  );
}

export function UnitMenuSheet({ unit, openSheet, onClose }) {
  const user = useCurrentUser();
  const canChange = (permission) => !unit.archivedAt && hasPermission(user, permission);
  const openScreen = (path) => () => router.navigate(`/units/${unit.id}/${path}`);

  const choices = [
    !unit.archivedAt && { title: defectText.report, icon: 'warning', onPress: openScreen('defects/new') },
    canChange('registerUnits') && { title: unitText.edit, icon: 'create', onPress: openScreen('edit') },
    canChange('registerUnits') && {
      title: labelText.print,
      icon: 'print',
      onPress: () => openSheet(LabelSheet, { units: [unit] }),
    },
    hasPermission(user, 'readAuditTrail') && { title: auditText.title, icon: 'time', onPress: openScreen('changes') },
    canChange('revertUnits') &&
      getPreviousStage(unit.stage) && {
        title: stageText.revert(unit.stage),
        icon: 'arrow-undo',
        onPress: () => openSheet(RevertSheet, { unit }),
      },
    canChange('archiveUnits') && {
      title: unitText.archive,
      icon: 'archive',
      tone: 'danger',
      onPress: () => openSheet(ArchiveSheet, { unit }),
    },
  ];
  return <MenuSheet title={unit.serial} choices={choices} onClose={onClose} />;
}
