// The buttons that resolve, close and reopen a defect.
import { canChangeDefectStatus, defectResolutionSchema } from '@cellhaul/domain';
import { useFeedback } from '../../contexts/FeedbackContext.js';
import { usePermission } from '../../contexts/UserContext.js';
import { useDefectMutations } from '../../hooks/defects.js';
import { useSchemaForm } from '../../hooks/forms.js';
import { useTask } from '../../hooks/queries.js';
import { useQueuedActions } from '../../hooks/queue.js';
import { useSheet } from '../../hooks/sheets.js';
import { defectText } from '../../locales/defects.js';
import { FormSheet } from '../forms/FormSheet.js';
import { TextField } from '../forms/TextField.js';
import { ButtonRow } from '../ui/ButtonRow.js';

const formSchema = defectResolutionSchema.pick({ note: true });

function ResolutionSheet({ unit, defect, onClose }) {
  const form = useSchemaForm(formSchema, { note: '' });
  const { resolveDefect } = useDefectMutations(unit);
  const { showSuccess } = useFeedback();

  async function submitResolution({ note }) {
    await resolveDefect(defect, note);
    showSuccess(defectText.resolved);
  }

  return (
    <FormSheet
      title={defectText.resolve}
      form={form}
      submitLabel={defectText.confirmResolve}
      onSubmit={submitResolution}
      onClose={onClose}
    >
      <TextField name="note" label={defectText.resolutionNote} multiline autoFocus />
    </FormSheet>
  );
}

function isQueuedStatusChange({ id, kind, payload }, defect) {
  return id === defect.id || (kind === 'resolveDefect' && payload.defectId === defect.id);
}

export function DefectActions({ unit, defect }) {
  const { sheet, openSheet } = useSheet();
  const { closeDefect, reopenDefect } = useDefectMutations(unit);
  const { askConfirmation, showSuccess } = useFeedback();
  // Closing and reopening are not queued, so they would overtake a queued report or resolution.
  const isUnsynced = useQueuedActions((action) => isQueuedStatusChange(action, defect)).length > 0;
  const canDecide = usePermission('closeDefects');
  const canResolve = canChangeDefectStatus(defect, 'Resolved');
  const closing = useTask(() => closeDefect(defect).then(() => showSuccess(defectText.closed)));
  const reopening = useTask(async () => {
    if (!(await askConfirmation(defectText.reopenQuestion))) return;
    await reopenDefect(defect);
    showSuccess(defectText.reopened);
  });

  const buttons = [
    canDecide &&
      canChangeDefectStatus(defect, 'Open') && {
        label: defectText.reopen,
        tone: 'neutral',
        isDisabled: isUnsynced,
        isLoading: reopening.isRunning,
        onPress: reopening.run,
      },
    canDecide &&
      canChangeDefectStatus(defect, 'Closed') && {
        label: defectText.close,
        tone: canResolve ? 'neutral' : undefined,
        isDisabled: isUnsynced,
        isLoading: closing.isRunning,
        onPress: closing.run,
      },
    canResolve && { label: defectText.resolve, onPress: () => openSheet(ResolutionSheet, { unit, defect }) },
  ];
  return (
    <>
      <ButtonRow buttons={buttons} />
      {sheet}
    </>
  );
}
