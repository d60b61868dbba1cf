// A unit's identity and stage, the button for its next step, and its main actions.
import { canMoveIntoStage, findAdvanceRefusal, getNextStage, hasPermission } from '@cellhaul/domain';
import { router } from 'expo-router';
import { View } from 'react-native';
import { useAdapters } from '../../contexts/AppContext.js';
import { useFeedback } from '../../contexts/FeedbackContext.js';
import { useCurrentUser } from '../../contexts/UserContext.js';
import { useSheet } from '../../hooks/sheets.js';
import { checklistText } from '../../locales/checklists.js';
import { documentText, handoverText } from '../../locales/documents.js';
import { assignmentText, stageText } from '../../locales/units.js';
import { formatQuantity, joinDetails } from '../../utils/formatting.js';
import { UploadSheet } from '../documents/UploadSheet.js';
import { useHandoverTask } from '../documents/useHandoverTask.js';
import { RecordSyncBadge } from '../queue/SyncBadge.js';
import { BadgeRow } from '../ui/Badge.js';
import { Card, CardActions } from '../ui/Card.js';
import { Text } from '../ui/Text.js';
import { AdvanceSheet } from './AdvanceSheet.js';
import { StageBadge } from './StageBadge.js';
import { StageProgress } from './StageProgress.js';

export function UnitHeaderCard({ unit, templateItems, onAssign }) {
  const user = useCurrentUser();
  const { haptics } = useAdapters();
  const { showWarning } = useFeedback();
  const { sheet, openSheet } = useSheet();
  const handover = useHandoverTask({ unit, openSheet, navigate: router.navigate });
  const canAdvance = !unit.archivedAt && canMoveIntoStage(user, getNextStage(unit.stage));
  // With `stage`, the checklist does not switch to the next stage when someone else advances the unit.
  const checklistPath = `/units/${unit.id}/checklist?stage=${unit.stage}`;

  /** A blocked advance leads to what blocks it. */
  function startAdvance() {
    const refusal = findAdvanceRefusal({ user, unit, templateItems });
    if (!refusal) return openSheet(AdvanceSheet, { unit });
    if (refusal.code === 'CHECKLIST_INCOMPLETE') {
      haptics.signalWarning();
      return router.navigate(`${checklistPath}&isBlocked=true`);
    }
    showWarning(refusal.message);
    router.navigate(`/units/${unit.id}/defects/${refusal.details.defectIds[0]}`);
  }

  const writeActions = [
    { label: documentText.action, icon: 'cloud-upload-outline', onPress: () => openSheet(UploadSheet, { unit }) },
    onAssign && { label: assignmentText.action, icon: 'person-add-outline', onPress: onAssign },
    hasPermission(user, 'generateHandovers') && {
      label: handoverText.action,
      icon: 'ribbon-outline',
      isLoading: handover.isRunning,
      onPress: handover.run,
    },
  ];
  const checklistAction = {
    label: checklistText.title,
    icon: 'checkbox-outline',
    onPress: () => router.navigate(checklistPath),
  };

  return (
    <Card>
      <BadgeRow>
        <StageBadge stage={unit.stage} hasIcon />
        <Text variant="caption" isSecondary>
          {stageText.position(unit.stage)}
        </Text>
        <RecordSyncBadge recordId={unit.stageEvents.at(-1).id} />
      </BadgeRow>
      <View>
        <Text selectable variant="largeCode">
          {unit.serial}
        </Text>
        <Text isSecondary>{joinDetails(unit.model, formatQuantity(unit.capacityKwh, 'kWh'), unit.sitePosition)}</Text>
      </View>
      <StageProgress unit={unit} />
      <CardActions
        primaryAction={canAdvance && { label: stageText.advance(unit.stage), onPress: startAdvance }}
        actions={[checklistAction, ...(unit.archivedAt ? [] : writeActions)]}
      />
      {sheet}
    </Card>
  );
}
