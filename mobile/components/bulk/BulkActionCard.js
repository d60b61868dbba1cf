// The actions that the user's role allows on the selected units, with advancing as the next step.
import {
  canMoveIntoStage,
  canRunBulkAction,
  getNextStage,
  getPreviousStage,
  hasPermission,
  hasReachedStage,
} from '@cellhaul/domain';
import { useCurrentUser } from '../../contexts/UserContext.js';
import { useBulkMutations } from '../../hooks/bulkActions.js';
import { useTask } from '../../hooks/queries.js';
import { bulkActionText, labelText } from '../../locales/bulkActions.js';
import { assignmentText, stageText, unitText } from '../../locales/units.js';
import { ReasonSheet } from '../forms/ReasonSheet.js';
import { SiteSheet } from '../sites/SiteSheet.js';
import { Card, CardActions } from '../ui/Card.js';
import { EngineerSheet } from '../users/EngineerSheet.js';
import { AttachDocumentSheet } from './AttachDocumentSheet.js';
import { LabelSheet } from './LabelSheet.js';
import { PlannedShipmentSheet } from './PlannedShipmentSheet.js';
import { BulkAdvanceSheet, BulkRevertSheet, listUnitStages } from './StageStepSheets.js';
import { listTickableItems, TickItemsSheet } from './TickItemsSheet.js';

/** A picker closes before its request is sent, so the action's own button shows the progress. */
function usePickerActions({ units, openSheet, onResult }) {
  const user = useCurrentUser();
  const { addToShipment, setSite, assignEngineer } = useBulkMutations();
  const loading = useTask((shipment) => addToShipment(units, shipment.id).then(onResult));
  const siteChange = useTask((site) => setSite(units, site?.id ?? null).then(onResult));
  const assignment = useTask((engineer) => assignEngineer(units, engineer?.id ?? null).then(onResult));

  function openEngineerSheet() {
    const assignedIds = units.map(({ assignedEngineerId }) => assignedEngineerId);
    openSheet(EngineerSheet, { assignedIds, getWarning: bulkActionText.reassignmentWarning, onSelect: assignment.run });
  }

  return [
    canRunBulkAction(user, 'add-to-shipment') && {
      label: bulkActionText.addToShipment,
      icon: 'boat-outline',
      isLoading: loading.isRunning,
      onPress: () => openSheet(PlannedShipmentSheet, { units, onSelect: loading.run }),
    },
    canRunBulkAction(user, 'set-site') && {
      label: unitText.setSite,
      icon: 'location-outline',
      isLoading: siteChange.isRunning,
      onPress: () => openSheet(SiteSheet, { noneLabel: unitText.noSite, onSelect: siteChange.run }),
    },
    canRunBulkAction(user, 'assign-engineer') && {
      label: assignmentText.title,
      icon: 'person-add-outline',
      isLoading: assignment.isRunning,
      onPress: openEngineerSheet,
    },
  ];
}

export function BulkActionCard({ units, templateItems, openSheet, onResult }) {
  const user = useCurrentUser();
  const mutations = useBulkMutations();
  const pickerActions = usePickerActions({ units, openSheet, onResult });
  const tickableItems = listTickableItems({ user, units, templateItems });
  const advanceableUnits = units.filter(({ stage }) => canMoveIntoStage(user, getNextStage(stage)));
  const revertibleUnits = units.filter(({ stage }) => getPreviousStage(stage));
  const fromStages = listUnitStages(advanceableUnits);

  function openAdvanceSheet() {
    const onSubmit = (stageUnits, note) => mutations.advanceUnits(stageUnits, note).then(onResult);
    openSheet(BulkAdvanceSheet, { units: advanceableUnits, openSheet, onSubmit });
  }

  function openRevertSheet() {
    const onSubmit = (stageUnits, fields) => mutations.revertUnits(stageUnits, fields).then(onResult);
    openSheet(BulkRevertSheet, { units: revertibleUnits, openSheet, onSubmit });
  }

  function openTickSheet() {
    const onSubmit = (stageUnits, itemIds) => mutations.tickItems(stageUnits, itemIds).then(onResult);
    openSheet(TickItemsSheet, { units, items: tickableItems, onSubmit });
  }

  function openDocumentSheet() {
    openSheet(AttachDocumentSheet, { onSubmit: (upload) => mutations.attachDocument(units, upload).then(onResult) });
  }

  function openDirectDeliverySheet() {
    openSheet(ReasonSheet, {
      title: bulkActionText.deliverDirect,
      message: bulkActionText.deliverDirectExplanation,
      submitLabel: bulkActionText.confirmDeliverDirect,
      onSubmit: (reason) => mutations.deliverDirect(units, reason).then(onResult),
    });
  }

  function openArchiveSheet() {
    openSheet(ReasonSheet, {
      title: bulkActionText.archive,
      message: bulkActionText.archiveExplanation,
      submitLabel: bulkActionText.confirmArchive(units.length),
      submitTone: 'danger',
      onSubmit: (reason) => mutations.archiveUnits(units, reason).then(onResult),
    });
  }

  const canPrint = hasPermission(user, 'registerUnits');
  const canDeliver =
    canRunBulkAction(user, 'deliver-direct') && units.some((unit) => !hasReachedStage(unit, 'Dispatched'));
  const canRevert = canRunBulkAction(user, 'revert') && revertibleUnits.length > 0;
  const canArchive = canRunBulkAction(user, 'archive');
  const actions = [
    tickableItems.length > 0 && { label: bulkActionText.tickItems, icon: 'checkbox-outline', onPress: openTickSheet },
    ...pickerActions,
    { label: bulkActionText.attachDocument, icon: 'cloud-upload-outline', onPress: openDocumentSheet },
    canPrint && { label: labelText.print, icon: 'print-outline', onPress: () => openSheet(LabelSheet, { units }) },
    canDeliver && { label: bulkActionText.deliverDirect, icon: 'navigate-outline', onPress: openDirectDeliverySheet },
    canRevert && { label: stageText.confirmRevert, icon: 'arrow-undo-outline', onPress: openRevertSheet },
    canArchive && { label: bulkActionText.archive, icon: 'archive-outline', onPress: openArchiveSheet },
  ];

  const advanceLabel = fromStages.length === 1 ? stageText.advance(fromStages[0]) : bulkActionText.advance;
  return (
    <Card>
      <CardActions
        primaryAction={fromStages.length > 0 && { label: advanceLabel, onPress: openAdvanceSheet }}
        actions={actions}
        actionWidth={90}
      />
    </Card>
  );
}
