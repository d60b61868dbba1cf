// The actions that the user's role allows on the selected units, with advancing as the next step.
import {
  canFillChecklist,
  canMoveIntoStage,
  canRunBulkAction,
  getNextStage,
  hasPermission,
  hasReachedStage,
  isTickOnlyItem,
} from '@cellhaul/domain';
import { useCurrentUser } from '../../contexts/UserContext.js';
import { useBulkMutations } from '../../hooks/bulkActions.js';
import { useTask } from '../../hooks/queries.js';
import { bulkActionText, labelText } from '../../locales/bulkActions.js';
import { assignmentText, stageText, unitText } from '../../locales/units.js';
import { ReasonSheet } from '../forms/ReasonSheet.js';
import { SiteSheet } from '../sites/SiteSheet.js';
import { Button } from '../ui/Button.js';
import { Card, CardActions } from '../ui/Card.js';
import { AdvanceFormSheet } from '../units/AdvanceSheet.js';
import { RevertFormSheet } from '../units/RevertSheet.js';
import { EngineerSheet } from '../users/EngineerSheet.js';
import { AttachDocumentSheet } from './AttachDocumentSheet.js';
import { LabelSheet } from './LabelSheet.js';
import { PlannedShipmentSheet } from './PlannedShipmentSheet.js';
import { TickItemsSheet } from './TickItemsSheet.js';

export function BulkActionCard({ units, templateItems, openSheet, onResult }) {
  const user = useCurrentUser();
  const mutations = useBulkMutations(units);
  const stages = [...new Set(units.map(({ stage }) => stage))];
  const tickableItems = templateItems.filter(
    (item) =>
      stages.includes(item.stage) && !item.retiredAt && isTickOnlyItem(item) && canFillChecklist(user, item.stage),
  );

  // A form sheet stays open until `onSubmit` resolves and shows its own errors; a picker closes first.
  const createSubmitHandler = (mutation) => async (value) => onResult(await mutation(value));
  const pickerTask = useTask(({ mutation, record }) => createSubmitHandler(mutation)(record?.id ?? null));
  const createSelectHandler = (mutation) => (record) => pickerTask.run({ mutation, record });
  const createAction = (label, icon, Component, props) => ({ label, icon, onPress: () => openSheet(Component, props) });

  const actions = [
    tickableItems.length > 0 &&
      createAction(bulkActionText.tickItems, 'checkbox-outline', TickItemsSheet, {
        items: tickableItems,
        unitCount: units.length,
        onSubmit: createSubmitHandler(mutations.tickItems),
      }),
    canRunBulkAction(user, 'add-to-shipment') &&
      createAction(bulkActionText.addToShipment, 'boat-outline', PlannedShipmentSheet, {
        units,
        onSelect: createSelectHandler(mutations.addToShipment),
      }),
    canRunBulkAction(user, 'set-site') &&
      createAction(unitText.setSite, 'location-outline', SiteSheet, {
        noneLabel: unitText.noSite,
        onSelect: createSelectHandler(mutations.setSite),
      }),
    canRunBulkAction(user, 'assign-engineer') &&
      createAction(assignmentText.title, 'person-add-outline', EngineerSheet, {
        onSelect: createSelectHandler(mutations.assignEngineer),
      }),
    createAction(bulkActionText.attachDocument, 'cloud-upload-outline', AttachDocumentSheet, {
      onSubmit: createSubmitHandler(mutations.attachDocument),
    }),
    hasPermission(user, 'registerUnits') && createAction(labelText.print, 'print-outline', LabelSheet, { units }),
    canRunBulkAction(user, 'deliver-direct') &&
      units.some((unit) => !hasReachedStage(unit, 'Dispatched')) &&
      createAction(bulkActionText.deliverDirect, 'navigate-outline', ReasonSheet, {
        title: bulkActionText.deliverDirect,
        message: bulkActionText.deliverDirectExplanation,
        submitLabel: bulkActionText.confirmDeliverDirect,
        onSubmit: createSubmitHandler(mutations.deliverDirect),
      }),
    canRunBulkAction(user, 'revert') &&
      createAction(stageText.confirmRevert, 'arrow-undo-outline', RevertFormSheet, {
        title: bulkActionText.revert,
        onSubmit: createSubmitHandler(mutations.revertUnits),
      }),
    canRunBulkAction(user, 'archive') &&
      createAction(bulkActionText.archive, 'archive-outline', ReasonSheet, {
        title: bulkActionText.archive,
        message: bulkActionText.archiveExplanation,
        submitLabel: bulkActionText.confirmArchive(units.length),
        submitTone: 'danger',
        onSubmit: createSubmitHandler(mutations.archiveUnits),
      }),
  ];

  const advanceAction = createAction(bulkActionText.advance(stages), undefined, AdvanceFormSheet, {
    title: bulkActionText.advance(stages),
    message: bulkActionText.advanceExplanation,
    submitLabel: bulkActionText.confirmAdvance(units.length),
    onSubmit: createSubmitHandler(mutations.advanceUnits),
  });

  return (
    <Card>
      {stages.some((stage) => canMoveIntoStage(user, getNextStage(stage))) && <Button {...advanceAction} />}
      <CardActions actions={actions} actionWidth={90} />
    </Card>
  );
}
